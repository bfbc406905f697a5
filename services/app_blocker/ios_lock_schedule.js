import { SELECTION_ID } from './ios_selection';

const MINUTES_PER_DAY = 24 * 60;
const EARLY_CALLBACK_TOLERANCE_MS = 5000;
const LOCK_TIME_KEY = 'scheduledLockAt';
const REGISTRATION_KEY = 'registeredSchedule';

// iOS calls back on the first use of the phone inside an interval and skips an interval in which
// the phone is unused, so the intervals are long. The later ones repeat a lost callback.
// Names contain no underscore, because the library splits its storage keys on it.
const INTERVAL_MINUTES = 705;
const PRIMARY_ACTIVITY = { name: 'gateLock', offsetMinutes: 0 };
const BACKUP_ACTIVITIES = [
    { name: 'gateBackup1', offsetMinutes: 15 },
    { name: 'gateBackup2', offsetMinutes: 360 },
    { name: 'gateBackup3', offsetMinutes: 720 },
];
const ACTIVITY_NAMES = [PRIMARY_ACTIVITY, ...BACKUP_ACTIVITIES].map(({ name }) => name);

function toTimeComponents(minuteOfDay) {
    return { hour: Math.floor((minuteOfDay % MINUTES_PER_DAY) / 60), minute: minuteOfDay % 60 };
}

function createDailySchedule(lockAt, offsetMinutes) {
    const startMinute = lockAt.getHours() * 60 + lockAt.getMinutes() + offsetMinutes;
    return {
        intervalStart: toTimeComponents(startMinute),
        intervalEnd: toTimeComponents(startMinute + INTERVAL_MINUTES),
        repeats: true,
    };
}

/** The Device Activity schedules that apply the shield while the app is not running. */
export function createIosLockSchedule(deviceActivity) {
    function configureBlockActions(lockAt) {
        const blockAction = {
            type: 'blockSelection',
            familyActivitySelectionId: SELECTION_ID,
            neverTriggerBefore: new Date(lockAt.getTime() - EARLY_CALLBACK_TOLERANCE_MS),
        };
        for (const activityName of ACTIVITY_NAMES) {
            for (const callbackName of ['intervalDidStart', 'intervalDidEnd']) {
                deviceActivity.configureActions({
                    activityName,
                    callbackName,
                    actions: [blockAction],
                });
            }
        }
        deviceActivity.userDefaultsSet(LOCK_TIME_KEY, lockAt.toISOString());
    }

    function invalidateRegistration() {
        deviceActivity.userDefaultsRemove(REGISTRATION_KEY);
    }

    async function scheduleLock(lockAt) {
        const registration = `${lockAt.toISOString()} ${lockAt.getTimezoneOffset()}`;
        const isUnchanged = deviceActivity.userDefaultsGet(REGISTRATION_KEY) === registration;
        const currentNames = isUnchanged ? deviceActivity.getActivities() : [];

        async function registerActivity({ name, offsetMinutes }) {
            if (!currentNames.includes(name)) {
                const schedule = createDailySchedule(lockAt, offsetMinutes);
                await deviceActivity.startMonitoring(name, schedule, []);
            }
        }

        if (!isUnchanged) {
            invalidateRegistration();
            // Registering can fire callbacks at once, so every action needs the new time first.
            configureBlockActions(lockAt);
        }
        await registerActivity(PRIMARY_ACTIVITY);
        // iOS may refuse closely spaced activities. The lock holds without a backup.
        await Promise.allSettled(BACKUP_ACTIVITIES.map(registerActivity));
        deviceActivity.userDefaultsSet(REGISTRATION_KEY, registration);
    }

    function cancelLock() {
        // Stopping a running interval fires intervalDidEnd, so the actions are deleted first.
        ACTIVITY_NAMES.forEach((name) => deviceActivity.cleanUpAfterActivity(name));
        deviceActivity.userDefaultsRemove(LOCK_TIME_KEY);
        invalidateRegistration();
        deviceActivity.stopMonitoring(ACTIVITY_NAMES);
    }

    function isLockDue() {
        const lockAt = deviceActivity.userDefaultsGet(LOCK_TIME_KEY);
        return Boolean(lockAt) && Date.parse(lockAt) <= Date.now();
    }

    function isLockScheduled() {
        return (
            Boolean(deviceActivity.userDefaultsGet(REGISTRATION_KEY)) &&
            deviceActivity.getActivities().includes(PRIMARY_ACTIVITY.name)
        );
    }

    return { scheduleLock, cancelLock, invalidateRegistration, isLockDue, isLockScheduled };
}
