import { planReminders } from '../domain/reminders';
import { updateProfile } from './persistence';

async function replaceReminders({ services: { notifier }, store }) {
    const notificationPermission = await notifier.getPermission();
    store.setState({ notificationPermission });

    const { gate, profile, reminderSignature } = store.getState();
    const isEnabled = profile.areRemindersEnabled && notificationPermission === 'granted';
    const reminders = isEnabled ? planReminders(gate) : [];
    const signature = JSON.stringify(reminders);
    if (signature === reminderSignature) {
        return;
    }

    store.setState({ reminderSignature: null });
    await notifier.cancelReminders();
    for (const { time, text } of reminders) {
        await notifier.scheduleReminder(time, text);
    }
    store.setState({ reminderSignature: signature });
}

/** Never rejects: the next reconciliation repeats a failed attempt. */
export function syncReminders(context) {
    return context
        .runReminderTask(() => replaceReminders(context))
        .catch((error) => context.services.logger.logError('Scheduling reminders failed', error));
}

/**
 * Turning reminders on asks for the notification permission.
 * @returns the permission: 'granted', 'denied' or 'notDetermined'.
 */
export async function setRemindersEnabled(context, areRemindersEnabled) {
    const { notifier, logger } = context.services;
    await updateProfile(context, { areRemindersEnabled });
    if (areRemindersEnabled) {
        await notifier
            .requestPermission()
            .catch((error) => logger.logError('notifier.requestPermission failed', error));
    }
    await syncReminders(context);
    return context.store.getState().notificationPermission;
}
