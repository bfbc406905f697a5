import { readFile } from 'node:fs/promises';

import { createSampleHistory } from '../dev/sample_data/sample_history';
import { expect, test } from './support/fixtures';
import { getButton } from './support/gates';
import { deleteAllData, importFile, openSettings } from './support/settings';
import { completeSetup } from './support/setup';

const NOW = new Date('2026-01-09T12:00');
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
        time: NOW.toISOString(),
        // The expected notes are built in this process, so the phone needs the same time zone.
        timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
        historyDayCount: TEN_YEARS_DAY_COUNT,
    });
    const expectedNotes = createSampleHistory({ dayCount: TEN_YEARS_DAY_COUNT, now: NOW })
        .filter((note) => note.visibility !== 'private')
        .map(({ isImported, ...fileFields }) => fileFields);

    const backupText = await exportFile(phone);
    await deleteAllData(phone);
    await completeSetup(phone);
    await getButton(phone, 'Close').click();
    await expect(
        phone.page.getByText('Your first note arrives at your morning gate'),
    ).toBeVisible();

    await openSettings(phone, 'Import notes');
    await importFile(phone, backupText);
    await expect(phone.page.getByText('6,083 notes added')).toBeVisible();
    await phone.restartApp();

    const restoredNotes = JSON.parse(await exportFile(phone)).notes;
    expect(restoredNotes).toEqual(expectedNotes);
});
