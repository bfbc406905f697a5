import { StyleSheet, View } from 'react-native';

import AppText from '../../components/app_text';
import Envelope from '../../components/artwork/envelope';
import Icon from '../../components/icon';
import Touchable from '../../components/touchable';
import { useIsShortScreen } from '../../theme/layout';
import { PAPER_COLORS, SHADOWS } from '../../theme/palettes';
import { RADII, SPACING } from '../../theme/spacing';

/** The envelope and its label form one touch target. */
export default function SampleNoteButton({ onPress }) {
    const isShortScreen = useIsShortScreen();

    return (
        <Touchable onPress={onPress} style={[styles.button, isShortScreen && styles.shortButton]}>
            <View style={styles.envelope}>
                <Envelope width={isShortScreen ? 124 : 228} />
            </View>
            <View style={styles.pill}>
                <Icon name="email-open-outline" size={18} color="accent" />
                <AppText variant="label" style={styles.label}>
                    Open a sample note
                </AppText>
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    // Without an exact width, Yoga measures a growing child at the full available height.
    button: {
        flexGrow: 1,
        alignSelf: 'stretch',
        alignItems: 'center',
        gap: SPACING.xxxl + SPACING.sm,
    },
    shortButton: { gap: SPACING.md },
    envelope: { flexGrow: 1, justifyContent: 'center' },
    pill: {
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.sm,
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.sm,
        borderRadius: RADII.panel,
        backgroundColor: PAPER_COLORS.sheet,
        boxShadow: SHADOWS.control,
    },
    label: { flexShrink: 1 },
});
