import { getFirstGate } from './first_gate';

const TIMES = { morningTime: '07:00', nightTime: '21:30' };

test.each([
    ['2027-01-08T06:00', 'today', '2027-01-08T07:00'],
    ['2027-01-08T07:00', 'tonight', '2027-01-08T21:30'],
    ['2027-01-08T23:00', 'tomorrow', '2027-01-09T07:00'],
])('at %s the first gate is %s', (now, dayText, lockAt) => {
    expect(getFirstGate(TIMES, new Date(now))).toEqual({ dayText, lockAt: new Date(lockAt) });
});
