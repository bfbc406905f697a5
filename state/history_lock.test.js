import { launchSetUpApp, reopenFromBackground, restartApp } from '../tests/support/headless_app';
import { selectIsHistoryLocked } from './selectors';

async function launchWithLockedHistory(authenticationResult) {
    const app = await launchSetUpApp();
    await app.actions.setHistoryLockEnabled(true);
    app.phone.biometrics.setResult(authenticationResult);
    return restartApp(app);
}

test.each([
    ['success', true],
    ['unavailable', true],
    ['cancelled', false],
    ['failed', false],
])('unlockHistory with the authentication result %s returns %s', async (result, expectedValue) => {
    const { actions } = await launchWithLockedHistory(result);

    expect(await actions.unlockHistory()).toBe(expectedValue);
});

test('the history locks again in the background', async () => {
    const app = await launchWithLockedHistory('success');
    await app.actions.unlockHistory();

    await reopenFromBackground(app);

    expect(selectIsHistoryLocked(app.getState())).toBe(true);
});

test('turning the lock off needs authentication', async () => {
    const { actions, getState } = await launchWithLockedHistory('cancelled');

    await actions.setHistoryLockEnabled(false);

    expect(getState().profile.isHistoryLockEnabled).toBe(true);
});

test('the lock cannot be turned on without a screen lock', async () => {
    const { phone, actions, getState } = await launchSetUpApp();
    phone.biometrics.setResult('unavailable');

    await actions.setHistoryLockEnabled(true);

    expect(getState().profile.isHistoryLockEnabled).toBe(false);
});

test.each(['exportNotes', 'deleteAllData'])('%s needs authentication', async (actionName) => {
    const { actions } = await launchWithLockedHistory('cancelled');

    expect(await actions[actionName]()).toBe('unauthenticated');
});

test('importNotes does not open the picker without authentication', async () => {
    const { phone, actions } = await launchWithLockedHistory('cancelled');
    const pickFile = jest.spyOn(phone.files, 'pickFile');

    await actions.importNotes();

    expect(pickFile).not.toHaveBeenCalled();
});
