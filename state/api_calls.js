import { runWithTimeout } from './timeout';

export const SYNC_TIMEOUT_MS = 15_000;

/** Runs `request(caller)`. The timeout covers reading the credentials and the whole exchange. */
export function callApi({ storage }, timeoutMs, request) {
    return runWithTimeout(timeoutMs, async (signal) =>
        request({ ...(await storage.getCredentials()), signal }),
    );
}
