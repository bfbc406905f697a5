import { setImmediate } from 'node:timers/promises';

const EVENT_LOOP_TURN_COUNT = 3;

/** Lets every promise chain run that does not wait for a timer. */
export async function flushPromises() {
    for (let turnIndex = 0; turnIndex < EVENT_LOOP_TURN_COUNT; turnIndex += 1) {
        await setImmediate();
    }
}

export async function advanceTimers(durationMs) {
    await flushPromises();
    await jest.advanceTimersByTimeAsync(durationMs);
    await flushPromises();
}
