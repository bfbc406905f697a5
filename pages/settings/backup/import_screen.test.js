import { screen } from '@testing-library/react-native';

import { createSampleHistory } from '../../../dev/sample_data/sample_history';
import { serialiseBackup } from '../../../domain/backup_file';
import { advanceTime, pressButton } from '../../../tests/support/render_app';
import { renderSettings } from '../../../tests/support/settings';
import { START_TIME } from '../../../tests/support/test_phone';

const NOW = new Date(START_TIME);
/** 6 read notes and 4 shared notes. */
const SIX_DAY_BACKUP = serialiseBackup(createSampleHistory({ dayCount: 6, now: NOW }), NOW);
const LONGER_THAN_A_TOAST_MS = 10_000;

async function importFile(content, phoneOptions) {
    const phone = await renderSettings(phoneOptions);
    phone.files.setPickedFile(content);
    await pressButton('Import notes');
    await pressButton('Choose a file');
}

test('an import reports how many notes of each kind it added', async () => {
    await importFile(SIX_DAY_BACKUP);

    expect(screen.getByText('10 notes added')).toBeOnTheScreen();
    expect(screen.getByText('6 notes')).toBeOnTheScreen();
    expect(screen.getByText('4 notes')).toBeOnTheScreen();
});

test('a file whose notes all exist reports that nothing was added', async () => {
    await importFile(SIX_DAY_BACKUP, { historyDayCount: 6 });

    expect(screen.getByText('Nothing new to add')).toBeOnTheScreen();
});

test('a cancelled picker shows no error', async () => {
    await importFile(null);

    expect(screen.queryByRole('alert')).toBeNull();
    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeEnabled();
});

test('the cause of a failure does not time out', async () => {
    await importFile('{ "shoppingList": [] }');

    await advanceTime(LONGER_THAN_A_TOAST_MS);

    expect(screen.getByRole('alert')).toHaveTextContent(/isn’t a Dawnpost export/);
});

test('"Dismiss" removes the failure message', async () => {
    await importFile(SIX_DAY_BACKUP.slice(0, 200));

    await pressButton('Dismiss');

    expect(screen.queryByRole('alert')).toBeNull();
});

test.each([
    ['a successful', SIX_DAY_BACKUP, '10 notes added'],
    ['a failed', '{ "shoppingList": [] }', /isn’t a Dawnpost export/],
])(
    '%s import is reported on a gate that opened after Android’s picker',
    async (_, content, expectedText) => {
        const phone = await renderSettings();
        const { pickFile } = phone.files;
        phone.files.setPickedFile(content);
        phone.files.pickFile = (options) => {
            phone.appState.setStatus('background');
            phone.clock.setTime('2027-01-08T07:00');
            phone.appState.setStatus('active');
            return pickFile(options);
        };
        await pressButton('Import notes');

        await pressButton('Choose a file');

        expect(screen.getByRole('button', { name: 'Tap to break the seal' })).toBeOnTheScreen();
        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
);
