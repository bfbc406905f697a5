import { createFakeState } from './fake_state';

/** Runs at an offset from the system clock, so Jest's fake timers freeze and advance it too. */
export function createFakeClock(options) {
    const { getState, setState } = createFakeState({ offsetMs: 0 }, options);
    let monotonicOffsetMs = 0;

    return {
        getNow: () => new Date(Date.now() + getState().offsetMs),
        getMonotonicMs: () => performance.now() + monotonicOffsetMs,

        /** The user changes the phone's time: the monotonic clock is unaffected. */
        setTime: (time) => setState({ offsetMs: new Date(time).getTime() - Date.now() }),

        /** Time passes on both clocks. */
        advanceTime(durationMs) {
            monotonicOffsetMs += durationMs;
            setState({ offsetMs: getState().offsetMs + durationMs });
        },
    };
}
