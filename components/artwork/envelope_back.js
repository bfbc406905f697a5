import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { ENVELOPE_COLORS, SHADOWS } from '../../theme/palettes';
import EnvelopeLayer from './envelope_layer';
import HingedFlap from './hinged_flap';

/**
 * The parts of an animated envelope that lie behind its letter. Give EnvelopeFront the same
 * `flapAngle` and `style`.
 */
export default function EnvelopeBack({ flapAngle, style }) {
    return (
        <Animated.View aria-hidden style={[styles.back, style]}>
            <EnvelopeLayer>
                <Path d="M22 0H296L313 17L159 124L5 17Z" fill={ENVELOPE_COLORS.lining} />
            </EnvelopeLayer>
            <HingedFlap isInnerFace flapAngle={flapAngle} />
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
});
