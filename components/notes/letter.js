import { StyleSheet, View } from 'react-native';

import { useIsCompact } from '../../theme/layout';
import { SPACING } from '../../theme/spacing';
import LetterHeader from './letter_header';
import LetterPaper from './letter_paper';
import NoteText from './note_text';

const MAX_LARGE_TEXT_LENGTH = 110;
const MAX_MEDIUM_TEXT_LENGTH = 170;

function getTextVariant(text, isCompact) {
    if (text.length <= MAX_LARGE_TEXT_LENGTH) {
        return isCompact ? 'letterMedium' : 'letter';
    }
    return text.length <= MAX_MEDIUM_TEXT_LENGTH && !isCompact ? 'letterMedium' : 'letterSmall';
}

/**
 * A note on paper. `origin` is 'stranger', 'own' or 'bundled', `date` is 'YYYY-MM-DD', and
 * `actions` holds IconButtons for the bottom corner. `contentRef` is the screen-reader element
 * that reads the attribution and the text.
 */
export default function Letter({
    text,
    origin = 'stranger',
    placeLabel = null,
    date,
    actions,
    contentRef,
}) {
    const textVariant = getTextVariant(text, useIsCompact());

    return (
        <LetterPaper>
            <View ref={contentRef} accessible style={styles.content}>
                <LetterHeader origin={origin} placeLabel={placeLabel} date={date} />
                <NoteText text={text} variant={textVariant} prefixColor="accent" />
            </View>
            {actions && <View style={styles.actions}>{actions}</View>}
        </LetterPaper>
    );
}

const styles = StyleSheet.create({
    content: { gap: SPACING.md },
    actions: { flexDirection: 'row', justifyContent: 'flex-end', margin: -SPACING.md },
});
