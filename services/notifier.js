import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'gates';

/** `status` is not used, because Android 13 and later report 'denied' before the first request. */
function toPermission({ granted, canAskAgain }) {
    if (granted) {
        return 'granted';
    }
    return canAskAgain ? 'notDetermined' : 'denied';
}

/** Android 13 and later show the permission prompt only after a channel exists. */
async function createChannel() {
    if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
            name: 'Gate reminders',
            importance: Notifications.AndroidImportance.DEFAULT,
            // A morning gate can be earlier than the user's alarm.
            sound: null,
            enableVibrate: false,
        });
    }
}

/** Local notifications only: no push token is requested. */
export const notifier = {
    async getPermission() {
        return toPermission(await Notifications.getPermissionsAsync());
    },

    async requestPermission() {
        await createChannel();
        return toPermission(await Notifications.requestPermissionsAsync());
    },

    async scheduleReminder(time, { title, body }) {
        await createChannel();
        await Notifications.scheduleNotificationAsync({
            content: { title, body, sound: false },
            trigger: {
                type: Notifications.SchedulableTriggerInputTypes.DATE,
                date: time,
                channelId: CHANNEL_ID,
            },
        });
    },

    cancelReminders: () => Notifications.cancelAllScheduledNotificationsAsync(),

    subscribeToPresses(listener) {
        const subscription = Notifications.addNotificationResponseReceivedListener(() =>
            listener(),
        );
        return () => subscription.remove();
    },
};
