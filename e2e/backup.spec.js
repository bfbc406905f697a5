import { readFile } from 'node:fs/promises';

import { expect, test } from './support/fixtures';
import { getButton, getText } from './support/locators';
import { deleteAllData, importFile, openSettings } from './support/settings';
import { completeSetup } from './support/setup';

const TEN_YEARS_DAY_COUNT = 3650;

/** Starts on Home and ends on Settings. @returns the text of the file. */
async function exportFile(phone) {
    await openSettings(phone, 'Export my notes');
    const downloadEvent = phone.page.waitForEvent('download');
    await getButton(phone, 'Export').click();
    const download = await downloadEvent;
    await getButton(phone, 'Back').click();
    return readFile(await download.path(), 'utf8');
}

test('export, delete-all and import restore ten years of read and shared notes exactly', async ({
    openPhone,
}) => {
    const phone = await openPhone({
        isSetUp: true,
        isSubscribed: false,
        historyDayCount: TEN_YEARS_DAY_COUNT,
    });
    const expectedNotes = (await phone.readStoredNotes())
        .filter((note) => note.visibility !== 'private')
        .map((note) => ({ ...note, isImported: true }));

    const backupText = await exportFile(phone);
    await deleteAllData(phone);
    // completeSetup answers the reminder offer, which needs a permission that was never requested.
    await phone.callFake('notifier', 'setPermission', 'notDetermined');
    await completeSetup(phone);
    await getButton(phone, 'Close').click();
    await openSettings(phone, 'Import notes');
    await importFile(phone, backupText);

    await expect(getText(phone, '6,083 notes added')).toBeVisible();
    await phone.restartApp();
    expect(await phone.readStoredNotes()).toEqual(expectedNotes);
});
