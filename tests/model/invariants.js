import assert from 'node:assert/strict';

import { isAppInForeground, completeGate, openApp } from './simulation';

const HOUR_MS = 60 * 60 * 1000;
/** Within this age, the 7-day entitlement cache covers any next gate. */
const FRESH_ENTITLEMENT_AGE_MS = 5 * 24 * HOUR_MS;

/** Invariant 1. `before` is the native state before `event`. */
export function assertOnlyPassRemovedShield({ phone, earnedShieldId }, before, event) {
    const after = phone.appBlocker.getNativeState();
    const isShieldOwed = before.shieldId !== null && before.shieldId !== earnedShieldId;
    if (!isShieldOwed || event.type === 'revokePermission') {
        return;
    }
    assert.equal(after.shieldId, before.shieldId, `${event.type} removed a shield without a pass`);
    if (event.type === 'chooseApps') {
        assert.ok(
            !phone.appBlocker.calls.some((call) => call.methodName === 'pickApps'),
            'The picker opened under a shield',
        );
    }
}

/** Invariant 2, for a running app. */
export function assertShieldOffersGate(simulation) {
    const { shieldId } = simulation.phone.appBlocker.getNativeState();
    if (isAppInForeground(simulation) && shieldId !== null) {
        assert.ok(
            simulation.appProcess.getState().gate.lockedCycle,
            `shieldId ${shieldId} has no gate`,
        );
    }
}

export function assertLockedCycleIsShielded(simulation) {
    const { shieldId, permission } = simulation.phone.appBlocker.getNativeState();
    if (!isAppInForeground(simulation) || permission !== 'granted') {
        return;
    }
    const { lockedCycle, selection } = simulation.appProcess.getState().gate;
    if (lockedCycle && selection) {
        assert.ok(shieldId, `Locked cycle ${lockedCycle.id} has no shield`);
    }
}

export function assertOpenUserHasLockScheduled(simulation) {
    const { phone, appProcess, isSubscribed } = simulation;
    const { lockAt, permission } = phone.appBlocker.getNativeState();
    if (!isAppInForeground(simulation) || !isSubscribed || permission !== 'granted') {
        return;
    }
    const now = phone.clock.getNow();
    const { isSetupComplete, lockedCycle, entitlement, schedule } = appProcess.getState().gate;
    const isEntitlementStale = now - Date.parse(entitlement.checkedAt) > FRESH_ENTITLEMENT_AGE_MS;
    if (isSetupComplete && !lockedCycle && !isEntitlementStale) {
        // A night gate at an early old time can be followed by a morning gate at a late new time.
        const maxOpenHours = schedule.pendingChange ? 48 : 26;
        const openHours = (Date.parse(lockAt) - now) / HOUR_MS;
        assert.ok(
            openHours > 0 && openHours <= maxOpenHours,
            `lockAt is ${lockAt} at ${now.toISOString()}`,
        );
    }
}

/** Invariant 2 at its hardest: a restart offline, unsubscribed and with failing storage. */
export async function assertOneGateRemovesShield(simulation, storageFailures) {
    const { phone } = simulation;
    simulation.appProcess?.stopProcess();
    phone.billing.expireSubscription();
    phone.network.setConnected(false);
    phone.keyValueStore.setFailures(storageFailures);
    phone.secureStore.setFailures({ read: true, write: true });

    const appProcess = await openApp(simulation);
    const { launchStatus, gate, blocker } = appProcess.getState();
    if (launchStatus === 'failed' && blocker.isShieldActive) {
        await appProcess.runTask((actions) => actions.passPlainGate());
    } else if (gate.lockedCycle) {
        await completeGate(simulation, gate.lockedCycle);
    }
    assert.equal(phone.appBlocker.isAppBlocked(), false, 'The shield stayed after its gate');
}
