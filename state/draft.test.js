import {
    launchAtNightGate,
    reopenFromBackground,
    restartApp,
    writeNightNote,
} from '../tests/support/headless_app';

const STORED_BODY = 'a half-written tho';

/** The encryption key is unreadable during the launch, and readable afterwards. */
async function restartWithFailedDraftRead() {
    const app = await launchAtNightGate();
    await app.actions.editDraft(STORED_BODY);
    app.phone.secureStore.setFailures({ read: true });
    const restartedApp = await restartApp(app);
    app.phone.secureStore.setFailures({});
    return restartedApp;
}

test('the draft survives a restart', async () => {
    const app = await launchAtNightGate();

    await app.actions.editDraft(STORED_BODY);

    expect((await restartApp(app)).getState().draft.body).toBe(STORED_BODY);
});

describe('after a failed read of the draft', () => {
    test('an edit does not overwrite the stored draft', async () => {
        const app = await restartWithFailedDraftRead();

        await app.actions.editDraft('w');

        expect((await restartApp(app)).getState().draft.body).toBe(STORED_BODY);
    });

    test('returning to the foreground loads the stored draft', async () => {
        const app = await restartWithFailedDraftRead();

        await reopenFromBackground(app);

        expect(app.getState().draft.body).toBe(STORED_BODY);
    });

    test('a retry does not replace text that was typed meanwhile', async () => {
        const app = await restartWithFailedDraftRead();
        await app.actions.editDraft('warm soup');

        await reopenFromBackground(app);

        expect(app.getState().draft.body).toBe('warm soup');
    });

    test('a submitted note is stored', async () => {
        const app = await restartWithFailedDraftRead();

        const note = await writeNightNote(app, 'warm soup');

        expect((await restartApp(app)).getState().notes).toEqual([note]);
    });
});
