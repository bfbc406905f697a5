import { clearExpiredRecentFlags } from './queries/notes.js';

const INTERVAL_MS = 60 * 60 * 1000;
// Small enough for the statement timeout, also after a long downtime.
const BATCH_SIZE = 1000;

/**
 * Clears `notes.is_recent` on expired notes, now and then hourly. Any number of processes may run
 * it. Returns a function that stops the job and resolves after the current batch.
 */
export function startRecentFlagJob({ database, logger }) {
    let isStopped = false;

    async function clearAllExpiredFlags() {
        try {
            let clearedCount;
            do {
                clearedCount = await clearExpiredRecentFlags(database, BATCH_SIZE);
            } while (clearedCount === BATCH_SIZE && !isStopped);
        } catch (error) {
            logger.error({ err: error.cause ?? error }, 'clearing is_recent failed');
        }
    }

    let currentRun = clearAllExpiredFlags();
    const timer = setInterval(() => {
        currentRun = clearAllExpiredFlags();
    }, INTERVAL_MS);

    return async function stopRecentFlagJob() {
        isStopped = true;
        clearInterval(timer);
        await currentRun;
    };
}
