import assert from 'node:assert/strict';
import { setTimeout as delay } from 'node:timers/promises';

const WAIT_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 20;

export function assertApiError(response, status, code) {
    assert.deepEqual({ status: response.status, code: response.body.code }, { status, code });
}

/** Returns the number of responses for each status, such as `{ 200: 3, 429: 1 }`. */
export function countByStatus(responses) {
    const counts = {};
    for (const { status } of responses) {
        counts[status] = (counts[status] ?? 0) + 1;
    }
    return counts;
}

/** Calls `checkCondition` until its result is truthy, and returns that result. */
export async function waitUntil(checkCondition) {
    const deadline = Date.now() + WAIT_TIMEOUT_MS;
    while (Date.now() < deadline) {
        const result = await checkCondition();
        if (result) {
            return result;
        }
        await delay(POLL_INTERVAL_MS);
    }
    assert.fail(`checkCondition was not met within ${WAIT_TIMEOUT_MS} ms: ${checkCondition}`);
}
