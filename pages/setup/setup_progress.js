import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../../theme/app_theme';
import { RADII, SPACING } from '../../theme/spacing';

const STEPS = ['apps', 'times', 'place'];

export default function SetupProgress({ step }) {
    const styles = useThemedStyles(createStyles);
    const stepNumber = STEPS.indexOf(step) + 1;

    return (
        <View
            accessible
            role="progressbar"
            aria-label={`Step ${stepNumber} of ${STEPS.length}`}
            aria-valuemin={0}
            aria-valuemax={STEPS.length}
            aria-valuenow={stepNumber}
            style={styles.track}
        >
            {STEPS.map((name, index) => (
                <View key={name} style={[styles.segment, index < stepNumber && styles.filled]} />
            ))}
        </View>
    );
}

function createStyles({ colors }) {
    return StyleSheet.create({
        track: { flexDirection: 'row', gap: SPACING.sm },
        segment: {
            flex: 1,
            height: SPACING.xs,
            borderRadius: RADII.round,
            backgroundColor: colors.border,
        },
        filled: { backgroundColor: colors.accent },
    });
}
