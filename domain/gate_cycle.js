import { getFollowingCycle, parseCycleId } from './cycle';
import { NO_ENTITLEMENT, isEntitledAt, isSubscribedAt } from './entitlement';
import { DEFAULT_SCHEDULE, applyDueChange, findLatestCycle, getLockTime } from './gate_schedule';

/** The system can deliver a scheduled lock shortly before its time. */
const EARLY_LOCK_TOLERANCE_MS = 60 * 1000;

/** Gates are at most 23 hours apart, plus DST. A longer gap means that the clock moved back. */
const MAX_OPEN_DURATION_MS = 26 * 60 * 60 * 1000;

/** A cycle is pending as `nextCycle`, locked as `lockedCycle` and passed as `passedCycleId`. */
export const INITIAL_GATE = {
    isSetupComplete: false,
    schedule: DEFAULT_SCHEDULE,
    entitlement: NO_ENTITLEMENT,
    /** `{ token, appCount, categoryCount, webDomainCount, isVoid }` */
    selection: null,
    /** A cycle with `lockAt`, the ISO 8601 instant given to the system. Null when not entitled. */
    nextCycle: null,
    lockedCycle: null,
    passedCycleId: null,
    /** The shield that was active at the last pass. Any other shield needs a gate. */
    passedShieldId: null,
};

function findDueCycle(gate, { latestCycle, now, shieldId }) {
    const { nextCycle } = gate;
    const hasUnpassedShield = shieldId !== null && shieldId !== gate.passedShieldId;
    if (nextCycle) {
        const toleranceMs = hasUnpassedShield ? EARLY_LOCK_TOLERANCE_MS : 0;
        const isDueByInstant = Date.parse(nextCycle.lockAt) - toleranceMs <= now;
        // After a flight east, the local gate time arrives before the scheduled instant.
        const isDueByLocalTime = latestCycle.id >= nextCycle.id;
        if (isDueByInstant || isDueByLocalTime) {
            return parseCycleId(nextCycle.id);
        }
    }
    return hasUnpassedShield ? latestCycle : null;
}

function findLockedCycle(gate, { latestCycle, now, shieldId }) {
    const cycle = gate.lockedCycle ?? findDueCycle(gate, { latestCycle, now, shieldId });
    if (!cycle) {
        return null;
    }
    const isSuperseded =
        latestCycle.id > cycle.id &&
        isSubscribedAt(gate.entitlement, getLockTime(gate.schedule, latestCycle));
    return isSuperseded ? latestCycle : cycle;
}

/** Discards a pass from a future date, which would otherwise suspend locking until that date. */
function findValidPassedCycleId({ passedCycleId, schedule }, now) {
    if (!passedCycleId) {
        return null;
    }
    const openUntil = getLockTime(schedule, getFollowingCycle(parseCycleId(passedCycleId)));
    return openUntil - now > MAX_OPEN_DURATION_MS ? null : passedCycleId;
}

function findNextCycle(gate, { latestCycle, passedCycleId }) {
    const isPassedEarly = passedCycleId !== null && passedCycleId > latestCycle.id;
    const cycle = getFollowingCycle(isPassedEarly ? parseCycleId(passedCycleId) : latestCycle);
    const lockAt = getLockTime(gate.schedule, cycle);
    if (!gate.isSetupComplete || !isEntitledAt(gate.entitlement, lockAt)) {
        return null;
    }
    return { ...cycle, lockAt: lockAt.toISOString() };
}

/**
 * Brings the gate state up to `now`. It can lock, and it never unlocks.
 * @param {{ now: Date, shieldId: string | null }} observation `shieldId` is the active shield's.
 */
export function advanceGate(previousGate, { now, shieldId }) {
    const gate = { ...previousGate, schedule: applyDueChange(previousGate.schedule, now) };
    const latestCycle = findLatestCycle(gate.schedule, now);
    const passedCycleId = findValidPassedCycleId(gate, now);
    return {
        ...gate,
        passedCycleId,
        lockedCycle: findLockedCycle(gate, { latestCycle, now, shieldId }),
        nextCycle: findNextCycle(gate, { latestCycle, passedCycleId }),
    };
}

/** The only transition that unlocks. Finishing a gate that was superseded changes nothing. */
export function passCycle(gate, { cycleId, shieldId }) {
    if (gate.lockedCycle?.id !== cycleId) {
        return gate;
    }
    return {
        ...gate,
        lockedCycle: null,
        nextCycle: null,
        passedCycleId: cycleId,
        passedShieldId: shieldId,
    };
}
