import {
    delayRequests,
    launchAtMorningGate,
    moveClockTo,
    openEnvelope,
    restartApp,
    setConnected,
} from '../tests/support/headless_app';
import { advanceTimers, flushPromises } from '../tests/support/timers';

async function launchWithServerNotes(noteCount) {
    const app = await launchAtMorningGate();
    for (let index = 0; index < noteCount; index += 1) {
        app.phone.server.addApprovedNote({ text: `I'm grateful for sunrise number ${index}` });
    }
    return app;
}

async function flagGateNote(app) {
    const note = await openEnvelope(app);
    await app.actions.flagNote(note.id, 'spam');
    await flushPromises();
    return app.getState().morningGate.note;
}

test('a relaunch shows the same note without the server', async () => {
    const app = await launchWithServerNotes(2);
    const note = await openEnvelope(app);
    await setConnected(app, false);

    expect(await openEnvelope(await restartApp(app))).toEqual(note);
});

test('a relaunch that cannot read the history keeps the reaction', async () => {
    const app = await launchWithServerNotes(1);
    await app.actions.reactToNote((await openEnvelope(app)).id, 'needed');
    const getAllKeys = jest.spyOn(app.phone.keyValueStore, 'getAllKeys');

    getAllKeys.mockRejectedValue(new Error('Simulated read failure'));
    const relaunchedApp = await restartApp(app);
    await openEnvelope(relaunchedApp);
    getAllKeys.mockRestore();

    const { notes } = (await restartApp(relaunchedApp)).getState();
    expect(notes).toMatchObject([{ reaction: 'needed' }]);
});

test('a sealed note is not in the history', async () => {
    const { actions, getState } = await launchWithServerNotes(1);

    await actions.prepareMorningGate('2027-01-08-morning');

    expect(getState().notes).toEqual([]);
});

test('an empty server gives a bundled note', async () => {
    expect((await openEnvelope(await launchWithServerNotes(0))).source).toBe('bundled');
});

test.each([
    ['HTML', () => new Response('<html>Sign in</html>')],
    ['foreign JSON', () => new Response('{"id":1}')],
    ['status 503', () => new Response('', { status: 503 })],
])('a reply with %s gives a bundled note', async (description, createResponse) => {
    const app = await launchWithServerNotes(1);
    app.phone.server.setInterceptor(createResponse);

    expect((await openEnvelope(app)).source).toBe('bundled');
});

test.each([
    [3900, 'server'],
    [4100, 'bundled'],
])('a reply after %d ms gives a %s note', async (delayMs, expectedSource) => {
    const { phone, actions, getState } = await launchWithServerNotes(1);
    delayRequests(phone, ['GET'], delayMs);

    actions.prepareMorningGate('2027-01-08-morning');
    await advanceTimers(5000);

    expect(getState().morningGate.note.source).toBe(expectedSource);
});

test('a failing secure store gives a bundled note', async () => {
    const app = await launchWithServerNotes(1);
    app.phone.secureStore.setFailures({ read: true, write: true });

    expect((await openEnvelope(app)).source).toBe('bundled');
});

test('consecutive offline mornings give different bundled notes', async () => {
    const app = await launchWithServerNotes(0);
    const firstNote = await openEnvelope(app);

    await moveClockTo(app, '2027-01-09T07:00');

    expect((await openEnvelope(app)).text).not.toBe(firstNote.text);
});

test('replacements after the third are bundled notes', async () => {
    const app = await launchWithServerNotes(6);
    const sources = [];

    for (let flagIndex = 0; flagIndex < 4; flagIndex += 1) {
        sources.push((await flagGateNote(app)).source);
    }

    expect(sources).toEqual(['server', 'server', 'server', 'bundled']);
});

test('a replacement never comes from a writer whose report is still unsent', async () => {
    const app = await launchAtMorningGate();
    const { server } = app.phone;
    server.addApprovedNote({ text: "I'm grateful for spam one", writerId: 'flagged-writer' });
    server.addApprovedNote({ text: "I'm grateful for the sunrise" });
    server.addApprovedNote({ text: "I'm grateful for spam two", writerId: 'flagged-writer' });
    const earlierNote = await openEnvelope(app);
    await moveClockTo(app, '2027-01-09T07:00');
    await openEnvelope(app);
    server.setInterceptor(() => new Response('', { status: 503 }));
    await app.actions.flagNote(earlierNote.id, 'spam');
    await flushPromises();
    server.setInterceptor(null);

    expect((await flagGateNote(app)).text).not.toContain('spam');
});

describe('a flag while offline', () => {
    async function flagOffline() {
        const app = await launchWithServerNotes(2);
        await openEnvelope(app);
        await setConnected(app, false);
        return { app, replacement: await flagGateNote(app) };
    }

    test('gives a bundled replacement', async () => {
        expect((await flagOffline()).replacement.source).toBe('bundled');
    });

    test('is reported on reconnect without a further delivery', async () => {
        const { app } = await flagOffline();

        await setConnected(app, true);

        expect(app.phone.server.getDeliveries()).toMatchObject([{ isReported: true }]);
    });

    test('is reported within the same 4-second timeout as the next note', async () => {
        const { app } = await flagOffline();
        await moveClockTo(app, '2027-01-09T07:00');
        delayRequests(app.phone, ['POST', 'GET'], 2500);
        await setConnected(app, true);

        app.actions.prepareMorningGate('2027-01-09-morning');
        await advanceTimers(5000);

        expect(app.getState().morningGate.note).toMatchObject({
            date: '2027-01-09',
            source: 'bundled',
        });
    });

    test('gives bundled notes until the report is sent', async () => {
        const { app } = await flagOffline();
        app.phone.apiClient.createReport = () =>
            Promise.reject(new TypeError('Network request failed'));
        await setConnected(app, true);

        await moveClockTo(app, '2027-01-09T07:00');

        expect((await openEnvelope(app)).source).toBe('bundled');
    });
});

test('a relaunch between a flag and its replacement does not show the flagged note', async () => {
    const app = await launchWithServerNotes(2);
    const flaggedNote = await openEnvelope(app);
    app.phone.server.setInterceptor(() => new Promise(() => {}));
    app.actions.flagNote(flaggedNote.id, 'hurtful');
    await flushPromises();

    expect((await openEnvelope(await restartApp(app))).text).not.toBe(flaggedNote.text);
});
