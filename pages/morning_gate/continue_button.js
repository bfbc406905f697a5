import { ActivityIndicator, StyleSheet } from 'react-native';

import AppText from '../../components/app_text';
import FadeInView from '../../components/fade_in_view';
import Touchable from '../../components/touchable';
import { useAppTheme } from '../../theme/app_theme';
import { PAPER_COLORS } from '../../theme/palettes';
import { BUTTON_HEIGHT, SPACING } from '../../theme/spacing';
import { formatContinueLabel } from './continue_label';
import ProgressRing from './progress_ring';

/** Its accessible name is constant, so that screen readers do not read out every second. */
export default function ContinueButton({ remainingSeconds, pauseProgress, isLoading, onPress }) {
    const { colors } = useAppTheme();
    const isReady = remainingSeconds === 0;

    return (
        <Touchable
            aria-label="Continue"
            aria-busy={isLoading}
            isDisabled={!isReady || isLoading}
            onPress={onPress}
            style={styles.button}
        >
            {isReady ? (
                <FadeInView style={[StyleSheet.absoluteFill, { backgroundColor: colors.accent }]} />
            ) : (
                <ProgressRing progress={pauseProgress} color={colors.text} />
            )}
            {isLoading && <ActivityIndicator aria-hidden color={colors.onAccent} />}
            <AppText
                variant="button"
                color={isReady ? 'onAccent' : 'text'}
                align="center"
                style={styles.label}
            >
                {formatContinueLabel(remainingSeconds)}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: BUTTON_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.sm,
        paddingHorizontal: SPACING.xs,
        borderRadius: BUTTON_HEIGHT / 2,
        overflow: 'hidden',
        backgroundColor: PAPER_COLORS.faintSheet,
    },
    label: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
