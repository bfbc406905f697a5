import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import EnvelopeFlap from './artwork/envelope_flap';
import EnvelopeLayer from './artwork/envelope_layer';
import EnvelopePocket from './artwork/envelope_pocket';

/** The parts of an animated envelope that cover its letter. `children` is the seal. */
export default function EnvelopeFront({ flapAngle, style, children }) {
    const flapStyle = useAnimatedStyle(() => {
        const scaleY = Math.cos(flapAngle.get());
        return { opacity: scaleY > 0 ? 1 : 0, transform: [{ scaleY }] };
    });

    return (
        <Animated.View aria-hidden style={[styles.front, style]}>
            <EnvelopeLayer>
                <EnvelopePocket />
            </EnvelopeLayer>
            <Animated.View style={[StyleSheet.absoluteFill, styles.hinge, flapStyle]}>
                <EnvelopeLayer>
                    <EnvelopeFlap />
                </EnvelopeLayer>
            </Animated.View>
            {children}
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    front: { position: 'absolute', pointerEvents: 'none' },
    hinge: { transformOrigin: 'top' },
});
