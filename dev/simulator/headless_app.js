import { INITIAL_GATE, advanceGate } from '../../domain/gate_cycle';
import { findUpcomingCycle, getLockTime } from '../../domain/gate_schedule';
import { createAppController } from '../../state/app_controller';
import { createAppStorage } from '../../storage/app_storage';

const DEFAULT_PLACE = { mode: 'city', city: 'Leeds', country: 'United Kingdom' };

/** The time of the next lock or, when none is scheduled, the next time in the schedule. */
export async function readNextGateTime(services) {
    const { gate = INITIAL_GATE } = await createAppStorage(services).readPlainDocuments();
    const now = services.clock.getNow();
    const { nextCycle, schedule } = advanceGate(gate, { now, shieldId: null });
    return getLockTime(schedule, nextCycle ?? findUpcomingCycle(schedule, now));
}

/** Every note in the phone's storage, newest first. */
export async function readStoredNotes(services) {
    const storage = createAppStorage(services);
    const months = await storage.listMonths();
    return (await Promise.all(months.map((month) => storage.readMonth(month)))).flat();
}

/** Runs the setup screens' actions without the screens, for an app that is not running. */
export async function completeSetup(services, place = DEFAULT_PLACE) {
    const { actions } = createAppController(services);
    const unsubscribe = actions.subscribeToDevice();
    try {
        await actions.launchApp();
        await actions.requestBlockerPermission();
        await actions.chooseApps();
        await actions.completeSetup(place);
        await actions.refreshEntitlement();
        await actions.setRemindersEnabled(true);
    } finally {
        unsubscribe();
    }
}
