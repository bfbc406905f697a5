import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';
import * as deviceActivity from 'react-native-device-activity';

import { createAndroidAppBlocker } from './android_app_blocker';
import { createIosAppBlocker } from './ios_app_blocker';

function getAndroidModule() {
    return requireOptionalNativeModule('AppBlocker');
}

/** False where the native code is not linked, such as in Expo Go. */
export function isAppBlockerAvailable() {
    return Platform.OS === 'ios' ? deviceActivity.isAvailable() : getAndroidModule() !== null;
}

/** Creates the appBlocker service, whose contract is described in docs/blocking.md. */
export function createAppBlocker({ notifier, AppListPicker }) {
    if (!isAppBlockerAvailable()) {
        throw new Error(`The native app blocker is not linked in this ${Platform.OS} build`);
    }
    return Platform.OS === 'ios'
        ? createIosAppBlocker({ deviceActivity, notifier })
        : createAndroidAppBlocker({ nativeModule: getAndroidModule(), AppListPicker });
}
