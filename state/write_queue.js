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
        const write = pendingWrites.get(key);
        if (!write) {
            return true;
        }
        try {
            await write();
            failedKeys.delete(key);
            if (pendingWrites.get(key) === write) {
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
        enqueueWrite(key, write) {
            pendingWrites.set(key, write);
            return flushKey(key);
        },

        retryFailedWrites: () => Promise.all([...failedKeys].map(flushKey)),

        /** Runs `erase` and, if it succeeds, discards the writes that would restore old data. */
        runErasure(erase) {
            return runSerially(async () => {
                await erase();
                pendingWrites.clear();
                failedKeys.clear();
                onWriteSettled(false);
            });
        },
    };
}
