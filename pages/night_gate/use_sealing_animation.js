import {
    interpolate,
    useAnimatedStyle,
    useDerivedValue,
    useReducedMotion,
} from 'react-native-reanimated';

import { getStepProgress, useTimeline } from '../../components/timeline';

export const SEALING_DURATION_MS = 1800;

/** The start and end of each step, as fractions of the animation. */
const STEPS = {
    insertNote: [0.08, 0.4],
    closeFlap: [0.38, 0.56],
    pressSeal: [0.54, 0.68],
    depart: [0.78, 1],
};

export const SEAL_PRESSED_AT_MS = STEPS.pressSeal[1] * SEALING_DURATION_MS;

const NOTE_START_OFFSET = -150;
const DEPARTURE_OFFSET = { x: 150, y: -380 };

/** Under Reduce Motion the envelope is sealed from the start, and a shared one fades in place. */
export function useSealingAnimation(isShared) {
    const isReduced = useReducedMotion();
    const progress = useTimeline({ durationMs: SEALING_DURATION_MS });
    const movement = useDerivedValue(() => (isReduced ? STEPS.depart[0] : progress.get()));

    const flapAngle = useDerivedValue(
        () => Math.PI * (1 - getStepProgress(movement.get(), STEPS.closeFlap)),
    );
    const noteStyle = useAnimatedStyle(() => {
        const insertion = getStepProgress(movement.get(), STEPS.insertNote);
        return { transform: [{ translateY: NOTE_START_OFFSET * (1 - insertion) }] };
    });
    const sealStyle = useAnimatedStyle(() => {
        const pressure = getStepProgress(movement.get(), STEPS.pressSeal);
        return {
            opacity: pressure,
            transform: [{ scale: interpolate(pressure, [0, 1], [1.9, 1]) }],
        };
    });
    const departureStyle = useAnimatedStyle(() => {
        const distance = isShared ? getStepProgress(movement.get(), STEPS.depart) : 0;
        return {
            opacity: isShared ? 1 - getStepProgress(progress.get(), STEPS.depart) ** 3 : 1,
            transform: [
                { translateX: DEPARTURE_OFFSET.x * distance ** 2 },
                { translateY: DEPARTURE_OFFSET.y * distance },
                { rotate: `${14 * distance}deg` },
                { scale: interpolate(distance, [0, 1], [1, 0.15]) },
            ],
        };
    });

    return { flapAngle, noteStyle, sealStyle, departureStyle };
}
