const POLL_INTERVAL_MS = 50;
const MAX_RETRY_COUNT = 20;

/** Reads a value until `isSettled` accepts it or about a second has passed, and returns the last one. */
export async function pollUntil(readValue, isSettled) {
    let value = await readValue();
    for (let retryCount = 0; retryCount < MAX_RETRY_COUNT && !isSettled(value); retryCount += 1) {
        await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
        value = await readValue();
    }
    return value;
}
