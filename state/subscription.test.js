import {
    launchAtMorningGate,
    launchSetUpApp,
    moveClockTo,
    reopenFromBackground,
    setConnected,
} from '../tests/support/headless_app';
import { advanceTimers } from '../tests/support/timers';
import { selectLockingProblem } from './selectors';

/** The trial starts on 8 January at noon, so it ends between this day's two gates. */
async function passLastTrialGate(app) {
    await moveClockTo(app, '2027-01-11T07:00');
    await app.actions.passMorningGate('2027-01-11-morning');
}

test('a purchase schedules the first lock', async () => {
    const { phone, actions } = await launchSetUpApp({ isSubscribed: false });

    await actions.purchaseSubscription();

    expect(phone.appBlocker.getNativeState().lockAt).toBe('2027-01-08T07:00:00.000Z');
});

test('a lock after the end of a renewing trial is scheduled', async () => {
    const app = await launchSetUpApp({ time: '2027-01-08T12:00' });

    await passLastTrialGate(app);

    expect(app.phone.appBlocker.getNativeState().lockAt).toBe('2027-01-11T21:30:00.000Z');
});

test('a lock after the end of a cancelled trial is not scheduled', async () => {
    const app = await launchSetUpApp({ time: '2027-01-08T12:00' });
    app.phone.billing.cancelRenewal();
    await reopenFromBackground(app);

    await passLastTrialGate(app);

    expect(app.phone.appBlocker.getNativeState().lockAt).toBeNull();
});

test('a lapse keeps the current shield', async () => {
    const app = await launchAtMorningGate();
    app.phone.billing.expireSubscription();

    await reopenFromBackground(app);

    expect(app.phone.appBlocker.isAppBlocked()).toBe(true);
});

test('a store error keeps the cached entitlement', async () => {
    const app = await launchSetUpApp();
    app.phone.billing.setResult('getEntitlement', 'error');

    await reopenFromBackground(app);

    expect(selectLockingProblem(app.getState())).toBeNull();
});

describe('after 7 days offline', () => {
    async function passGateAfterOfflineWeek() {
        const app = await launchSetUpApp();
        await setConnected(app, false);
        await moveClockTo(app, '2027-01-15T07:00');
        await app.actions.passMorningGate('2027-01-15-morning');
        await reopenFromBackground(app);
        return app;
    }

    test('no lock is scheduled', async () => {
        const { phone } = await passGateAfterOfflineWeek();

        expect(phone.appBlocker.getNativeState().lockAt).toBeNull();
    });

    test('the entitlement is reported as unverified', async () => {
        const { getState } = await passGateAfterOfflineWeek();

        expect(selectLockingProblem(getState())).toBe('unverified');
    });

    test('a reconnect schedules the next lock', async () => {
        const app = await passGateAfterOfflineWeek();

        await setConnected(app, true);

        expect(app.phone.appBlocker.getNativeState().lockAt).toBe('2027-01-15T21:30:00.000Z');
    });
});

test('restoring without a purchase finds nothing', async () => {
    const { actions } = await launchSetUpApp({ isSubscribed: false });

    expect(await actions.restorePurchases()).toBe('nothingToRestore');
});

test('a slow entitlement check does not undo a purchase that finished meanwhile', async () => {
    const app = await launchSetUpApp({ isSubscribed: false });
    const staleResponse = await app.phone.billing.getEntitlement();
    app.phone.billing.getEntitlement = () =>
        new Promise((resolve) => setTimeout(resolve, 3000, staleResponse));
    await reopenFromBackground(app);

    await app.actions.purchaseSubscription();
    await advanceTimers(3000);

    expect(selectLockingProblem(app.getState())).toBeNull();
});
