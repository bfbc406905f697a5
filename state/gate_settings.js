import { getTimesError } from '../domain/gate_schedule';
import { getChangedSchedule } from '../domain/time_change';
import { updateProfile } from './persistence';
import { selectUsableSelection } from './selectors';
import { reconcileShield, updateGate, voidRevokedSelection } from './shield';

/** @returns the blocker's permission after the request. */
export async function requestBlockerPermission(context) {
    const { appBlocker, logger } = context.services;
    const wasGranted = context.store.getState().blocker.permission === 'granted';
    const permission = await appBlocker.requestPermission().catch((error) => {
        logger.logError('appBlocker.requestPermission failed', error);
        return 'denied';
    });
    await updateGate(context, (gate) =>
        wasGranted ? gate : voidRevokedSelection(gate, appBlocker),
    );
    return permission;
}

/**
 * Opens the app picker. The lock state is checked again afterwards, because a gate time can
 * arrive while the picker is open.
 * @returns {Promise<'selected' | 'cancelled' | 'empty' | 'tooMany' | 'locked' | 'failed'>}
 */
export async function chooseApps(context) {
    const { appBlocker, logger } = context.services;
    const { lockedCycle } = await reconcileShield(context);
    if (lockedCycle) {
        return 'locked';
    }

    const { result, selection } = await appBlocker
        .pickApps(selectUsableSelection(context.store.getState()))
        .catch((error) => {
            logger.logError('appBlocker.pickApps failed', error);
            return { result: 'failed' };
        });
    if (result !== 'selected') {
        return result;
    }

    const newGate = await updateGate(context, (gate) =>
        gate.lockedCycle ? gate : { ...gate, selection: { ...selection, isVoid: false } },
    );
    return newGate.lockedCycle ? 'locked' : 'selected';
}

/** @returns a message for the user when the times are refused, otherwise null. */
export async function saveGateTimes(context, { morningTime, nightTime }) {
    const times = { morningTime, nightTime };
    const errorMessage = getTimesError(times);
    if (errorMessage) {
        return errorMessage;
    }
    await updateGate(context, (gate, { now }) => ({
        ...gate,
        schedule: getChangedSchedule(gate, times, now),
    }));
    return null;
}

export async function completeSetup(context, place) {
    await updateProfile(context, { place, setupStep: 'welcome' });
    await updateGate(context, (gate) => ({ ...gate, isSetupComplete: gate.selection !== null }));
}
