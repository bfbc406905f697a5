import { Platform } from 'react-native';

import { createAppBlocker, isAppBlockerAvailable } from './app_blocker';

afterEach(() => {
    jest.restoreAllMocks();
    delete globalThis.expo.modules.AppBlocker;
});

describe.each(['ios', 'android'])('on %s without the native module', (platformName) => {
    beforeEach(() => {
        jest.replaceProperty(Platform, 'OS', platformName);
    });

    test('isAppBlockerAvailable returns false', () => {
        expect(isAppBlockerAvailable()).toBe(false);
    });

    test('createAppBlocker throws', () => {
        expect(() => createAppBlocker({})).toThrow(`not linked in this ${platformName} build`);
    });
});

test('createAppBlocker returns the accessibility adapter on Android', () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    globalThis.expo.modules.AppBlocker = {};

    expect(createAppBlocker({}).permissionKind).toBe('accessibility');
});
