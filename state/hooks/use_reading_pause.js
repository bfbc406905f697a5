import { useEffect, useRef, useState } from 'react';

import { useAppStore, useServices } from './app_context';

export const PAUSE_DURATION_SECONDS = 20;
const POLL_INTERVAL_MS = 100;

/**
 * Counts the morning gate's pause in monotonic foreground time, from when the note is visible.
 * @returns the remaining whole seconds; 0 means that the gate can be passed.
 */
export function useReadingPause(isNoteVisible) {
    const { clock } = useServices();
    const isAppActive = useAppStore((state) => state.isAppActive);
    const [remainingSeconds, setRemainingSeconds] = useState(PAUSE_DURATION_SECONDS);
    const elapsedMs = useRef(0);
    const isRunning = isNoteVisible && isAppActive && remainingSeconds > 0;

    useEffect(() => {
        if (!isRunning) {
            return undefined;
        }
        const startedAtMs = clock.getMonotonicMs() - elapsedMs.current;
        const timer = setInterval(() => {
            elapsedMs.current = clock.getMonotonicMs() - startedAtMs;
            setRemainingSeconds(
                Math.max(0, Math.ceil(PAUSE_DURATION_SECONDS - elapsedMs.current / 1000)),
            );
        }, POLL_INTERVAL_MS);
        return () => clearInterval(timer);
    }, [clock, isRunning]);

    return remainingSeconds;
}
