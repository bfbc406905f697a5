// Each invariant takes a transition: `{ event, before, after }`, with snapshots from simulation.js.
import assert from 'node:assert/strict';

const HOUR_MS = 60 * 60 * 1000;
/** Within this age, the 7-day entitlement cache covers any next gate. */
const FRESH_ENTITLEMENT_AGE_MS = 5 * 24 * HOUR_MS;

function isShieldUnpassed(shieldId, passedShieldId) {
    return shieldId !== null && shieldId !== passedShieldId;
}

/** Invariant 1. */
function assertOnlyPassRemovesShield({ event, before, after }) {
    if (
        isShieldUnpassed(before.shieldId, after.passedShieldId) &&
        event.type !== 'revokePermission'
    ) {
        assert.equal(after.shieldId, before.shieldId, `${event.type} removed an unpassed shield`);
    }
}

/** Invariant 1 for the cycle, which stays locked even while the permission is revoked. */
function assertOnlyPassUnlocksCycle({ event, before, after }) {
    if (before.gate?.lockedCycle && after.gate && event.type !== 'passGate') {
        assert.ok(after.gate.lockedCycle, `${event.type} unlocked ${before.gate.lockedCycle.id}`);
    }
}

/** Invariant 2, for an app in the foreground. */
function assertShieldHasGate({ after: { gate, shieldId } }) {
    if (gate && shieldId !== null) {
        assert.ok(gate.lockedCycle, `shieldId ${shieldId} has no gate`);
    }
}

function assertLockedCycleIsShielded({ after: { gate, shieldId, permission } }) {
    if (gate?.lockedCycle && gate.selection && permission === 'granted') {
        assert.ok(shieldId, `Locked cycle ${gate.lockedCycle.id} has no shield`);
    }
}

function assertDueCycleLocks({ event, before, after }) {
    const nextCycle = before.gate?.nextCycle;
    if (event.type === 'advanceTime' && nextCycle && new Date(nextCycle.lockAt) <= after.now) {
        assert.ok(after.gate.lockedCycle, `Cycle ${nextCycle.id} is due and did not lock`);
    }
}

function assertPickerStaysClosedUnderShield({ event, before, after }) {
    if (isShieldUnpassed(before.shieldId, after.passedShieldId)) {
        assert.equal(
            after.pickerCallCount,
            before.pickerCallCount,
            `${event.type} opened the picker under a shield`,
        );
    }
}

function assertSelectionIsFixedUnderShield({ event, before, after }) {
    if (event.type !== 'chooseApps' && event.type !== 'deleteAllData') {
        return;
    }
    if (before.gate && after.gate && isShieldUnpassed(after.shieldId, after.passedShieldId)) {
        assert.equal(
            after.gate.selection?.token,
            before.gate.selection?.token,
            `${event.type} changed the selection under a shield`,
        );
    }
}

function assertNewTimesDoNotDelayLock({ event, before, after }) {
    const wasOpen = before.gate?.nextCycle && !before.gate.lockedCycle;
    if (event.type === 'saveGateTimes' && wasOpen && after.gate?.nextCycle) {
        assert.ok(
            after.gate.nextCycle.lockAt <= before.gate.nextCycle.lockAt,
            `saveGateTimes delayed the lock of ${before.gate.nextCycle.id}`,
        );
    }
}

function assertLapsedUserHasNoLockScheduled({ after: { gate, lockAt } }) {
    if (gate && !gate.entitlement.active) {
        assert.equal(lockAt, null, `lockAt is ${lockAt} without an entitlement`);
    }
}

function assertOpenUserHasLockScheduled({ after }) {
    const { gate, isSubscribed, lockAt, now, permission } = after;
    if (!gate?.isSetupComplete || gate.lockedCycle || !isSubscribed || permission !== 'granted') {
        return;
    }
    if (now - Date.parse(gate.entitlement.checkedAt) > FRESH_ENTITLEMENT_AGE_MS) {
        return;
    }
    // A night gate at an early old time can be followed by a morning gate at a late new time.
    const maxOpenHours = gate.schedule.pendingChange ? 48 : 26;
    const openHours = (Date.parse(lockAt) - now) / HOUR_MS;
    assert.ok(
        openHours > 0 && openHours <= maxOpenHours,
        `lockAt is ${lockAt} at ${now.toISOString()}`,
    );
}

export function assertInvariants(transition) {
    assertOnlyPassRemovesShield(transition);
    assertOnlyPassUnlocksCycle(transition);
    assertShieldHasGate(transition);
    assertLockedCycleIsShielded(transition);
    assertDueCycleLocks(transition);
    assertPickerStaysClosedUnderShield(transition);
    assertSelectionIsFixedUnderShield(transition);
    assertNewTimesDoNotDelayLock(transition);
    assertLapsedUserHasNoLockScheduled(transition);
    assertOpenUserHasLockScheduled(transition);
}
