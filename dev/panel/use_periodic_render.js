import { useEffect, useReducer } from 'react';

const RENDER_INTERVAL_MS = 200;

/** Renders the component at an interval, for one that shows the current state of the fakes. */
export function usePeriodicRender() {
    const [, requestRender] = useReducer((renderCount) => renderCount + 1, 0);

    useEffect(() => {
        const intervalId = setInterval(requestRender, RENDER_INTERVAL_MS);
        return () => clearInterval(intervalId);
    }, []);
}
