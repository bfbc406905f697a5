import { addMinutes } from 'date-fns/addMinutes';

import { AUTHORIZATION_STATUS } from './fake_screen_time';
import { MORNING_TIME, NIGHT_TIME, START_TIME } from './gate_times';
import { createIosFixture } from './ios_fixture';

beforeEach(() => jest.useFakeTimers({ now: START_TIME }));

async function createGrantedFixture(options) {
    const fixture = createIosFixture(options);
    const { appBlocker, selectionToken } = fixture;
    await appBlocker.requestPermission();
    return {
        ...fixture,
        applyShield: () => appBlocker.applyShield({ selectionToken }),
        scheduleShield: (lockAt) => appBlocker.scheduleShield({ lockAt, selectionToken }),
    };
}

async function createRefusedFixture(refusalCount) {
    const fixture = await createGrantedFixture();
    fixture.nativeModule.startMonitoring.mockRejectedValue(new Error('unauthorized'));
    for (let index = 0; index < refusalCount; index += 1) {
        await expect(fixture.scheduleShield(MORNING_TIME)).rejects.toThrow('unauthorized');
    }
    return fixture;
}

describe('authorisation', () => {
    test('getStatus waits for the status that arrives after launch', async () => {
        const { restartApp, nativeModule } = await createGrantedFixture();
        nativeModule.authorizationStatus.mockReturnValueOnce(AUTHORIZATION_STATUS.notDetermined);

        const pendingStatus = restartApp().getStatus();
        await jest.runAllTimersAsync();

        expect(await pendingStatus).toMatchObject({ permission: 'granted' });
    });

    test('getStatus stops waiting when the status stays undetermined', async () => {
        const { restartApp, system } = await createGrantedFixture();
        system.authorizationStatus = AUTHORIZATION_STATUS.notDetermined;

        const pendingStatus = restartApp().getStatus();
        await jest.advanceTimersByTimeAsync(1000);

        expect(await pendingStatus).toMatchObject({ permission: 'notDetermined' });
    });

    test('status 3, approved with data access, is granted', async () => {
        const { appBlocker, system } = createIosFixture();
        system.authorizationStatus = 3;

        expect(await appBlocker.getStatus()).toMatchObject({ permission: 'granted' });
    });

    test.each([
        ['(FamilyControls.FamilyControlsError error 0.)', 'restricted'],
        ['(FamilyControls.FamilyControlsError-Fehler 1.)', 'unsupported'],
        ['Couldn’t communicate with a helper application.', 'denied'],
    ])('the error "%s" is reported as %s', async (message, permission) => {
        const { appBlocker, nativeModule } = createIosFixture();
        nativeModule.requestAuthorization.mockRejectedValueOnce(new Error(message));

        await appBlocker.requestPermission();

        expect(await appBlocker.getStatus()).toMatchObject({ permission });
    });

    test.each([
        [1, 'granted'],
        [2, 'denied'],
    ])('after %i refused schedules the permission is %s', async (refusalCount, permission) => {
        const { appBlocker } = await createRefusedFixture(refusalCount);

        expect(await appBlocker.getStatus()).toMatchObject({ permission, isScheduled: false });
    });

    test('requestPermission clears a suspected revocation', async () => {
        const { appBlocker } = await createRefusedFixture(2);

        expect(await appBlocker.requestPermission()).toBe('granted');
    });

    test('a shield after a revocation contains no voided token', async () => {
        const fixture = await createGrantedFixture();
        await fixture.applyShield();
        fixture.revokePermission();
        await fixture.appBlocker.requestPermission();

        await fixture.appBlocker.applyShield({ selectionToken: fixture.otherSelectionToken });

        expect(fixture.system.shieldedTokens).toEqual([fixture.otherSelectionToken]);
    });
});

