import { startAppProcess } from '../support/app_process';
import { createSetUpPhone } from '../support/test_phone';
import { flushPromises } from '../support/timers';

export async function createSimulation(permissionKind) {
    globalThis.setTimeZone('Europe/London');
    // Two days before DST starts in London.
    const phone = await createSetUpPhone({ permissionKind, time: '2027-03-26T06:00' });
    const simulation = {
        phone,
        appProcess: null,
        /** The shield that was active when the user last completed the locked cycle's gate. */
        passedShieldId: null,
        isSubscribed: true,
        pickerDurationMs: 0,
    };
    const { pickApps } = phone.appBlocker;
    phone.appBlocker.pickApps = (currentSelection) => {
        phone.clock.advanceTime(simulation.pickerDurationMs);
        return pickApps(currentSelection);
    };
    return simulation;
}

export function isAppInForeground({ phone, appProcess }) {
    return appProcess?.isRunning() && phone.appState.getStatus() === 'active';
}

/** The state that the invariants read. `gate` is null unless the app is in the foreground. */
export function takeSnapshot(simulation) {
    const { phone, appProcess, passedShieldId, isSubscribed } = simulation;
    const { shieldId, lockAt, permission } = phone.appBlocker.getNativeState();
    const pickerCalls = phone.appBlocker.calls.filter((call) => call.methodName === 'pickApps');
    return {
        now: phone.clock.getNow(),
        gate: isAppInForeground(simulation) ? appProcess.getState().gate : null,
        shieldId,
        lockAt,
        permission,
        passedShieldId,
        isSubscribed,
        pickerCallCount: pickerCalls.length,
    };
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
        simulation.passedShieldId = phone.appBlocker.getNativeState().shieldId;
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

/** Restarts the app offline, unsubscribed and with failing storage, and completes its gate. */
export async function completeGateWithFailingServices(simulation, areReadsFailing) {
    const { phone } = simulation;
    simulation.appProcess?.stopProcess();
    phone.billing.expireSubscription();
    phone.network.setConnected(false);
    phone.keyValueStore.setFailures({ read: areReadsFailing, write: true });
    phone.secureStore.setFailures({ read: true, write: true });

    const appProcess = await openApp(simulation);
    const { launchStatus, gate, blocker } = appProcess.getState();
    if (launchStatus === 'failed' && blocker.isShieldActive) {
        await appProcess.runTask((actions) => actions.passPlainGate());
    } else if (gate.lockedCycle) {
        await completeGate(simulation, gate.lockedCycle);
    }
}
