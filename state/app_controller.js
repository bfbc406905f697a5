import { createStore } from 'zustand/vanilla';

import { createAppStorage } from '../storage/app_storage';
import { createSerialQueue } from '../storage/serial_queue';
import * as unboundActions from './actions';
import { INITIAL_STATE } from './initial_state';
import { updateProfile } from './persistence';
import { createWriteQueue } from './write_queue';

function handleDamagedValue(context, key) {
    const { services, store } = context;
    services.logger.logError(`Value of key ${key} is damaged and moved to a backup key`);
    if (store.getState().launchStatus === 'ready') {
        updateProfile(context, { hasDamagedData: true });
    } else {
        // The stored profile may not be loaded yet, so a write could replace it with the defaults.
        store.setState({ wasDamageFoundAtLaunch: true });
    }
}

/**
 * One running instance of the app without its UI. Creating it has no side effect:
 * `actions.subscribeToDevice()` and `actions.launchApp()` start it.
 */
export function createAppController(services) {
    const store = createStore(() => INITIAL_STATE);
    const context = {
        services,
        store,
        storage: createAppStorage(services, (key) => handleDamagedValue(context, key)),
        writeQueue: createWriteQueue({
            logger: services.logger,
            onWriteSettled: (hasUnsavedChanges) => store.setState({ hasUnsavedChanges }),
        }),
        // Separate queues, so that a slow request or a long history read never delays a gate.
        runGateTask: createSerialQueue(),
        runHistoryTask: createSerialQueue(),
        runMorningTask: createSerialQueue(),
        runReminderTask: createSerialQueue(),
        runSyncTask: createSerialQueue(),
    };
    const actions = Object.fromEntries(
        Object.entries(unboundActions).map(([name, action]) => [
            name,
            (...args) => action(context, ...args),
        ]),
    );
    return { services, store, actions };
}
