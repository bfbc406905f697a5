import { createSerialQueue } from '../storage/serial_queue';

/**
 * Keeps the latest write for each key until it succeeds.
 * @param {(hasFailedWrites: boolean) => void} onWriteSettled
 */
export function createWriteQueue({ logger, onWriteSettled }) {
    const runSerially = createSerialQueue();
    const pendingWrites = new Map();
    const failedKeys = new Set();

    async function runPendingWrite(key) {
        const runWrite = pendingWrites.get(key);
        if (!runWrite) {
            return true;
        }
        try {
            await runWrite();
            failedKeys.delete(key);
            if (pendingWrites.get(key) === runWrite) {
                pendingWrites.delete(key);
            }
        } catch (error) {
            failedKeys.add(key);
            logger.logError(`Write failed for key ${key}`, error);
        }
        onWriteSettled(failedKeys.size > 0);
        return !failedKeys.has(key);
    }

    function flushKey(key) {
        return runSerially(() => runPendingWrite(key));
    }

    return {
        /** @returns whether the write succeeded. It never rejects. */
        enqueueWrite(key, runWrite) {
            pendingWrites.set(key, runWrite);
            return flushKey(key);
        },

        retryFailedWrites: () => Promise.all([...failedKeys].map(flushKey)),

        /** Runs `eraseData` and, if it succeeds, discards the writes that would restore old data. */
        runErasure(eraseData) {
            return runSerially(async () => {
                await eraseData();
                pendingWrites.clear();
                failedKeys.clear();
                onWriteSettled(false);
            });
        },
    };
}
