import { captureAnimation } from '../support/capture_animation';
import { captureState } from '../support/capture_state';
import { expect, test } from '../support/fixtures';
import { expectAppsBlocked } from '../support/gates';
import { getButton, getRadio, getText } from '../support/locators';
import { SMALL_VIEWPORT, STANDARD_VIEWPORT } from '../support/phone';

const BODY = 'the neighbour who carried my shopping up four flights without being asked';
const KEYBOARD_HEIGHT = 336;
const WITH_SMALL_PHONE = { includeSmallPhone: true };

function getField({ page }) {
    return page.getByRole('textbox', { name: 'Your note' });
}

async function openNightGate(openPhone, options) {
    const phone = await openPhone({ isSetUp: true, time: '2026-01-09T20:00:00Z', ...options });
    await phone.jumpToNextGate();
    await expect(getField(phone)).toBeVisible();
    return phone;
}

test('writing a note', async ({ openPhone }) => {
    const phone = await openNightGate(openPhone);
    await captureState(phone, 'night_gate/empty', WITH_SMALL_PHONE);

    await getField(phone).fill('tea');
    await getButton(phone, 'Save and unlock').click();
    await captureState(phone, 'night_gate/too_short', WITH_SMALL_PHONE);

    await getField(phone).fill(`${BODY}, and `.repeat(4));
    await expect(getText(phone, '240/240')).toBeVisible();
    await captureState(phone, 'night_gate/at_limit', WITH_SMALL_PHONE);

    await getField(phone).fill(BODY);
    await captureState(phone, 'night_gate/private', WITH_SMALL_PHONE);

    await phone.restartApp();
    await expect(getField(phone)).toHaveValue(BODY);
    await captureState(phone, 'night_gate/draft_restored', WITH_SMALL_PHONE);
});

test('sharing a note', async ({ openPhone }) => {
    const phone = await openNightGate(openPhone);
    await getField(phone).fill(BODY);
    await getRadio(phone, 'Share anonymously').click();
    await captureState(phone, 'night_gate/shared', WITH_SMALL_PHONE);

    await getButton(phone, 'Send and unlock').click();
    await expect(phone.page.getByRole('dialog')).toBeVisible();
    await captureState(phone, 'night_gate/first_share', WITH_SMALL_PHONE);
});

test('typing in the height that a keyboard leaves', async ({ openPhone }) => {
    const viewport = { ...STANDARD_VIEWPORT, height: STANDARD_VIEWPORT.height - KEYBOARD_HEIGHT };
    const phone = await openNightGate(openPhone, { viewport });
    await getRadio(phone, 'Share anonymously').click();
    await getField(phone).fill(BODY);

    await captureState(phone, 'night_gate/typing');
    await expect(getText(phone, '90/240')).toBeInViewport({ ratio: 1 });
    await expect(getButton(phone, 'Send and unlock')).toBeInViewport({ ratio: 1 });
});

for (const [name, locale] of Object.entries({ support: 'en-GB', support_directory: 'en-FJ' })) {
    test(`support sheet in ${locale}`, async ({ openPhone }) => {
        const phone = await openNightGate(openPhone, { locale });
        await getButton(phone, 'Hard night?').click();
        await expect(phone.page.getByRole('dialog')).toBeVisible();

        await captureState(phone, `night_gate/${name}`, WITH_SMALL_PHONE);
    });
}

test('frames of the sealing', async ({ openPhone }) => {
    const phone = await openNightGate(openPhone);
    await phone.page.clock.install();
    await phone.restartApp();
    await getField(phone).fill(BODY);
    await getRadio(phone, 'Share anonymously').click();
    await getButton(phone, 'Send and unlock').click();

    await captureAnimation(phone, 'night_gate/sealing', {
        trigger: getButton(phone, 'Agree and send'),
        startLocator: getText(phone, 'Good night'),
        frameTimesMs: [250, 450, 700, 900, 1100, 1350, 1600],
    });
});

test('200% text on a small phone', async ({ openPhone }) => {
    const phone = await openNightGate(openPhone, { viewport: SMALL_VIEWPORT, textScale: 2 });
    await captureState(phone, 'night_gate/large_text_question');

    await getField(phone).fill(BODY);
    await captureState(phone, 'night_gate/large_text_field');

    await getRadio(phone, 'Share anonymously').click();
    await captureState(phone, 'night_gate/large_text_visibility');

    await getButton(phone, 'Send and unlock').click();
    await expect(phone.page.getByRole('dialog')).toBeVisible();
    await captureState(phone, 'night_gate/large_text_rules');
    await getButton(phone, 'Agree and send').click();
    await expectAppsBlocked(phone, false);
});
