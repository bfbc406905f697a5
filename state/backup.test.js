import { saveSampleHistory } from '../dev/sample_data/sample_history';
import { serialiseBackup } from '../domain/backup_file';
import { launchHeadlessApp, launchSetUpApp, restartApp } from '../tests/support/headless_app';
import { buildReadNote, buildWrittenNote } from '../tests/support/sample_notes';
import { createSetUpPhone } from '../tests/support/test_phone';
import { flushPromises } from '../tests/support/timers';

async function launchWithPickedBackup(notes = [buildReadNote(), buildWrittenNote()]) {
    const app = await launchSetUpApp();
    app.phone.files.setPickedFile(serialiseBackup(notes, app.phone.clock.getNow()));
    return app;
}

test('export, delete-all and import restore ten years of read and shared notes', async () => {
    const phone = await createSetUpPhone();
    await saveSampleHistory(phone, 3650);
    const app = await launchHeadlessApp(phone);
    await app.actions.exportNotes();
    const exportedNotes = app.getState().notes.filter((note) => note.visibility !== 'private');
    phone.files.setPickedFile(phone.files.getSharedFile().text);

    await app.actions.deleteAllData();
    await app.actions.importNotes();

    const { actions, getState } = await restartApp(app);
    await actions.loadAllHistory();
    expect(exportedNotes.length).toBeGreaterThan(6000);
    expect(getState().notes).toEqual(exportedNotes.map((note) => ({ ...note, isImported: true })));
});

test('an import reports what it added', async () => {
    const { actions } = await launchWithPickedBackup();

    expect(await actions.importNotes()).toEqual({
        result: 'success',
        readCount: 1,
        sharedCount: 1,
        existingCount: 0,
    });
});

test('a repeated import adds nothing', async () => {
    const { actions } = await launchWithPickedBackup();
    await actions.importNotes();

    expect(await actions.importNotes()).toEqual({
        result: 'success',
        readCount: 0,
        sharedCount: 0,
        existingCount: 2,
    });
});

test('imported notes cause no request, even when flagged or deleted', async () => {
    const { phone, actions } = await launchWithPickedBackup();

    await actions.importNotes();
    await actions.flagNote(buildReadNote().id, 'spam');
    await actions.deleteNote(buildWrittenNote().id);
    await flushPromises();

    expect(phone.server.requests).toEqual([]);
});

test('a file with one damaged note adds none of its notes', async () => {
    const app = await launchWithPickedBackup([buildReadNote(), buildWrittenNote({ text: null })]);

    await app.actions.importNotes();

    expect((await restartApp(app)).getState().notes).toEqual([]);
});

test('a file over 20 MB is refused with its cause', async () => {
    const { phone, actions } = await launchSetUpApp();
    phone.files.setPickedFile(new Uint8Array(20_000_001));

    expect((await actions.importNotes()).message).toMatch('over 20 MB');
});

test('an import that cannot be written adds no note', async () => {
    const { phone, actions, getState } = await launchWithPickedBackup();
    phone.keyValueStore.setFailures({ write: true });

    await actions.importNotes();

    expect(getState().notes).toEqual([]);
});
