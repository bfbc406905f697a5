// A calendar date is a 'YYYY-MM-DD' string without a time zone, so it never shifts with travel.

const DAY_MS = 24 * 60 * 60 * 1000;

/** The calendar date of an instant in the phone's time zone. */
export function toCalendarDate(time) {
    return fromDayIndex(Date.UTC(time.getFullYear(), time.getMonth(), time.getDate()) / DAY_MS);
}

/** Days since 1970-01-01. */
export function getDayIndex(date) {
    return Date.parse(date) / DAY_MS;
}

function fromDayIndex(dayIndex) {
    return new Date(dayIndex * DAY_MS).toISOString().slice(0, 10);
}

export function addCalendarDays(date, dayCount) {
    return fromDayIndex(getDayIndex(date) + dayCount);
}

export function isCalendarDate(text) {
    return (
        /^\d{4}-\d\d-\d\d$/.test(text) &&
        !Number.isNaN(Date.parse(text)) &&
        addCalendarDays(text, 0) === text
    );
}

/** The 'YYYY-MM' part of a calendar date. */
export function getMonth(date) {
    return date.slice(0, 7);
}

/**
 * The instant of an 'HH:mm' time on a date in the phone's time zone. As the Date constructor
 * specifies, a time skipped by DST moves forward and a repeated time is its first occurrence.
 */
export function toLocalInstant(date, timeOfDay) {
    const [year, month, day] = date.split('-').map(Number);
    const [hours, minutes] = timeOfDay.split(':').map(Number);
    return new Date(year, month - 1, day, hours, minutes);
}
