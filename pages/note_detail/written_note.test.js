import { screen } from '@testing-library/react-native';

import { openWrittenNote, renderHome, renderHomeAfterSharing } from '../../tests/support/home';
import { pressButton } from '../../tests/support/render_app';
import { buildWrittenNote } from '../../tests/support/sample_notes';

const CARD_PATTERN = /^I’m grateful for/;

async function shareAndOpenNote(body, options) {
    const phone = await renderHomeAfterSharing(body, options);
    await openWrittenNote(CARD_PATTERN);
    return phone;
}

async function openStoredNote(fields) {
    const phone = await renderHome({ notes: [buildWrittenNote(fields)] });
    await openWrittenNote(CARD_PATTERN);
    return phone;
}

describe('the status', () => {
    test('of a private note says that it stays on the phone', async () => {
        await openStoredNote({ visibility: 'private' });

        expect(screen.getByText(/It never leaves this phone/)).toBeOnTheScreen();
    });

    test('of a note shared offline says when it will be sent', async () => {
        await shareAndOpenNote('warm soup', { isConnected: false });

        expect(screen.getByText(/we’ll send it when you’re back online/)).toBeOnTheScreen();
    });

    test('of a rejected note is "Not shared" with the reason', async () => {
        await shareAndOpenNote('a call from @jo_k');

        expect(screen.getByText('Not shared')).toBeOnTheScreen();
        expect(screen.getByText(/It seems to include a username/)).toBeOnTheScreen();
    });

    test('of a note held for self-harm comes with support', async () => {
        await shareAndOpenNote('nothing, I want to die');

        await pressButton('Find support');

        expect(screen.getByRole('button', { name: /^Call/ })).toBeOnTheScreen();
    });

    test('of an imported note says that it is an archive copy', async () => {
        await openStoredNote({ status: 'approved', isImported: true });

        expect(screen.getByText('Archive copy')).toBeOnTheScreen();
        expect(screen.getByText(/Deleting it removes only this copy/)).toBeOnTheScreen();
    });
});

test('opening a private note sends no request', async () => {
    const phone = await openStoredNote({ visibility: 'private' });

    expect(phone.server.requests).toEqual([]);
});

test('opening an approved note fetches its reaction counts', async () => {
    const phone = await renderHomeAfterSharing('warm soup');
    phone.server.addReaction('smile');
    phone.server.addReaction('smile');

    await openWrittenNote(CARD_PATTERN);

    expect(screen.getByLabelText('Made me smile: 2')).toBeOnTheScreen();
});

describe('deletion', () => {
    test('of a shared note warns that readers keep their copy', async () => {
        await shareAndOpenNote('warm soup');

        await pressButton('Delete note');

        expect(screen.getByText(/People who already read it keep their copy/)).toBeOnTheScreen();
    });

    test('that is cancelled keeps the note', async () => {
        await openStoredNote({ visibility: 'private' });

        await pressButton('Delete note');
        await pressButton('Cancel');

        expect(screen.getByText(/warm soup/)).toBeOnTheScreen();
    });

    test('that is confirmed returns to a list without the note', async () => {
        await openStoredNote({ visibility: 'private' });

        await pressButton('Delete note');
        await pressButton('Delete');

        expect(screen.getByText(/You’ll write your first note/)).toBeOnTheScreen();
    });
});
