import { pollUntil } from './poll_until';

const STATUS_NOT_DETERMINED = 0;
// iOS 26.4 adds status 3, approved with data access.
const MIN_APPROVED_STATUS = 2;
const WAS_GRANTED_KEY = 'wasAuthorizationGranted';
// After a revocation in Settings the status can stay "approved" until the app restarts, but iOS
// refuses every schedule. A single refusal can be transient.
const REFUSAL_COUNT_FOR_REVOCATION = 2;

/** FamilyControlsError codes that asking again cannot resolve. */
const PERMISSION_BY_ERROR_CODE = {
    0: 'restricted', // restricted
    1: 'unsupported', // unavailable
    2: 'restricted', // invalidAccountType
    3: 'unsupported', // invalidArgument, which the simulator reports
    4: 'restricted', // authorizationConflict
};

// Expo forwards only the error's localised description, which is where the code appears.
function toRefusedPermission(error) {
    const errorCode = /FamilyControlsError\D*(\d+)/.exec(error.message)?.[1];
    return PERMISSION_BY_ERROR_CODE[errorCode] ?? 'denied';
}

export function createIosAuthorization(deviceActivity) {
    let hasWaitedAtStartup = false;
    let refusedPermission = null;
    let scheduleRefusalCount = 0;

    function pollStatus(isSettled) {
        return pollUntil(() => deviceActivity.getAuthorizationStatus(), isSettled);
    }

    function readPermission() {
        const status = deviceActivity.getAuthorizationStatus();
        if (status >= MIN_APPROVED_STATUS && scheduleRefusalCount < REFUSAL_COUNT_FOR_REVOCATION) {
            return 'granted';
        }
        return refusedPermission ?? (status === STATUS_NOT_DETERMINED ? 'notDetermined' : 'denied');
    }

    async function getPermission() {
        // An authorised app reads "not determined" for a moment after each launch.
        if (!hasWaitedAtStartup && deviceActivity.userDefaultsGet(WAS_GRANTED_KEY)) {
            await pollStatus((status) => status !== STATUS_NOT_DETERMINED);
            hasWaitedAtStartup = true;
        }
        return readPermission();
    }

    async function requestPermission() {
        try {
            await deviceActivity.requestAuthorization('individual');
        } catch (error) {
            refusedPermission = toRefusedPermission(error);
            return readPermission();
        }
        refusedPermission = null;
        scheduleRefusalCount = 0;
        deviceActivity.userDefaultsSet(WAS_GRANTED_KEY, true);
        await pollStatus((status) => status >= MIN_APPROVED_STATUS);
        return readPermission();
    }

    function recordScheduleResult({ isRefused }) {
        scheduleRefusalCount = isRefused ? scheduleRefusalCount + 1 : 0;
    }

    return { getPermission, requestPermission, recordScheduleResult };
}
