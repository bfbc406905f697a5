import { createIosAuthorization } from './ios_authorization';
import { createIosLockSchedule } from './ios_lock_schedule';
import IosPickerSheet from './ios_picker_sheet';
import {
    SELECTION_ID,
    deleteSelection,
    isValidToken,
    storeSelection,
    toPickerResult,
} from './ios_selection';
import { updateShieldAppearance } from './ios_shield_appearance';
import { createPickerController } from './picker_controller';

const SHIELD_ID_KEY = 'activeShieldId';
const SHIELD_COUNT_KEY = 'shieldCount';

/** The appBlocker on Screen Time. `deviceActivity` is the react-native-device-activity module. */
export function createIosAppBlocker({ deviceActivity, notifier }) {
    const authorization = createIosAuthorization(deviceActivity);
    const lockSchedule = createIosLockSchedule(deviceActivity);
    const { openPicker, PickerHost } = createPickerController(IosPickerSheet);

    function isShieldActive() {
        // The monitor extension writes the store from another process.
        deviceActivity.refreshManagedSettingsStore();
        return deviceActivity.isShieldActive();
    }

    // iOS does not identify shields, so one gets its id when the app first sees it.
    function getShieldId() {
        if (!isShieldActive()) {
            deviceActivity.userDefaultsRemove(SHIELD_ID_KEY);
            return null;
        }
        const storedShieldId = deviceActivity.userDefaultsGet(SHIELD_ID_KEY);
        if (storedShieldId) {
            return storedShieldId;
        }
        const shieldCount = (deviceActivity.userDefaultsGet(SHIELD_COUNT_KEY) ?? 0) + 1;
        const shieldId = `shield-${shieldCount}`;
        deviceActivity.userDefaultsSet(SHIELD_COUNT_KEY, shieldCount);
        deviceActivity.userDefaultsSet(SHIELD_ID_KEY, shieldId);
        return shieldId;
    }

    async function refreshAppearance() {
        const canNotify = (await notifier.getPermission()) === 'granted';
        updateShieldAppearance(deviceActivity, { canNotify });
    }

    return {
        permissionKind: 'screenTime',
        PickerHost,

        async getStatus() {
            const permission = await authorization.getPermission();
            const shieldId = getShieldId();
            return {
                permission,
                isShieldActive: shieldId !== null,
                shieldId,
                isScheduled: lockSchedule.isLockScheduled(),
            };
        },

        async requestPermission() {
            if ((await authorization.getPermission()) !== 'granted') {
                // Activities registered under an earlier authorisation may be listed but dead.
                lockSchedule.invalidateRegistration();
            }
            return authorization.requestPermission();
        },

        async pickApps(currentSelection) {
            const initialToken = isValidToken(currentSelection?.token)
                ? currentSelection.token
                : null;
            const SheetView = deviceActivity.DeviceActivitySelectionSheetView;
            return toPickerResult(await openPicker({ SheetView, initialToken }), initialToken);
        },

        async applyShield({ selectionToken }) {
            storeSelection(deviceActivity, selectionToken);
            // blockSelection reports no failure, so the result is read back.
            deviceActivity.blockSelection({ activitySelectionId: SELECTION_ID });
            if (!isShieldActive()) {
                throw new Error('isShieldActive is false after blockSelection');
            }
            await refreshAppearance();
        },

        async removeShield() {
            if (lockSchedule.isLockDue()) {
                lockSchedule.cancelLock();
            }
            deviceActivity.resetBlocks();
            if (isShieldActive()) {
                deviceActivity.clearAllManagedSettingsStoreSettings();
            }
            if (isShieldActive()) {
                throw new Error('isShieldActive is true after clearing the managed settings store');
            }
            deviceActivity.userDefaultsRemove(SHIELD_ID_KEY);
        },

        async scheduleShield({ lockAt, selectionToken }) {
            storeSelection(deviceActivity, selectionToken);
            try {
                await lockSchedule.scheduleLock(lockAt);
                authorization.recordScheduleResult({ isRefused: false });
            } catch (error) {
                authorization.recordScheduleResult({ isRefused: true });
                throw error;
            }
            await refreshAppearance();
        },

        async cancelScheduledShield() {
            lockSchedule.cancelLock();
        },

        async clearSelection() {
            deleteSelection(deviceActivity);
        },
    };
}
