import { Appearance } from 'react-native';

import { pressButton, pressRadio, relaunchApp } from '../tests/support/render_app';
import { pressSwitch, renderSettings } from '../tests/support/settings';

const setWindowSecure = jest.fn();

let phone;

beforeEach(async () => {
    globalThis.expo.modules.SecureWindow = { setWindowSecure };
    jest.spyOn(Appearance, 'setColorScheme').mockImplementation();
    phone = await renderSettings();
});

test('a chosen appearance becomes the native colour scheme', async () => {
    await pressButton(/^Appearance/);

    await pressRadio(/Dark/);

    expect(Appearance.setColorScheme).toHaveBeenLastCalledWith('dark');
});

test('the System appearance leaves the native colour scheme unspecified', () => {
    expect(Appearance.setColorScheme).toHaveBeenLastCalledWith('unspecified');
});

describe('after the history lock is turned on', () => {
    beforeEach(() => pressSwitch(/History lock/));

    test('the window is secure', () => {
        expect(setWindowSecure).toHaveBeenLastCalledWith(true);
    });

    test('a relaunch makes the new window secure', async () => {
        setWindowSecure.mockClear();

        await relaunchApp(phone);

        expect(setWindowSecure.mock.calls).toEqual([[true]]);
    });

    test('turning it off clears the secure flag', async () => {
        await pressSwitch(/History lock/);

        expect(setWindowSecure).toHaveBeenLastCalledWith(false);
    });
});
