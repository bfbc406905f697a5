import { expect } from '@playwright/test';

import { captureState } from './capture_state';
import { getButton, getText } from './locators';
import { getRow, openSettings } from './settings';

/** Waits for `expectedText`, and captures Home on both phone sizes. */
export async function captureHome(phone, stateName, expectedText) {
    await expect(getText(phone, expectedText).first()).toBeVisible();
    await captureState(phone, `home/${stateName}`, { includeSmallPhone: true });
}

/** Opens the first history card that contains `text`. */
export async function openNote(phone, text) {
    await phone.page.getByRole('button', { name: text }).first().click();
    await expect(getButton(phone, 'Back')).toBeVisible();
}

/** Starts and ends on Home. The lock closes when the app next goes to the background. */
export async function enableHistoryLock(phone) {
    const lockSwitch = getRow(phone, 'History lock', 'switch');
    await openSettings(phone);
    await lockSwitch.click();
    await expect(lockSwitch).toBeChecked();
    await getButton(phone, 'Back').click();
}
