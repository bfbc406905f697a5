import { StyleSheet } from 'react-native';

import { NOTE_PREFIX } from '../../domain/note_text';
import { FONT_FAMILIES } from '../../theme/typography';
import AppText from '../app_text';

function toCurlyQuotes(text) {
    return text.replace(/(\S)'/g, '$1’').replace(/'/g, '‘');
}

const DISPLAY_PREFIX = toCurlyQuotes(NOTE_PREFIX);

/** Sets a note's `text` in the serif, with typographic apostrophes and the prefix in italics. */
export default function NoteText({
    text,
    variant = 'card',
    color = 'text',
    prefixColor = color,
    ...textProps
}) {
    const displayText = toCurlyQuotes(text);
    const prefix = displayText.startsWith(DISPLAY_PREFIX) ? DISPLAY_PREFIX : '';

    return (
        <AppText variant={variant} color={color} {...textProps}>
            <AppText variant={variant} color={prefixColor} style={styles.prefix}>
                {prefix}
            </AppText>
            {displayText.slice(prefix.length)}
        </AppText>
    );
}

const styles = StyleSheet.create({
    prefix: { fontFamily: FONT_FAMILIES.serifItalic },
});
