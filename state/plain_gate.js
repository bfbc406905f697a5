import { addHours } from 'date-fns/addHours';

import { passCycle } from '../domain/gate_cycle';
import { findLatestCycle } from '../domain/gate_schedule';
import { readBlockerStatus } from './blocker';
import { passGate, reconcileShield, updateGate } from './shield';

const FALLBACK_OPEN_HOURS = 12;

/** Without the stored schedule, the next lock uses a fixed delay and the system's selection. */
async function unlockWithoutStorage(context) {
    const { appBlocker, clock, logger } = context.services;
    const now = clock.getNow();
    context.store.setState({ plainGatePassedAt: now });
    const lockAt = addHours(now, FALLBACK_OPEN_HOURS);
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
    if (launchStatus !== 'ready') {
        await unlockWithoutStorage(context);
    } else if (gate.lockedCycle) {
        await passGate(context, gate.lockedCycle.id);
    } else {
        // The cycle is already passed, so only a failed removal is left to retry.
        await reconcileShield(context);
    }
    const status = await readBlockerStatus(context);
    return !status?.isShieldActive;
}

/** The first reconciliation of a launch: a plain gate passed before it counts for its cycle. */
export function reconcileLoadedGate(context) {
    const { plainGatePassedAt } = context.store.getState();
    return updateGate(context, (gate, { shieldId }) => {
        if (!plainGatePassedAt) {
            return gate;
        }
        return passCycle(gate, {
            cycleId: findLatestCycle(gate.schedule, plainGatePassedAt).id,
            shieldId,
        });
    });
}
