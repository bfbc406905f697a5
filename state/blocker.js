import { runWithTimeout } from './timeout';

/** A native call that never settles must not block launch or the removal of a shield. */
const BLOCKER_TIMEOUT_MS = 5000;

function updateBlockerState(store, changes) {
    const { blocker } = store.getState();
    if (Object.keys(changes).some((field) => changes[field] !== blocker[field])) {
        store.setState({ blocker: { ...blocker, ...changes } });
    }
}

/** @returns the blocker's status, or null when it cannot be read. */
export async function readBlockerStatus({ services, store }) {
    try {
        const status = await runWithTimeout(BLOCKER_TIMEOUT_MS, () =>
            services.appBlocker.getStatus(),
        );
        updateBlockerState(store, {
            permission: status.permission,
            isShieldActive: status.isShieldActive,
        });
        return status;
    } catch (error) {
        services.logger.logError('appBlocker.getStatus failed', error);
        updateBlockerState(store, { failure: 'status' });
        return null;
    }
}

/** The native calls that make the system match `gate`, by name. Removal is always last. */
function planOperations(appBlocker, gate, { isShieldActive, isJustPassed }) {
    const selectionToken = gate.selection?.token ?? null;
    const operations = {};
    if (gate.lockedCycle && gate.selection && !isShieldActive) {
        operations.apply = () => appBlocker.applyShield({ selectionToken });
    }
    if (gate.nextCycle) {
        const lockAt = new Date(gate.nextCycle.lockAt);
        operations.schedule = () => appBlocker.scheduleShield({ lockAt, selectionToken });
    } else {
        operations.schedule = () => appBlocker.cancelScheduledShield();
    }
    // advanceGate sets lockedCycle for every shield except gate.passedShieldId.
    if (!gate.lockedCycle && (isShieldActive || isJustPassed)) {
        operations.remove = () => appBlocker.removeShield();
    }
    return operations;
}

/** Makes the system's shield and schedule match `gate`. A failed call does not stop the others. */
export async function syncBlocker({ services, store }, gate, shieldState) {
    const operations = planOperations(services.appBlocker, gate, shieldState);
    let failure = null;
    for (const [name, runOperation] of Object.entries(operations)) {
        try {
            await runWithTimeout(BLOCKER_TIMEOUT_MS, runOperation);
        } catch (error) {
            services.logger.logError(`Shield operation ${name} failed`, error);
            failure = name;
        }
    }
    updateBlockerState(store, { failure });
}
