import { StyleSheet, View } from 'react-native';

import { useAppTheme, useThemedStyles } from '../../theme/app_theme';
import { useIsShortScreen } from '../../theme/layout';
import { RADII, SPACING } from '../../theme/spacing';
import Icon from '../icon';

const ICON_NAMES = [
    'camera-outline',
    'play-circle-outline',
    'forum-outline',
    'newspaper-variant-outline',
    'gamepad-variant-outline',
    'cart-outline',
];
const COLUMN_COUNT = 3;
const BADGE_SIZE = 28;
const WARNING_SIZE = 100;

/** A picture of apps. It cannot show the chosen ones, because iOS hides their names and icons. */
export default function AppTileGrid({ hasPadlocks, warningIconName }) {
    const { noteTints } = useAppTheme().colors;
    const styles = useThemedStyles(createStyles);
    const iconNames = useIsShortScreen() ? ICON_NAMES.slice(0, COLUMN_COUNT) : ICON_NAMES;

    return (
        <View aria-hidden style={styles.grid}>
            {iconNames.map((iconName, index) => (
                <View key={iconName} style={[styles.cell, warningIconName && styles.dimmed]}>
                    <View
                        style={[
                            styles.tile,
                            { backgroundColor: noteTints[index % noteTints.length] },
                        ]}
                    >
                        {!warningIconName && (
                            <Icon
                                name={iconName}
                                size={30}
                                color={hasPadlocks ? 'text' : 'textMuted'}
                            />
                        )}
                        {hasPadlocks && (
                            <View style={styles.badge}>
                                <Icon name="lock" size={14} color="onAccent" />
                            </View>
                        )}
                    </View>
                </View>
            ))}
            {warningIconName && (
                <View style={[StyleSheet.absoluteFill, styles.overlay]}>
                    <View style={styles.warning}>
                        <Icon name={warningIconName} size={44} color="warning" />
                    </View>
                </View>
            )}
        </View>
    );
}

function createStyles({ colors }) {
    return StyleSheet.create({
        grid: {
            width: '100%',
            maxWidth: 276,
            flexDirection: 'row',
            flexWrap: 'wrap',
            justifyContent: 'center',
        },
        cell: { width: '33%', padding: SPACING.sm },
        tile: {
            aspectRatio: 1,
            alignItems: 'center',
            justifyContent: 'center',
            borderRadius: RADII.panel - SPACING.xs,
        },
        dimmed: { opacity: 0.5 },
        overlay: { alignItems: 'center', justifyContent: 'center' },
        warning: {
            width: WARNING_SIZE,
            height: WARNING_SIZE,
            alignItems: 'center',
            justifyContent: 'center',
            borderWidth: 6,
            borderColor: colors.surface,
            borderRadius: RADII.round,
            backgroundColor: colors.warningTint,
        },
        badge: {
            position: 'absolute',
            right: -SPACING.xs,
            bottom: -SPACING.xs,
            width: BADGE_SIZE,
            height: BADGE_SIZE,
            alignItems: 'center',
            justifyContent: 'center',
            borderWidth: 2,
            borderColor: colors.surface,
            borderRadius: RADII.round,
            backgroundColor: colors.accent,
        },
    });
}
