import { createEventSource } from './event_source';
import { createFakeState } from './fake_state';

export function createFakeNotifier(options) {
    const { getState, setState } = createFakeState(
        { permission: 'notDetermined', permissionResponse: 'granted', reminders: [] },
        options,
    );
    const presses = createEventSource();

    return {
        getPermission: async () => getState().permission,

        async requestPermission() {
            if (getState().permission === 'notDetermined') {
                setState({ permission: getState().permissionResponse });
            }
            return getState().permission;
        },

        async scheduleReminder(time, text) {
            setState({
                reminders: [...getState().reminders, { time: time.toISOString(), ...text }],
            });
        },

        cancelReminders: async () => setState({ reminders: [] }),
        subscribeToPresses: presses.addListener,

        getState,
        getReminders: () => getState().reminders,
        pressNotification: presses.emitEvent,
        setPermission: (permission) => setState({ permission }),
        setPermissionResponse: (permissionResponse) => setState({ permissionResponse }),
    };
}
