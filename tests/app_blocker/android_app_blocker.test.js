import { createAndroidFixture } from './android_fixture';

jest.useFakeTimers();

test('getStatus waits for a service that connects after launch', async () => {
    const { appBlocker, service } = createAndroidFixture();
    service.isEnabled = true;

    const pendingStatus = appBlocker.getStatus();
    await jest.advanceTimersByTimeAsync(500);
    service.isConnected = true;
    await jest.runAllTimersAsync();

    expect(await pendingStatus).toMatchObject({ permission: 'granted' });
});

test('an enabled service that never connects is reported as disconnected', async () => {
    const { appBlocker, service } = createAndroidFixture();
    service.isEnabled = true;

    const pendingStatus = appBlocker.getStatus();
    await jest.advanceTimersByTimeAsync(1000);

    expect(await pendingStatus).toMatchObject({ permission: 'disconnected' });
});

test('a service that dies after launch is reported without waiting', async () => {
    const { appBlocker, service } = createAndroidFixture();
    await appBlocker.requestPermission();

    service.isConnected = false;

    expect(await appBlocker.getStatus()).toMatchObject({ permission: 'disconnected' });
});

test('requestPermission reads the status only after the user returns', async () => {
    const { appBlocker, nativeModule, emitAppState, setServiceEnabled } = createAndroidFixture();
    nativeModule.openAccessibilitySettings.mockImplementation(() => emitAppState('background'));

    const pendingPermission = appBlocker.requestPermission();
    await jest.advanceTimersByTimeAsync(60_000);
    setServiceEnabled(true);
    emitAppState('active');

    expect(await pendingPermission).toBe('granted');
});

test('requestPermission does not open Settings when the service is running', async () => {
    const { appBlocker, nativeModule, setServiceEnabled } = createAndroidFixture();
    setServiceEnabled(true);

    await appBlocker.requestPermission();

    expect(nativeModule.openAccessibilitySettings).not.toHaveBeenCalled();
});

test('requestPermission removes its listener when Settings cannot open', async () => {
    const { appBlocker, nativeModule, appStateListeners } = createAndroidFixture();
    nativeModule.openAccessibilitySettings.mockRejectedValue(new Error('ActivityNotFound'));

    await expect(appBlocker.requestPermission()).rejects.toThrow('ActivityNotFound');

    expect(appStateListeners.size).toBe(0);
});

test('a shield applies again when the service is switched off and on', async () => {
    const { appBlocker, selectionToken, revokePermission, isAppBlocked } = createAndroidFixture();
    await appBlocker.requestPermission();
    await appBlocker.applyShield({ selectionToken });

    revokePermission();
    await appBlocker.requestPermission();

    expect(isAppBlocked()).toBe(true);
});

test('applyShield rejects when the read-back finds no shield', async () => {
    const { appBlocker, nativeModule, selectionToken } = createAndroidFixture();
    nativeModule.applyShield.mockResolvedValue();

    await expect(appBlocker.applyShield({ selectionToken })).rejects.toThrow(
        'isShieldActive is false',
    );
});

test('removeShield rejects when the read-back finds a shield', async () => {
    const { appBlocker, nativeModule, selectionToken } = createAndroidFixture();
    await appBlocker.applyShield({ selectionToken });
    nativeModule.removeShield.mockResolvedValue();

    await expect(appBlocker.removeShield()).rejects.toThrow('isShieldActive is true');
});
