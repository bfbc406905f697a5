import { captureAnimation } from '../support/capture_animation';
import { captureState } from '../support/capture_state';
import { expect, test } from '../support/fixtures';
import { continuePastPause, finishPause, openEnvelope } from '../support/gates';
import { getButton, getRadio, getText } from '../support/locators';
import { SMALL_VIEWPORT } from '../support/phone';

const BAKER_NOTE = {
    text: "I'm grateful for the baker who saves me the last warm roll, even on the days I'm running late.",
    placeLabel: 'Lisbon, Portugal',
};
const LONGEST_TEXT =
    "I'm grateful for the bus driver who waited while I ran the whole length of the street in the rain, then pretended to check his mirrors so that I could get my breath back, find my pass and sit down before the bus pulled away into the morning";
const OPENING_FRAME_TIMES_MS = [150, 300, 450, 650, 780, 900, 1000, 1100];
const WITH_SMALL_PHONE = { includeSmallPhone: true };

async function openMorningGate({ openPhone, server }, { note = BAKER_NOTE, ...options } = {}) {
    if (note) {
        await server.addApprovedNote(note);
    }
    const phone = await openPhone({ isSetUp: true, ...options });
    await phone.jumpToNextGate();
    await expect(getButton(phone, 'Tap to break the seal')).toBeVisible();
    return phone;
}

/** Leaves requests to `urlPattern` unanswered, and disables the app's 4-second timeout for them. */
async function stallRequests({ page }, urlPattern) {
    await page.route(urlPattern, () => {});
    await page.evaluate(() => {
        const nativeSetTimeout = globalThis.setTimeout;
        globalThis.setTimeout = (callback, delayMs, ...args) =>
            delayMs === 4000 ? 0 : nativeSetTimeout(callback, delayMs, ...args);
    });
}

test('sealed, pause and ready', async ({ openPhone, server }) => {
    const phone = await openMorningGate({ openPhone, server });
    await captureState(phone, 'morning_gate/sealed', WITH_SMALL_PHONE);

    await openEnvelope(phone);
    await captureState(phone, 'morning_gate/pause', WITH_SMALL_PHONE);

    await getRadio(phone, 'Needed this').click();
    await finishPause(phone);
    await captureState(phone, 'morning_gate/ready', WITH_SMALL_PHONE);
});

for (const [name, reducedMotion, frameTimesMs] of [
    ['opening', 'no-preference', OPENING_FRAME_TIMES_MS],
    ['opening_reduced_motion', 'reduce', [150, 450]],
]) {
    test(`frames of ${name}`, async ({ openPhone, server }) => {
        const phone = await openMorningGate({ openPhone, server });
        await openEnvelope(phone);
        await phone.page.emulateMedia({ reducedMotion });
        phone.allowConsoleMessage(/Reduced motion setting is enabled/);
        await phone.page.clock.install();
        await phone.restartApp();

        await captureAnimation(phone, `morning_gate/${name}`, {
            trigger: getButton(phone, 'Tap to break the seal'),
            startLocator: getText(phone, 'Someone from'),
            frameTimesMs,
        });
    });
}

test('opened while loading', async ({ openPhone }) => {
    const phone = await openPhone({ isSetUp: true });
    await stallRequests(phone, '**/notes/next');
    await phone.jumpToNextGate();
    await getButton(phone, 'Tap to break the seal').click();

    await captureState(phone, 'morning_gate/loading', WITH_SMALL_PHONE);
    await expect(getText(phone, 'Your note is on its way…')).toBeVisible();
});

for (const [name, note] of Object.entries({
    country: { text: "I'm grateful for a tailwind all the way home.", placeLabel: 'Netherlands' },
    no_place: { text: "I'm grateful for clean sheets." },
    longest: { text: LONGEST_TEXT, placeLabel: 'Newcastle upon Tyne, United Kingdom' },
    bundled: null,
})) {
    test(`letter: ${name}`, async ({ openPhone, server }) => {
        const phone = await openMorningGate({ openPhone, server }, { note });
        await openEnvelope(phone);

        await captureState(phone, `morning_gate/${name}`, WITH_SMALL_PHONE);
    });
}

test('flag sheet for a stranger’s note', async ({ openPhone, server }) => {
    const phone = await openMorningGate({ openPhone, server });
    await openEnvelope(phone);
    await finishPause(phone);
    await getButton(phone, 'Flag this note').click();
    await expect(phone.page.getByRole('dialog')).toBeVisible();
    await captureState(phone, 'flag_sheet/no_reason', WITH_SMALL_PHONE);

    await getRadio(phone, 'It has personal information').click();
    await captureState(phone, 'flag_sheet/chosen');

    await phone.setConnected(false);
    await captureState(phone, 'flag_sheet/offline');

    await phone.setConnected(true);
    await stallRequests(phone, '**/reports*');
    await getButton(phone, 'Report and block').click();
    await captureState(phone, 'flag_sheet/sending');
});

test('flag sheet for a bundled note', async ({ openPhone, server }) => {
    const phone = await openMorningGate({ openPhone, server }, { note: null });
    await openEnvelope(phone);
    await finishPause(phone);
    await getButton(phone, 'Flag this note').click();
    await expect(phone.page.getByRole('dialog')).toBeVisible();
    await getRadio(phone, 'Something else').click();

    await captureState(phone, 'flag_sheet/bundled');
});

test('200% text on a small phone', async ({ openPhone, server }) => {
    const phone = await openMorningGate(
        { openPhone, server },
        { viewport: SMALL_VIEWPORT, textScale: 2 },
    );
    await captureState(phone, 'morning_gate/large_text_sealed');

    await openEnvelope(phone);
    await captureState(phone, 'morning_gate/large_text_letter');

    await getRadio(phone, 'Same here').click();
    await captureState(phone, 'morning_gate/large_text_reactions');
    await continuePastPause(phone);
});

test('practice gate', async ({ openPhone }) => {
    const phone = await openPhone();
    await getButton(phone, 'Open a sample note').click();
    await captureState(phone, 'practice_gate/sealed', WITH_SMALL_PHONE);

    await getButton(phone, 'Tap to break the seal').click();
    await expect(getButton(phone, 'Done')).toBeVisible();
    await captureState(phone, 'practice_gate/opened', WITH_SMALL_PHONE);
});
