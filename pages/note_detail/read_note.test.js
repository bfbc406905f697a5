import { screen } from '@testing-library/react-native';

import { launchAtMorningGate, openEnvelope } from '../../tests/support/headless_app';
import { renderHome } from '../../tests/support/home';
import { pressButton, pressRadio, renderApp, runAndSettle } from '../../tests/support/render_app';
import { buildReadNote } from '../../tests/support/sample_notes';

const TEXT_PATTERN = /quiet train ride/;

/** Opens a note that the server delivered at this morning's gate. @returns the phone. */
async function openTodaysNote() {
    const app = await launchAtMorningGate();
    app.phone.server.addApprovedNote({ text: buildReadNote().text });
    const note = await openEnvelope(app);
    await app.actions.reactToNote(note.id, 'smile');
    await app.actions.passMorningGate(app.getState().gate.lockedCycle.id);
    app.stopApp();
    await renderApp(app.phone);
    await pressButton(TEXT_PATTERN);
    return app.phone;
}

async function openEarlierNote(fields) {
    const phone = await renderHome({ notes: [buildReadNote(fields)] });
    await pressButton(fields?.isFlagged ? /Flagged note/ : TEXT_PATTERN);
    return phone;
}

async function flagAsSpam() {
    await pressButton('Flag this note');
    await pressRadio('It’s spam');
    await pressButton('Report and block');
}

test('the letter names the writer’s place', async () => {
    await openEarlierNote();

    expect(screen.getByText('Someone from Lisbon, Portugal said:')).toBeOnTheScreen();
});

test('a bundled note is attributed to the app’s collection', async () => {
    await openEarlierNote({ source: 'bundled', placeLabel: null });

    expect(screen.getByText('From the app’s collection')).toBeOnTheScreen();
});

test('the title of a note from another year includes the year', async () => {
    await openEarlierNote({ date: '2026-09-23' });

    expect(screen.getByRole('heading', { name: '23 September 2026' })).toBeOnTheScreen();
});

test('changing today’s reaction reaches the server', async () => {
    const phone = await openTodaysNote();

    await pressRadio('Same here');

    expect(phone.server.getDeliveries()).toMatchObject([{ reaction: 'same' }]);
});

test('a note from an earlier day accepts one reaction and no change', async () => {
    await openEarlierNote();

    await pressRadio('Needed this');
    await pressRadio('Same here');

    expect(screen.getByRole('radio', { name: 'Needed this' })).toBeChecked();
});

test('a flag reports the note with the chosen reason', async () => {
    const phone = await openTodaysNote();

    await flagAsSpam();

    expect(phone.server.getDeliveries()).toMatchObject([{ reportReason: 'spam' }]);
});

test('a flag collapses the text', async () => {
    await openTodaysNote();

    await flagAsSpam();

    expect(screen.queryByText(TEXT_PATTERN, { includeHiddenElements: true })).toBeNull();
});

test('a flag made offline says that its report is queued', async () => {
    const phone = await openTodaysNote();
    await runAndSettle(() => phone.network.setConnected(false));

    await flagAsSpam();

    expect(screen.getByText('We’ll send your report as soon as we can.')).toBeOnTheScreen();
});

test('a flagged note can be expanded', async () => {
    await openEarlierNote({ isFlagged: true });

    await pressButton('Show it anyway');

    expect(screen.getByText(TEXT_PATTERN)).toBeOnTheScreen();
});

test('an imported note without a reaction shows no reaction buttons', async () => {
    await openEarlierNote({ isImported: true });

    expect(screen.queryByRole('radio')).toBeNull();
});

describe('hiding an imported note', () => {
    async function hideImportedNote() {
        const phone = await openEarlierNote({ isImported: true });
        await pressButton('Flag this note');
        await pressButton('Hide this note');
        return phone;
    }

    test('collapses it', async () => {
        await hideImportedNote();

        expect(screen.getByText('It stays hidden on this phone.')).toBeOnTheScreen();
    });

    test('sends no request', async () => {
        const phone = await hideImportedNote();

        expect(phone.server.requests).toEqual([]);
    });
});
