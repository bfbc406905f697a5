import { captureState } from '../support/capture_state';
import { expect, test } from '../support/fixtures';
import { getButton, getRadio } from '../support/locators';
import { SMALL_VIEWPORT } from '../support/phone';
import { getRow, openSettings } from '../support/settings';

async function setMorningHour(phone, hour) {
    await getRow(phone, 'Morning gate,').click();
    await getRadio(phone, `Hour ${hour}`).click();
    await getButton(phone, 'Set time').click();
}

test('gate times editor', async ({ openPhone }) => {
    const phone = await openPhone({ isSetUp: true });

    await openSettings(phone, 'Morning gate');
    await captureState(phone, 'settings/times');

    await setMorningHour(phone, '22');
    await captureState(phone, 'settings/times_invalid', { includeSmallPhone: true });

    await setMorningHour(phone, '10');
    await captureState(phone, 'settings/times_changed', { includeSmallPhone: true });

    await getButton(phone, 'Back').click();
    await captureState(phone, 'settings/unsaved_changes');

    await getButton(phone, 'Keep editing').click();
    await getButton(phone, 'Save times').click();
    await expect(getRow(phone, 'Locked apps')).toBeVisible();
    await captureState(phone, 'settings/pending_time_change', { includeSmallPhone: true });
});

test('locked apps editor', async ({ openPhone }) => {
    const phone = await openPhone({ isSetUp: true });

    await openSettings(phone, 'Locked apps');
    await captureState(phone, 'settings/apps', { includeSmallPhone: true });

    await getButton(phone, 'Change apps').click();
    await getButton(phone, 'Pick nothing').click();
    await expect(phone.page.getByRole('alert')).toBeVisible();
    await captureState(phone, 'settings/apps_empty_refused');
});

test('place editor', async ({ openPhone }) => {
    const phone = await openPhone({ isSetUp: true });

    await openSettings(phone, 'Sign notes from');
    await captureState(phone, 'settings/place', { includeSmallPhone: true });

    await phone.page.getByRole('searchbox').fill('lis');
    await expect(getButton(phone, 'Lisbon, Portugal')).toBeVisible();
    await captureState(phone, 'settings/place_results');
});

test('gate times editor with large text on a small phone', async ({ openPhone }) => {
    const phone = await openPhone({ isSetUp: true, textScale: 2, viewport: SMALL_VIEWPORT });

    await openSettings(phone, 'Morning gate');

    await expect(getButton(phone, 'Save times')).toBeInViewport();
    await captureState(phone, 'settings/large_text_times');
});
