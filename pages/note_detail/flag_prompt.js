import ConfirmDialog from '../../components/overlays/confirm_dialog';
import FlagSheet from '../../components/notes/flag_sheet';
import { usePendingAction } from '../../components/use_pending_action';
import { useActions, useAppStore } from '../../state/hooks/app_context';

export default function FlagPrompt({ note, isVisible, onClose }) {
    const { flagNote } = useActions();
    const isConnected = useAppStore((state) => state.isConnected);
    const [isSending, submitFlag] = usePendingAction(async (reason) => {
        await flagNote(note.id, reason);
        onClose();
    });

    // An imported note causes no request, so there is no report to give a reason for.
    if (note.isImported) {
        return (
            <ConfirmDialog
                isVisible={isVisible}
                iconName="flag-outline"
                title="Hide this note?"
                message="It came from a file, so we can hide it here but can’t report its writer."
                confirmLabel="Hide this note"
                isBusy={isSending}
                onConfirm={() => submitFlag('other')}
                onCancel={onClose}
            />
        );
    }
    return (
        <FlagSheet
            isVisible={isVisible}
            isBundled={note.source === 'bundled'}
            isOffline={!isConnected}
            isSending={isSending}
            onSubmit={submitFlag}
            onClose={onClose}
        />
    );
}
