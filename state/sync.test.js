import {
    launchAtMorningGate,
    launchAtNightGate,
    moveClockTo,
    openEnvelope,
    reopenFromBackground,
    restartApp,
    setConnected,
    writeNightNote,
} from '../tests/support/headless_app';
import { advanceTimers, flushPromises } from '../tests/support/timers';

function createErrorResponse(status) {
    return new Response(JSON.stringify({ code: 'test_error', message: 'test error' }), { status });
}

async function shareWithInterceptor(interceptor) {
    const app = await launchAtNightGate();
    app.phone.server.setInterceptor(interceptor);
    await writeNightNote(app, 'warm soup', 'shared');
    return app;
}

async function shareOffline() {
    const app = await launchAtNightGate();
    await setConnected(app, false);
    await writeNightNote(app, 'warm soup', 'shared');
    return app;
}

async function shareTwoNotesOffline() {
    const app = await shareOffline();
    await moveClockTo(app, '2027-01-09T21:30');
    await writeNightNote(app, 'fresh bread', 'shared');
    return app;
}

test.each([
    [400, 'rejected'],
    [409, 'rejected'],
    [408, 'queued'],
    [429, 'queued'],
    [503, 'queued'],
])('status %d from the API leaves a note %s', async (status, expectedStatus) => {
    const { getState } = await shareWithInterceptor(() => createErrorResponse(status));

    expect(getState().notes[0].status).toBe(expectedStatus);
});

test.each([
    ['reactToNote', 'smile'],
    ['flagNote', 'spam'],
])('status 404 from the API drops the outbox entry of %s', async (actionName, choice) => {
    const app = await launchAtMorningGate();
    app.phone.server.addApprovedNote({ text: "I'm grateful for the quiet train ride" });
    const note = await openEnvelope(app);
    app.phone.server.setInterceptor(() => createErrorResponse(404));

    await app.actions[actionName](note.id, choice);
    await flushPromises();

    expect(app.getState().outbox).toEqual([]);
});

test('status 404 from the API drops the outbox entry of deleteNote', async () => {
    const { phone, actions, getState } = await shareWithInterceptor(null);
    phone.server.setInterceptor(() => createErrorResponse(404));

    await actions.deleteNote(getState().notes[0].id);
    await flushPromises();

    expect(getState().outbox).toEqual([]);
});

test.each([200, 403])(
    'a captive portal page with status %d leaves a note queued',
    async (status) => {
        const { getState } = await shareWithInterceptor(
            () => new Response('<html></html>', { status }),
        );

        expect(getState().notes[0].status).toBe('queued');
    },
);

test('retries back off to 5, 10 and 20 seconds', async () => {
    const interceptor = jest.fn(() => createErrorResponse(503));
    await shareWithInterceptor(interceptor);

    await advanceTimers(60_000);

    expect(interceptor).toHaveBeenCalledTimes(4);
});

test('a return to the foreground retries before the backoff ends', async () => {
    const app = await shareWithInterceptor(() => createErrorResponse(503));
    app.phone.server.setInterceptor(null);

    await reopenFromBackground(app);

    expect(app.phone.server.getNotes()).toHaveLength(1);
});

test('a retry after a lost reply does not duplicate the note', async () => {
    const { phone, getState } = await shareWithInterceptor(async (request, handleRequest) => {
        await handleRequest(request);
        throw new TypeError('Network request failed');
    });

    phone.server.setInterceptor(null);
    await advanceTimers(5000);

    expect(getState().outbox).toEqual([]);
    expect(phone.server.getNotes()).toHaveLength(1);
});

test('the stored outbox holds no note text', async () => {
    const { phone, getState } = await shareOffline();

    expect(JSON.parse(phone.keyValueStore.items.get('dawnpost:outbox'))).toEqual([
        { type: 'upload', noteId: getState().notes[0].id, date: '2027-01-08' },
    ]);
});

test('a queued note is sent after a restart', async () => {
    const app = await restartApp(await shareOffline());

    await setConnected(app, true);

    expect(app.phone.server.getNotes()).toHaveLength(1);
});

test('entries are sent in the order in which they were queued', async () => {
    const app = await shareTwoNotesOffline();

    await setConnected(app, true);

    expect(app.phone.server.getNotes()).toMatchObject([
        { text: "I'm grateful for warm soup" },
        { text: "I'm grateful for fresh bread" },
    ]);
});

test('a failing entry does not block the next one', async () => {
    const app = await shareTwoNotesOffline();
    jest.spyOn(app.phone.apiClient, 'createNote').mockRejectedValueOnce(
        new TypeError('Network request failed'),
    );

    await setConnected(app, true);

    expect(app.phone.server.getNotes()).toMatchObject([{ text: "I'm grateful for fresh bread" }]);
});

test('a note held for self-harm leads to an offer of support', async () => {
    const app = await launchAtNightGate();

    await writeNightNote(app, 'nothing, I want to die', 'shared');

    expect(app.getState().profile.isSupportOffered).toBe(true);
});

test('a dismissed offer of support is not repeated for the same note', async () => {
    const app = await launchAtNightGate();
    await writeNightNote(app, 'nothing, I want to die', 'shared');

    await app.actions.dismissSupportOffer();
    await app.actions.refreshFromServer();

    expect(app.getState().profile.isSupportOffered).toBe(false);
});
