import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import ConfirmDialog from '../../../components/overlays/confirm_dialog';

/** While `isEnabled`, asks before the Back button, Android Back or a swipe removes the screen. */
export default function UnsavedChangesGuard({ isEnabled }) {
    const navigation = useNavigation();
    const [preventedAction, setPreventedAction] = useState(null);

    usePreventRemove(isEnabled, ({ data: { action } }) => {
        // A reset opens the current gate, which a draft must never block.
        if (action.type === 'RESET') {
            navigation.dispatch(action);
        } else {
            Keyboard.dismiss();
            setPreventedAction(action);
        }
    });

    function discardChanges() {
        setPreventedAction(null);
        navigation.dispatch(preventedAction);
    }

    return (
        <ConfirmDialog
            isVisible={preventedAction !== null}
            title="Discard your changes?"
            message="You haven’t saved them yet."
            confirmLabel="Discard changes"
            cancelLabel="Keep editing"
            isDestructive
            onConfirm={discardChanges}
            onCancel={() => setPreventedAction(null)}
        />
    );
}
