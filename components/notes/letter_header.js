import { StyleSheet, View } from 'react-native';

import { formatPlacePhrase, getCountryCode } from '../../domain/place_label';
import { useHasLargeText } from '../../theme/layout';
import { SPACING } from '../../theme/spacing';
import { FONT_FAMILIES } from '../../theme/typography';
import AppText from '../app_text';
import Postmark from '../artwork/postmark';

const NO_BREAK_SPACE = '\u00A0';

function getAttributionParts(origin, placeLabel) {
    const place = formatPlacePhrase(placeLabel);
    if (origin === 'bundled') {
        return { before: 'From the\n', emphasis: 'app’s collection', after: '' };
    }
    if (origin === 'own') {
        return place
            ? { before: 'You wrote from\n', emphasis: place, after: '' }
            : { before: '', emphasis: 'You', after: ' wrote' };
    }
    return place
        ? { before: 'Someone from\n', emphasis: place, after: `${NO_BREAK_SPACE}said:` }
        : { before: '', emphasis: 'Someone', after: ' said:' };
}

export default function LetterHeader({ origin, placeLabel, date }) {
    const { before, emphasis, after } = getAttributionParts(origin, placeLabel);
    const isStacked = useHasLargeText();

    return (
        <View style={isStacked ? styles.stack : styles.row}>
            <AppText variant="label" color="textMuted" style={styles.attribution}>
                {before}
                <AppText variant="label">{emphasis}</AppText>
                {after}
            </AppText>
            <Postmark countryCode={getCountryCode(placeLabel)} date={date} />
        </View>
    );
}

const styles = StyleSheet.create({
    stack: { flexDirection: 'column-reverse', alignItems: 'flex-end' },
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    attribution: { width: '100%', flexShrink: 1, fontFamily: FONT_FAMILIES.sans },
});
