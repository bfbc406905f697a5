import { AppState } from 'react-native';

import { createAndroidAppPicker, parsePackageNames } from './android_app_picker';
import { pollUntil } from './poll_until';

/** The appBlocker on an accessibility service. `nativeModule` is modules/app-blocker. */
export function createAndroidAppBlocker({ nativeModule, AppListPicker }) {
    let hasWaitedAtStartup = false;
    let hasRequestedPermission = false;

    // Android binds an enabled service a moment after the process starts or the switch is turned on.
    function waitForServiceConnection() {
        return pollUntil(
            () => nativeModule.getStatus(),
            (status) => status.isServiceConnected || !status.isServiceEnabled,
        );
    }

    function toPermission({ isServiceEnabled, isServiceConnected, hasSelection }) {
        if (isServiceEnabled) {
            return isServiceConnected ? 'granted' : 'disconnected';
        }
        return hasRequestedPermission || hasSelection ? 'denied' : 'notDetermined';
    }

    async function getStatus() {
        if (!hasWaitedAtStartup) {
            await waitForServiceConnection();
            hasWaitedAtStartup = true;
        }
        const nativeStatus = await nativeModule.getStatus();
        const shieldId = nativeStatus.shieldId ?? null;
        return {
            permission: toPermission(nativeStatus),
            isShieldActive: shieldId !== null,
            shieldId,
            isScheduled: nativeStatus.isScheduled,
        };
    }

    async function openSettingsAndWaitForReturn() {
        let subscription;
        const foregroundEvent = new Promise((resolve) => {
            subscription = AppState.addEventListener('change', (appState) => {
                if (appState === 'active') {
                    resolve();
                }
            });
        });
        try {
            await nativeModule.openAccessibilitySettings();
            await foregroundEvent;
        } finally {
            subscription.remove();
        }
    }

    async function assertShieldActive(expected, methodName) {
        const { isShieldActive } = await getStatus();
        if (isShieldActive !== expected) {
            throw new Error(`isShieldActive is ${isShieldActive} after ${methodName}`);
        }
    }

    return {
        permissionKind: 'accessibility',
        ...createAndroidAppPicker({ AppListPicker, listApps: () => nativeModule.listApps() }),
        getStatus,

        async requestPermission() {
            if ((await getStatus()).permission !== 'granted') {
                await openSettingsAndWaitForReturn();
                await waitForServiceConnection();
            }
            hasRequestedPermission = true;
            return (await getStatus()).permission;
        },

        async applyShield({ selectionToken }) {
            await nativeModule.applyShield(parsePackageNames(selectionToken));
            await assertShieldActive(true, 'applyShield');
        },

        async removeShield() {
            await nativeModule.removeShield();
            await assertShieldActive(false, 'removeShield');
        },

        async scheduleShield({ lockAt, selectionToken }) {
            await nativeModule.scheduleShield(lockAt.getTime(), parsePackageNames(selectionToken));
        },

        async cancelScheduledShield() {
            await nativeModule.cancelScheduledShield();
        },

        async clearSelection() {
            await nativeModule.clearSelection();
        },
    };
}
