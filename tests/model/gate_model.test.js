import assert from 'node:assert/strict';

import * as fc from 'fast-check';

import { eventArbitrary, runEvent } from './events';
import { assertInvariants } from './invariants';
import { completeGateWithFailingServices, createSimulation, takeSnapshot } from './simulation';

const SEQUENCE_COUNT = Number(process.env.MODEL_SEQUENCE_COUNT ?? 300);
const SEED = Number(process.env.MODEL_SEED ?? 1);
const TIMEOUT_PER_SEQUENCE_MS = 1000;

async function runSequence(permissionKind, events, areReadsFailing) {
    const simulation = await createSimulation(permissionKind);
    try {
        for (const event of events) {
            const before = takeSnapshot(simulation);
            await runEvent(simulation, event);
            assertInvariants({ event, before, after: takeSnapshot(simulation) });
        }
        // Invariant 2 in its worst case.
        await completeGateWithFailingServices(simulation, areReadsFailing);
        assert.ok(!simulation.phone.appBlocker.isAppBlocked(), 'The shield stayed after its gate');
    } finally {
        simulation.appProcess?.stopProcess();
        // The timeouts of a crashed process would keep its simulation in memory.
        jest.clearAllTimers();
    }
}

test(
    'the gate invariants hold after every event of a random sequence',
    () =>
        fc.assert(
            fc.asyncProperty(
                fc.constantFrom('screenTime', 'accessibility'),
                fc.array(eventArbitrary, { maxLength: 40, size: 'max' }),
                fc.boolean(),
                runSequence,
            ),
            { numRuns: SEQUENCE_COUNT, seed: SEED },
        ),
    SEQUENCE_COUNT * TIMEOUT_PER_SEQUENCE_MS,
);
