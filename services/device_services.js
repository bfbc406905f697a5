import AsyncStorage from '@react-native-async-storage/async-storage';

import { createApiClient } from './api/api_client';
import { createAppBlocker } from './app_blocker/app_blocker';
import { appInfo } from './app_info';
import { appState } from './app_state';
import { billing } from './billing';
import { biometrics } from './biometrics';
import { cipher } from './cipher';
import { clock } from './clock';
import { files } from './files';
import { haptics } from './haptics';
import { links } from './links';
import { locale } from './locale';
import { logger } from './logger';
import { createNetwork } from './network';
import { notifier } from './notifier';
import { secureStore } from './secure_store';
import TimePicker from './time_picker';

/** Builds every service of the app from the phone's own capabilities. */
export function createDeviceServices({ apiUrl, AppListPicker }) {
    return {
        apiClient: createApiClient({ baseUrl: apiUrl, fetch }),
        appBlocker: createAppBlocker({ notifier, AppListPicker }),
        appInfo,
        appState,
        billing,
        biometrics,
        cipher,
        clock,
        files,
        haptics,
        keyValueStore: AsyncStorage,
        links,
        locale,
        logger,
        network: createNetwork(),
        notifier,
        secureStore,
        TimePicker,
    };
}