describe('schedule', () => {
    test('four daily activities start 0, 15, 360 and 720 minutes after lockAt', async () => {
        const { scheduleShield, system } = await createGrantedFixture();

        await scheduleShield(NIGHT_TIME);

        expect([...system.activities.values()].map(({ schedule }) => schedule)).toEqual(
            [
                { intervalStart: { hour: 21, minute: 30 }, intervalEnd: { hour: 9, minute: 15 } },
                { intervalStart: { hour: 21, minute: 45 }, intervalEnd: { hour: 9, minute: 30 } },
                { intervalStart: { hour: 3, minute: 30 }, intervalEnd: { hour: 15, minute: 15 } },
                { intervalStart: { hour: 9, minute: 30 }, intervalEnd: { hour: 21, minute: 15 } },
            ].map((interval) => ({ ...interval, repeats: true })),
        );
    });

    test('a backup activity locks 15 minutes after a lost callback', async () => {
        const { scheduleShield, system, isAppBlocked } = await createGrantedFixture();
        jest.setSystemTime(addMinutes(MORNING_TIME, -1));
        await scheduleShield(MORNING_TIME);
        system.callbackDropCount = 1;

        const results = [0, 15].map((minuteCount) => {
            jest.setSystemTime(addMinutes(MORNING_TIME, minuteCount));
            return isAppBlocked();
        });

        expect(results).toEqual([false, true]);
    });

    test('an unchanged schedule is not registered again', async () => {
        const { scheduleShield, nativeModule } = await createGrantedFixture();
        await scheduleShield(MORNING_TIME);
        nativeModule.startMonitoring.mockClear();

        await scheduleShield(MORNING_TIME);

        expect(nativeModule.startMonitoring).not.toHaveBeenCalled();
    });

    test('the same lockAt is registered again in another time zone', async () => {
        const { scheduleShield, nativeModule } = await createGrantedFixture();
        await scheduleShield(MORNING_TIME);
        nativeModule.startMonitoring.mockClear();
        const lockAt = new Date(MORNING_TIME);
        lockAt.getTimezoneOffset = () => 300;

        await scheduleShield(lockAt);

        expect(nativeModule.startMonitoring).toHaveBeenCalledTimes(4);
    });

    test('getStatus reports a schedule that iOS has lost', async () => {
        const { appBlocker, scheduleShield, system } = await createGrantedFixture();
        await scheduleShield(MORNING_TIME);

        system.activities.clear();

        expect(await appBlocker.getStatus()).toMatchObject({ isScheduled: false });
    });

    test('activities that iOS has lost are registered again', async () => {
        const { scheduleShield, system } = await createGrantedFixture();
        await scheduleShield(MORNING_TIME);
        system.activities.clear();

        await scheduleShield(MORNING_TIME);

        expect(system.activities.size).toBe(4);
    });

    test('a refused backup activity does not fail the schedule', async () => {
        const { scheduleShield, nativeModule } = await createGrantedFixture();
        nativeModule.startMonitoring
            .mockResolvedValueOnce()
            .mockRejectedValueOnce(new Error('excessiveActivities'));

        await expect(scheduleShield(MORNING_TIME)).resolves.toBeUndefined();
    });
});

describe('shield', () => {
    test('applyShield rejects when the read-back finds no shield', async () => {
        const { applyShield, revokePermission } = await createGrantedFixture();
        revokePermission();

        await expect(applyShield()).rejects.toThrow('isShieldActive is false');
    });

    test('a token that is not base64 never reaches native storage', async () => {
        const { appBlocker, system } = await createGrantedFixture();

        await expect(appBlocker.applyShield({ selectionToken: '["a"]' })).rejects.toThrow('base64');

        expect(system.userDefaults.has('familyActivitySelectionIds')).toBe(false);
    });

    test('removeShield clears the settings store when resetBlocks leaves a shield', async () => {
        const fixture = await createGrantedFixture();
        await fixture.applyShield();
        fixture.nativeModule.resetBlocks.mockReturnValue();

        await fixture.appBlocker.removeShield();

        expect(fixture.isAppBlocked()).toBe(false);
    });

    test('removeShield rejects when the shield cannot be cleared', async () => {
        const { appBlocker, applyShield, nativeModule } = await createGrantedFixture();
        await applyShield();
        nativeModule.isShieldActive.mockReturnValue(true);

        await expect(appBlocker.removeShield()).rejects.toThrow('isShieldActive is true');
    });

    test.each([
        ['granted', 'Open Dawnpost'],
        ['denied', 'OK'],
        ['notDetermined', 'OK'],
    ])('with notification permission %s the button reads "%s"', async (permission, label) => {
        const fixture = await createGrantedFixture({ notificationPermission: permission });

        await fixture.scheduleShield(MORNING_TIME);

        const configuration = fixture.system.userDefaults.get('shieldConfiguration');
        expect(configuration.primaryButtonLabel).toBe(label);
    });

    test('the only action of the buttons is a notification', async () => {
        const { applyShield, system } = await createGrantedFixture();

        await applyShield();

        const { primary, secondary } = system.userDefaults.get('shieldActions');
        expect([primary, secondary]).toEqual([
            { behavior: 'close', actions: [expect.objectContaining({ type: 'sendNotification' })] },
            { behavior: 'close' },
        ]);
    });
});
