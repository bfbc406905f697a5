import {
    delayRequests,
    launchAtMorningGate,
    launchAtNightGate,
    launchSetUpApp,
    moveClockTo,
    restartApp,
    setConnected,
    writeNightNote,
} from '../tests/support/headless_app';
import { advanceTimers, flushPromises } from '../tests/support/timers';

async function deleteAllOffline() {
    const app = await launchAtNightGate();
    await writeNightNote(app, 'warm soup', 'shared');
    await setConnected(app, false);
    await app.actions.deleteAllData();
    await flushPromises();
    return app;
}

test('offline, only the old credentials remain on the phone', async () => {
    const { phone } = await deleteAllOffline();

    expect([...phone.keyValueStore.items.keys(), ...phone.secureStore.items.keys()]).toEqual([
        'dawnpost.retiredCredentials',
    ]);
});

test('the server copies are deleted after a restart and a reconnect', async () => {
    const app = await restartApp(await deleteAllOffline());

    await setConnected(app, true);

    expect(app.phone.server.getNotes()).toEqual([]);
});

test('the old credentials are removed once the server has deleted their writer', async () => {
    const app = await deleteAllOffline();

    await setConnected(app, true);

    expect([...app.phone.secureStore.items.keys()]).toEqual([]);
});

test('the scheduled lock is cancelled', async () => {
    const { phone } = await deleteAllOffline();

    expect(phone.appBlocker.getNativeState().lockAt).toBeNull();
});

test('the native selection is cleared', async () => {
    const { phone } = await deleteAllOffline();

    expect(phone.appBlocker.getNativeState().selectionToken).toBeNull();
});

test('deletion needs no subscription', async () => {
    const { actions } = await launchSetUpApp({ isSubscribed: false });

    expect(await actions.deleteAllData()).toBe('success');
});

test('a deletion that is refused while locked erases nothing', async () => {
    const app = await launchAtMorningGate();

    await app.actions.deleteAllData();

    expect((await restartApp(app)).getState().gate.isSetupComplete).toBe(true);
});

test('an upload in flight does not outlive the deletion', async () => {
    const app = await launchAtNightGate();
    delayRequests(app.phone, ['POST'], 3000);
    await writeNightNote(app, 'warm soup', 'shared');

    await app.actions.deleteAllData();
    await advanceTimers(4000);

    expect(app.phone.server.getNotes()).toEqual([]);
});

test('a flush that the deletion interrupts generates no new credentials', async () => {
    const app = await launchAtNightGate();
    await setConnected(app, false);
    await writeNightNote(app, 'warm soup', 'shared');
    await moveClockTo(app, '2027-01-09T21:30');
    await writeNightNote(app, 'dry socks', 'shared');
    delayRequests(app.phone, ['POST'], 3000);
    await setConnected(app, true);

    await app.actions.deleteAllData();
    await advanceTimers(4000);

    expect([...app.phone.secureStore.items.keys()]).toEqual([]);
});

test('deletion is refused when the gate time arrived during the confirmation', async () => {
    const { phone, actions } = await launchSetUpApp();
    phone.clock.setTime('2027-01-08T07:00');

    expect(await actions.deleteAllData()).toBe('locked');
});

test('a failed erasure is reported', async () => {
    const { phone, actions } = await launchSetUpApp();
    phone.keyValueStore.setFailures({ write: true });

    expect(await actions.deleteAllData()).toBe('failed');
});

test('deletion succeeds while the removal of a passed shield is pending', async () => {
    const { phone, actions } = await launchAtMorningGate();
    phone.appBlocker.setMethodFailing('removeShield');
    await actions.passMorningGate('2027-01-08-morning');

    expect(await actions.deleteAllData()).toBe('success');
});

test('the reminders are cancelled', async () => {
    const { phone } = await deleteAllOffline();

    expect(phone.notifier.getReminders()).toEqual([]);
});
