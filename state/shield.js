import { advanceGate, passCycle } from '../domain/gate_cycle';
import { saveDocument } from './persistence';
import { syncReminders } from './reminders';

/** @returns the blocker's status, or null when it cannot be read. */
export async function readBlockerStatus({ services, store }) {
    try {
        const status = await services.appBlocker.getStatus();
        updateBlocker(store, {
            permission: status.permission,
            isShieldActive: status.isShieldActive,
        });
        return status;
    } catch (error) {
        services.logger.logError('appBlocker.getStatus failed', error);
        updateBlocker(store, { failure: 'status' });
        return null;
    }
}

function updateBlocker(store, changes) {
    const { blocker } = store.getState();
    if (Object.keys(changes).some((field) => changes[field] !== blocker[field])) {
        store.setState({ blocker: { ...blocker, ...changes } });
    }
}

/** The native calls that make the system match `gate`, by name. Removal is always last. */
function planOperations(appBlocker, gate, { isShieldActive, isJustPassed }) {
    const selectionToken = gate.selection?.token ?? null;
    const operations = {};
    if (gate.lockedCycle && gate.selection && !isShieldActive) {
        operations.apply = () => appBlocker.applyShield({ selectionToken });
    }
    operations.schedule = gate.nextCycle
        ? () =>
              appBlocker.scheduleShield({ lockAt: new Date(gate.nextCycle.lockAt), selectionToken })
        : () => appBlocker.cancelScheduledShield();
    // advanceGate locks for every shield except the one that the last pass earned the removal of.
    if (!gate.lockedCycle && (isShieldActive || isJustPassed)) {
        operations.remove = () => appBlocker.removeShield();
    }
    return operations;
}

/** Runs every operation even if one fails. @returns the name of the last that failed, or null. */
async function runOperations({ logger }, operations) {
    let failure = null;
    for (const [name, runOperation] of Object.entries(operations)) {
        try {
            await runOperation();
        } catch (error) {
            logger.logError(`Shield operation ${name} failed`, error);
            failure = name;
        }
    }
    return failure;
}

/** Revoking Screen Time access voids every selection token, and iOS accepts void ones silently. */
export function voidRevokedSelection(gate, { permissionKind }) {
    return gate.selection && permissionKind === 'screenTime'
        ? { ...gate, selection: { ...gate.selection, isVoid: true } }
        : gate;
}

/**
 * The only writer of gate state. It brings the state up to the current time, applies `change`,
 * persists the result, schedules the next lock and then applies or removes the shield.
 * @param {(gate: object, observation: { now: Date, shieldId: string | null }) => object} change
 * @returns the new gate state.
 */
export function updateGate(context, change) {
    const { services, store } = context;
    return context.runGateTask(async () => {
        const status = await readBlockerStatus(context);
        const observation = { now: services.clock.getNow(), shieldId: status?.shieldId ?? null };
        let currentGate = advanceGate(store.getState().gate, observation);
        if (status?.permission === 'denied') {
            currentGate = voidRevokedSelection(currentGate, services.appBlocker);
        }

        const gate = advanceGate(await change(currentGate, observation), observation);
        if (JSON.stringify(gate) !== JSON.stringify(store.getState().gate)) {
            await saveDocument(context, 'gate', gate);
        }

        const operations = planOperations(services.appBlocker, gate, {
            isShieldActive: observation.shieldId !== null,
            isJustPassed: currentGate.lockedCycle !== null && gate.lockedCycle === null,
        });
        updateBlocker(store, { failure: await runOperations(services, operations) });
        await readBlockerStatus(context);
        syncReminders(context);
        return gate;
    });
}

/** Idempotent: makes the gate state, the schedule and the shield agree with the current time. */
export function reconcileShield(context) {
    return updateGate(context, (gate) => gate);
}

/** Unlocks if `cycleId` is the locked cycle. A newer gate that arrived meanwhile still applies. */
export function passGate(context, cycleId) {
    return updateGate(context, (gate, { shieldId }) => passCycle(gate, { cycleId, shieldId }));
}
