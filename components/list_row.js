import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useAppTheme, useThemedStyles } from '../theme/app_theme';
import { useHasLargeText } from '../theme/layout';
import { SPACING } from '../theme/spacing';
import AppText from './app_text';
import Icon from './icon';
import Touchable from './touchable';

/**
 * A row of a ListSection. With `onPress` it is a button that ends in a chevron, unless `accessory`
 * replaces that. `disabledReason` disables the row and is shown instead of `description`.
 */
export default function ListRow({
    label,
    iconName,
    value,
    description,
    disabledReason,
    accessory,
    isDisabled = Boolean(disabledReason),
    isDestructive = false,
    isLoading = false,
    onPress,
    ...touchableProps
}) {
    const { colors } = useAppTheme();
    const styles = useThemedStyles(createStyles);
    // Beside the icon, an enlarged label would break inside a word.
    const isIconVisible = !useHasLargeText() && Boolean(iconName);
    const caption = disabledReason || description;

    function getColor(defaultColor) {
        if (isDisabled) {
            return 'textMuted';
        }
        return isDestructive ? 'danger' : defaultColor;
    }

    function renderAccessory() {
        if (isLoading) {
            return <ActivityIndicator aria-hidden color={colors.accent} />;
        }
        if (accessory) {
            return accessory;
        }
        if (isDisabled) {
            return <Icon name="lock-outline" size={18} color="textMuted" />;
        }
        const hasChevron = Boolean(onPress) && !isDestructive;
        return hasChevron && <Icon name="chevron-right" size={20} color="textMuted" />;
    }

    const content = (
        <>
            {isIconVisible && <Icon name={iconName} size={22} color={getColor('accent')} />}
            <View style={styles.texts}>
                <View style={styles.labelLine}>
                    <AppText color={getColor('text')} style={styles.text}>
                        {label}
                    </AppText>
                    {Boolean(value) && (
                        <AppText variant="detail" color="textMuted" style={styles.text}>
                            {value}
                        </AppText>
                    )}
                </View>
                {Boolean(caption) && (
                    <AppText variant="caption" color="textMuted">
                        {caption}
                    </AppText>
                )}
            </View>
            {renderAccessory()}
        </>
    );

    if (!onPress) {
        return <View style={styles.row}>{content}</View>;
    }
    return (
        <Touchable
            aria-busy={isLoading}
            isDisabled={isDisabled || isLoading}
            onPress={onPress}
            style={styles.row}
            pressedStyle={styles.pressed}
            {...touchableProps}
        >
            {content}
        </Touchable>
    );
}

function createStyles({ colors }) {
    return StyleSheet.create({
        row: {
            minHeight: 52,
            flexDirection: 'row',
            alignItems: 'center',
            gap: SPACING.md,
            paddingHorizontal: SPACING.lg,
            paddingVertical: SPACING.md,
        },
        pressed: { backgroundColor: colors.surfaceMuted },
        texts: { flex: 1 },
        labelLine: {
            flexDirection: 'row',
            flexWrap: 'wrap',
            alignItems: 'center',
            justifyContent: 'space-between',
            columnGap: SPACING.md,
        },
        text: { flexShrink: 1 },
    });
}
