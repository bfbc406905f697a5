import { StyleSheet } from 'react-native';

import EmptyState from '../../components/empty_state';
import LockedHistory from '../../components/notes/locked_history';
import Screen from '../../components/screen';
import ScreenHeader from '../../components/screen_header';
import { useAppStore } from '../../state/hooks/app_context';
import { useNote } from '../../state/hooks/use_history';
import { selectIsHistoryLocked } from '../../state/selectors';
import ReadNote from './read_note';
import WrittenNote from './written_note';

export default function NoteDetailScreen({ navigation, route }) {
    const note = useNote(route.params.noteId);
    const isHistoryLocked = useAppStore(selectIsHistoryLocked);

    if (note && !isHistoryLocked) {
        return note.kind === 'written' ? <WrittenNote note={note} /> : <ReadNote note={note} />;
    }
    return (
        <Screen header={<ScreenHeader onBack={navigation.goBack} />} contentStyle={styles.content}>
            {isHistoryLocked ? (
                <LockedHistory />
            ) : (
                <EmptyState
                    iconName="trash-can-outline"
                    tone="neutral"
                    title="This note has been deleted"
                />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { justifyContent: 'center' },
});
