import { parseCycleId } from './cycle';
import { DEFAULT_SCHEDULE } from './gate_schedule';
import { findFirstMovedGate, getChangedSchedule } from './time_change';

const OPEN_GATE = {
    schedule: DEFAULT_SCHEDULE,
    lockedCycle: null,
    nextCycle: parseCycleId('2027-01-08-night'),
};
const NOON = new Date('2027-01-08T12:00');
const NEW_TIMES = { morningTime: '08:00', nightTime: '22:00' };

test('getChangedSchedule starts the new times after the next gate while open', () => {
    const schedule = getChangedSchedule(OPEN_GATE, NEW_TIMES, NOON);

    expect(schedule.pendingChange.firstCycleId).toBe('2027-01-09-morning');
});

test('getChangedSchedule starts the new times after the locked gate while locked', () => {
    const gate = { ...OPEN_GATE, lockedCycle: parseCycleId('2027-01-08-morning') };

    const schedule = getChangedSchedule(gate, NEW_TIMES, NOON);

    expect(schedule.pendingChange.firstCycleId).toBe('2027-01-08-night');
});

test('findFirstMovedGate returns null without a pending change', () => {
    expect(findFirstMovedGate(DEFAULT_SCHEDULE)).toBeNull();
});

test('findFirstMovedGate returns the first gate at the new times', () => {
    const schedule = getChangedSchedule(OPEN_GATE, NEW_TIMES, NOON);

    expect(findFirstMovedGate(schedule).lockAt).toEqual(new Date('2027-01-09T08:00'));
});

test('findFirstMovedGate skips a gate whose time does not change', () => {
    const schedule = getChangedSchedule(OPEN_GATE, { ...NEW_TIMES, morningTime: '07:00' }, NOON);

    expect(findFirstMovedGate(schedule).lockAt).toEqual(new Date('2027-01-09T22:00'));
});
