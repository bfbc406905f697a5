import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import EnvelopeLayer from './envelope_layer';
import EnvelopePocket from './envelope_pocket';
import HingedFlap from './hinged_flap';

/** The parts of an animated envelope that cover its letter. `children` is the seal. */
export default function EnvelopeFront({ flapAngle, style, children }) {
    return (
        <Animated.View aria-hidden style={[styles.front, style]}>
            <EnvelopeLayer>
                <EnvelopePocket />
            </EnvelopeLayer>
            <HingedFlap flapAngle={flapAngle} />
            {children}
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    front: { position: 'absolute', pointerEvents: 'none' },
});
