import { AppState } from 'react-native';

/** The status is 'active', 'inactive' (iOS: covered by system UI) or 'background'. */
export const appState = {
    getStatus: () => AppState.currentState,

    subscribeToStatus(listener) {
        const subscription = AppState.addEventListener('change', listener);
        return () => subscription.remove();
    },
};
