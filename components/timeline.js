import { useEffect } from 'react';
import { Easing, ReduceMotion, useSharedValue, withTiming } from 'react-native-reanimated';

/**
 * Returns a shared value that runs from 0 to 1 once `isPlaying` is true. It also runs under Reduce
 * Motion, where the caller maps it to a fade instead of a movement.
 */
export function useTimeline({ durationMs, isPlaying = true, easing = Easing.linear }) {
    const progress = useSharedValue(0);

    useEffect(() => {
        const timing = { duration: durationMs, easing, reduceMotion: ReduceMotion.Never };
        progress.set(isPlaying ? withTiming(1, timing) : 0);
    }, [durationMs, easing, isPlaying, progress]);

    return progress;
}

/** Maps the part of a timeline's `progress` between `start` and `end` to an eased 0 to 1. */
export function getStepProgress(progress, [start, end]) {
    'worklet';
    const fraction = Math.min(1, Math.max(0, (progress - start) / (end - start)));
    // Smoothstep easing.
    return fraction * fraction * (3 - 2 * fraction);
}
