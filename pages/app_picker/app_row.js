import { Image, StyleSheet, View } from 'react-native';

import AppText from '../../components/app_text';
import Icon from '../../components/icon';
import IconTile from '../../components/icon_tile';
import Touchable from '../../components/touchable';
import { useThemedStyles } from '../../theme/app_theme';
import { useHasLargeText } from '../../theme/layout';
import { RADII, SPACING } from '../../theme/spacing';

const ICON_SIZE = 40;

/** Consecutive rows draw one card, which `isFirst` opens and `isLast` closes. */
export default function AppRow({ app, isSelected, isFirst, isLast, onPress }) {
    const styles = useThemedStyles(createStyles);
    // A large label needs the icon's width, or it breaks inside a word.
    const hasIcon = !useHasLargeText();
    const icon = app.iconUri ? (
        <Image aria-hidden source={{ uri: app.iconUri }} style={styles.icon} />
    ) : (
        <IconTile iconName="apps" tone="neutral" size={ICON_SIZE} />
    );

    return (
        <Touchable
            role="checkbox"
            aria-checked={isSelected}
            aria-label={app.label}
            onPress={onPress}
            style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}
            pressedStyle={styles.pressed}
        >
            {hasIcon && icon}
            <AppText numberOfLines={2} style={styles.label}>
                {app.label}
            </AppText>
            <Icon
                name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
                color={isSelected ? 'accent' : 'textMuted'}
            />
            {!isLast && <View style={[styles.divider, hasIcon && styles.insetDivider]} />}
        </Touchable>
    );
}

function createStyles({ colors }) {
    return StyleSheet.create({
        row: {
            flexDirection: 'row',
            alignItems: 'center',
            gap: SPACING.md,
            paddingHorizontal: SPACING.lg,
            paddingVertical: SPACING.sm,
            borderLeftWidth: 1,
            borderRightWidth: 1,
            borderColor: colors.border,
            backgroundColor: colors.surface,
        },
        firstRow: {
            borderTopWidth: 1,
            borderTopLeftRadius: RADII.card,
            borderTopRightRadius: RADII.card,
        },
        lastRow: {
            borderBottomWidth: 1,
            borderBottomLeftRadius: RADII.card,
            borderBottomRightRadius: RADII.card,
        },
        pressed: { backgroundColor: colors.surfaceMuted },
        icon: { width: ICON_SIZE, height: ICON_SIZE },
        label: { flex: 1, minWidth: 0 },
        divider: {
            position: 'absolute',
            start: SPACING.lg,
            end: SPACING.lg,
            bottom: 0,
            height: 1,
            backgroundColor: colors.border,
        },
        insetDivider: { start: SPACING.lg + ICON_SIZE + SPACING.md },
    });
}
