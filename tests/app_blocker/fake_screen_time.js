export const AUTHORIZATION_STATUS = { notDetermined: 0, denied: 1, approved: 2 };

const BLOCKLIST_KEY = 'currentBlockedSelection';
const MINUTES_PER_DAY = 24 * 60;

/** A token of the fake is the base64 form of one app's name. */
export function createIosToken(appName) {
    return Buffer.from(appName).toString('base64');
}

function toPropertyList(value) {
    return JSON.parse(JSON.stringify(value), (key, item) => {
        if (item === null) {
            throw new Error(`UserDefaults cannot store null, received it for ${key}`);
        }
        return item;
    });
}

function getMinutesSince(date, { hour, minute }) {
    const difference = (date.getHours() - hour) * 60 + date.getMinutes() - minute;
    return (difference + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

function isInsideInterval({ intervalStart, intervalEnd }) {
    const now = new Date();
    return getMinutesSince(now, intervalStart) < getMinutesSince(now, intervalEnd);
}

/**
 * Stands in for the Swift half of react-native-device-activity 0.6.1, so that its JavaScript half
 * runs in tests. Storage keys and actions follow the library's source; callback timing follows
 * Apple's documentation and has not been compared with a device.
 */
export function createFakeScreenTime() {
    const userDefaults = new Map();
    const activities = new Map();
    const system = {
        authorizationStatus: AUTHORIZATION_STATUS.notDetermined,
        callbackDropCount: 0,
        shieldedTokens: [],
        userDefaults,
        activities,
    };

    function blockSelection(selectionId) {
        const token = userDefaults.get('familyActivitySelectionIds')?.[selectionId];
        const tokens = [...(userDefaults.get(BLOCKLIST_KEY) ?? []), token].filter(Boolean);
        userDefaults.set(BLOCKLIST_KEY, [...new Set(tokens)]);
        if (system.authorizationStatus >= AUTHORIZATION_STATUS.approved) {
            system.shieldedTokens = userDefaults.get(BLOCKLIST_KEY);
        }
    }

    function fireCallback(activityName, callbackName) {
        if (system.callbackDropCount > 0) {
            system.callbackDropCount -= 1;
            return;
        }
        const actions = userDefaults.get(`actions_for_${activityName}_${callbackName}`) ?? [];
        for (const { type, neverTriggerBefore = 0, familyActivitySelectionId } of actions) {
            if (type === 'blockSelection' && Date.now() >= neverTriggerBefore) {
                blockSelection(familyActivitySelectionId);
            }
        }
    }

    /** iOS delivers callbacks only while the phone is in use. */
    function deliverCallbacks() {
        for (const [name, activity] of activities) {
            if (isInsideInterval(activity.schedule) !== activity.isRunning) {
                activity.isRunning = !activity.isRunning;
                fireCallback(name, activity.isRunning ? 'intervalDidStart' : 'intervalDidEnd');
            }
        }
    }

    function stopActivity(name) {
        if (activities.get(name)?.isRunning) {
            fireCallback(name, 'intervalDidEnd');
        }
        activities.delete(name);
    }

    const nativeFunctions = {
        authorizationStatus: () => system.authorizationStatus,
        async requestAuthorization() {
            system.authorizationStatus = AUTHORIZATION_STATUS.approved;
        },
        userDefaultsGet: (key) => userDefaults.get(key) ?? null,
        userDefaultsSet: ({ key, value }) => userDefaults.set(key, toPropertyList(value)),
        userDefaultsRemove: (key) => userDefaults.delete(key),
        userDefaultsClearWithPrefix(prefix) {
            const keys = [...userDefaults.keys()].filter((key) => key.startsWith(prefix));
            keys.forEach((key) => userDefaults.delete(key));
        },
        activities: () => [...activities.keys()],
        async startMonitoring(name, schedule) {
            if (system.authorizationStatus < AUTHORIZATION_STATUS.approved) {
                throw new Error('MonitoringError.unauthorized');
            }
            stopActivity(name);
            activities.set(name, { schedule, isRunning: false });
            deliverCallbacks();
        },
        stopMonitoring: (names) => names.forEach(stopActivity),
        refreshManagedSettingsStore() {},
        isShieldActive: () => system.shieldedTokens.length > 0,
        blockSelection: ({ activitySelectionId }) => blockSelection(activitySelectionId),
        resetBlocks() {
            userDefaults.delete(BLOCKLIST_KEY);
            system.shieldedTokens = [];
        },
        clearAllManagedSettingsStoreSettings() {
            system.shieldedTokens = [];
        },
    };

    function isAppBlocked(token) {
        deliverCallbacks();
        return system.shieldedTokens.includes(token);
    }

    function revokePermission() {
        system.authorizationStatus = AUTHORIZATION_STATUS.denied;
        system.shieldedTokens = [];
        activities.clear();
    }

    return { nativeFunctions, system, isAppBlocked, revokePermission };
}
