import { screen } from '@testing-library/react-native';

import { pressButton, relaunchApp } from '../../../tests/support/render_app';
import { leaveAndReturn, pressSwitch, renderSettings } from '../../../tests/support/settings';

/** Three days of sample history hold 3 read notes, 2 shared notes and 1 private note. */
const WITH_HISTORY = { historyDayCount: 3 };

async function renderWithLockedHistory() {
    const phone = await renderSettings(WITH_HISTORY);
    await pressSwitch('History lock');
    await leaveAndReturn(phone);
    await pressButton('Export my notes');
}

test('the count of omitted private notes is shown', async () => {
    await renderSettings(WITH_HISTORY);

    await pressButton('Export my notes');

    expect(screen.getByText('1 private note is left out')).toBeOnTheScreen();
});

test('opening the screen shares no file', async () => {
    const phone = await renderSettings(WITH_HISTORY);

    await pressButton('Export my notes');

    expect(phone.files.getSharedFile()).toBeNull();
});

test('"Export" shares a file with the read and shared notes', async () => {
    const phone = await renderSettings(WITH_HISTORY);
    await pressButton('Export my notes');

    await pressButton('Export');

    expect(JSON.parse(phone.files.getSharedFile().text).notes).toHaveLength(5);
});

test('a history without a read or shared note offers no export', async () => {
    await renderSettings();

    await pressButton('Export my notes');

    expect(screen.getByText('Nothing to export yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Export' })).toBeNull();
});

test('a failure to share the file is reported', async () => {
    const phone = await renderSettings(WITH_HISTORY);
    jest.spyOn(phone.files, 'shareJsonFile').mockRejectedValue(new Error('Simulated full disk'));
    await pressButton('Export my notes');

    await pressButton('Export');

    expect(screen.getByText(/Couldn’t make the file/)).toBeOnTheScreen();
});

test('"Try again" loads the counts after a failed read', async () => {
    const phone = await renderSettings(WITH_HISTORY);
    const getAllKeys = jest.spyOn(phone.keyValueStore, 'getAllKeys');
    getAllKeys.mockRejectedValue(new Error('Simulated read failure'));
    await relaunchApp(phone);
    await pressButton('Settings');
    await pressButton('Export my notes');
    getAllKeys.mockRestore();

    await pressButton('Try again');

    expect(screen.getByText('3 notes')).toBeOnTheScreen();
});

test('no count is shown while the history is locked', async () => {
    await renderWithLockedHistory();

    expect(screen.getByText('Your notes are locked')).toBeOnTheScreen();
    expect(screen.queryByText(/\d/)).toBeNull();
});

test('unlocking the history shows the counts', async () => {
    await renderWithLockedHistory();

    await pressButton('Unlock notes');

    expect(screen.getByText('3 notes')).toBeOnTheScreen();
});
