import { getDayIndex } from './calendar_date';

const MINUTE_MS = 60 * 1000;
const DAYS_PER_WEEK = 7;

/** "1 app", "6 apps" */
export function formatCount(count, singular, plural = `${singular}s`) {
    return `${count.toLocaleString('en')} ${count === 1 ? singular : plural}`;
}

/** "6 apps", "2 categories, 3 apps" */
export function formatSelection({ appCount, categoryCount, webDomainCount }) {
    const parts = [
        categoryCount > 0 && formatCount(categoryCount, 'category', 'categories'),
        appCount > 0 && formatCount(appCount, 'app'),
        webDomainCount > 0 && formatCount(webDomainCount, 'website'),
    ];
    return parts.filter(Boolean).join(', ');
}

/** "11 h 49 min", "2 h", "1 min" */
export function formatCountdown(durationMs) {
    const totalMinutes = Math.max(1, Math.ceil(durationMs / MINUTE_MS));
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ');
}

/** Date and time formatters for the phone's locale and its 12 or 24 hour setting. */
export function createDateFormatters({ languageTag, uses24HourClock }) {
    // Formats take local fields as UTC, so that a cached format stays valid after a zone change.
    function createFormat(options) {
        let format = null;
        return (utcMs) => {
            format ??= new Intl.DateTimeFormat(languageTag, { ...options, timeZone: 'UTC' });
            return format.format(utcMs);
        };
    }

    const formatClock = createFormat({
        hour: 'numeric',
        minute: '2-digit',
        hourCycle: uses24HourClock ? 'h23' : 'h12',
    });
    const formatWeekday = createFormat({ weekday: 'long' });
    const formatWeekdayAndDay = createFormat({ weekday: 'long', day: 'numeric', month: 'long' });
    const formatDay = createFormat({ day: 'numeric', month: 'long' });
    const formatShortDay = createFormat({ day: 'numeric', month: 'short' });
    const formatDayAndYear = createFormat({ day: 'numeric', month: 'long', year: 'numeric' });

    /** "11 January", or "11 January 2028" in another year than today's. */
    function formatDate(date, today) {
        const isSameYear = date.slice(0, 4) === today.slice(0, 4);
        return isSameYear ? formatDay(Date.parse(date)) : formatDayAndYear(Date.parse(date));
    }

    return {
        formatDate,

        /** Takes 'HH:mm'. */
        formatTimeOfDay: (timeOfDay) => formatClock(Date.parse(`2000-01-01T${timeOfDay}:00Z`)),

        /** Takes a Date. */
        formatTime: (time) => formatClock(Date.UTC(2000, 0, 1, time.getHours(), time.getMinutes())),

        /** "Friday 8 January" */
        formatLongDate: (date) => formatWeekdayAndDay(Date.parse(date)),

        /** "8 Jan" */
        formatShortDate: (date) => formatShortDay(Date.parse(date)),

        /** "Today", "Yesterday", "Wednesday", then the date. */
        formatRelativeDate(date, today) {
            const ageDays = getDayIndex(today) - getDayIndex(date);
            if (ageDays < 0 || ageDays >= DAYS_PER_WEEK) {
                return formatDate(date, today);
            }
            return ['Today', 'Yesterday'][ageDays] ?? formatWeekday(Date.parse(date));
        },
    };
}
