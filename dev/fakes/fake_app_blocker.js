/** A callback that arrives more than this long before `lockAt` is ignored, as on iOS. */
const EARLY_CALLBACK_TOLERANCE_MS = 5000;

const DEFAULT_SELECTION_COUNTS = { appCount: 6, categoryCount: 0, webDomainCount: 0 };

const DEFAULT_STATE = {
    permission: 'notDetermined',
    selectionToken: null,
    lockAt: null,
    isCallbackPending: false,
    shieldId: null,
    shieldedToken: null,
    shieldCount: 0,
    tokenGeneration: 1,
    voidedTokens: [],
};

/**
 * An in-memory appBlocker. Its state stands for what the operating system keeps while the app is
 * closed: pass `getNativeState()` or the argument of `onStateChange` as `initialState` to restore it.
 */
export function createFakeAppBlocker({
    clock,
    permissionKind = 'screenTime',
    initialState,
    onStateChange,
}) {
    let state = { ...DEFAULT_STATE, ...initialState };
    let permissionResponse = 'granted';
    let pickerResult = null;
    let shouldDropNextCallback = false;
    let shouldFireAtRegistration = false;
    const failingMethodNames = new Set();
    const calls = [];

    function updateState(changes) {
        state = { ...state, ...changes };
        onStateChange?.(state);
    }

    function getPickerToken() {
        return `fake-selection-${state.tokenGeneration}`;
    }

    function getTimeUntilLockMs() {
        return state.lockAt === null ? Infinity : new Date(state.lockAt) - clock.getNow();
    }

    function activateShield() {
        const shieldCount = state.shieldCount + (state.shieldId === null ? 1 : 0);
        updateState({
            shieldCount,
            shieldId: state.shieldId ?? `shield-${shieldCount}`,
            shieldedToken: state.selectionToken,
        });
    }

    function fireCallback() {
        if (getTimeUntilLockMs() <= EARLY_CALLBACK_TOLERANCE_MS && state.selectionToken !== null) {
            activateShield();
        }
    }

    function deliverDueCallback() {
        if (!state.isCallbackPending || getTimeUntilLockMs() > 0) {
            return;
        }
        updateState({ isCallbackPending: false });
        if (shouldDropNextCallback) {
            shouldDropNextCallback = false;
        } else {
            fireCallback();
        }
    }

    // Android stores locks without permission and enforces them once the service is enabled.
    function assertScreenTimePermission() {
        if (permissionKind === 'screenTime' && state.permission !== 'granted') {
            throw new Error(`permission must be granted, received ${state.permission}`);
        }
    }

    function storeSelection(selectionToken) {
        if (selectionToken) {
            updateState({ selectionToken });
        } else if (state.selectionToken === null) {
            throw new Error(`selectionToken is ${selectionToken} and no selection is stored`);
        }
    }

    function setPermission(permission) {
        const isRevocation = state.permission === 'granted' && permission !== 'granted';
        if (isRevocation && permissionKind === 'screenTime') {
            const issuedTokens = [getPickerToken(), state.selectionToken].filter(Boolean);
            updateState({
                lockAt: null,
                shieldId: null,
                shieldedToken: null,
                tokenGeneration: state.tokenGeneration + 1,
                voidedTokens: [...new Set([...state.voidedTokens, ...issuedTokens])],
            });
        }
        updateState({ permission });
    }

    const contractMethods = {
        getStatus: () => ({
            permission: state.permission,
            isShieldActive: state.shieldId !== null,
            shieldId: state.shieldId,
            isScheduled: state.lockAt !== null,
        }),
        requestPermission() {
            if (state.permission !== 'granted') {
                setPermission(permissionResponse);
            }
            return state.permission;
        },
        pickApps() {
            const selection = { token: getPickerToken(), ...DEFAULT_SELECTION_COUNTS };
            return pickerResult ?? { result: 'selected', selection };
        },
        applyShield({ selectionToken }) {
            assertScreenTimePermission();
            storeSelection(selectionToken);
            activateShield();
        },
        removeShield() {
            const lockAt = getTimeUntilLockMs() <= 0 ? null : state.lockAt;
            updateState({ lockAt, shieldId: null, shieldedToken: null });
        },
        scheduleShield({ lockAt, selectionToken }) {
            assertScreenTimePermission();
            storeSelection(selectionToken);
            if (lockAt.toISOString() === state.lockAt) {
                return;
            }
            updateState({ lockAt: lockAt.toISOString(), isCallbackPending: true });
            if (shouldFireAtRegistration) {
                fireCallback();
            }
        },
        cancelScheduledShield: () => updateState({ lockAt: null }),
        clearSelection: () => updateState({ selectionToken: null }),
    };

    function createRecordedMethod(methodName) {
        return async (...args) => {
            calls.push({ methodName, args });
            deliverDueCallback();
            if (failingMethodNames.has(methodName)) {
                throw new Error(`appBlocker.${methodName} is set to fail`);
            }
            return contractMethods[methodName](...args);
        };
    }

    return {
        ...Object.fromEntries(
            Object.keys(contractMethods).map((name) => [name, createRecordedMethod(name)]),
        ),
        permissionKind,
        PickerHost: () => null,

        calls,
        /** Delivers the scheduled callback now, whether or not it is due. */
        fireCallback,
        /** Like iOS, the fake accepts a voided token without an error and blocks nothing with it. */
        setPermission,
        setPermissionResponse(permission) {
            permissionResponse = permission;
        },
        /** `null` restores the default selection. */
        setPickerResult(result) {
            pickerResult = result;
        },
        setMethodFailing(methodName, isFailing = true) {
            if (isFailing) {
                failingMethodNames.add(methodName);
            } else {
                failingMethodNames.delete(methodName);
            }
        },
        setFiresAtRegistration(isEnabled) {
            shouldFireAtRegistration = isEnabled;
        },
        dropNextCallback() {
            shouldDropNextCallback = true;
        },
        /** Whether a user who opens a chosen app now meets the shield. */
        isAppBlocked() {
            deliverDueCallback();
            return (
                state.permission === 'granted' &&
                state.shieldId !== null &&
                !state.voidedTokens.includes(state.shieldedToken)
            );
        },
        getNativeState: () => state,
    };
}
