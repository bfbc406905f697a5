import { StyleSheet, View } from 'react-native';

import AppText from '../../components/app_text';
import Touchable from '../../components/touchable';
import { DARK_COLORS } from '../../theme/palettes';
import { MIN_TARGET_SIZE, RADII, SPACING } from '../../theme/spacing';

/** A row of chips. Each of `values` is shown as the string that the fake takes. */
export default function ChoiceRow({ label, values, selectedValue, onChange }) {
    return (
        <View style={styles.row}>
            <AppText>{label}</AppText>
            <View role="radiogroup" aria-label={label} style={styles.chips}>
                {values.map((value) => {
                    const isSelected = value === selectedValue;
                    return (
                        <Touchable
                            key={value}
                            role="radio"
                            aria-checked={isSelected}
                            onPress={() => onChange(value)}
                            style={[styles.chip, isSelected && styles.selectedChip]}
                        >
                            <AppText
                                variant="captionStrong"
                                color={isSelected ? 'onAccent' : 'text'}
                            >
                                {value}
                            </AppText>
                        </Touchable>
                    );
                })}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { gap: SPACING.sm, padding: SPACING.lg },
    chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
    chip: {
        flexGrow: 1,
        minHeight: MIN_TARGET_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: SPACING.sm,
        borderRadius: RADII.tile,
        backgroundColor: DARK_COLORS.surfaceMuted,
    },
    selectedChip: { backgroundColor: DARK_COLORS.accent },
});
