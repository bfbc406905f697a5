import { useState } from 'react';

import AppText from '../../../components/app_text';
import ConfirmDialog from '../../../components/overlays/confirm_dialog';
import Notice from '../../../components/notice';
import { usePendingAction } from '../../../components/use_pending_action';
import { useActions, useAppStore } from '../../../state/hooks/app_context';
import { useIsCompact } from '../../../theme/layout';

const ERROR_MESSAGE_BY_RESULT = {
    locked: 'Your apps have just locked, so nothing was deleted. Pass your gate, then try again.',
    unauthenticated: 'Nothing was deleted. Your history is locked, so confirm it’s you first.',
    failed: 'Your phone couldn’t finish deleting. Please try again.',
};

export default function DeleteDataDialog({ isVisible, onClose }) {
    const { deleteAllData, showToast } = useActions();
    const isConnected = useAppStore((state) => state.isConnected);
    const isCompact = useIsCompact();
    const [errorMessage, setErrorMessage] = useState(null);

    function closeDialog() {
        setErrorMessage(null);
        onClose();
    }

    const [isDeleting, startDeletion] = usePendingAction(async () => {
        setErrorMessage(null);
        const result = await deleteAllData();
        if (result === 'success') {
            closeDialog();
            showToast('success', 'Deleted from this phone');
        } else {
            setErrorMessage(ERROR_MESSAGE_BY_RESULT[result]);
        }
    });

    return (
        <ConfirmDialog
            isVisible={isVisible}
            iconName={isCompact ? null : 'trash-can-outline'}
            title="Delete all your data?"
            message="This erases every note and setting on this phone, and your shared notes, reactions, flags and blocks on our server. It can’t be undone."
            confirmLabel="Delete everything"
            isDestructive
            isBusy={isDeleting}
            onConfirm={startDeletion}
            onCancel={closeDialog}
        >
            <AppText color="textMuted">
                <AppText variant="bodyStrong">It doesn’t cancel a subscription.</AppText> Do that in
                your app store.
            </AppText>
            {!isConnected && (
                <Notice
                    iconName="wifi-off"
                    title="You’re offline"
                    message="Our server’s copies go when you next open Dawnpost online."
                />
            )}
            {errorMessage && <Notice kind="error" message={errorMessage} />}
        </ConfirmDialog>
    );
}
