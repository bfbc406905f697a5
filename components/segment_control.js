import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../theme/app_theme';
import { useIsCompact } from '../theme/layout';
import { SHADOWS } from '../theme/palettes';
import { MIN_TARGET_SIZE, RADII, SPACING } from '../theme/spacing';
import AppText from './app_text';
import Touchable from './touchable';

const TRACK_PADDING = 2;

/** `label` is the group's accessible name. Each of `options` is `{ value, label }`. */
export default function SegmentControl({ label, options, value, onChange, style }) {
    const styles = useThemedStyles(createStyles);
    const isCompact = useIsCompact();

    return (
        <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <Touchable
                        key={option.value}
                        role="radio"
                        aria-checked={isSelected}
                        onPress={() => onChange(option.value)}
                        style={[
                            styles.segment,
                            !isCompact && styles.equalWidth,
                            isSelected && styles.selected,
                        ]}
                    >
                        <AppText
                            variant="label"
                            color={isSelected ? 'text' : 'textMuted'}
                            align="center"
                        >
                            {option.label}
                        </AppText>
                    </Touchable>
                );
            })}
        </View>
    );
}

function createStyles({ colors }) {
    return StyleSheet.create({
        // Segments stack when large text makes them wider than the track.
        track: {
            flexDirection: 'row',
            flexWrap: 'wrap',
            padding: TRACK_PADDING,
            borderRadius: RADII.card,
            backgroundColor: colors.surfaceMuted,
        },
        // No percentage minWidth: Yoga resolves it against the track's parent and wraps the row.
        segment: {
            flexGrow: 1,
            flexShrink: 1,
            minHeight: MIN_TARGET_SIZE,
            justifyContent: 'center',
            paddingHorizontal: SPACING.sm,
            paddingVertical: SPACING.xs,
            borderRadius: RADII.card - TRACK_PADDING,
        },
        equalWidth: { flexBasis: 0 },
        selected: { backgroundColor: colors.surfaceSelected, boxShadow: SHADOWS.control },
    });
}
