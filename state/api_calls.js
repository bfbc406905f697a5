import { runWithTimeout } from './timeout';

export const SYNC_TIMEOUT_MS = 15_000;

/** Runs `sendRequest(caller)`. The timeout covers reading the credentials and the whole exchange. */
export function callApi({ storage }, timeoutMs, sendRequest) {
    return runWithTimeout(timeoutMs, async (signal) =>
        sendRequest({ ...(await storage.getCredentials()), signal }),
    );
}
