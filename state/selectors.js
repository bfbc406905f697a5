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

/** Whether an error screen has to offer the plain gate. An unreadable status counts as shielded. */
export function selectNeedsPlainGate({ blocker }) {
    return blocker.isShieldActive || blocker.failure === 'status';
}

/** @returns {'none' | 'lapsed' | 'unverified' | 'active'} */
export function selectSubscriptionStatus(state) {
    return getSubscriptionStatus(state.gate.entitlement, new Date(state.currentMinuteMs));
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
        const upcomingCycle = findUpcomingCycle(gate.schedule, new Date(currentMinuteMs));
        const status = getSubscriptionStatus(
            gate.entitlement,
            getLockTime(gate.schedule, upcomingCycle),
        );
        return { none: 'notSubscribed', unverified: 'unverified' }[status] ?? 'lapsed';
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
