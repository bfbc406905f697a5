import { scaleText } from './scale_text';

export const STANDARD_VIEWPORT = { width: 390, height: 844 };
export const SMALL_VIEWPORT = { width: 320, height: 568 };

// A Friday. It is in the past because the server counts no reaction in a week that has not begun.
const DEFAULT_TIME = '2026-01-09T06:00:00Z';

// Reanimated logs this in development whenever the phone has Reduce Motion on.
const REDUCED_MOTION_NOTICE = /^\[Reanimated\] Reduced motion setting is enabled/;

/** Opens the dev entry in a browser context and returns the controls of that simulated phone. */
export async function createPhone({
    context,
    apiUrl,
    onConsoleProblem,
    time = DEFAULT_TIME,
    timeZone = 'Europe/London',
    colorScheme = 'light',
    reducedMotion = 'no-preference',
    viewport = STANDARD_VIEWPORT,
    textScale = 1,
    platform = 'ios',
    isSetUp = false,
    isSubscribed = isSetUp,
    place,
    historyDayCount = 0,
    shouldLaunch = true,
}) {
    const allowedConsolePatterns = [];
    const requests = [];
    const page = await context.newPage();
    // Playwright's own timezoneId option cannot be changed while the page is open.
    const devToolsSession = await context.newCDPSession(page);

    function checkConsoleText(text) {
        if (
            ![REDUCED_MOTION_NOTICE, ...allowedConsolePatterns].some((pattern) =>
                pattern.test(text),
            )
        ) {
            onConsoleProblem(text);
        }
    }

    function runCommand(commandName, ...args) {
        return page.evaluate(
            (command) => globalThis.dawnpostSimulator[command.commandName](...command.args),
            { commandName, args },
        );
    }

    async function loadPage() {
        await page.goto('/');
        await page.waitForFunction(() => 'dawnpostSimulator' in globalThis);
    }

    const phone = {
        page,
        /** Every request sent to the server: `{ method, url, headers, body }`. */
        requests,
        launchApp: () => runCommand('launchApp'),
        closeApp: () => runCommand('closeApp'),
        jumpToNextGate: () => runCommand('jumpToNextGate'),
        jumpToTime: (isoTime) => runCommand('jumpToTime', isoTime),
        advanceTime: (durationMs) => runCommand('advanceTime', durationMs),
        skipPause: () => runCommand('skipPause'),
        openSampleApp: () => runCommand('openSampleApp'),
        setConnected: (isConnected) => phone.callFake('network', 'setConnected', isConnected),
        setTimeZone: (timezoneId) =>
            devToolsSession.send('Emulation.setTimezoneOverride', { timezoneId }),
        readStoredNotes: () => runCommand('readStoredNotes'),
        allowConsoleMessage: (pattern) => allowedConsolePatterns.push(pattern),
        forbidConsoleMessages: () => allowedConsolePatterns.splice(0),

        /** Reloads the page, which discards everything that the app has not stored. */
        async restartApp() {
            await loadPage();
            await phone.launchApp();
        },

        /** Calls a method of a fake in dev/fakes/ and returns its result. */
        callFake: (fakeName, methodName, ...args) =>
            page.evaluate(
                (call) => {
                    const { fakes } = globalThis.dawnpostSimulator.store.getState();
                    return fakes[call.fakeName][call.methodName](...call.args);
                },
                { fakeName, methodName, args },
            ),
    };

    page.on('pageerror', (error) => checkConsoleText(error.stack || error.message));
    page.on('console', (message) => {
        if (['error', 'warning'].includes(message.type())) {
            checkConsoleText(message.text());
        }
    });
    page.on('request', (request) => {
        if (request.url().startsWith(`${apiUrl}/`)) {
            requests.push({
                method: request.method(),
                url: request.url(),
                headers: request.headers(),
                body: request.postData(),
            });
        }
    });
    // A development bundle opens Metro's reload sockets. They connect here and stay silent.
    await page.routeWebSocket(/.*/, () => {});
    await page.addInitScript((options) => (globalThis.dawnpostTestOptions = options), {
        apiUrl,
        textScale,
    });
    if (textScale !== 1) {
        await page.addInitScript(scaleText, textScale);
    }
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme, reducedMotion });
    await phone.setTimeZone(timeZone);

    await loadPage();
    await runCommand('resetPhone', platform);
    await phone.callFake('clock', 'setTime', time);
    if (isSubscribed) {
        await phone.callFake('billing', 'startSubscription');
    }
    if (isSetUp) {
        await runCommand('completeSetup', place);
    }
    if (historyDayCount > 0) {
        await runCommand('loadSampleHistory', historyDayCount);
    }
    if (shouldLaunch) {
        await phone.launchApp();
    }
    return phone;
}
