import { createFakeServer } from '../../dev/fake_server/fake_server';
import { createFakeAppBlocker } from '../../dev/fakes/fake_app_blocker';
import { createFakeAppState } from '../../dev/fakes/fake_app_state';
import { createFakeBilling } from '../../dev/fakes/fake_billing';
import { createFakeBiometrics } from '../../dev/fakes/fake_biometrics';
import { createFakeClock } from '../../dev/fakes/fake_clock';
import { createFakeFiles } from '../../dev/fakes/fake_files';
import { createFakeHaptics } from '../../dev/fakes/fake_haptics';
import { createFakeKeyValueStore } from '../../dev/fakes/fake_key_value_store';
import { createFakeLinks } from '../../dev/fakes/fake_links';
import { createFakeLocale } from '../../dev/fakes/fake_locale';
import { createFakeLogger } from '../../dev/fakes/fake_logger';
import { createFakeNetwork } from '../../dev/fakes/fake_network';
import { createFakeNotifier } from '../../dev/fakes/fake_notifier';
import { nodeCipher } from '../../dev/fakes/node_cipher';
import { createApiClient } from '../../services/api/api_client';
import { appInfo } from '../../services/app_info';
import { createAppController } from '../../state/app_controller';

/** Friday, one hour before the default morning gate, in the phone's time zone. */
export const START_TIME = '2027-01-08T06:00';

export const LEEDS = { mode: 'city', city: 'Leeds', country: 'United Kingdom' };

/** The services of a freshly installed phone, with `server`, the fake server that it calls. */
export function createTestPhone({
    time = START_TIME,
    server: sharedServer,
    permissionKind,
    localeSettings,
} = {}) {
    const clock = createFakeClock();
    clock.setTime(time);
    const network = createFakeNetwork();
    const server = sharedServer ?? createFakeServer({ clock });
    return {
        server,
        apiClient: createApiClient({
            baseUrl: 'https://api.example',
            fetch: network.wrapFetch(server.fetch),
        }),
        appBlocker: createFakeAppBlocker({ clock, permissionKind }),
        appInfo,
        appState: createFakeAppState(),
        billing: createFakeBilling({ clock }),
        biometrics: createFakeBiometrics(),
        cipher: nodeCipher,
        clock,
        files: createFakeFiles(),
        haptics: createFakeHaptics(),
        keyValueStore: createFakeKeyValueStore(),
        links: createFakeLinks(),
        locale: createFakeLocale(localeSettings),
        logger: createFakeLogger(),
        network,
        notifier: createFakeNotifier(),
        secureStore: createFakeKeyValueStore(),
    };
}

/** A phone whose user has completed the setup, through the app's own actions. */
export async function createSetUpPhone({
    times,
    place = LEEDS,
    isSubscribed = true,
    ...options
} = {}) {
    const phone = createTestPhone(options);
    const { actions } = createAppController(phone);
    await actions.requestBlockerPermission();
    await actions.chooseApps();
    if (times) {
        await actions.saveGateTimes(times);
    }
    await actions.completeSetup(place);
    if (isSubscribed) {
        await actions.purchaseSubscription();
    }
    await actions.setRemindersEnabled(true);
    return phone;
}
