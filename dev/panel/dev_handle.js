import { format } from 'date-fns/format';
import { Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '../../components/app_text';
import Icon from '../../components/icon';
import Touchable from '../../components/touchable';
import { DARK_COLORS } from '../../theme/palettes';
import { RADII, SPACING } from '../../theme/spacing';
import { usePeriodicRender } from './use_periodic_render';

const MAX_PILL_HEIGHT = 30;

/**
 * Opens the dev panel from where the app has no control: in a browser the empty status bar, and on
 * a phone, whose status bar takes no taps, the screen's side margin.
 */
export default function DevHandle({ clock, onPress }) {
    usePeriodicRender();
    const insets = useSafeAreaInsets();

    if (Platform.OS !== 'web') {
        return (
            <Touchable aria-label="Dev panel" onPress={onPress} style={[styles.handle, styles.tab]}>
                <Icon name="wrench" size={12} color="accent" />
            </Touchable>
        );
    }
    const height = Math.min(insets.top, MAX_PILL_HEIGHT);
    return (
        <Touchable
            aria-label="Dev panel"
            testID="dev-handle"
            onPress={onPress}
            style={[styles.handle, styles.pill, { height, top: (insets.top - height) / 2 }]}
        >
            <AppText variant="captionStrong" color="accent">
                Dev panel
            </AppText>
            <AppText variant="caption">{format(clock.getNow(), 'EEE HH:mm')}</AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    handle: {
        position: 'absolute',
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        borderRadius: RADII.round,
        backgroundColor: DARK_COLORS.surfaceMuted,
    },
    pill: { alignSelf: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
    tab: { top: '40%', right: 0, width: 18, height: 56 },
});
