import { useNavigation } from '@react-navigation/native';

import ConfirmDialog from '../../components/overlays/confirm_dialog';
import { isPrivateNote } from '../../domain/notes';
import { useActions } from '../../state/hooks/app_context';

function describeDeletion(note) {
    if (note.isImported) {
        return 'This removes only the copy on this phone. It doesn’t withdraw the original.';
    }
    if (isPrivateNote(note)) {
        return 'This is the only copy, so it will be gone for good.';
    }
    return 'It will be gone from this phone and won’t reach anyone else. People who already read it keep their copy.';
}

export default function DeletionDialog({ note, isVisible, onClose }) {
    const navigation = useNavigation();
    const { deleteNote, showToast } = useActions();

    async function confirmDeletion() {
        onClose();
        navigation.popTo('Home');
        await deleteNote(note.id);
        showToast('success', 'Note deleted');
    }

    return (
        <ConfirmDialog
            isVisible={isVisible}
            isDestructive
            iconName="trash-can-outline"
            title="Delete this note?"
            message={describeDeletion(note)}
            confirmLabel="Delete"
            onConfirm={confirmDeletion}
            onCancel={onClose}
        />
    );
}
