import { expect } from '@playwright/test';

import { getButton } from './locators';

/** A row's accessible name continues with its value and description, so only its start matches. */
export function getRow({ page }, label, role = 'button') {
    return page.getByRole(role, { name: new RegExp(`^${label}`) });
}

export async function openSettings(phone, rowLabel) {
    await getButton(phone, 'Settings').click();
    if (rowLabel) {
        await getRow(phone, rowLabel).click();
    }
}

/** Starts on Settings and ends on Welcome. */
export async function deleteAllData(phone) {
    await getRow(phone, 'Delete all my data').click();
    await getButton(phone, 'Delete everything').click();
    await expect(getButton(phone, 'Set up my gates')).toBeVisible();
}

/** Starts on the import screen. */
export async function importFile(phone, text) {
    const fileChooserEvent = phone.page.waitForEvent('filechooser');
    await getButton(phone, 'Choose a file').click();
    const fileChooser = await fileChooserEvent;
    await fileChooser.setFiles({
        name: 'dawnpost-notes.json',
        mimeType: 'application/json',
        buffer: Buffer.from(text),
    });
}
