import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import EnvelopeFlap from './envelope_flap';
import EnvelopeLayer from './envelope_layer';

/**
 * One face of an envelope's flap, visible while it is turned towards the user. `flapAngle` is a
 * shared value in radians, from 0 (closed) to π (open).
 */
export default function HingedFlap({ flapAngle, isInnerFace = false }) {
    const flapStyle = useAnimatedStyle(() => {
        const scaleY = Math.cos(flapAngle.get());
        const isVisible = isInnerFace ? scaleY < 0 : scaleY > 0;
        return { opacity: isVisible ? 1 : 0, transform: [{ scaleY }] };
    });

    return (
        <Animated.View style={[StyleSheet.absoluteFill, styles.hinge, flapStyle]}>
            <EnvelopeLayer>
                <EnvelopeFlap isInnerFace={isInnerFace} />
            </EnvelopeLayer>
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    hinge: { transformOrigin: 'top' },
});
