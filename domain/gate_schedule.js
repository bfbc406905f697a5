import { toCalendarDate, toLocalInstant } from './calendar_date';
import { createCycle, getFollowingCycle, getPrecedingCycle, parseCycleId } from './cycle';

const MINUTES_PER_DAY = 24 * 60;
const MIN_GAP_MINUTES = 60;

/** `pendingChange` is null, or `{ times, firstCycleId }` while new times have not started yet. */
export function createSchedule(times) {
    return { times, pendingChange: null };
}

export const DEFAULT_SCHEDULE = createSchedule({ morningTime: '07:00', nightTime: '21:30' });

function toMinuteOfDay(parameterName, timeOfDay) {
    const match = /^([01]\d|2[0-3]):([0-5]\d)$/.exec(timeOfDay);
    if (!match) {
        throw new Error(`${parameterName} must match HH:mm, received ${timeOfDay}`);
    }
    return Number(match[1]) * 60 + Number(match[2]);
}

/** @returns a message for the user, or null when the times are valid. */
export function getTimesError({ morningTime, nightTime }) {
    const daytimeMinutes =
        toMinuteOfDay('nightTime', nightTime) - toMinuteOfDay('morningTime', morningTime);
    if (daytimeMinutes < MIN_GAP_MINUTES) {
        return 'Your morning gate needs to be at least an hour before your night gate.';
    }
    if (MINUTES_PER_DAY - daytimeMinutes < MIN_GAP_MINUTES) {
        return 'Your night gate needs to be at least an hour before the next morning’s gate.';
    }
    return null;
}

function getTimesForCycle({ times, pendingChange }, cycle) {
    return pendingChange && cycle.id >= pendingChange.firstCycleId ? pendingChange.times : times;
}

export function getLockTime(schedule, cycle) {
    const { morningTime, nightTime } = getTimesForCycle(schedule, cycle);
    return toLocalInstant(cycle.date, cycle.kind === 'morning' ? morningTime : nightTime);
}

/** The most recent cycle whose lock time is not after `now`. */
export function findLatestCycle(schedule, now) {
    let cycle = createCycle(toCalendarDate(now), 'night');
    while (getLockTime(schedule, cycle) > now) {
        cycle = getPrecedingCycle(cycle);
    }
    return cycle;
}

/** The first cycle whose lock time is after `now`. */
export function findUpcomingCycle(schedule, now) {
    return getFollowingCycle(findLatestCycle(schedule, now));
}

/** The times that the user saved last, whether or not they have started. */
export function getSavedTimes({ times, pendingChange }) {
    return pendingChange?.times ?? times;
}

/** @returns `{ cycle, lockAt }` for the first gate at the new times, or null. */
export function getPendingChangeStart(schedule) {
    if (!schedule.pendingChange) {
        return null;
    }
    const cycle = parseCycleId(schedule.pendingChange.firstCycleId);
    return { cycle, lockAt: getLockTime(schedule, cycle) };
}

/**
 * Starts `newTimes` after `fixedCycle`, the gate that is locked or shown as next. A gate whose new
 * time would already have passed keeps its old time, so that no gate is skipped.
 */
export function changeTimes(schedule, newTimes, { fixedCycle, now }) {
    const newSchedule = createSchedule(newTimes);
    if (!fixedCycle) {
        return newSchedule;
    }
    const times = getTimesForCycle(schedule, fixedCycle);
    if (times.morningTime === newTimes.morningTime && times.nightTime === newTimes.nightTime) {
        return newSchedule;
    }

    const oldSchedule = createSchedule(times);
    const hasNewTimePassed = (cycle) =>
        getLockTime(newSchedule, cycle) <=
        Math.max(now, getLockTime(oldSchedule, getPrecedingCycle(cycle)));

    let firstCycle = getFollowingCycle(fixedCycle);
    while (hasNewTimePassed(firstCycle)) {
        firstCycle = getFollowingCycle(firstCycle);
    }
    return { times, pendingChange: { times: newTimes, firstCycleId: firstCycle.id } };
}

/** Replaces the old times once the first gate at the new times has arrived. */
export function applyDueChange(schedule, now) {
    const changeStart = getPendingChangeStart(schedule);
    if (!changeStart || changeStart.lockAt > now) {
        return schedule;
    }
    return createSchedule(schedule.pendingChange.times);
}
