import { toCalendarDate } from './calendar_date';
import { createSchedule, findUpcomingCycle, getLockTime } from './gate_schedule';

/**
 * The first gate that valid `times` would lock after `now`.
 *
 * @returns {{ dayText: 'today' | 'tonight' | 'tomorrow', lockAt: Date }}
 */
export function getFirstGate(times, now) {
    const schedule = createSchedule(times);
    const cycle = findUpcomingCycle(schedule, now);
    const sameDayText = cycle.kind === 'night' ? 'tonight' : 'today';
    return {
        dayText: cycle.date === toCalendarDate(now) ? sameDayText : 'tomorrow',
        lockAt: getLockTime(schedule, cycle),
    };
}
