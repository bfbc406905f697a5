import { addCalendarDays } from './calendar_date';

/**
 * A cycle is one occurrence of a gate. Ids such as '2027-01-08-morning' sort chronologically,
 * so `<` and `>` compare cycles.
 * @param {'morning' | 'night'} kind
 */
export function createCycle(date, kind) {
    return { id: `${date}-${kind}`, date, kind };
}

export function parseCycleId(cycleId) {
    const separatorIndex = cycleId.lastIndexOf('-');
    return createCycle(cycleId.slice(0, separatorIndex), cycleId.slice(separatorIndex + 1));
}

export function getFollowingCycle({ date, kind }) {
    return kind === 'morning'
        ? createCycle(date, 'night')
        : createCycle(addCalendarDays(date, 1), 'morning');
}

export function getPrecedingCycle({ date, kind }) {
    return kind === 'night'
        ? createCycle(date, 'morning')
        : createCycle(addCalendarDays(date, -1), 'night');
}
