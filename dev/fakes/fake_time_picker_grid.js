import { StyleSheet, View } from 'react-native';

import AppText from '../../components/app_text';
import Touchable from '../../components/touchable';
import { useThemedStyles } from '../../theme/app_theme';
import { MIN_TARGET_SIZE, RADII, SPACING } from '../../theme/spacing';

/** Each of `options` is `{ value, label }`, with an accessible name such as "Hour 07". */
export default function FakeTimePickerGrid({ title, options, value, onChange }) {
    const styles = useThemedStyles(createStyles);

    return (
        <View style={styles.section}>
            <AppText variant="overline" color="textMuted">
                {title}
            </AppText>
            <View role="radiogroup" aria-label={title} style={styles.grid}>
                {options.map((option) => {
                    const isSelected = option.value === value;
                    return (
                        <Touchable
                            key={option.label}
                            role="radio"
                            aria-label={`${title} ${option.label}`}
                            aria-checked={isSelected}
                            onPress={() => onChange(option.value)}
                            style={[styles.cell, isSelected && styles.selected]}
                        >
                            <AppText variant="bodyStrong" color={isSelected ? 'onAccent' : 'text'}>
                                {option.label}
                            </AppText>
                        </Touchable>
                    );
                })}
            </View>
        </View>
    );
}

function createStyles({ colors }) {
    return StyleSheet.create({
        section: { gap: SPACING.sm },
        grid: {
            flexDirection: 'row',
            flexWrap: 'wrap',
            padding: SPACING.xs,
            borderRadius: RADII.card,
            backgroundColor: colors.surface,
        },
        cell: {
            flexBasis: '16%',
            flexGrow: 1,
            minHeight: MIN_TARGET_SIZE,
            alignItems: 'center',
            justifyContent: 'center',
            borderRadius: RADII.tile,
        },
        selected: { backgroundColor: colors.accent },
    });
}
