import { View } from 'react-native';

import { createIosAppBlocker } from '../../services/app_blocker/ios_app_blocker';
import { createFakeScreenTime, createIosToken } from './fake_screen_time';

// The library looks its native module up once, at import, so each fixture reuses these mocks.
const nativeModule = Object.fromEntries(
    Object.keys(createFakeScreenTime().nativeFunctions).map((name) => [name, jest.fn()]),
);
globalThis.expo.modules.ReactNativeDeviceActivity = nativeModule;

const deviceActivity = {
    ...require('react-native-device-activity'),
    DeviceActivitySelectionSheetView: (props) => <View testID="picker" {...props} />,
};

export function createIosFixture({ notificationPermission = 'granted' } = {}) {
    const { nativeFunctions, system, isAppBlocked, revokePermission } = createFakeScreenTime();
    for (const [name, implementation] of Object.entries(nativeFunctions)) {
        nativeModule[name].mockReset().mockImplementation(implementation);
    }
    const notifier = { getPermission: async () => notificationPermission };
    const selectionToken = createIosToken('Flock');

    function restartApp() {
        return createIosAppBlocker({ deviceActivity, notifier });
    }

    return {
        appBlocker: restartApp(),
        selectionToken,
        otherSelectionToken: createIosToken('Reelo'),
        isAppBlocked: () => isAppBlocked(selectionToken),
        refusePermission() {
            const error = new Error('(FamilyControls.FamilyControlsError error 5.)');
            nativeModule.requestAuthorization.mockRejectedValueOnce(error);
        },
        revokePermission,
        restartApp,
        nativeModule,
        system,
    };
}
