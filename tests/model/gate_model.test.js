import * as fc from 'fast-check';

import { eventArbitrary, runEvent } from './events';
import {
    assertLockedCycleIsShielded,
    assertOneGateRemovesShield,
    assertOnlyPassRemovedShield,
    assertOpenUserHasLockScheduled,
    assertShieldOffersGate,
} from './invariants';
import { createSimulation } from './simulation';

const SEQUENCE_COUNT = Number(process.env.MODEL_SEQUENCE_COUNT ?? 300);
const SEED = Number(process.env.MODEL_SEED ?? 1);
const TIMEOUT_PER_SEQUENCE_MS = 1000;

async function runSequence(permissionKind, events, storageFailures) {
    const simulation = await createSimulation(permissionKind);
    const { appBlocker } = simulation.phone;
    try {
        for (const event of events) {
            const nativeStateBefore = appBlocker.getNativeState();
            appBlocker.calls.length = 0;
            await runEvent(simulation, event);
            assertOnlyPassRemovedShield(simulation, nativeStateBefore, event);
            assertShieldOffersGate(simulation);
            assertLockedCycleIsShielded(simulation);
            assertOpenUserHasLockScheduled(simulation);
        }
        await assertOneGateRemovesShield(simulation, storageFailures);
    } finally {
        simulation.appProcess?.stopProcess();
    }
}

test(
    'the gate invariants hold after every event of a random sequence',
    () =>
        fc.assert(
            fc.asyncProperty(
                fc.constantFrom('screenTime', 'accessibility'),
                fc.array(eventArbitrary, { maxLength: 40, size: 'max' }),
                fc.record({ read: fc.boolean(), write: fc.constant(true) }),
                runSequence,
            ),
            { numRuns: SEQUENCE_COUNT, seed: SEED },
        ),
    SEQUENCE_COUNT * TIMEOUT_PER_SEQUENCE_MS,
);
