import { createSetUpPhone } from '../support/test_phone';
import { flushPromises } from '../support/timers';
import { startAppProcess } from '../support/app_process';

export async function createSimulation(permissionKind) {
    globalThis.setTimeZone('Europe/London');
    return {
        // Two days before the clocks go forward in London.
        phone: await createSetUpPhone({ permissionKind, time: '2027-03-26T06:00' }),
        appProcess: null,
        /** The shield that was up when the user last completed the locked cycle's gate. */
        earnedShieldId: null,
        isSubscribed: true,
    };
}

export function isAppInForeground({ phone, appProcess }) {
    return appProcess?.isRunning() && phone.appState.getStatus() === 'active';
}

/** Launches the app, or brings it to the foreground again. @returns its process. */
export async function openApp(simulation) {
    const { phone } = simulation;
    phone.appState.setStatus('background');
    phone.appState.setStatus('active');
    await flushPromises();
    if (!simulation.appProcess?.isRunning()) {
        simulation.appProcess = startAppProcess(phone);
        await simulation.appProcess.runTask((actions) => actions.launchApp());
    }
    return simulation.appProcess;
}

/** Completes the gate of `cycle`, which the user opened while it was the locked one. */
export function completeGate(simulation, cycle, fault) {
    const { phone, appProcess } = simulation;
    if (appProcess.getState().gate.lockedCycle?.id === cycle.id) {
        simulation.earnedShieldId = phone.appBlocker.getNativeState().shieldId;
    }
    return appProcess.runTask(async (actions) => {
        if (cycle.kind === 'morning') {
            await actions.prepareMorningGate(cycle.id);
            await actions.passMorningGate(cycle.id);
        } else {
            await actions.editDraft('a quiet evening');
            await actions.submitNightNote(cycle.id);
        }
    }, fault);
}
