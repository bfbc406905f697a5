import { serialiseBackup } from '../../domain/backup_file';
import { buildReadNote, buildWrittenNote } from '../../tests/support/sample_notes';
import { captureState } from '../support/capture_state';
import { expect, test } from '../support/fixtures';
import { passMorningGate, passNightGate } from '../support/gates';
import { enableHistoryLock, openNote } from '../support/home';
import { getButton, getRadio, getText } from '../support/locators';
import { SMALL_VIEWPORT } from '../support/phone';
import { importFile, openSettings } from '../support/settings';

const EVENING = '2026-01-09T21:00:00Z';

async function captureNote(phone, stateName, expectedText, options) {
    await expect(getText(phone, expectedText)).toBeVisible();
    await captureState(phone, `note_detail/${stateName}`, options);
}

async function writeAndOpenNote(phone, { date, body, isShared }) {
    await phone.jumpToTime(`${date}T21:30:00Z`);
    await passNightGate(phone, { body, isShared });
    await getRadio(phone, 'Written').click();
    await openNote(phone, body);
}

test('a read note', async ({ openPhone, server }) => {
    await server.addApprovedNote({
        text: "I'm grateful for the baker who saves me the last warm roll, even on the days I'm running late.",
        placeLabel: 'Lisbon, Portugal',
    });
    const phone = await openPhone({ isSetUp: true });
    await phone.jumpToNextGate();
    await passMorningGate(phone, { reaction: 'Made me smile' });
    await openNote(phone, 'the baker');
    await phone.page.getByRole('checkbox', { name: 'Favourite', exact: true }).click();
    await captureNote(phone, 'read', 'until the end of today', { includeSmallPhone: true });

    await phone.setConnected(false);
    await getButton(phone, 'Flag this note').click();
    await getRadio(phone, 'It’s spam').click();
    await getButton(phone, 'Report and block').click();
    await captureNote(phone, 'flagged', 'You flagged this note');

    await phone.jumpToTime('2026-01-10T07:00:00Z');
    await passMorningGate(phone);
    await captureState(phone, 'home/flagged_and_bundled');
    await openNote(phone, 'App’s collection');
    await captureNote(phone, 'bundled', 'your reaction stays on this phone');
});

test('a shared note from the queue to its deletion', async ({ openPhone, server }) => {
    const phone = await openPhone({ isSetUp: true, time: EVENING });
    await phone.setConnected(false);
    await writeAndOpenNote(phone, {
        date: '2026-01-09',
        body: 'frost on the garden and a flask of tea.',
        isShared: true,
    });
    await captureNote(phone, 'queued', 'we’ll send it when you’re back online');

    await phone.setConnected(true);
    await expect(getText(phone, 'Shared anonymously')).toBeVisible();
    for (const reaction of ['smile', 'smile', 'needed']) {
        await server.addReaction(reaction);
    }
    await phone.advanceTime(0);
    await expect(phone.page.getByLabel('Made me smile: 2')).toBeVisible();
    await captureState(phone, 'note_detail/approved', { includeSmallPhone: true });

    await getButton(phone, 'Delete note').click();
    await captureNote(phone, 'delete_confirmation', 'keep their copy');
});

test('notes that reach nobody', async ({ openPhone }) => {
    const phone = await openPhone({ isSetUp: true, time: EVENING });
    await writeAndOpenNote(phone, { date: '2026-01-09', body: 'a hard talk that went well.' });
    await captureNote(phone, 'private', 'It never leaves this phone');

    const sharedNotes = [
        ['pending', '2026-01-10', 'you and your kind heart', 'Every note is checked'],
        ['rejected', '2026-01-11', 'a long call with @jo_k', 'include a username'],
        ['held_with_support', '2026-01-12', 'nothing, I want to die', 'done nothing wrong'],
    ];
    for (const [stateName, date, body, expectedText] of sharedNotes) {
        await writeAndOpenNote(phone, { date, body, isShared: true });
        await captureNote(phone, stateName, expectedText);
    }
});

test('archive copies, and a locked note', async ({ openPhone }) => {
    const phone = await openPhone({ isSetUp: true });
    const date = '2025-09-24';
    const notes = [
        buildReadNote({ date, reaction: 'needed' }),
        buildWrittenNote({
            date,
            status: 'approved',
            reactionCounts: { smile: 1, needed: 0, same: 3 },
        }),
    ];
    await openSettings(phone, 'Import notes');
    await importFile(phone, serialiseBackup(notes, new Date()));
    await getButton(phone, 'Done').click();
    await getButton(phone, 'Back').click();
    await enableHistoryLock(phone);
    await openNote(phone, 'quiet train ride');
    await captureNote(phone, 'imported_read', 'a file that you imported');

    await getButton(phone, 'Back').click();
    await getRadio(phone, 'Written').click();
    await openNote(phone, 'warm soup');
    await captureNote(phone, 'imported_written', 'removes only this copy');

    await phone.advanceTime(0);
    await captureNote(phone, 'locked', 'Your notes are locked');
});

test('text at 200%', async ({ openPhone }) => {
    const phone = await openPhone({
        isSetUp: true,
        historyDayCount: 3,
        viewport: { ...SMALL_VIEWPORT, height: 2000 },
        textScale: 2,
    });
    await getRadio(phone, 'Written').click();
    await openNote(phone, 'muddy knees');
    await captureNote(phone, 'large_text', 'Shared anonymously');
});
