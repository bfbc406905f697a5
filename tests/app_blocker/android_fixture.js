import { AppState, View } from 'react-native';

import { createAndroidAppBlocker } from '../../services/app_blocker/android_app_blocker';

/** Stands in for AppBlockerModule.kt, whose state rules are tested in modules/app-blocker/tests. */
function createFakeNativeModule(service) {
    const state = { selection: [], lockAtMs: null, shield: null };
    let shieldCount = 0;

    function isLockDue() {
        return state.lockAtMs !== null && Date.now() >= state.lockAtMs;
    }

    function selectPackages(packageNames) {
        state.selection = packageNames ?? state.selection;
        if (state.selection.length === 0) {
            throw new Error(`packageNames is ${packageNames} and selects no app`);
        }
    }

    function applyShield() {
        shieldCount += state.shield ? 0 : 1;
        const packageNames = [...(state.shield?.packageNames ?? []), ...state.selection];
        state.shield = { id: String(shieldCount), packageNames };
    }

    function applyDueLock() {
        if (isLockDue() && state.selection.length > 0) {
            applyShield();
        }
    }

    function createNativeFunction(implementation) {
        return jest.fn(async (...args) => {
            applyDueLock();
            return implementation(...args);
        });
    }

    const nativeModule = {
        getStatus: createNativeFunction(() => ({
            isServiceEnabled: service.isEnabled,
            isServiceConnected: service.isConnected,
            hasSelection: state.selection.length > 0,
            isScheduled: state.lockAtMs !== null,
            shieldId: state.shield?.id ?? null,
        })),
        applyShield: createNativeFunction((packageNames) => {
            selectPackages(packageNames);
            applyShield();
        }),
        removeShield: createNativeFunction(() => {
            state.shield = null;
            state.lockAtMs = isLockDue() ? null : state.lockAtMs;
        }),
        scheduleShield: createNativeFunction((lockAtMs, packageNames) => {
            selectPackages(packageNames);
            state.lockAtMs = lockAtMs;
        }),
        cancelScheduledShield: createNativeFunction(() => {
            state.lockAtMs = null;
        }),
        clearSelection: createNativeFunction(() => {
            state.selection = [];
        }),
        openAccessibilitySettings: jest.fn(),
    };

    function isPackageBlocked(packageName) {
        applyDueLock();
        return service.isConnected && Boolean(state.shield?.packageNames.includes(packageName));
    }

    return { nativeModule, isPackageBlocked };
}

function AppListPicker(props) {
    return <View testID="picker" {...props} />;
}

export function createAndroidFixture() {
    const service = { isEnabled: false, isConnected: false };
    const { nativeModule, isPackageBlocked } = createFakeNativeModule(service);
    const appStateListeners = new Set();
    jest.mocked(AppState.addEventListener).mockImplementation((eventName, listener) => {
        appStateListeners.add(listener);
        return { remove: () => appStateListeners.delete(listener) };
    });

    function setServiceEnabled(isEnabled) {
        Object.assign(service, { isEnabled, isConnected: isEnabled });
    }

    function emitAppState(appState) {
        appStateListeners.forEach((listener) => listener(appState));
    }

    function setSettingsResponse(isEnabled) {
        nativeModule.openAccessibilitySettings.mockImplementation(async () => {
            setServiceEnabled(isEnabled);
            emitAppState('active');
        });
    }

    function restartApp() {
        return createAndroidAppBlocker({ nativeModule, AppListPicker });
    }

    setSettingsResponse(true);
    return {
        appBlocker: restartApp(),
        selectionToken: '["com.example.flock"]',
        otherSelectionToken: '["com.example.reelo"]',
        isAppBlocked: () => isPackageBlocked('com.example.flock'),
        refusePermission: () => setSettingsResponse(false),
        revokePermission: () => setServiceEnabled(false),
        restartApp,
        nativeModule,
        service,
        appStateListeners,
        emitAppState,
        setServiceEnabled,
    };
}
