import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import { toCalendarDate } from './calendar_date';

export const INITIAL_REACH = { weekStartDate: null, readerCount: 0 };

/** Monday 00:00 in the phone's time zone. */
export function getWeekStart(now) {
    return startOfISOWeek(now);
}

/** A count cached in an earlier week reads as 0, so the figure resets on Monday even offline. */
export function getReachedCount(reach, now) {
    return reach.weekStartDate === toCalendarDate(getWeekStart(now)) ? reach.readerCount : 0;
}
