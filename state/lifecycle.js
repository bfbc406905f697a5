import { startOfMinute } from 'date-fns/startOfMinute';
import { shallow } from 'zustand/vanilla/shallow';

import { readBlockerStatus } from './blocker';
import { loadLookingBack } from './history';
import { refreshFromServer } from './launch';
import { retryDraftLoad } from './night_gate';
import { retryUnsavedChanges } from './persistence';
import { reconcileShield } from './shield';
import { flushOutboxIfRetryIsDue } from './sync';

/** Polling follows clock changes and sleep, which a timer set for the gate time would miss. */
const TICK_INTERVAL_MS = 1000;

function isLaunched({ store }) {
    return store.getState().launchStatus === 'ready';
}

/** @returns whether the minute changed. */
function updateCurrentMinute({ services, store }) {
    const currentMinuteMs = startOfMinute(services.clock.getNow()).getTime();
    const hasChanged = currentMinuteMs !== store.getState().currentMinuteMs;
    if (hasChanged) {
        store.setState({ currentMinuteMs });
    }
    return hasChanged;
}

function updateLocaleSettings({ services, store }) {
    const localeSettings = services.locale.getSettings();
    if (!shallow(localeSettings, store.getState().localeSettings)) {
        store.setState({ localeSettings });
    }
}

/** Without stored state, only the shield's status is read, for the error screen's plain gate. */
async function reconcileWithDevice(context) {
    if (isLaunched(context)) {
        retryUnsavedChanges(context);
        await reconcileShield(context);
        retryDraftLoad(context);
    } else {
        await readBlockerStatus(context);
    }
}

function handleTick(context) {
    if (context.services.appState.getStatus() === 'background') {
        return;
    }
    // Gate times are whole minutes.
    if (updateCurrentMinute(context)) {
        reconcileWithDevice(context);
    }
    flushOutboxIfRetryIsDue(context);
}

/** Makes the navigator show the current gate, or Home when nothing is locked. */
export function requestCurrentGate({ store }) {
    store.setState({ gateRequestCount: store.getState().gateRequestCount + 1 });
}

async function handleGateLink(context) {
    await reconcileWithDevice(context);
    requestCurrentGate(context);
}

async function handleForeground(context) {
    updateCurrentMinute(context);
    updateLocaleSettings(context);
    await reconcileWithDevice(context);
    if (!isLaunched(context)) {
        return;
    }
    if (context.store.getState().gate.lockedCycle) {
        requestCurrentGate(context);
    }
    loadLookingBack(context);
    refreshFromServer(context);
}

function subscribeToAppState(context) {
    const { appState } = context.services;
    let wasInBackground = appState.getStatus() === 'background';
    return appState.subscribeToStatus((status) => {
        context.store.setState({ isAppActive: status === 'active' });
        if (status === 'background') {
            wasInBackground = true;
            context.store.setState({ isHistoryAuthenticated: false });
        } else if (status === 'active' && wasInBackground) {
            wasInBackground = false;
            handleForeground(context);
        }
    });
}

function handleConnectionChange(context, isConnected) {
    const wasConnected = context.store.getState().isConnected;
    context.store.setState({ isConnected });
    if (isConnected && !wasConnected && isLaunched(context)) {
        refreshFromServer(context);
    }
}

/** Reacts to time, app state, network, links and notifications. @returns `unsubscribe`. */
export function subscribeToDevice(context) {
    const { network, links, notifier } = context.services;
    updateCurrentMinute(context);
    updateLocaleSettings(context);
    const tickTimer = setInterval(() => handleTick(context), TICK_INTERVAL_MS);
    const unsubscribers = [
        () => clearInterval(tickTimer),
        subscribeToAppState(context),
        network.subscribeToConnection((isConnected) =>
            handleConnectionChange(context, isConnected),
        ),
        links.subscribeToIncomingLinks(() => handleGateLink(context)),
        notifier.subscribeToPresses(() => handleGateLink(context)),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
