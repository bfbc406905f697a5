import { subMonths } from 'date-fns/subMonths';

import { getDayIndex, toCalendarDate, toLocalInstant } from './calendar_date';

const INTERVAL_DAYS = 3;

const PERIODS = [
    { period: 'year', monthCount: 12 },
    { period: 'month', monthCount: 1 },
];

/** The dates to look back on, in order of preference. Empty on two days out of three. */
export function getLookingBackDates(today) {
    if (getDayIndex(today) % INTERVAL_DAYS !== 0) {
        return [];
    }
    const noon = toLocalInstant(today, '12:00');
    return PERIODS.map(({ period, monthCount }) => ({
        period,
        date: toCalendarDate(subMonths(noon, monthCount)),
    }));
}

/** A rejected note, or one held for self-harm, is not shown unprompted. */
function isEligibleNote(note) {
    return (
        note.kind === 'written' &&
        note.status !== 'rejected' &&
        note.moderationReason !== 'self_harm'
    );
}

/** @returns `{ period: 'year' | 'month', note }`, or null. */
export function findLookingBack(notes, today) {
    for (const { period, date } of getLookingBackDates(today)) {
        const note = notes.find(
            (candidate) => candidate.date === date && isEligibleNote(candidate),
        );
        if (note) {
            return { period, note };
        }
    }
    return null;
}
