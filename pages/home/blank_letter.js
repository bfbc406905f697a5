import { StyleSheet, View } from 'react-native';

import LetterPaper from '../../components/notes/letter_paper';
import NoteText from '../../components/notes/note_text';
import { NOTE_PREFIX } from '../../domain/note_text';
import { LIGHT_COLORS } from '../../theme/palettes';
import { RADII } from '../../theme/spacing';

/** The artwork of the empty Written list. */
export default function BlankLetter() {
    return (
        <View aria-hidden style={styles.letter}>
            <LetterPaper>
                <NoteText
                    text={`${NOTE_PREFIX}…`}
                    color="accent"
                    allowFontScaling={false}
                    numberOfLines={1}
                />
                <View style={styles.line} />
                <View style={[styles.line, styles.lastLine]} />
            </LetterPaper>
        </View>
    );
}

const styles = StyleSheet.create({
    letter: { width: 176, transform: [{ rotate: '-3deg' }] },
    line: { height: 2, borderRadius: RADII.round, backgroundColor: LIGHT_COLORS.border },
    lastLine: { width: '60%' },
});
