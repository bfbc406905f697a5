// Each selector returns a primitive or a stored object, so it is safe to pass to useAppStore.
import { toCalendarDate } from '../domain/calendar_date';
import { getSubscriptionStatus } from '../domain/entitlement';
import { findUpcomingCycle, getLockTime } from '../domain/gate_schedule';
import { getReachedCount } from '../domain/reach';

/** 'YYYY-MM-DD' */
export function selectToday(state) {
    return toCalendarDate(new Date(state.currentMinuteMs));
}

export function selectIsLocked(state) {
    return state.gate.lockedCycle !== null;
}

/** The app selection, or null when there is none or a revocation has voided it. */
export function selectUsableSelection({ gate }) {
    return gate.selection?.isVoid ? null : gate.selection;
}

/** @returns the loaded note, or undefined. */
export function selectNote(state, noteId) {
    return state.notes.find((note) => note.id === noteId);
}

/** Whether an error screen has to offer the plain gate. An unreadable status counts as shielded. */
export function selectNeedsPlainGate({ blocker }) {
    return blocker.isShieldActive || blocker.failure === 'status';
}

/** @returns {'none' | 'lapsed' | 'unverified' | 'active'} */
export function selectSubscriptionStatus(state) {
    return getSubscriptionStatus(state.gate.entitlement, new Date(state.currentMinuteMs));
}

/** Why the entitlement does not cover the upcoming gate. */
function getSubscriptionProblem({ schedule, entitlement }, now) {
    const lockAt = getLockTime(schedule, findUpcomingCycle(schedule, now));
    const status = getSubscriptionStatus(entitlement, lockAt);
    if (status === 'none') {
        return 'notSubscribed';
    }
    return status === 'unverified' ? 'unverified' : 'lapsed';
}

/**
 * The most important reason why locking does not work as it should, or null.
 * @returns {'notSubscribed' | 'lapsed' | 'unverified' | 'permission' | 'selection' | 'failure' | null}
 */
export function selectLockingProblem({ gate, blocker, currentMinuteMs }) {
    if (blocker.failure === 'remove') {
        return 'failure';
    }
    if (!gate.nextCycle) {
        return getSubscriptionProblem(gate, new Date(currentMinuteMs));
    }
    if (blocker.permission !== 'granted') {
        return 'permission';
    }
    if (gate.selection.isVoid) {
        return 'selection';
    }
    return blocker.failure ? 'failure' : null;
}

export function selectReachedCount(state) {
    return getReachedCount(state.reach, new Date(state.currentMinuteMs));
}

export function selectWaitingUploadCount(state) {
    const isStalled = !state.isConnected || state.sync.failureCount > 0;
    return isStalled ? state.outbox.filter((entry) => entry.type === 'upload').length : 0;
}

export function selectAreRemindersOn(state) {
    return state.profile.areRemindersEnabled && state.notificationPermission === 'granted';
}

export function selectIsHistoryLocked(state) {
    return state.profile.isHistoryLockEnabled && !state.isHistoryAuthenticated;
}
