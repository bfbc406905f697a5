import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

import { PAUSE_DURATION_SECONDS } from '../../state/hooks/use_reading_pause';

const TICK_TIMING = { duration: 1000, easing: Easing.linear };

/** Smooths `remainingSeconds` into a shared value that reaches 1 when the pause ends. */
export function usePauseProgress(isNoteVisible, remainingSeconds) {
    const progress = useSharedValue(0);
    const progressAtNextTick = 1 - Math.max(0, remainingSeconds - 1) / PAUSE_DURATION_SECONDS;

    useEffect(() => {
        if (isNoteVisible) {
            progress.set(withTiming(progressAtNextTick, TICK_TIMING));
        }
    }, [isNoteVisible, progress, progressAtNextTick]);

    return progress;
}
