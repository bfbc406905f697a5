import { useEffect, useState } from 'react';
import {
    Easing,
    useAnimatedStyle,
    useDerivedValue,
    useReducedMotion,
    useSharedValue,
    withRepeat,
    withTiming,
} from 'react-native-reanimated';

import { getStepProgress, useTimeline } from '../../components/timeline';
import {
    OPENING_DURATION_MS,
    OPENING_STEPS,
    REDUCED_OPENING_DURATION_MS,
    REDUCED_OPENING_STEPS,
} from './opening_timeline';
import { useHasElapsed } from './use_has_elapsed';

const TILT_DEGREES = -3;
const DROP_DISTANCE = 140;
const FLOAT_DISTANCE = -8;
const FLOAT_TIMING = { duration: 2200, easing: Easing.inOut(Easing.sin) };
// The envelope comes to rest, so that a gate left on screen does not render frames indefinitely.
const FLOAT_REPEAT_COUNT = 12;

function useFloatOffset(isFloating) {
    const offset = useSharedValue(0);

    useEffect(() => {
        offset.set(
            isFloating
                ? withRepeat(withTiming(FLOAT_DISTANCE, FLOAT_TIMING), FLOAT_REPEAT_COUNT, true)
                : withTiming(0),
        );
    }, [isFloating, offset]);

    return offset;
}

/** Returns the state, shared values and animated styles of the opening, for an EnvelopeStage. */
export function useEnvelopeOpening() {
    const [isStarted, setIsStarted] = useState(false);
    const isReduced = useReducedMotion();
    const durationMs = isReduced ? REDUCED_OPENING_DURATION_MS : OPENING_DURATION_MS;
    const progress = useTimeline({ durationMs, isPlaying: isStarted });
    const isFinished = useHasElapsed(durationMs, isStarted);
    const floatOffset = useFloatOffset(!isStarted && !isReduced);
    const movement = useDerivedValue(() => (isReduced ? 0 : progress.get()));

    const sealSplit = useDerivedValue(() =>
        getStepProgress(movement.get(), OPENING_STEPS.splitSeal),
    );
    const flapAngle = useDerivedValue(
        () => Math.PI * getStepProgress(movement.get(), OPENING_STEPS.foldFlap),
    );
    const envelopeStyle = useAnimatedStyle(() => {
        const fadeStep = isReduced ? REDUCED_OPENING_STEPS.fadeOut : OPENING_STEPS.fadeEnvelope;
        const drop = DROP_DISTANCE * getStepProgress(movement.get(), OPENING_STEPS.settleLetter);
        const tilt = TILT_DEGREES * (1 - getStepProgress(movement.get(), OPENING_STEPS.straighten));
        return {
            opacity: 1 - getStepProgress(progress.get(), fadeStep),
            transform: [{ translateY: floatOffset.get() + drop }, { rotate: `${tilt}deg` }],
        };
    });
    const greetingStyle = useAnimatedStyle(() => {
        const step = isReduced ? REDUCED_OPENING_STEPS.fadeOut : OPENING_STEPS.fadeGreeting;
        return { opacity: 1 - getStepProgress(progress.get(), step) };
    });
    const controlsStyle = useAnimatedStyle(() => {
        const step = isReduced ? REDUCED_OPENING_STEPS.fadeIn : OPENING_STEPS.showControls;
        return { opacity: getStepProgress(progress.get(), step) };
    });

    return {
        isStarted,
        isFinished,
        startOpening: () => setIsStarted(true),
        progress,
        sealSplit,
        flapAngle,
        envelopeStyle,
        greetingStyle,
        controlsStyle,
    };
}
