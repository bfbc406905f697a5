import { getFollowingCycle } from './cycle';
import { isEntitledAt } from './entitlement';
import { getLockTime } from './gate_schedule';

/** One week of gates, well below the iOS limit of 64 pending notifications. */
const MAX_REMINDER_COUNT = 14;

export const REMINDER_TEXTS = {
    morning: { title: 'Good morning', body: 'There’s a sealed note waiting for you.' },
    night: { title: 'Tonight’s question is here', body: 'Write one thing you’re grateful for.' },
};

/** @returns `{ time, text }` for each coming gate that the entitlement covers. */
export function planReminders({ nextCycle, schedule, entitlement }) {
    const reminders = [];
    let cycle = nextCycle;
    while (cycle && reminders.length < MAX_REMINDER_COUNT) {
        reminders.push({ time: getLockTime(schedule, cycle), text: REMINDER_TEXTS[cycle.kind] });
        cycle = getFollowingCycle(cycle);
    }
    return reminders.filter(({ time }) => isEntitledAt(entitlement, time));
}
