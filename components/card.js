import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../theme/app_theme';
import { RADII, SPACING } from '../theme/spacing';

export default function Card({ style, ...viewProps }) {
    const styles = useThemedStyles(createStyles);

    return <View style={[styles.card, style]} {...viewProps} />;
}

function createStyles({ colors }) {
    return StyleSheet.create({
        card: {
            padding: SPACING.lg,
            borderWidth: 1,
            borderColor: colors.border,
            borderRadius: RADII.card,
            backgroundColor: colors.surface,
        },
    });
}
