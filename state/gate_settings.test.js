import { launchAtMorningGate, launchSetUpApp } from '../tests/support/headless_app';

const NEW_SELECTION = { token: 'new-token', appCount: 1, categoryCount: 0, webDomainCount: 0 };

test('a new selection is given to the scheduled lock', async () => {
    const { phone, actions } = await launchSetUpApp();
    phone.appBlocker.setPickerResult({ result: 'selected', selection: NEW_SELECTION });

    await actions.chooseApps();

    expect(phone.appBlocker.getNativeState().selectionToken).toBe('new-token');
});

test('apps cannot be chosen while locked', async () => {
    const { actions } = await launchAtMorningGate();

    expect(await actions.chooseApps()).toBe('locked');
});

test('a selection is discarded when the gate time arrives while the picker is open', async () => {
    const { phone, actions, getState } = await launchSetUpApp();
    phone.appBlocker.pickApps = async () => {
        phone.clock.setTime('2027-01-08T07:00');
        return { result: 'selected', selection: NEW_SELECTION };
    };

    await actions.chooseApps();

    expect(getState().gate.selection.appCount).toBe(6);
});

test('new times do not move the gate that is shown as next', async () => {
    const { phone, actions } = await launchSetUpApp();

    await actions.saveGateTimes({ morningTime: '11:00', nightTime: '23:00' });

    expect(phone.appBlocker.getNativeState().lockAt).toBe('2027-01-08T07:00:00.000Z');
});

test('new times saved while locked apply to the following gate', async () => {
    const { phone, actions } = await launchAtMorningGate();

    await actions.saveGateTimes({ morningTime: '11:00', nightTime: '23:00' });
    await actions.passMorningGate('2027-01-08-morning');

    expect(phone.appBlocker.getNativeState().lockAt).toBe('2027-01-08T23:00:00.000Z');
});

test('an empty selection keeps the chosen apps', async () => {
    const { phone, actions, getState } = await launchSetUpApp();
    phone.appBlocker.setPickerResult({ result: 'empty' });

    await actions.chooseApps();

    expect(getState().gate.selection.appCount).toBe(6);
});
