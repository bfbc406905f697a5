/** Rejects after `timeoutMs` and aborts the signal given to `runTask`. A late result is ignored. */
export async function runWithTimeout(timeoutMs, runTask) {
    const abortController = new AbortController();
    let timer;
    const timeout = new Promise((resolve, reject) => {
        timer = setTimeout(() => {
            reject(new Error(`Task did not settle within timeoutMs ${timeoutMs}`));
            abortController.abort();
        }, timeoutMs);
    });
    try {
        return await Promise.race([runTask(abortController.signal), timeout]);
    } finally {
        clearTimeout(timer);
    }
}
