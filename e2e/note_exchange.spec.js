import { expect, test } from './support/fixtures';
import { openEnvelope, passMorningGate, passNightGate } from './support/gates';
import { getButton, getText } from './support/locators';

const NOTE_BODY = 'the quiet train ride';
const LISBON_AT_NIGHT = {
    isSetUp: true,
    place: { mode: 'city', city: 'Lisbon', country: 'Portugal' },
    timeZone: 'Europe/Lisbon',
    time: '2026-01-08T20:00:00Z',
};

async function shareNoteFromLisbon(openPhone) {
    const writer = await openPhone(LISBON_AT_NIGHT);
    await writer.jumpToNextGate();
    await passNightGate(writer, { body: NOTE_BODY, isShared: true });
    await expect.poll(async () => (await writer.readStoredNotes())[0].status).not.toBe('queued');
    return writer;
}

test("a night note from Lisbon opens another user's apps after the pause", async ({
    openPhone,
}) => {
    await shareNoteFromLisbon(openPhone);
    const reader = await openPhone({ isSetUp: true });

    await test.step('the shield covers the app at the morning time', async () => {
        await reader.openSampleApp();
        await expect(getText(reader, 'The sample app is open')).toBeVisible();
        await reader.callFake('clock', 'setTime', '2026-01-09T07:00:00Z');
        await expect(getText(reader, 'Your gate is waiting')).toBeVisible();
        await getButton(reader, 'Open Dawnpost').click();
    });

    const openedAtMs = performance.now();
    await test.step('the envelope holds the note and its place label', async () => {
        await openEnvelope(reader);
        await expect(getText(reader, 'Someone from Lisbon, Portugal said:')).toBeVisible();
        await expect(getText(reader, NOTE_BODY)).toBeVisible();
    });

    // The only test that waits for the real pause. A slow machine cannot break a lower bound.
    await test.step('Continue is disabled for 20 seconds', async () => {
        await expect(getButton(reader, 'Continue')).toBeDisabled();
        await expect(getButton(reader, 'Continue')).toBeEnabled({ timeout: 60_000 });
        expect(performance.now() - openedAtMs).toBeGreaterThanOrEqual(20_000);
        await getButton(reader, 'Continue').click();
    });

    await test.step('the app opens', async () => {
        await expect(getText(reader, 'Open until 21:30')).toBeVisible();
        await reader.openSampleApp();
        await expect(getText(reader, 'The sample app is open')).toBeVisible();
    });
});

test("a reader's reaction reaches the writer's Home", async ({ openPhone }) => {
    const writer = await shareNoteFromLisbon(openPhone);
    const reader = await openPhone({ isSetUp: true });
    const reactionResponse = reader.page.waitForResponse('**/reaction', { timeout: 0 });

    await reader.jumpToNextGate();
    await passMorningGate(reader, { reaction: 'Needed this' });
    await reactionResponse;
    await writer.restartApp();

    await expect(getText(writer, 'Reached this week: 1')).toBeVisible();
});
