import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../../theme/app_theme';
import { useFontScale } from '../../theme/layout';
import { PAPER_COLORS } from '../../theme/palettes';
import { RADII, SPACING } from '../../theme/spacing';
import AppText from '../app_text';
import Icon from '../icon';
import { REACTIONS } from './reactions';
import Touchable from '../touchable';

const MIN_OPTION_WIDTH = 80;

/** `isOnSky` draws the options as paper instead of outlined cards. */
export default function ReactionPicker({ value, onChange, isDisabled = false, isOnSky = false }) {
    const styles = useThemedStyles(createStyles);
    const flexBasis = MIN_OPTION_WIDTH * useFontScale();
    const unselectedColor = isDisabled ? 'textMuted' : 'text';

    return (
        <View role="radiogroup" aria-label="Your reaction" style={styles.group}>
            {REACTIONS.map((reaction) => {
                const isSelected = reaction.value === value;
                const color = isSelected ? 'onAccent' : unselectedColor;
                return (
                    <Touchable
                        key={reaction.value}
                        role="radio"
                        aria-checked={isSelected}
                        isDisabled={isDisabled}
                        onPress={() => onChange(reaction.value)}
                        style={[
                            styles.option,
                            { flexBasis },
                            isOnSky && styles.paper,
                            isSelected && styles.selected,
                        ]}
                    >
                        <Icon
                            name={isSelected ? reaction.selectedIconName : reaction.iconName}
                            color={color}
                        />
                        <AppText variant="captionStrong" color={color} align="center">
                            {reaction.label}
                        </AppText>
                    </Touchable>
                );
            })}
        </View>
    );
}

function createStyles({ colors }) {
    return StyleSheet.create({
        // Options wrap when large text makes them wider than the row.
        group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
        option: {
            flexGrow: 1,
            alignItems: 'center',
            gap: SPACING.xs,
            paddingHorizontal: SPACING.xs,
            paddingVertical: SPACING.md,
            borderWidth: 1,
            borderColor: colors.border,
            borderRadius: RADII.card,
            backgroundColor: colors.surface,
        },
        paper: { borderColor: PAPER_COLORS.sheet, backgroundColor: PAPER_COLORS.sheet },
        selected: { borderColor: colors.accent, backgroundColor: colors.accent },
    });
}
