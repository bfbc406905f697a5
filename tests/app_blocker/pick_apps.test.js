import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { createAndroidFixture } from './android_fixture';
import { createIosToken } from './fake_screen_time';
import { createIosFixture } from './ios_fixture';

jest.useFakeTimers();

function openPicker(appBlocker, currentSelection = null) {
    let pendingResult;
    render(<appBlocker.PickerHost />);
    act(() => {
        pendingResult = appBlocker.pickApps(currentSelection);
    });
    return pendingResult;
}

function emitPickerEvent(eventName, payload) {
    fireEvent(screen.getByTestId('picker'), eventName, payload);
}

describe('pickApps on iOS', () => {
    const token = createIosToken('Flock');

    function emitSelection(overrides) {
        const counts = { applicationCount: 3, categoryCount: 2, webDomainCount: 1 };
        const nativeEvent = { familyActivitySelection: token, ...counts, ...overrides };
        emitPickerEvent('selectionChange', { nativeEvent });
    }

    function dismissSheet() {
        emitPickerEvent('dismissRequest');
        act(() => jest.runOnlyPendingTimers());
    }

    test('returns the token and the counts', async () => {
        const pendingResult = openPicker(createIosFixture().appBlocker);

        emitSelection();
        dismissSheet();

        expect(await pendingResult).toEqual({
            result: 'selected',
            selection: { token, appCount: 3, categoryCount: 2, webDomainCount: 1 },
        });
    });

    test('accepts a selection event that follows the dismissal', async () => {
        const pendingResult = openPicker(createIosFixture().appBlocker);

        emitPickerEvent('dismissRequest');
        act(() => jest.advanceTimersByTime(100));
        emitSelection();
        act(() => jest.runOnlyPendingTimers());

        expect(await pendingResult).toMatchObject({ result: 'selected' });
    });

    test.each([
        ['selected', '50 apps', { applicationCount: 50 }, null],
        ['tooMany', '51 apps', { applicationCount: 51 }, null],
        ['tooMany', '51 web domains', { webDomainCount: 51 }, null],
        ['cancelled', 'an unchanged selection', {}, { token }],
        ['cancelled', 'a selection that stays empty', { familyActivitySelection: null }, null],
        ['empty', 'a cleared selection', { familyActivitySelection: null }, { token }],
    ])('returns %s for %s', async (result, description, overrides, currentSelection) => {
        const pendingResult = openPicker(createIosFixture().appBlocker, currentSelection);

        emitSelection(overrides);
        dismissSheet();

        expect(await pendingResult).toMatchObject({ result });
    });

    test('returns cancelled when the sheet closes without a selection event', async () => {
        const pendingResult = openPicker(createIosFixture().appBlocker, { token });

        dismissSheet();

        expect(await pendingResult).toEqual({ result: 'cancelled' });
    });

    test('stores nothing natively', async () => {
        const { appBlocker, system } = createIosFixture();
        const pendingResult = openPicker(appBlocker);

        emitSelection();
        dismissSheet();
        await pendingResult;

        expect(system.userDefaults.size).toBe(0);
    });

    test('passes the current token to the sheet', () => {
        openPicker(createIosFixture().appBlocker, { token });

        expect(screen.getByTestId('picker')).toHaveProp('familyActivitySelection', token);
    });

    test('does not pass a token that is not base64 to the sheet', () => {
        openPicker(createIosFixture().appBlocker, { token: 'not base64' });

        expect(screen.getByTestId('picker')).not.toHaveProp('familyActivitySelection');
    });
});

describe('pickApps on Android', () => {
    test('returns the sorted package names as the token', async () => {
        const pendingResult = openPicker(createAndroidFixture().appBlocker);

        emitPickerEvent('close', ['com.b', 'com.a']);

        expect(await pendingResult).toEqual({
            result: 'selected',
            selection: {
                token: '["com.a","com.b"]',
                appCount: 2,
                categoryCount: 0,
                webDomainCount: 0,
            },
        });
    });

    test.each([
        ['cancelled', null],
        ['empty', []],
    ])('returns %s when the list closes with %j', async (result, packageNames) => {
        const pendingResult = openPicker(createAndroidFixture().appBlocker);

        emitPickerEvent('close', packageNames);

        expect(await pendingResult).toEqual({ result });
    });

    test('passes the current package names to the list', () => {
        openPicker(createAndroidFixture().appBlocker, { token: '["com.a"]' });

        expect(screen.getByTestId('picker')).toHaveProp('initialPackageNames', ['com.a']);
    });

    test('unmounts the list when it closes', () => {
        openPicker(createAndroidFixture().appBlocker);

        emitPickerEvent('close', null);

        expect(screen.queryByTestId('picker')).toBeNull();
    });

    test('a second call while the list is open shares its result', async () => {
        const { appBlocker } = createAndroidFixture();
        const firstResult = openPicker(appBlocker);
        const secondResult = appBlocker.pickApps(null);

        emitPickerEvent('close', ['com.a']);

        expect(await secondResult).toEqual(await firstResult);
    });
});
