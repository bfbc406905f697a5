import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState, Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { PAUSE_DURATION_SECONDS } from '../../state/hooks/use_reading_pause';
import { saveSampleHistory } from '../sample_data/sample_history';
import { loadDevServices } from './dev_services';
import { completeSetup, readNextGateTime, readStoredNotes } from './headless_app';
import { loadPersistentStore } from './persistent_store';

const DEFAULT_PLATFORM = Platform.OS === 'android' ? 'android' : 'ios';

/** The phone around the app: its services, and the commands of the dev panel and browser tests. */
export function createSimulator({ apiUrl }) {
    const store = createStore(() => ({
        platform: DEFAULT_PLATFORM,
        services: null,
        fakes: null,
        isAppRunning: false,
        isSampleAppOpen: false,
    }));

    async function loadPhone() {
        const savedStates = await loadPersistentStore('fake:');
        const platform = (await AsyncStorage.getItem('dev:platform')) ?? DEFAULT_PLATFORM;

        function getPersistenceOptions(fakeName) {
            return {
                initialState: JSON.parse(savedStates.items.get(fakeName) ?? '{}'),
                onStateChange: (state) => savedStates.setItem(fakeName, JSON.stringify(state)),
            };
        }

        const { services, fakes } = await loadDevServices({
            apiUrl,
            platform,
            getPersistenceOptions,
        });
        store.setState({ platform, services, fakes });
    }

    function launchApp() {
        store.setState({ isAppRunning: true });
    }

    async function closeApp() {
        store.setState({ isAppRunning: false });
        // React unmounts App, and so stops its timers, before the next task.
        await new Promise((resolve) => setTimeout(resolve));
    }

    /** For a change to the app's storage, which the app reads only at launch. */
    async function changeWhileClosed(applyChange) {
        const { isAppRunning, services, fakes } = store.getState();
        await closeApp();
        try {
            await applyChange({ services, fakes });
        } finally {
            store.setState({ isAppRunning });
        }
    }

    /**
     * For a change that happens while the user is elsewhere, and that the app sees on return.
     * A development build has the real appState, so there the app restarts instead.
     */
    function changeInBackground(applyChange) {
        const { fakes } = store.getState();
        if (fakes.appState) {
            fakes.appState.setStatus('background');
            applyChange(fakes);
            fakes.appState.setStatus('active');
        } else {
            changeWhileClosed(() => applyChange(fakes));
        }
    }

    function advanceTime(durationMs) {
        changeInBackground(({ clock }) => clock.advanceTime(durationMs));
    }

    function jumpToTime(time) {
        changeInBackground(({ clock }) => clock.setTime(time));
    }

    function setSampleAppOpen(isSampleAppOpen) {
        store.setState({ isSampleAppOpen });
        store.getState().fakes.appState.setStatus(isSampleAppOpen ? 'background' : 'active');
    }

    function resetPhone(platform) {
        return changeWhileClosed(async ({ services }) => {
            await services.appBlocker.cancelScheduledShield();
            await services.appBlocker.removeShield();
            await services.notifier.cancelReminders();
            await AsyncStorage.clear();
            await AsyncStorage.setItem('dev:platform', platform);
            await loadPhone();
        });
    }

    AppState.addEventListener('change', (status) =>
        store.getState().fakes?.appState?.setStatus(status),
    );

    return {
        store,
        advanceTime,
        changeInBackground,
        closeApp,
        jumpToTime,
        launchApp,
        loadPhone,
        resetPhone,
        openSampleApp: () => setSampleAppOpen(true),
        closeSampleApp: () => setSampleAppOpen(false),
        // Unlike services.appBlocker, fakes.appBlocker picks apps without showing a picker.
        completeSetup: (place) =>
            changeWhileClosed(({ services, fakes }) =>
                completeSetup({ ...services, ...fakes }, place),
            ),
        jumpToNextGate: async () => jumpToTime(await readNextGateTime(store.getState().services)),
        loadSampleHistory: (dayCount) =>
            changeWhileClosed(({ services }) => saveSampleHistory(services, dayCount)),
        readStoredNotes: () => readStoredNotes(store.getState().services),
        skipPause: () => store.getState().fakes.clock.advanceTime(PAUSE_DURATION_SECONDS * 1000),
    };
}
