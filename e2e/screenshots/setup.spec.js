import { captureState } from '../support/capture_state';
import { expect, test } from '../support/fixtures';
import { getButton, getRadio, getText } from '../support/locators';
import { SMALL_VIEWPORT } from '../support/phone';
import { getPlaceField, openPlaceStep, openTimesStep } from '../support/setup';

async function captureStep(phone, name, expectedText) {
    await expect(getText(phone, expectedText)).toBeVisible();
    await captureState(phone, `setup/${name}`, { includeSmallPhone: true });
}

test('Setup: apps, for each picker result', async ({ openPhone }) => {
    const phone = await openPhone();
    await getButton(phone, 'Set up my gates').click();
    await captureStep(phone, 'apps_before_permission', 'ask for Screen Time access');

    await getButton(phone, 'Choose apps').click();
    await getButton(phone, 'Cancel').click();
    await captureStep(phone, 'apps_cancelled', 'Nothing was chosen');

    await getButton(phone, 'Choose apps').click();
    await getButton(phone, 'Pick too many apps').click();
    await captureStep(phone, 'apps_too_many', 'up to 50 apps');

    await getButton(phone, 'Choose apps').click();
    await getButton(phone, 'Pick 2 categories and 3 apps').click();
    await captureStep(phone, 'apps_chosen', '2 categories, 3 apps chosen');
});

test('Setup: apps, for each refused permission', async ({ openPhone }) => {
    const phone = await openPhone();
    await getButton(phone, 'Set up my gates').click();

    await phone.callFake('appBlocker', 'setPermissionResponse', 'denied');
    await getButton(phone, 'Choose apps').click();
    await captureStep(phone, 'apps_denied', 'Screen Time access is off');

    await phone.callFake('appBlocker', 'setPermissionResponse', 'restricted');
    await getButton(phone, 'Try again').click();
    await captureStep(phone, 'apps_restricted', 'Screen Time is restricted');

    await phone.callFake('appBlocker', 'setPermissionResponse', 'unsupported');
    await getButton(phone, 'Try again').click();
    await captureStep(phone, 'apps_unsupported', 'This phone can’t lock apps');
});

test('Setup: apps, on Android', async ({ openPhone }) => {
    const phone = await openPhone({ platform: 'android' });
    await getButton(phone, 'Set up my gates').click();

    await getButton(phone, 'Choose apps').click();
    await captureStep(phone, 'apps_android_disclosure', 'Allow accessibility access?');

    await getButton(phone, 'I agree').click();
    await phone.page.getByLabel('Select all in Social').click();
    await captureStep(phone, 'apps_android_list', /^Choose \d+ apps$/);
});

test('Setup: times', async ({ openPhone }) => {
    const phone = await openPhone({ time: '2026-01-09T09:41:00Z' });
    await openTimesStep(phone);
    await captureStep(phone, 'times_default', 'Your first gate is tonight at 21:30.');

    await getButton(phone, /^Morning gate/).click();
    await captureStep(phone, 'times_picker', 'Set time');

    await getRadio(phone, 'Hour 22').click();
    await getButton(phone, 'Set time').click();
    await captureStep(phone, 'times_invalid', 'at least an hour before');
});

test('Setup: reminders', async ({ openPhone }) => {
    const phone = await openPhone();
    await phone.callFake('notifier', 'setPermissionResponse', 'denied');
    await openTimesStep(phone);

    await getButton(phone, 'Continue').click();
    await captureStep(phone, 'times_reminder_request', 'Turn on reminders');

    await getButton(phone, 'Turn on reminders').click();
    await captureStep(phone, 'times_reminder_refused', 'Reminders are off');
});

test('Setup: place', async ({ openPhone }) => {
    const phone = await openPhone();
    await openPlaceStep(phone);
    await captureStep(phone, 'place_empty', 'Someone said:');

    await getPlaceField(phone).fill('xyzzy');
    await captureStep(phone, 'place_no_match', 'isn’t on our map');

    await getPlaceField(phone).fill('lee');
    await captureStep(phone, 'place_results', 'Leeuwarden');

    await getButton(phone, 'Leeds, United Kingdom').click();
    await captureStep(phone, 'place_chosen', 'Someone from Leeds, United Kingdom said:');

    await phone.setConnected(false);
    await captureStep(phone, 'place_offline', 'You’re offline');
});

test('Setup can be completed on a small phone with text at 200%', async ({ openPhone }) => {
    const phone = await openPhone({ viewport: SMALL_VIEWPORT, textScale: 2 });
    await captureState(phone, 'setup/large_text_welcome');

    await getButton(phone, 'Set up my gates').click();
    await getButton(phone, 'Choose apps').click();
    await getButton(phone, 'Pick 6 apps').click();
    await getButton(phone, 'Change apps').scrollIntoViewIfNeeded();
    await captureState(phone, 'setup/large_text_apps');

    await getButton(phone, 'Continue').click();
    await getButton(phone, /^Night gate/).scrollIntoViewIfNeeded();
    await captureState(phone, 'setup/large_text_times');

    await getButton(phone, 'Continue').click();
    await getButton(phone, 'Not now').click();
    await getPlaceField(phone).fill('leeds');
    await getButton(phone, 'Leeds, United Kingdom').click();
    await getRadio(phone, 'No place').scrollIntoViewIfNeeded();
    await captureState(phone, 'setup/large_text_place');

    await getButton(phone, 'Continue').click();
    await getButton(phone, 'Subscribe').scrollIntoViewIfNeeded();
    await captureState(phone, 'setup/large_text_paywall');

    await getButton(phone, 'Subscribe').click();
    await expect(getButton(phone, 'Settings')).toBeVisible();
});
