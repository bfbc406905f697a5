import { findSeriousViolations } from './support/axe_violations';
import { expect, test } from './support/fixtures';
import {
    continuePastPause,
    expectAppsBlocked,
    openEnvelope,
    passMorningGate,
    passNightGate,
} from './support/gates';
import { getButton, getRadio } from './support/locators';
import { SMALL_VIEWPORT } from './support/phone';
import { getRow, openSettings } from './support/settings';
import { getPlaceField } from './support/setup';
import { waitUntilSettled } from './support/wait_until_settled';

const SETTINGS_ROW_LABELS = [
    'Morning gate',
    'Locked apps',
    'Sign notes from',
    'Export my notes',
    'Import notes',
];

async function expectAccessibleScreen({ page }, screenName) {
    await waitUntilSettled(page);
    expect.soft(await findSeriousViolations(page), `axe violations on ${screenName}`).toEqual([]);
}

for (const colorScheme of ['light', 'dark']) {
    const options = { colorScheme, reducedMotion: 'reduce' };

    test.describe(`axe finds no serious violation in the ${colorScheme} theme`, () => {
        test('from Welcome to the paywall', async ({ openPhone }) => {
            const phone = await openPhone(options);
            await expect(getButton(phone, 'Set up my gates')).toBeVisible();
            await expectAccessibleScreen(phone, 'Welcome');

            await getButton(phone, 'Open a sample note').click();
            await getButton(phone, 'Tap to break the seal').click();
            await expectAccessibleScreen(phone, 'the practice gate');
            await getButton(phone, 'Done').click();

            await getButton(phone, 'Set up my gates').click();
            await expectAccessibleScreen(phone, 'Setup: apps');

            await getButton(phone, 'Choose apps').click();
            await getButton(phone, 'Pick 6 apps').click();
            await getButton(phone, 'Continue').click();
            await expectAccessibleScreen(phone, 'Setup: times');

            await getButton(phone, 'Continue').click();
            await getButton(phone, 'Turn on reminders').click();
            await getPlaceField(phone).fill('leeds');
            await expectAccessibleScreen(phone, 'Setup: place');

            await getButton(phone, 'Leeds, United Kingdom').click();
            await getButton(phone, 'Continue').click();
            await expect(getButton(phone, 'Subscribe')).toBeEnabled();
            await expectAccessibleScreen(phone, 'the paywall');
        });

        test('on both gates and their sheets', async ({ openPhone, server }) => {
            await server.addApprovedNote({
                text: "I'm grateful for warm bread",
                placeLabel: 'Japan',
            });
            const phone = await openPhone({ ...options, isSetUp: true });
            await phone.jumpToNextGate();
            await expect(getButton(phone, 'Tap to break the seal')).toBeVisible();
            await expectAccessibleScreen(phone, 'the sealed envelope');

            await openEnvelope(phone);
            await expectAccessibleScreen(phone, 'the letter');

            await getButton(phone, 'Flag this note').click();
            await expectAccessibleScreen(phone, 'the flag sheet');
            await getButton(phone, 'Cancel').click();

            await continuePastPause(phone);
            await phone.jumpToNextGate();
            await expect(getButton(phone, 'Hard night?')).toBeVisible();
            await expectAccessibleScreen(phone, 'the night gate');

            await getButton(phone, 'Hard night?').click();
            await expectAccessibleScreen(phone, 'the support sheet');
        });

        test('on Home and Note detail', async ({ openPhone }) => {
            const phone = await openPhone({ ...options, isSetUp: true, historyDayCount: 6 });

            for (const listName of ['Read', 'Written']) {
                await getRadio(phone, listName).click();
                await expectAccessibleScreen(phone, `Home: ${listName}`);

                await getButton(phone, /^I’m grateful for/)
                    .first()
                    .click();
                await expectAccessibleScreen(phone, `Note detail: ${listName}`);
                await getButton(phone, 'Back').click();
            }
        });

        test('on Settings, its editors and About', async ({ openPhone }) => {
            const phone = await openPhone({ ...options, isSetUp: true });
            await openSettings(phone);
            await expectAccessibleScreen(phone, 'Settings');

            for (const rowLabel of SETTINGS_ROW_LABELS) {
                await getRow(phone, rowLabel).click();
                await expectAccessibleScreen(phone, rowLabel);
                await getButton(phone, 'Back').click();
            }

            await getRow(phone, 'About Dawnpost').click();
            await expectAccessibleScreen(phone, 'About');

            await getRow(phone, 'Privacy policy').click();
            await expectAccessibleScreen(phone, 'the privacy policy');
        });
    });
}

test.describe('at 320×568 with text at 200%', () => {
    const options = { isSetUp: true, viewport: SMALL_VIEWPORT, textScale: 2 };

    test('the morning gate can be passed with a note of 240 characters', async ({
        openPhone,
        server,
    }) => {
        const text = "I'm grateful for".padEnd(240, ' the quiet train ride');
        await server.addApprovedNote({ text, placeLabel: 'Newcastle upon Tyne, United Kingdom' });
        const phone = await openPhone(options);
        await phone.jumpToNextGate();
        await expectAppsBlocked(phone, true);

        await passMorningGate(phone, { reaction: 'Same here' });

        await expectAppsBlocked(phone, false);
    });

    test('the night gate can be passed with a first shared note', async ({ openPhone }) => {
        const phone = await openPhone({ ...options, time: '2026-01-09T20:00:00Z' });
        await phone.jumpToNextGate();
        await expectAppsBlocked(phone, true);

        await passNightGate(phone, { body: 'the quiet train ride', isShared: true });

        await expectAppsBlocked(phone, false);
    });
});
