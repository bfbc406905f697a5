import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';

import { createFakeAppBlocker } from '../../dev/fakes/fake_app_blocker';
import { createAndroidFixture } from './android_fixture';
import { MORNING_TIME, NIGHT_TIME, START_TIME } from './gate_times';
import { createIosFixture } from './ios_fixture';

function createFakeFixture(permissionKind) {
    const options = { clock: { getNow: () => new Date() }, permissionKind };
    const appBlocker = createFakeAppBlocker(options);
    return {
        appBlocker,
        selectionToken: 'selection',
        otherSelectionToken: 'other-selection',
        isAppBlocked: appBlocker.isAppBlocked,
        refusePermission: () => appBlocker.setPermissionResponse('denied'),
        revokePermission: () => appBlocker.setPermission('denied'),
        restartApp: () =>
            createFakeAppBlocker({ ...options, initialState: appBlocker.getNativeState() }),
    };
}

describe.each([
    ['the iOS adapter', () => createIosFixture()],
    ['the Android adapter', () => createAndroidFixture()],
    ['the screenTime fake', () => createFakeFixture('screenTime')],
    ['the accessibility fake', () => createFakeFixture('accessibility')],
])('%s', (name, createFixture) => {
    let fixture;
    let appBlocker;

    beforeEach(() => {
        jest.useFakeTimers({ now: START_TIME });
        fixture = createFixture();
        appBlocker = fixture.appBlocker;
    });

    function applyShield() {
        return appBlocker.applyShield({ selectionToken: fixture.selectionToken });
    }

    function scheduleShield(lockAt, selectionToken = fixture.selectionToken) {
        return appBlocker.scheduleShield({ lockAt, selectionToken });
    }

    function isAppBlockedAt(time) {
        jest.setSystemTime(time);
        return fixture.isAppBlocked();
    }

    async function getShieldId() {
        return (await appBlocker.getStatus()).shieldId;
    }

    test('getStatus reports no permission, shield or schedule after installation', async () => {
        expect(await appBlocker.getStatus()).toEqual({
            permission: 'notDetermined',
            isShieldActive: false,
            shieldId: null,
            isScheduled: false,
        });
    });

    test('requestPermission resolves to granted when the user agrees', async () => {
        expect(await appBlocker.requestPermission()).toBe('granted');
    });

    test('requestPermission resolves to denied when the user refuses', async () => {
        fixture.refusePermission();

        expect(await appBlocker.requestPermission()).toBe('denied');
    });

    describe('with permission', () => {
        beforeEach(() => appBlocker.requestPermission());

        test('getStatus reports a revocation', async () => {
            fixture.revokePermission();

            expect(await appBlocker.getStatus()).toMatchObject({ permission: 'denied' });
        });

        test('applyShield blocks the selection', async () => {
            await applyShield();

            expect(fixture.isAppBlocked()).toBe(true);
        });

        test('removeShield resolves without a shield', async () => {
            await expect(appBlocker.removeShield()).resolves.toBeUndefined();
        });

        test('scheduleShield rejects a null token when no selection is stored', async () => {
            await expect(scheduleShield(MORNING_TIME, null)).rejects.toThrow('is null');
        });
    });

    describe('with a scheduled lock', () => {
        beforeEach(async () => {
            await appBlocker.requestPermission();
            await scheduleShield(MORNING_TIME);
        });

        test('getStatus reports the schedule', async () => {
            expect(await appBlocker.getStatus()).toMatchObject({ isScheduled: true });
        });

        test('apps are open a minute before lockAt', () => {
            expect(isAppBlockedAt(addMinutes(MORNING_TIME, -1))).toBe(false);
        });

        test('apps lock at lockAt without a call from the app', () => {
            expect(isAppBlockedAt(MORNING_TIME)).toBe(true);
        });

        test('apps lock when the phone is first used three days later', () => {
            expect(isAppBlockedAt(addDays(NIGHT_TIME, 3))).toBe(true);
        });

        test('scheduleShield replaces the earlier lock time', async () => {
            await scheduleShield(NIGHT_TIME);

            expect([MORNING_TIME, NIGHT_TIME].map(isAppBlockedAt)).toEqual([false, true]);
        });

        test('scheduleShield keeps the stored selection for a null token', async () => {
            await scheduleShield(NIGHT_TIME, null);

            expect(isAppBlockedAt(NIGHT_TIME)).toBe(true);
        });

        test('cancelScheduledShield prevents the lock', async () => {
            await appBlocker.cancelScheduledShield();

            expect(isAppBlockedAt(MORNING_TIME)).toBe(false);
        });

        test('getStatus reports no schedule after cancelScheduledShield', async () => {
            await appBlocker.cancelScheduledShield();

            expect(await appBlocker.getStatus()).toMatchObject({ isScheduled: false });
        });

        test('clearSelection deletes the stored selection', async () => {
            await appBlocker.clearSelection();

            await expect(scheduleShield(NIGHT_TIME, null)).rejects.toThrow('is null');
        });
    });

    describe('after a scheduled lock has fired', () => {
        beforeEach(async () => {
            await appBlocker.requestPermission();
            await scheduleShield(MORNING_TIME);
            isAppBlockedAt(MORNING_TIME);
        });

        test('getStatus reports the shield', async () => {
            expect(await appBlocker.getStatus()).toMatchObject({
                isShieldActive: true,
                shieldId: expect.any(String),
            });
        });

        test.each([
            ['a new lock time', () => scheduleShield(NIGHT_TIME)],
            ['a new selection', () => scheduleShield(NIGHT_TIME, fixture.otherSelectionToken)],
            ['cancelScheduledShield', () => appBlocker.cancelScheduledShield()],
            ['clearSelection', () => appBlocker.clearSelection()],
            ['setting the clock back', () => jest.setSystemTime(START_TIME)],
            ['setting the clock forward', () => jest.setSystemTime(addDays(NIGHT_TIME, 2))],
        ])('the shield survives %s', async (description, applyChange) => {
            await applyChange();

            expect(fixture.isAppBlocked()).toBe(true);
        });

        test('applyShield keeps the shieldId', async () => {
            const shieldId = await getShieldId();

            await applyShield();

            expect(await getShieldId()).toBe(shieldId);
        });

        test('a restart keeps the shieldId', async () => {
            const shieldId = await getShieldId();

            expect(await fixture.restartApp().getStatus()).toMatchObject({ shieldId });
        });

        test('the next shield has another shieldId', async () => {
            const shieldId = await getShieldId();

            await appBlocker.removeShield();
            await applyShield();

            expect(await getShieldId()).not.toBe(shieldId);
        });

        test('a pass opens apps until the next lock time', async () => {
            await scheduleShield(NIGHT_TIME);
            await appBlocker.removeShield();

            const times = [MORNING_TIME, addHours(MORNING_TIME, 7), NIGHT_TIME];
            expect(times.map(isAppBlockedAt)).toEqual([false, false, true]);
        });

        test('the fired lock does not fire again after removeShield', async () => {
            await appBlocker.removeShield();

            expect(isAppBlockedAt(addMinutes(MORNING_TIME, 15))).toBe(false);
        });

        test('removeShield works without permission', async () => {
            fixture.revokePermission();

            await appBlocker.removeShield();

            expect(await appBlocker.getStatus()).toMatchObject({ isShieldActive: false });
        });
    });
});
