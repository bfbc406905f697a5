import { useCallback, useRef } from 'react';

import { useActions, useServices } from './app_context';

const MIN_REFRESH_INTERVAL_MS = 30 * 1000;

/**
 * @returns a stable function that calls `refreshFromServer` at most once in each interval.
 * The first interval starts on mount, because a launch refreshes by itself.
 */
export function useThrottledRefresh() {
    const { clock } = useServices();
    const { refreshFromServer } = useActions();
    const refreshedAtMs = useRef(clock.getMonotonicMs());

    return useCallback(() => {
        const nowMs = clock.getMonotonicMs();
        if (nowMs - refreshedAtMs.current >= MIN_REFRESH_INTERVAL_MS) {
            refreshedAtMs.current = nowMs;
            refreshFromServer();
        }
    }, [clock, refreshFromServer]);
}
