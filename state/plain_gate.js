import { addHours } from 'date-fns/addHours';

import { passGate, readBlockerStatus } from './shield';

const FALLBACK_OPEN_HOURS = 12;

/** Without the stored schedule, the next lock uses a fixed delay and the system's selection. */
async function unlockWithoutStorage(context) {
    const { appBlocker, clock, logger } = context.services;
    const lockAt = addHours(clock.getNow(), FALLBACK_OPEN_HOURS);
    await appBlocker
        .scheduleShield({ lockAt, selectionToken: null })
        .catch((error) => logger.logError('Scheduling the fallback lock failed', error));
    await appBlocker
        .removeShield()
        .catch((error) => logger.logError('Removing the shield failed', error));
}

/**
 * Passes the gate that the error screens offer.
 * @returns whether the shield is gone.
 */
export async function passPlainGate(context) {
    const { launchStatus, gate } = context.store.getState();
    if (launchStatus === 'ready' && gate.lockedCycle) {
        await passGate(context, gate.lockedCycle.id);
    } else {
        await unlockWithoutStorage(context);
    }
    const status = await readBlockerStatus(context);
    return !status?.isShieldActive;
}
