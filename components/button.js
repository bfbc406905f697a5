import { ActivityIndicator, StyleSheet } from 'react-native';

import { useAppTheme, useThemedStyles } from '../theme/app_theme';
import { BUTTON_HEIGHT, MIN_TARGET_SIZE, SPACING } from '../theme/spacing';
import AppText from './app_text';
import Icon from './icon';
import Touchable from './touchable';

const VARIANTS = {
    filled: { labelColor: 'onAccent', fillColor: 'accent' },
    danger: { labelColor: 'onAccent', fillColor: 'danger' },
    secondary: { labelColor: 'text', fillColor: 'surfaceMuted' },
    surface: { labelColor: 'text', fillColor: 'surface' },
    text: { labelColor: 'accent' },
    muted: { labelColor: 'textMuted' },
};

export default function Button({
    label,
    onPress,
    variant = 'filled',
    iconName,
    isLoading = false,
    isDisabled = false,
    style,
    ...touchableProps
}) {
    const { colors } = useAppTheme();
    const styles = useThemedStyles(createStyles);
    const { labelColor, fillColor } = VARIANTS[variant];
    const contentColor = isDisabled ? 'textMuted' : labelColor;
    const fillStyle = isDisabled ? styles.disabledFill : { backgroundColor: colors[fillColor] };

    return (
        <Touchable
            aria-busy={isLoading}
            isDisabled={isDisabled || isLoading}
            onPress={onPress}
            style={[styles.button, fillColor && [styles.pill, fillStyle], style]}
            {...touchableProps}
        >
            {isLoading && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
            {iconName && !isLoading && <Icon name={iconName} size={20} color={contentColor} />}
            <AppText
                variant={fillColor ? 'button' : 'bodyStrong'}
                color={contentColor}
                align="center"
                style={styles.label}
            >
                {label}
            </AppText>
        </Touchable>
    );
}

function createStyles({ colors }) {
    return StyleSheet.create({
        button: {
            minHeight: MIN_TARGET_SIZE,
            flexDirection: 'row',
            alignItems: 'center',
            justifyContent: 'center',
            gap: SPACING.sm,
            paddingHorizontal: SPACING.md,
            paddingVertical: SPACING.sm,
        },
        pill: {
            minHeight: BUTTON_HEIGHT,
            paddingHorizontal: SPACING.xl,
            borderRadius: BUTTON_HEIGHT / 2,
        },
        disabledFill: { backgroundColor: colors.border },
        label: { flexShrink: 1 },
    });
}
