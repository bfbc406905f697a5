import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { ENVELOPE_COLORS, SHADOWS } from '../theme/palettes';
import EnvelopeFlap from './artwork/envelope_flap';
import EnvelopeLayer from './artwork/envelope_layer';

/**
 * The parts of an animated envelope that lie behind its letter. `flapAngle` is a shared value in
 * radians, from 0 (closed) to π (open). Give EnvelopeFront the same `flapAngle` and `style`.
 */
export default function EnvelopeBack({ flapAngle, style }) {
    const flapStyle = useAnimatedStyle(() => {
        const scaleY = Math.cos(flapAngle.get());
        return { opacity: scaleY < 0 ? 1 : 0, transform: [{ scaleY }] };
    });

    return (
        <Animated.View aria-hidden style={[styles.back, style]}>
            <EnvelopeLayer>
                <Path d="M22 0H296L313 17L159 124L5 17Z" fill={ENVELOPE_COLORS.lining} />
            </EnvelopeLayer>
            <Animated.View style={[StyleSheet.absoluteFill, styles.hinge, flapStyle]}>
                <EnvelopeLayer>
                    <EnvelopeFlap isInnerFace />
                </EnvelopeLayer>
            </Animated.View>
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    back: {
        position: 'absolute',
        backgroundColor: ENVELOPE_COLORS.flap,
        boxShadow: SHADOWS.envelope,
        pointerEvents: 'none',
    },
    hinge: { transformOrigin: 'top' },
});
