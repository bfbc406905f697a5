import { StyleSheet, View } from 'react-native';

import AppText from '../../components/app_text';
import ReactionPicker from '../../components/notes/reaction_picker';
import { canReactToNote } from '../../domain/notes';
import { useActions, useAppStore } from '../../state/hooks/app_context';
import { selectToday } from '../../state/selectors';
import { SPACING } from '../../theme/spacing';

function getFootnote(note, today) {
    if (note.isImported) {
        return 'An archive copy’s reaction can’t be changed.';
    }
    if (!canReactToNote(note, today)) {
        return 'A reaction can only be changed on the day you read the note.';
    }
    if (note.source === 'bundled') {
        return 'This note came with the app, so your reaction stays on this phone.';
    }
    return note.date === today
        ? 'The writer won’t know it’s from you. You can change it until the end of today.'
        : 'The writer won’t know it’s from you. You can choose only once.';
}

export default function ReactionSection({ note }) {
    const { reactToNote } = useActions();
    const today = useAppStore(selectToday);

    return (
        <View style={styles.section}>
            <AppText role="heading" variant="overline" color="textMuted">
                Your reaction
            </AppText>
            <ReactionPicker
                value={note.reaction}
                isDisabled={!canReactToNote(note, today)}
                onChange={(reaction) => reactToNote(note.id, reaction)}
            />
            <AppText variant="caption" color="textMuted">
                {getFootnote(note, today)}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    section: { gap: SPACING.sm, marginTop: SPACING.sm },
});
