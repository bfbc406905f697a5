import {
    delayRequests,
    launchAtMorningGate,
    launchAtNightGate,
    moveClockTo,
    openEnvelope,
    restartApp,
    setConnected,
    writeNightNote,
} from '../tests/support/headless_app';
import { advanceTimers, flushPromises } from '../tests/support/timers';

async function readServerNote() {
    const app = await launchAtMorningGate();
    app.phone.server.addApprovedNote({ text: "I'm grateful for the quiet train ride" });
    return { app, note: await openEnvelope(app) };
}

describe('reactions', () => {
    test('a changed reaction reaches the server', async () => {
        const { app, note } = await readServerNote();

        await app.actions.reactToNote(note.id, 'smile');
        await app.actions.reactToNote(note.id, 'same');
        await flushPromises();

        expect(app.phone.server.getDeliveries()).toMatchObject([{ reaction: 'same' }]);
    });

    test('a reaction cannot be changed on the next day', async () => {
        const { app, note } = await readServerNote();
        await app.actions.reactToNote(note.id, 'smile');
        await moveClockTo(app, '2027-01-09T00:01');

        await app.actions.reactToNote(note.id, 'same');

        expect(app.getState().notes[0].reaction).toBe('smile');
    });

    test('a change made offline is accepted when it is sent on the next day', async () => {
        const { app, note } = await readServerNote();
        await app.actions.reactToNote(note.id, 'smile');
        await flushPromises();
        await setConnected(app, false);
        await app.actions.reactToNote(note.id, 'needed');

        await moveClockTo(app, '2027-01-09T06:00');
        await setConnected(app, true);

        expect(app.phone.server.getDeliveries()).toMatchObject([{ reaction: 'needed' }]);
    });
});

test.each([
    ['reactToNote', 'smile'],
    ['flagNote', 'other'],
])('%s queues nothing for a bundled note', async (actionName, choice) => {
    const app = await launchAtMorningGate();
    await setConnected(app, false);
    const note = await openEnvelope(app);

    await app.actions[actionName](note.id, choice);

    expect(app.getState().outbox).toEqual([]);
});

test('a flag after the gate was passed requests no replacement', async () => {
    const { app, note } = await readServerNote();
    app.phone.server.addApprovedNote({ text: "I'm grateful for a second sunrise" });
    await app.actions.passMorningGate('2027-01-08-morning');

    await app.actions.flagNote(note.id, 'hurtful');
    await flushPromises();

    expect(app.phone.server.getDeliveries()).toMatchObject([{ reportReason: 'hurtful' }]);
});

test('a favourite survives a restart', async () => {
    const { app, note } = await readServerNote();

    await app.actions.toggleFavourite(note.id);

    expect((await restartApp(app)).getState().notes[0].isFavourite).toBe(true);
});

test('a flagged note stops being a favourite', async () => {
    const { app, note } = await readServerNote();
    await app.actions.passMorningGate('2027-01-08-morning');
    await app.actions.toggleFavourite(note.id);

    await app.actions.flagNote(note.id, 'spam');

    expect(app.getState().notes[0].isFavourite).toBe(false);
});

describe('deleting a note', () => {
    test('removes it from the phone', async () => {
        const app = await launchAtNightGate();

        await app.actions.deleteNote((await writeNightNote(app, 'warm soup')).id);

        expect((await restartApp(app)).getState().notes).toEqual([]);
    });

    test('during its upload leaves no copy on the phone or the server', async () => {
        const app = await launchAtNightGate();
        delayRequests(app.phone, ['POST'], 3000);

        await app.actions.deleteNote((await writeNightNote(app, 'warm soup', 'shared')).id);
        await advanceTimers(3000);

        expect((await restartApp(app)).getState().notes).toEqual([]);
        expect(app.phone.server.getNotes()).toMatchObject([{ text: null }]);
    });

    test('that is private sends no request', async () => {
        const app = await launchAtNightGate();

        await app.actions.deleteNote((await writeNightNote(app, 'warm soup')).id);
        await flushPromises();

        expect(app.phone.server.requests).toEqual([]);
    });

    test('that is queued sends the deletion instead of the upload', async () => {
        const app = await launchAtNightGate();
        await setConnected(app, false);
        await app.actions.deleteNote((await writeNightNote(app, 'warm soup', 'shared')).id);

        await setConnected(app, true);

        const methods = app.phone.server.requests.map((request) => request.method);
        expect(methods.filter((method) => method !== 'GET')).toEqual(['DELETE']);
    });
});
