import { getFollowingCycle } from './cycle';
import { changeTimes, createSchedule, getLockTime, getPendingChangeStart } from './gate_schedule';

/** The schedule that saving `times` at `now` gives. The locked or next gate keeps its time. */
export function getChangedSchedule({ schedule, lockedCycle, nextCycle }, times, now) {
    return changeTimes(schedule, times, { fixedCycle: lockedCycle ?? nextCycle, now });
}

/**
 * The first gate that a pending change moves. When only one of the two times changes, that can be
 * the gate after the one with which the change starts.
 * @returns `{ cycle, lockAt }`, or null without a pending change.
 */
export function findFirstMovedGate(schedule) {
    const changeStart = getPendingChangeStart(schedule);
    if (!changeStart) {
        return null;
    }
    const oldLockAt = getLockTime(createSchedule(schedule.times), changeStart.cycle);
    if (oldLockAt.getTime() !== changeStart.lockAt.getTime()) {
        return changeStart;
    }
    const cycle = getFollowingCycle(changeStart.cycle);
    return { cycle, lockAt: getLockTime(schedule, cycle) };
}
