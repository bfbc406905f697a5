import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
    interpolate,
    useAnimatedStyle,
    useDerivedValue,
    useReducedMotion,
} from 'react-native-reanimated';

import { getStepProgress } from '../../components/timeline';
import { SCREEN_MARGIN } from '../../theme/spacing';
import { OPENING_STEPS, REDUCED_OPENING_STEPS } from './opening_timeline';

const POCKET_INSET = 18;
const RISE_RATIO = 0.42;
const SHADOW_EXTENT = 40;

/** `hiddenHeight` is the part of the letter that would stick out below the envelope. */
function getLetterPose(progress, envelope, letter) {
    'worklet';
    const rise =
        RISE_RATIO * envelope.height * getStepProgress(progress, OPENING_STEPS.raiseLetter);
    const enclosure = 1 - getStepProgress(progress, OPENING_STEPS.settleLetter);
    const enclosedScale = (envelope.width - 2 * POCKET_INSET) / letter.width;
    const fittingHeight = (envelope.height - 2 * POCKET_INSET + rise) / enclosedScale;
    return {
        top: (envelope.top + POCKET_INSET - rise) * enclosure,
        scale: interpolate(enclosure, [0, 1], [1, enclosedScale]),
        hiddenHeight: Math.max(0, letter.height + SHADOW_EXTENT - fittingHeight) * enclosure ** 2,
    };
}

/**
 * Moves `children` from inside the envelope to their position in the layout. `envelopeFrame` is
 * `{ top, width, height }`, with `top` relative to that position.
 */
export default function RisingLetter({ progress, envelopeFrame, children }) {
    const isReduced = useReducedMotion();
    const [letterSize, setLetterSize] = useState(envelopeFrame);
    const pose = useDerivedValue(() =>
        getLetterPose(isReduced ? 1 : progress.get(), envelopeFrame, letterSize),
    );

    const letterStyle = useAnimatedStyle(() => {
        const fadeStep = isReduced ? REDUCED_OPENING_STEPS.fadeIn : OPENING_STEPS.splitSeal;
        return {
            opacity: getStepProgress(progress.get(), fadeStep),
            transform: [{ translateY: pose.get().top }, { scale: pose.get().scale }],
        };
    });
    // Opposite translations crop the bottom of the letter without a layout pass on each frame.
    const clipStyle = useAnimatedStyle(() => ({
        transform: [{ translateY: -pose.get().hiddenHeight }],
    }));
    const contentStyle = useAnimatedStyle(() => ({
        transform: [{ translateY: pose.get().hiddenHeight }],
    }));

    function measureLetter({ nativeEvent: { layout } }) {
        if (layout.width > 0) {
            setLetterSize({ width: layout.width, height: layout.height });
        }
    }

    return (
        <Animated.View style={[styles.letter, letterStyle]}>
            <Animated.View style={[styles.clip, clipStyle]}>
                <Animated.View onLayout={measureLetter} style={contentStyle}>
                    {children}
                </Animated.View>
            </Animated.View>
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    letter: { transformOrigin: 'top' },
    clip: {
        overflow: 'hidden',
        marginHorizontal: -SCREEN_MARGIN,
        paddingHorizontal: SCREEN_MARGIN,
        marginVertical: -SHADOW_EXTENT,
        paddingVertical: SHADOW_EXTENT,
    },
});
