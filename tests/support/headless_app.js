import { createAppController } from '../../state/app_controller';
import { createSetUpPhone } from './test_phone';
import { flushPromises } from './timers';

/** Launches the app without its UI. `stopApp()` simulates the system killing it. */
export async function launchHeadlessApp(phone) {
    const { store, actions } = createAppController(phone);
    const stopApp = actions.subscribeToDevice();
    await actions.launchApp();
    await flushPromises();
    return { phone, actions, getState: store.getState, stopApp };
}

export async function launchSetUpApp(options) {
    return launchHeadlessApp(await createSetUpPhone(options));
}

export function restartApp(app) {
    app.stopApp();
    return launchHeadlessApp(app.phone);
}

/** Sets the phone's clock to a local time such as '2027-01-08T07:00', with the app open. */
export async function moveClockTo(app, time) {
    app.phone.clock.setTime(time);
    await app.actions.reconcileShield();
    await flushPromises();
}

export async function launchAtMorningGate(options) {
    const app = await launchSetUpApp(options);
    await moveClockTo(app, '2027-01-08T07:00');
    return app;
}

export async function launchAtNightGate(options) {
    const app = await launchSetUpApp(options);
    await moveClockTo(app, '2027-01-08T21:30');
    return app;
}

/** Opens the locked morning gate's envelope. @returns its note. */
export async function openEnvelope({ actions, getState }) {
    await actions.prepareMorningGate(getState().gate.lockedCycle.id);
    await actions.recordMorningNoteAsRead();
    return getState().morningGate.note;
}

/** Passes the locked night gate. @returns the note as submitted. */
export async function writeNightNote({ actions, getState }, body, visibility = 'private') {
    await actions.setVisibility(visibility);
    await actions.editDraft(body);
    const note = await actions.submitNightNote(getState().gate.lockedCycle.id);
    await flushPromises();
    return note;
}

export async function setConnected({ phone }, isConnected) {
    phone.network.setConnected(isConnected);
    await flushPromises();
}

export async function reopenFromBackground({ phone }) {
    phone.appState.setStatus('background');
    phone.appState.setStatus('active');
    await flushPromises();
}

/** Makes each request with one of the HTTP `methods` reach the server `delayMs` late. */
export function delayRequests(phone, methods, delayMs) {
    phone.server.setInterceptor(async (request, handleRequest) => {
        if (methods.includes(request.method)) {
            await new Promise((resolve) => setTimeout(resolve, delayMs));
        }
        return handleRequest();
    });
}
