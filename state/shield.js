import { advanceGate, passCycle } from '../domain/gate_cycle';
import { readBlockerStatus, syncBlocker } from './blocker';
import { saveDocument } from './persistence';
import { syncReminders } from './reminders';

/** Revoking Screen Time access voids every selection token, and iOS accepts void ones silently. */
export function voidRevokedSelection(gate, { permissionKind }) {
    return gate.selection && permissionKind === 'screenTime'
        ? { ...gate, selection: { ...gate.selection, isVoid: true } }
        : gate;
}

/**
 * The only writer of gate state. It brings the state up to the current time, calls
 * `applyChange`, persists the result, and then updates the system's shield and schedule.
 * @param {(gate: object, observation: { now: Date, shieldId: string | null }) => object} applyChange
 * @returns the new gate state.
 */
export function updateGate(context, applyChange) {
    const { services, store } = context;
    return context.runGateTask(async () => {
        const status = await readBlockerStatus(context);
        const observation = { now: services.clock.getNow(), shieldId: status?.shieldId ?? null };
        let currentGate = advanceGate(store.getState().gate, observation);
        if (status?.permission === 'denied') {
            currentGate = voidRevokedSelection(currentGate, services.appBlocker);
        }

        const gate = advanceGate(await applyChange(currentGate, observation), observation);
        if (JSON.stringify(gate) !== JSON.stringify(store.getState().gate)) {
            await saveDocument(context, 'gate', gate);
        }

        await syncBlocker(context, gate, {
            isShieldActive: observation.shieldId !== null,
            isJustPassed: currentGate.lockedCycle !== null && gate.lockedCycle === null,
        });
        const finalStatus = await readBlockerStatus(context);
        // Scheduling a lock that is seconds away can apply the shield at once.
        const isShieldNew =
            finalStatus?.isShieldActive && finalStatus.shieldId !== observation.shieldId;
        if (status && isShieldNew && !gate.lockedCycle) {
            reconcileShield(context);
        }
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
