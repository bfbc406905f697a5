import { getPermissionsAsync } from 'expo-notifications';

import { notifier } from './notifier';

jest.mock('expo-notifications', () => ({ getPermissionsAsync: jest.fn() }));

test.each([
    ['granted', 'after a grant', { status: 'granted', granted: true, canAskAgain: true }],
    ['denied', 'after a final refusal', { status: 'denied', granted: false, canAskAgain: false }],
    [
        'notDetermined',
        'before the first request on iOS',
        { status: 'undetermined', granted: false, canAskAgain: true },
    ],
    [
        'notDetermined',
        'before the first request on Android 13',
        { status: 'denied', granted: false, canAskAgain: true },
    ],
])('getPermission returns %s %s', async (expectedPermission, _condition, response) => {
    getPermissionsAsync.mockResolvedValue(response);

    expect(await notifier.getPermission()).toBe(expectedPermission);
});
