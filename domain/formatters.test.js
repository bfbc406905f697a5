import { createDateFormatters, formatCountdown, formatSelection } from './formatters';

const BRITISH_FORMATTERS = createDateFormatters({ languageTag: 'en-GB', uses24HourClock: true });

test.each([
    [{ appCount: 1, categoryCount: 0, webDomainCount: 0 }, '1 app'],
    [{ appCount: 3, categoryCount: 2, webDomainCount: 0 }, '2 categories, 3 apps'],
    [{ appCount: 0, categoryCount: 1, webDomainCount: 2 }, '1 category, 2 websites'],
])('formatSelection writes %j as "%s"', (selection, expectedText) => {
    expect(formatSelection(selection)).toBe(expectedText);
});

test.each([
    [0.2, '1 min'],
    [120, '2 h'],
    [709, '11 h 49 min'],
])('formatCountdown writes %d minutes as "%s"', (minutes, expectedText) => {
    expect(formatCountdown(minutes * 60_000)).toBe(expectedText);
});

test('formatTimeOfDay follows a 12-hour setting', () => {
    const { formatTimeOfDay } = createDateFormatters({
        languageTag: 'en-US',
        uses24HourClock: false,
    });

    expect(formatTimeOfDay('21:30')).toMatch(/^9:30\sPM$/);
});

test('a stored date does not shift with the time zone', () => {
    globalThis.setTimeZone('Pacific/Honolulu');

    expect(BRITISH_FORMATTERS.formatShortDate('2027-01-08')).toBe('8 Jan');
});

test.each([
    ['2027-01-10', 'Today'],
    ['2027-01-09', 'Yesterday'],
    ['2027-01-04', 'Monday'],
    ['2027-01-03', '3 January'],
    ['2026-12-25', '25 December 2026'],
])('formatRelativeDate writes %s as "%s" on 10 January 2027', (date, expectedText) => {
    expect(BRITISH_FORMATTERS.formatRelativeDate(date, '2027-01-10')).toBe(expectedText);
});
