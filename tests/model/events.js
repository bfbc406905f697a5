import * as fc from 'fast-check';

import { LEEDS } from '../support/test_phone';
import { completeGate, isAppInForeground, openApp } from './simulation';

const MINUTE_MS = 60 * 1000;
const MINUTES_PER_DAY = 24 * 60;
const TIME_ZONES = [
    'Europe/London',
    'America/Los_Angeles',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
];

/** Simulates the reconciliation that an app in the foreground runs each minute. */
async function tickIfInForeground(simulation) {
    // The fake delivers a due lock callback only when it is queried.
    simulation.phone.appBlocker.isAppBlocked();
    if (isAppInForeground(simulation)) {
        await simulation.appProcess.runTask((actions) => actions.reconcileShield());
    }
}

function advanceTime(simulation, { minutes }) {
    simulation.phone.clock.advanceTime(minutes * MINUTE_MS);
    return tickIfInForeground(simulation);
}

function setClockBack(simulation, { minutes }) {
    const { clock } = simulation.phone;
    clock.setTime(clock.getNow() - minutes * MINUTE_MS);
    return tickIfInForeground(simulation);
}

function changeTimeZone(simulation, { timeZone }) {
    globalThis.setTimeZone(timeZone);
    return tickIfInForeground(simulation);
}

function fireEarlyCallback(simulation) {
    const { appBlocker, clock } = simulation.phone;
    const earlyTime = Date.parse(appBlocker.getNativeState().lockAt) - 3000;
    if (earlyTime > clock.getNow()) {
        clock.setTime(earlyTime);
    }
    appBlocker.fireCallback();
    return tickIfInForeground(simulation);
}

async function runInApp(simulation, runActions, fault) {
    const appProcess = await openApp(simulation);
    await appProcess.runTask(runActions, fault);
}

async function passGate(simulation, { minutesOnScreen, fault }) {
    const { lockedCycle } = (await openApp(simulation)).getState().gate;
    if (lockedCycle) {
        await advanceTime(simulation, { minutes: minutesOnScreen });
        await completeGate(simulation, lockedCycle, fault);
    }
}

async function chooseApps(simulation, { appCount, minutesInPicker, fault }) {
    const { appBlocker, cipher } = simulation.phone;
    simulation.pickerDurationMs = minutesInPicker * MINUTE_MS;
    const selection = {
        token: cipher.generateUuid(),
        appCount,
        categoryCount: 0,
        webDomainCount: 0,
    };
    appBlocker.setPickerResult(
        appCount > 0 ? { result: 'selected', selection } : { result: 'empty' },
    );
    await runInApp(simulation, (actions) => actions.chooseApps(), fault);
    await tickIfInForeground(simulation);
}

async function setUpAgain(simulation) {
    await runInApp(simulation, (actions) => actions.requestBlockerPermission());
    await chooseApps(simulation, { appCount: 3, minutesInPicker: 0 });
    await runInApp(simulation, (actions) => actions.completeSetup(LEEDS));
}

function expireSubscription(simulation) {
    simulation.isSubscribed = false;
    simulation.phone.billing.expireSubscription();
}

function restoreSubscription(simulation) {
    simulation.isSubscribed = true;
    simulation.phone.billing.startSubscription();
    return runInApp(simulation, (actions) => actions.restorePurchases());
}

function revokePermission({ phone }) {
    phone.appState.setStatus('background');
    phone.appBlocker.setPermission('denied');
}

const EVENT_HANDLERS = {
    advanceTime,
    setClockBack,
    changeTimeZone,
    fireEarlyCallback,
    passGate,
    chooseApps,
    setUpAgain,
    expireSubscription,
    restoreSubscription,
    revokePermission,
    openApp,
    leaveApp: ({ phone }) => phone.appState.setStatus('background'),
    killApp: ({ appProcess }) => appProcess?.stopProcess(),
    dropCallback: ({ phone }) => phone.appBlocker.dropNextCallback(),
    fireCallbacksAtRegistration: ({ phone }) => phone.appBlocker.setFiresAtRegistration(true),
    grantPermission: (simulation) =>
        runInApp(simulation, (actions) => actions.requestBlockerPermission()),
    saveGateTimes: (simulation, { fault, ...times }) =>
        runInApp(simulation, (actions) => actions.saveGateTimes(times), fault),
    deleteAllData: (simulation, { fault }) =>
        runInApp(simulation, (actions) => actions.deleteAllData(), fault),
};

export function runEvent(simulation, { type, ...parameters }) {
    return EVENT_HANDLERS[type](simulation, parameters);
}

function defineEvent(type, weight, parameters) {
    return {
        weight,
        arbitrary: fc.record({ type: fc.constant(type), ...parameters }, { noNullPrototype: true }),
    };
}

const minutes = fc.oneof(
    { weight: 6, arbitrary: fc.integer({ min: 1, max: MINUTES_PER_DAY }) },
    { weight: 1, arbitrary: fc.integer({ min: MINUTES_PER_DAY, max: 10 * MINUTES_PER_DAY }) },
);
const timeOfDay = fc
    .tuple(fc.nat(23), fc.constantFrom('00', '30'))
    .map(([hour, minute]) => `${String(hour).padStart(2, '0')}:${minute}`);
const fault = fc.option(
    fc.record({ kind: fc.constantFrom('crash', 'failingWrites'), stepIndex: fc.nat(8) }),
    { freq: 2 },
);

export const eventArbitrary = fc.oneof(
    defineEvent('advanceTime', 12, { minutes }),
    defineEvent('passGate', 12, { minutesOnScreen: fc.constantFrom(0, 1, 2, 900), fault }),
    defineEvent('setClockBack', 4, { minutes }),
    defineEvent('changeTimeZone', 3, { timeZone: fc.constantFrom(...TIME_ZONES) }),
    defineEvent('saveGateTimes', 5, { morningTime: timeOfDay, nightTime: timeOfDay, fault }),
    defineEvent('chooseApps', 3, {
        appCount: fc.nat(3),
        minutesInPicker: fc.constantFrom(0, 900),
        fault,
    }),
    defineEvent('deleteAllData', 1, { fault }),
    defineEvent('setUpAgain', 2),
    defineEvent('openApp', 4),
    defineEvent('leaveApp', 3),
    defineEvent('killApp', 4),
    defineEvent('expireSubscription', 1),
    defineEvent('restoreSubscription', 2),
    defineEvent('revokePermission', 1),
    defineEvent('grantPermission', 2),
    defineEvent('dropCallback', 2),
    defineEvent('fireEarlyCallback', 2),
    defineEvent('fireCallbacksAtRegistration', 1),
);
