import { screen } from '@testing-library/react-native';

import { createAppStorage } from '../../storage/app_storage';
import { launchSetUpApp } from '../../tests/support/headless_app';
import { renderHome, renderHomeAfterSharing, searchNotes } from '../../tests/support/home';
import { pressButton, pressRadio, renderApp, runAndSettle } from '../../tests/support/render_app';
import { buildReadNote, buildWrittenNote } from '../../tests/support/sample_notes';
import { leaveAndReturn, pressSwitch } from '../../tests/support/settings';

const LOOKING_BACK_NOTE = buildWrittenNote({ date: '2026-12-08', visibility: 'private' });
const NOTES = [buildReadNote(), LOOKING_BACK_NOTE];
const NOTE_CONTENT_PATTERN = /grateful for|Lisbon/;

async function renderLockedHome() {
    const { phone, actions, stopApp } = await launchSetUpApp();
    await actions.setHistoryLockEnabled(true);
    stopApp();
    await createAppStorage(phone).saveNotes(NOTES);
    await renderApp(phone);
    return phone;
}

async function renderUnlockedHome() {
    const phone = await renderLockedHome();
    await pressButton('Unlock notes');
    return phone;
}

/** Includes the screens that are covered by the top one. */
function queryNoteContent() {
    return screen.queryAllByText(NOTE_CONTENT_PATTERN, { includeHiddenElements: true });
}

function openAppSwitcher(phone) {
    return runAndSettle(() => phone.appState.setStatus('inactive'));
}

test('a locked Home renders nothing of any note', async () => {
    await renderLockedHome();

    expect(queryNoteContent()).toHaveLength(0);
});

test('authentication reveals the list and the looking-back card', async () => {
    await renderUnlockedHome();

    expect(screen.getByText(/quiet train ride/)).toBeOnTheScreen();
    expect(screen.getByText(/warm soup/)).toBeOnTheScreen();
});

test('a cancelled authentication reveals nothing', async () => {
    const phone = await renderLockedHome();
    phone.biometrics.setResult('cancelled');

    await pressButton('Unlock notes');

    expect(queryNoteContent()).toHaveLength(0);
});

test('the background locks a search with its query', async () => {
    const phone = await renderUnlockedHome();
    await searchNotes('train');

    await leaveAndReturn(phone);

    expect(screen.queryByDisplayValue('train')).toBeNull();
    expect(queryNoteContent()).toHaveLength(0);
});

test('unlocking does not reopen a search', async () => {
    const phone = await renderUnlockedHome();
    await searchNotes('train');
    await leaveAndReturn(phone);

    await pressButton('Unlock notes');

    expect(screen.queryByRole('searchbox')).toBeNull();
});

test('the background locks an open Note detail', async () => {
    const phone = await renderUnlockedHome();
    await pressButton(/quiet train ride/);

    await leaveAndReturn(phone);

    expect(queryNoteContent()).toHaveLength(0);
});

test('the app switcher shows no note on Home', async () => {
    const phone = await renderUnlockedHome();

    await openAppSwitcher(phone);

    expect(screen.queryAllByText(NOTE_CONTENT_PATTERN)).toHaveLength(0);
});

test('the app switcher shows no note on Note detail', async () => {
    const phone = await renderUnlockedHome();
    await pressButton(/quiet train ride/);

    await openAppSwitcher(phone);

    expect(screen.queryAllByText(NOTE_CONTENT_PATTERN)).toHaveLength(0);
});

test('the app switcher shows notes while the lock is disabled', async () => {
    const phone = await renderHome({ notes: NOTES });

    await openAppSwitcher(phone);

    expect(screen.getByText(/quiet train ride/)).toBeOnTheScreen();
});

test('a locked Home offers support without the held note’s text', async () => {
    const phone = await renderHomeAfterSharing('nothing, I want to die');
    await pressRadio('Written');
    await pressButton('Settings');
    await pressSwitch('History lock');
    await pressButton('Back');

    await leaveAndReturn(phone);

    expect(screen.getByRole('button', { name: 'Find support' })).toBeOnTheScreen();
    expect(queryNoteContent()).toHaveLength(0);
});
