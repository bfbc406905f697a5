import { parseCycleId } from './cycle';
import {
    DEFAULT_SCHEDULE,
    applyDueChange,
    changeTimes,
    findLatestCycle,
    getLockTime,
    getTimesError,
} from './gate_schedule';

function createSchedule(morningTime, nightTime) {
    return { times: { morningTime, nightTime }, pendingChange: null };
}

function getLockInstant(schedule, cycleId) {
    return getLockTime(schedule, parseCycleId(cycleId)).toISOString();
}

function changeTimesAt(time, fixedCycleId, newTimes, schedule = DEFAULT_SCHEDULE) {
    return changeTimes(schedule, newTimes, {
        fixedCycle: parseCycleId(fixedCycleId),
        now: new Date(time),
    });
}

describe('getTimesError', () => {
    test.each([
        ['07:00', '08:00'],
        ['00:30', '23:30'],
    ])('accepts %s and %s, exactly one hour apart', (morningTime, nightTime) => {
        expect(getTimesError({ morningTime, nightTime })).toBeNull();
    });

    test.each([
        ['22:00', '21:00'],
        ['07:00', '07:00'],
        ['07:00', '07:59'],
    ])('refuses morning %s with night %s', (morningTime, nightTime) => {
        expect(getTimesError({ morningTime, nightTime })).toMatch('morning gate needs to be');
    });

    test('refuses a gap under one hour across midnight', () => {
        expect(getTimesError({ morningTime: '00:15', nightTime: '23:45' })).toMatch(
            'night gate needs to be',
        );
    });

    test('throws for a malformed time, naming the parameter and the value', () => {
        expect(() => getTimesError({ morningTime: '7am', nightTime: '21:30' })).toThrow(
            'morningTime must match HH:mm, received 7am',
        );
    });
});

describe('getLockTime', () => {
    test('follows the time zone of the phone', () => {
        globalThis.setTimeZone('Asia/Tokyo');

        expect(getLockInstant(DEFAULT_SCHEDULE, '2027-01-08-morning')).toBe(
            '2027-01-07T22:00:00.000Z',
        );
    });

    test('moves a time skipped by DST forward', () => {
        const lockTime = getLockTime(
            createSchedule('01:30', '21:30'),
            parseCycleId('2027-03-28-morning'),
        );

        expect(lockTime.toTimeString()).toMatch(/^02:30/);
    });

    test('uses the first occurrence of a time repeated by DST', () => {
        expect(getLockInstant(createSchedule('01:30', '21:30'), '2027-10-31-morning')).toBe(
            '2027-10-31T00:30:00.000Z',
        );
    });
});

test.each([
    ['2027-01-08T02:00', '2027-01-07-night'],
    ['2027-01-08T06:59:59', '2027-01-07-night'],
    ['2027-01-08T07:00', '2027-01-08-morning'],
    ['2027-01-08T21:30', '2027-01-08-night'],
    ['2027-01-01T00:00', '2026-12-31-night'],
])('findLatestCycle at %s is %s', (time, expectedId) => {
    expect(findLatestCycle(DEFAULT_SCHEDULE, new Date(time)).id).toBe(expectedId);
});

describe('changeTimes', () => {
    const LATER_TIMES = { morningTime: '09:00', nightTime: '23:00' };

    test('keeps the time of the fixed cycle', () => {
        const schedule = changeTimesAt('2027-01-08T21:29', '2027-01-08-night', LATER_TIMES);

        expect(getLockInstant(schedule, '2027-01-08-night')).toBe('2027-01-08T21:30:00.000Z');
    });

    test('starts the new times with the following cycle', () => {
        const schedule = changeTimesAt('2027-01-08T21:29', '2027-01-08-night', LATER_TIMES);

        expect(getLockInstant(schedule, '2027-01-09-morning')).toBe('2027-01-09T09:00:00.000Z');
    });

    test('keeps the old time once when the new time has passed', () => {
        const schedule = changeTimesAt('2027-01-08T20:00', '2027-01-08-morning', {
            morningTime: '07:00',
            nightTime: '19:00',
        });

        expect(getLockInstant(schedule, '2027-01-08-night')).toBe('2027-01-08T21:30:00.000Z');
    });

    test('keeps the old time once when the new time precedes the fixed cycle', () => {
        const schedule = changeTimesAt('2027-01-08T01:00', '2027-01-08-morning', {
            morningTime: '03:00',
            nightTime: '05:00',
        });

        expect(schedule.pendingChange.firstCycleId).toBe('2027-01-09-morning');
    });

    test('cancels a pending change when the old times are saved again', () => {
        const changed = changeTimesAt('2027-01-08T12:00', '2027-01-08-night', LATER_TIMES);

        expect(
            changeTimesAt('2027-01-08T12:01', '2027-01-08-night', DEFAULT_SCHEDULE.times, changed),
        ).toEqual(DEFAULT_SCHEDULE);
    });

    test('a second change keeps the time that the first gave to the fixed cycle', () => {
        const changed = changeTimesAt('2027-01-08T12:00', '2027-01-08-night', LATER_TIMES);

        const schedule = changeTimesAt(
            '2027-01-09T08:59',
            '2027-01-09-morning',
            { morningTime: '11:00', nightTime: '23:00' },
            changed,
        );

        expect(getLockInstant(schedule, '2027-01-09-morning')).toBe('2027-01-09T09:00:00.000Z');
    });

    test('applyDueChange replaces the times at the first new gate', () => {
        const changed = changeTimesAt('2027-01-08T12:00', '2027-01-08-night', LATER_TIMES);

        expect(applyDueChange(changed, new Date('2027-01-09T09:00'))).toEqual(
            createSchedule('09:00', '23:00'),
        );
    });
});
