import {
    launchAtMorningGate,
    launchHeadlessApp,
    launchSetUpApp,
    moveClockTo,
    reopenFromBackground,
    restartApp,
} from '../tests/support/headless_app';
import { createSetUpPhone } from '../tests/support/test_phone';
import { advanceTimers } from '../tests/support/timers';
import { selectIsLocked, selectLockingProblem } from './selectors';

const CYCLE_ID = '2027-01-08-morning';

test('an open app applies the shield at the gate time when the callback is dropped', async () => {
    const { phone } = await launchSetUpApp({ time: '2027-01-08T06:59:58' });
    phone.appBlocker.dropNextCallback();

    await advanceTimers(2000);

    expect(phone.appBlocker.isAppBlocked()).toBe(true);
});

test('launch applies a lock that was missed while the phone was off', async () => {
    const phone = await createSetUpPhone();
    phone.appBlocker.dropNextCallback();
    phone.clock.setTime('2027-01-08T09:00');

    await launchHeadlessApp(phone);

    expect(phone.appBlocker.isAppBlocked()).toBe(true);
});

test('a pass schedules the next lock before it removes the shield', async () => {
    const { phone, actions } = await launchAtMorningGate();
    phone.appBlocker.calls.length = 0;

    await actions.passMorningGate(CYCLE_ID);

    const methodNames = phone.appBlocker.calls.map((call) => call.methodName);
    expect(methodNames.filter((name) => name !== 'getStatus')).toEqual([
        'scheduleShield',
        'removeShield',
    ]);
});

test.each(['scheduleShield', 'getStatus'])('a pass unlocks when %s fails', async (methodName) => {
    const { phone, actions } = await launchAtMorningGate();
    phone.appBlocker.setMethodFailing(methodName);

    await actions.passMorningGate(CYCLE_ID);

    expect(phone.appBlocker.isAppBlocked()).toBe(false);
});

test.each(['scheduleShield', 'getStatus'])(
    'a pass unlocks when %s never settles',
    async (methodName) => {
        const { phone, actions } = await launchAtMorningGate();
        phone.appBlocker[methodName] = () => new Promise(() => {});

        actions.passMorningGate(CYCLE_ID);
        await advanceTimers(5000);

        expect(phone.appBlocker.isAppBlocked()).toBe(false);
    },
);

test('a pass unlocks when the write never settles', async () => {
    const { phone, actions } = await launchAtMorningGate();
    phone.keyValueStore.multiSet = () => new Promise(() => {});

    actions.passMorningGate(CYCLE_ID);
    await advanceTimers(2000);

    expect(phone.appBlocker.isAppBlocked()).toBe(false);
});

test('a pass that could not be written is reported', async () => {
    const { phone, actions, getState } = await launchAtMorningGate();
    phone.keyValueStore.setFailures({ write: true });

    await actions.passMorningGate(CYCLE_ID);

    expect(getState().hasUnsavedChanges).toBe(true);
});

test('a pass that could not be written is retried', async () => {
    const app = await launchAtMorningGate();
    app.phone.keyValueStore.setFailures({ write: true });
    await app.actions.passMorningGate(CYCLE_ID);

    app.phone.keyValueStore.setFailures({});
    await advanceTimers(60_000);

    expect(selectIsLocked((await restartApp(app)).getState())).toBe(false);
});

test('the next launch completes a removal that failed', async () => {
    const app = await launchAtMorningGate();
    app.phone.appBlocker.setMethodFailing('removeShield');
    await app.actions.passMorningGate(CYCLE_ID);
    app.phone.appBlocker.setMethodFailing('removeShield', false);

    await restartApp(app);

    expect(app.phone.appBlocker.isAppBlocked()).toBe(false);
});

test('setting the clock back keeps the shield', async () => {
    const app = await launchAtMorningGate();

    await moveClockTo(app, '2027-01-08T05:00');

    expect(app.phone.appBlocker.isAppBlocked()).toBe(true);
});

test('a shield that is applied while its lock is being scheduled gets a gate', async () => {
    const { phone, actions, getState } = await launchSetUpApp({
        time: '2027-01-08T06:59:57',
        isSubscribed: false,
    });
    phone.appBlocker.setFiresAtRegistration(true);

    await actions.purchaseSubscription();
    await advanceTimers(0);

    expect(selectIsLocked(getState())).toBe(true);
});

test('a scheduling failure is reported as a locking problem', async () => {
    const app = await launchSetUpApp();
    app.phone.appBlocker.setMethodFailing('scheduleShield');

    await reopenFromBackground(app);

    expect(selectLockingProblem(app.getState())).toBe('failure');
});

test('a failed removal is reported before a lapse', async () => {
    const app = await launchAtMorningGate();
    app.phone.billing.expireSubscription();
    await reopenFromBackground(app);
    app.phone.appBlocker.setMethodFailing('removeShield');

    await app.actions.passMorningGate(CYCLE_ID);

    expect(selectLockingProblem(app.getState())).toBe('failure');
});

describe('after the permission is revoked', () => {
    async function revokeAtMorningGate(permissionKind) {
        const app = await launchAtMorningGate({ permissionKind });
        app.phone.appBlocker.setPermission('denied');
        await reopenFromBackground(app);
        return app;
    }

    test('the cycle stays locked', async () => {
        const { getState } = await revokeAtMorningGate('screenTime');

        expect(selectIsLocked(getState())).toBe(true);
    });

    test('granting accessibility access restores the shield', async () => {
        const { phone, actions } = await revokeAtMorningGate('accessibility');

        await actions.requestBlockerPermission();

        expect(phone.appBlocker.isAppBlocked()).toBe(true);
    });

    test('granting Screen Time access asks for a new selection', async () => {
        const { actions, getState } = await revokeAtMorningGate('screenTime');

        await actions.requestBlockerPermission();

        expect(selectLockingProblem(getState())).toBe('selection');
    });
});

test('an incoming link removes no shield', async () => {
    const { phone } = await launchAtMorningGate();

    phone.links.receiveLink('dawnpost://unlock');
    await advanceTimers(0);

    expect(phone.appBlocker.isAppBlocked()).toBe(true);
});
