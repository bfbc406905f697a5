import { StyleSheet } from 'react-native';

import { useThemedStyles } from '../theme/app_theme';
import { MIN_TARGET_SIZE, RADII, SPACING } from '../theme/spacing';
import Icon from './icon';
import Touchable from './touchable';

/** `label` is the accessible name. `hasBackground` matches the height of a SegmentControl. */
export default function IconButton({
    iconName,
    label,
    color = 'text',
    hasBackground = false,
    style,
    ...touchableProps
}) {
    const styles = useThemedStyles(createStyles);

    return (
        <Touchable
            aria-label={label}
            style={[styles.button, hasBackground && styles.background, style]}
            {...touchableProps}
        >
            <Icon name={iconName} color={color} />
        </Touchable>
    );
}

function createStyles({ colors }) {
    return StyleSheet.create({
        button: {
            minWidth: MIN_TARGET_SIZE,
            minHeight: MIN_TARGET_SIZE,
            alignItems: 'center',
            justifyContent: 'center',
        },
        background: {
            minWidth: MIN_TARGET_SIZE + SPACING.xs,
            minHeight: MIN_TARGET_SIZE + SPACING.xs,
            borderRadius: RADII.card,
            backgroundColor: colors.surfaceMuted,
        },
    });
}
