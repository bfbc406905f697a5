import { createSampleHistory } from '../../dev/sample_data/sample_history';
import { serialiseBackup } from '../../domain/backup_file';
import { captureState } from '../support/capture_state';
import { expect, test } from '../support/fixtures';
import { getButton, getText } from '../support/locators';
import { SMALL_VIEWPORT } from '../support/phone';
import { getRow, importFile, openSettings } from '../support/settings';

const TIME = '2026-01-09T06:00:00Z';

function createBackupText(dayCount) {
    const now = new Date(TIME);
    return serialiseBackup(createSampleHistory({ dayCount, now }), now);
}

test('export', async ({ openPhone }) => {
    const phone = await openPhone({ isSetUp: true, historyDayCount: 120 });
    await openSettings(phone);
    await getRow(phone, 'History lock', 'switch').click();

    await getRow(phone, 'Export my notes').click();
    await expect(getButton(phone, 'Export')).toBeEnabled();
    await captureState(phone, 'settings/export', { includeSmallPhone: true });

    await phone.advanceTime(0);
    await expect(getButton(phone, 'Unlock notes')).toBeVisible();
    await captureState(phone, 'settings/export_history_locked');
});

test('export without notes', async ({ openPhone }) => {
    const phone = await openPhone({ isSetUp: true });

    await openSettings(phone, 'Export my notes');

    await expect(getText(phone, 'Nothing to export yet')).toBeVisible();
    await captureState(phone, 'settings/export_empty', { includeSmallPhone: true });
});

test('export with an unreadable history', async ({ openPhone }) => {
    const phone = await openPhone({ isSetUp: true, historyDayCount: 200 });
    phone.allowConsoleMessage(/Reading history partitions failed/);
    await openSettings(phone);

    await phone.callFake('keyValueStore', 'setFailures', { read: true });
    await getRow(phone, 'Export my notes').click();

    await expect(getButton(phone, 'Try again')).toBeVisible();
    await captureState(phone, 'settings/export_failed');
});

test('import', async ({ openPhone }) => {
    const phone = await openPhone({ isSetUp: true, time: TIME, historyDayCount: 6 });

    await openSettings(phone, 'Import notes');
    await captureState(phone, 'settings/import', { includeSmallPhone: true });

    await importFile(phone, '{ "shoppingList": [] }');
    await expect(phone.page.getByRole('alert')).toBeVisible();
    await captureState(phone, 'settings/import_failed', { includeSmallPhone: true });

    await importFile(phone, createBackupText(90));
    await expect(getButton(phone, 'Done')).toBeVisible();
    await captureState(phone, 'settings/import_added', { includeSmallPhone: true });
});

test('export with large text on a small phone', async ({ openPhone }) => {
    const phone = await openPhone({
        isSetUp: true,
        historyDayCount: 120,
        textScale: 2,
        viewport: SMALL_VIEWPORT,
    });

    await openSettings(phone, 'Export my notes');

    await expect(getButton(phone, 'Export')).toBeInViewport();
    await captureState(phone, 'settings/large_text_export');
});
