import { INITIAL_GATE, advanceGate, passCycle } from './gate_cycle';

const ENTITLEMENT = {
    active: true,
    expiresAt: '2028-01-08T06:00:00Z',
    inTrial: false,
    willRenew: true,
    checkedAt: '2027-01-08T06:00:00Z',
};

function advanceTo(gate, time, shieldId = null) {
    return advanceGate(gate, { now: new Date(time), shieldId });
}

function createOpenGate(time = '2027-01-08T06:00Z') {
    return advanceTo(
        {
            ...INITIAL_GATE,
            isSetupComplete: true,
            entitlement: { ...ENTITLEMENT, checkedAt: time },
        },
        time,
    );
}

function passGateAt(gate, time) {
    const lockedGate = advanceTo(gate, time);
    return advanceTo(
        passCycle(lockedGate, { cycleId: lockedGate.lockedCycle.id, shieldId: 'passed-shield' }),
        time,
    );
}

test('the first lock is the first gate time after setup', () => {
    expect(createOpenGate('2027-01-08T10:00Z')).toMatchObject({
        lockedCycle: null,
        nextCycle: { lockAt: '2027-01-08T21:30:00.000Z' },
    });
});

test('no lock is pending before the setup is complete', () => {
    expect(
        advanceTo({ ...INITIAL_GATE, entitlement: ENTITLEMENT }, '2027-01-08T06:00Z').nextCycle,
    ).toBeNull();
});

test('the pending cycle locks at its time', () => {
    expect(advanceTo(createOpenGate(), '2027-01-08T07:00Z').lockedCycle.id).toBe(
        '2027-01-08-morning',
    );
});

test('only the most recent of several missed gates applies', () => {
    expect(advanceTo(createOpenGate(), '2027-01-11T02:00Z').lockedCycle.id).toBe(
        '2027-01-10-night',
    );
});

test('a morning pass opens until the night time', () => {
    expect(passGateAt(createOpenGate(), '2027-01-08T07:05Z')).toMatchObject({
        lockedCycle: null,
        nextCycle: { id: '2027-01-08-night' },
    });
});

test('passing a superseded cycle leaves the newer one locked', () => {
    const gate = advanceTo(createOpenGate(), '2027-01-08T21:30Z');

    expect(
        passCycle(gate, { cycleId: '2027-01-08-morning', shieldId: 'shield' }).lockedCycle.id,
    ).toBe('2027-01-08-night');
});

describe('a lapse while locked', () => {
    function advancePastLapse() {
        const lockedGate = advanceTo(createOpenGate(), '2027-01-08T07:00Z');
        const entitlement = { ...ENTITLEMENT, active: false };
        return advanceTo({ ...lockedGate, entitlement }, '2027-01-08T22:00Z');
    }

    test('keeps the locked cycle', () => {
        expect(advancePastLapse().lockedCycle.id).toBe('2027-01-08-morning');
    });

    test('leaves no pending cycle', () => {
        expect(advancePastLapse().nextCycle).toBeNull();
    });
});

test('setting the clock back does not unlock', () => {
    const lockedGate = advanceTo(createOpenGate(), '2027-01-08T07:00Z');

    expect(advanceTo(lockedGate, '2027-01-05T12:00Z').lockedCycle).not.toBeNull();
});

test('a pass on a future date does not suspend the gates before it', () => {
    const gate = passGateAt(createOpenGate(), '2027-01-12T07:05Z');

    expect(advanceTo(gate, '2027-01-08T12:00Z').nextCycle.id).toBe('2027-01-08-night');
});

test('a flight east locks at the local gate time', () => {
    const gate = createOpenGate('2027-01-08T01:00Z');
    globalThis.setTimeZone('Asia/Dubai');

    expect(advanceTo(gate, '2027-01-08T03:00Z').lockedCycle.id).toBe('2027-01-08-morning');
});

test('a flight west does not repeat a passed gate', () => {
    const gate = passGateAt(createOpenGate(), '2027-01-08T07:05Z');
    globalThis.setTimeZone('America/New_York');

    expect(advanceTo(gate, '2027-01-08T11:00Z').nextCycle.lockAt).toBe('2027-01-09T02:30:00.000Z');
});

test('a gate time that DST repeats locks once', () => {
    const schedule = { times: { morningTime: '01:30', nightTime: '21:30' }, pendingChange: null };
    const openGate = advanceTo(
        { ...createOpenGate('2027-10-30T22:00Z'), schedule },
        '2027-10-30T22:00Z',
    );

    const gate = passGateAt(openGate, '2027-10-31T00:31Z');

    expect(advanceTo(gate, '2027-10-31T01:31Z').lockedCycle).toBeNull();
});

test('a shield that arrives seconds early locks the pending cycle', () => {
    expect(advanceTo(createOpenGate(), '2027-01-08T06:59:57Z', 'shield').lockedCycle.id).toBe(
        '2027-01-08-morning',
    );
});

test('a shield without any stored state gets a gate', () => {
    expect(advanceTo(INITIAL_GATE, '2027-01-08T12:00Z', 'shield').lockedCycle.id).toBe(
        '2027-01-08-morning',
    );
});

test('the shield of a passed gate does not lock again', () => {
    const gate = passGateAt(createOpenGate(), '2027-01-08T07:05Z');

    expect(advanceTo(gate, '2027-01-08T07:06Z', 'passed-shield').lockedCycle).toBeNull();
});
