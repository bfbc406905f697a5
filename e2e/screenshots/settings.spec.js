import { captureState } from '../support/capture_state';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { SMALL_VIEWPORT } from '../support/phone';
import { getRow, openSettings } from '../support/settings';

test('settings while open', async ({ openPhone }) => {
    const phone = await openPhone({ isSetUp: true });

    await openSettings(phone);
    await captureState(phone, 'settings/open', { includeSmallPhone: true });

    await getRow(phone, 'Appearance').click();
    await captureState(phone, 'settings/appearance', { includeSmallPhone: true });
    await getButton(phone, 'Done').click();

    await getRow(phone, 'History lock', 'switch').click();
    await getRow(phone, 'About Dawnpost').scrollIntoViewIfNeeded();
    await expect(getRow(phone, 'History lock', 'switch')).toBeChecked();
    await captureState(phone, 'settings/history_lock_on', { includeSmallPhone: true });
});

test('settings while locked', async ({ openPhone }) => {
    const phone = await openPhone({ isSetUp: true });
    await phone.jumpToNextGate();
    await getButton(phone, 'Home').click();

    await openSettings(phone);
    await expect(getRow(phone, 'Locked apps')).toBeDisabled();
    await captureState(phone, 'settings/locked', { includeSmallPhone: true });

    await getRow(phone, 'About Dawnpost').scrollIntoViewIfNeeded();
    await captureState(phone, 'settings/locked_end');
});

test('reminders off and refused, without a subscription', async ({ openPhone }) => {
    const phone = await openPhone({ isSetUp: true, isSubscribed: false });
    await openSettings(phone);

    await getRow(phone, 'Reminders', 'switch').click();
    await captureState(phone, 'settings/reminders_off');

    await phone.callFake('notifier', 'setPermission', 'denied');
    await getRow(phone, 'Reminders', 'switch').click();
    await expect(getButton(phone, 'Open phone settings')).toBeVisible();
    await captureState(phone, 'settings/reminders_refused', { includeSmallPhone: true });
});

test('delete confirmation', async ({ openPhone }) => {
    const phone = await openPhone({ isSetUp: true });
    phone.allowConsoleMessage(/Erasing local data failed/);

    await openSettings(phone, 'Delete all my data');
    await captureState(phone, 'settings/delete', { includeSmallPhone: true });

    await phone.setConnected(false);
    await captureState(phone, 'settings/delete_offline', { includeSmallPhone: true });

    await phone.setConnected(true);
    await phone.callFake('secureStore', 'setFailures', { read: true });
    await getButton(phone, 'Delete everything').click();
    await expect(phone.page.getByRole('alert')).toBeVisible();
    await captureState(phone, 'settings/delete_failed', { includeSmallPhone: true });
});

test('settings with large text on a small phone', async ({ openPhone }) => {
    const phone = await openPhone({ isSetUp: true, textScale: 2, viewport: SMALL_VIEWPORT });

    await openSettings(phone);
    await captureState(phone, 'settings/large_text');

    await getRow(phone, 'Manage subscription').scrollIntoViewIfNeeded();
    await captureState(phone, 'settings/large_text_subscription');

    await getRow(phone, 'History lock', 'switch').scrollIntoViewIfNeeded();
    await captureState(phone, 'settings/large_text_data');

    await getRow(phone, 'Delete all my data').click();
    await expect(phone.page.getByRole('dialog')).toBeVisible();
    await captureState(phone, 'settings/large_text_delete');
});
