import AsyncStorage from '@react-native-async-storage/async-storage';
import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';

import AppListPicker from '../../pages/app_picker/app_list_picker';
import { createApiClient } from '../../services/api/api_client';
import { appInfo } from '../../services/app_info';
import { biometrics } from '../../services/biometrics';
import { cipher } from '../../services/cipher';
import { files } from '../../services/files';
import { haptics } from '../../services/haptics';
import { locale } from '../../services/locale';
import { logger } from '../../services/logger';
import { secureStore } from '../../services/secure_store';
import TimePicker from '../../services/time_picker';
import { createBrowserFiles } from '../fakes/browser_files';
import { createFakeAppBlocker } from '../fakes/fake_app_blocker';
import { createFakeAppState } from '../fakes/fake_app_state';
import { createFakeBilling } from '../fakes/fake_billing';
import { createFakeBiometrics } from '../fakes/fake_biometrics';
import { createFakeClock } from '../fakes/fake_clock';
import { createFakeHaptics } from '../fakes/fake_haptics';
import { createFakeLinks } from '../fakes/fake_links';
import { createFakeNetwork } from '../fakes/fake_network';
import { createFakeNotifier } from '../fakes/fake_notifier';
import FakeTimePicker from '../fakes/fake_time_picker';
import { loadPersistentStore } from './persistent_store';
import { createSampleAppPicker } from './sample_app_picker';

const PERMISSION_KINDS = { ios: 'screenTime', android: 'accessibility' };

function createDevelopmentBuildServices({ apiUrl, getPersistenceOptions }) {
    // Loaded on demand, because it imports native modules that a browser and Expo Go lack.
    const { createDeviceServices } = require('../../services/device_services');
    const deviceServices = createDeviceServices({ apiUrl, AppListPicker });
    const fakes = {
        billing: createFakeBilling({
            clock: deviceServices.clock,
            ...getPersistenceOptions('billing'),
        }),
    };
    return { fakes, services: { ...deviceServices, ...fakes } };
}

/** Without the native blocker, time is simulated, and so is everything that depends on it. */
function createSimulatedPhoneFakes({ platform, getPersistenceOptions }) {
    const clock = createFakeClock(getPersistenceOptions('clock'));
    return {
        appBlocker: createFakeAppBlocker({
            clock,
            permissionKind: PERMISSION_KINDS[platform],
            ...getPersistenceOptions('appBlocker'),
        }),
        appState: createFakeAppState(),
        billing: createFakeBilling({ clock, ...getPersistenceOptions('billing') }),
        clock,
        links: createFakeLinks(),
        network: createFakeNetwork(getPersistenceOptions('network')),
        notifier: createFakeNotifier(getPersistenceOptions('notifier')),
    };
}

async function loadBrowserFakes({ getPersistenceOptions }) {
    return {
        biometrics: createFakeBiometrics(getPersistenceOptions('biometrics')),
        files: createBrowserFiles(),
        haptics: createFakeHaptics(),
        keyValueStore: await loadPersistentStore('app:'),
        secureStore: await loadPersistentStore('secure:'),
        TimePicker: FakeTimePicker,
    };
}

/**
 * Returns the `services` for App, and `fakes`: those of them that are fakes on this runtime.
 * `getPersistenceOptions(fakeName)` returns that fake's `{ initialState, onStateChange }`.
 */
export async function loadDevServices(options) {
    const isBrowser = Platform.OS === 'web';
    if (!isBrowser && !isRunningInExpoGo()) {
        return createDevelopmentBuildServices(options);
    }
    const fakes = {
        ...createSimulatedPhoneFakes(options),
        ...(isBrowser ? await loadBrowserFakes(options) : {}),
    };
    const realServices = {
        apiClient: createApiClient({
            baseUrl: options.apiUrl,
            fetch: fakes.network.wrapFetch(fetch),
        }),
        appInfo,
        biometrics,
        cipher,
        files,
        haptics,
        keyValueStore: AsyncStorage,
        locale,
        logger,
        secureStore,
        TimePicker,
    };
    const appBlocker = { ...fakes.appBlocker, ...createSampleAppPicker(fakes.appBlocker) };
    return { fakes, services: { ...realServices, ...fakes, appBlocker } };
}
