import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SKY_COLORS } from '../../theme/palettes';
import Hills from './hills';
import Moon from './moon';
import SkyGradient from './sky_gradient';
import Stars from './stars';
import Sun from './sun';

// On a full screen, the nearest hill extends this far down, behind the footer's button.
const FOOTER_HEIGHT = 72;
const DAY_SUN_RADIUS = 19;
const CARD_LAYOUT = {
    hillHeight: 44,
    dawnSunRadius: 29,
    dawnSunPosition: { left: '81%', top: '4%' },
    moonPosition: { right: 36, top: 26 },
    starCount: 14,
};

const LAYOUTS = {
    card: CARD_LAYOUT,
    tallCard: { ...CARD_LAYOUT, hillHeight: 92 },
    hero: {
        hillHeight: '30%',
        dawnSunRadius: 40,
        dawnSunPosition: { left: '77%', top: '4%' },
        moonPosition: { left: '11%', top: '31%' },
        starCount: 24,
    },
    // No moonPosition: a screen places the Moon in its own layout, clear of its text.
    screen: {
        hillHeight: '17%',
        dawnSunRadius: 52,
        dawnSunPosition: { left: '64%', top: '42%' },
        starCount: 44,
    },
};

/**
 * A landscape that fills its parent, behind its siblings. `sunStyle` is an optional animated style
 * for the dawn sun.
 *
 * @param {{ phase: 'dawn' | 'day' | 'night', size?: keyof LAYOUTS, sunStyle?: object }} props
 */
function Sky({ phase, size = 'screen', sunStyle }) {
    const colors = SKY_COLORS[phase];
    const layout = LAYOUTS[size];
    const insets = useSafeAreaInsets();
    const groundHeight = size === 'screen' ? FOOTER_HEIGHT + insets.bottom : 0;
    const groundStyle = { height: groundHeight, backgroundColor: colors.hills[2] };

    return (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.sky]}>
            <SkyGradient colors={colors.gradient} />
            {phase === 'night' && <Stars count={layout.starCount} />}
            {phase === 'night' && layout.moonPosition && (
                <View style={[styles.anchor, layout.moonPosition]}>
                    <Moon />
                </View>
            )}
            {phase === 'day' && (
                <View style={[styles.anchor, styles.daySun]}>
                    <Sun radius={DAY_SUN_RADIUS} color={colors.sun} />
                </View>
            )}
            <View style={{ height: layout.hillHeight }}>
                {phase === 'dawn' && (
                    <Animated.View style={[styles.anchor, layout.dawnSunPosition, sunStyle]}>
                        <Sun radius={layout.dawnSunRadius} color={colors.sun} />
                    </Animated.View>
                )}
                <Hills colors={colors.hills} />
            </View>
            <View style={[styles.ground, groundStyle]} />
        </View>
    );
}

export default memo(Sky);

const styles = StyleSheet.create({
    sky: { justifyContent: 'flex-end', overflow: 'hidden', pointerEvents: 'none' },
    anchor: { position: 'absolute' },
    daySun: { right: 54, top: 46 },
    // The overlap hides the seam that a fractional hill height leaves.
    ground: { marginTop: -1 },
});
