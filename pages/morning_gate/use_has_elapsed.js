import { useEffect, useState } from 'react';

/** Turns true `durationMs` after `isStarted` does. It uses a timer, never an animation callback. */
export function useHasElapsed(durationMs, isStarted) {
    const [hasElapsed, setHasElapsed] = useState(false);

    useEffect(() => {
        if (!isStarted) {
            return undefined;
        }
        const timeoutId = setTimeout(() => setHasElapsed(true), durationMs);
        return () => clearTimeout(timeoutId);
    }, [durationMs, isStarted]);

    return hasElapsed;
}
