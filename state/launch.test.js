import { saveSampleHistory } from '../dev/sample_data/sample_history';
import {
    launchAtMorningGate,
    launchHeadlessApp,
    launchSetUpApp,
    restartApp,
} from '../tests/support/headless_app';
import { createSetUpPhone } from '../tests/support/test_phone';
import { selectIsLocked } from './selectors';

async function launchShieldedWithUnreadableStorage() {
    const app = await launchAtMorningGate();
    app.phone.keyValueStore.setFailures({ read: true });
    return restartApp(app);
}

test('a failed read is not treated as a fresh install', async () => {
    const { getState } = await launchShieldedWithUnreadableStorage();

    expect(getState().launchStatus).toBe('failed');
});

test('a retry after a failed read loads the stored state', async () => {
    const { phone, actions, getState } = await launchShieldedWithUnreadableStorage();
    phone.keyValueStore.setFailures({});

    await actions.launchApp();

    expect(getState()).toMatchObject({ launchStatus: 'ready', gate: { isSetupComplete: true } });
});

test('the plain gate unlocks without storage', async () => {
    const { phone, actions } = await launchShieldedWithUnreadableStorage();

    await actions.passPlainGate();

    expect(phone.appBlocker.isAppBlocked()).toBe(false);
});

test('the plain gate schedules a lock 12 hours later', async () => {
    const { phone, actions } = await launchShieldedWithUnreadableStorage();

    await actions.passPlainGate();

    expect(phone.appBlocker.getNativeState().lockAt).toBe('2027-01-08T19:00:00.000Z');
});

test('a plain gate counts for the locked cycle once storage recovers', async () => {
    const { phone, actions } = await launchShieldedWithUnreadableStorage();
    await actions.passPlainGate();
    phone.keyValueStore.setFailures({});

    await actions.launchApp();

    expect(phone.appBlocker.isAppBlocked()).toBe(false);
});

test('the plain gate keeps the gate time when only the removal had failed', async () => {
    const { phone, actions } = await launchAtMorningGate();
    phone.appBlocker.setMethodFailing('removeShield');
    await actions.passPlainGate();
    phone.appBlocker.setMethodFailing('removeShield', false);

    await actions.passPlainGate();

    expect(phone.appBlocker.getNativeState()).toMatchObject({
        shieldId: null,
        lockAt: '2027-01-08T21:30:00.000Z',
    });
});

test('a shield leads to a gate when the local store is lost', async () => {
    const app = await launchAtMorningGate();
    app.phone.keyValueStore.items.clear();

    expect(selectIsLocked((await restartApp(app)).getState())).toBe(true);
});

test.each(['outbox', 'draft'])(
    'a damaged %s is reported until the notice is dismissed',
    async (documentName) => {
        const app = await launchSetUpApp();
        app.phone.keyValueStore.items.set(`dawnpost:${documentName}`, '{');

        const { getState } = await restartApp(await restartApp(app));

        expect(getState().profile).toMatchObject({
            hasDamagedData: true,
            place: { city: 'Leeds' },
        });
    },
);

test('launch loads only a few partitions of a long history', async () => {
    const phone = await createSetUpPhone();
    await saveSampleHistory(phone, 3 * 365);

    const { getState } = await launchHeadlessApp(phone);

    expect(getState().unloadedMonths).toHaveLength(33);
});
