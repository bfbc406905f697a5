import { fireEvent, screen } from '@testing-library/react-native';

import { createAppStorage } from '../../storage/app_storage';
import { launchAtNightGate, writeNightNote } from './headless_app';
import { pressButton, pressRadio, renderApp, runAndSettle } from './render_app';
import { createSetUpPhone } from './test_phone';

/** Launches the app on a phone that is set up and stores `notes`. @returns the phone. */
export async function renderHome({ notes = [], ...phoneOptions } = {}) {
    const phone = await createSetUpPhone(phoneOptions);
    await createAppStorage(phone).saveNotes(notes);
    await renderApp(phone);
    return phone;
}

/** Launches the app after a night gate at which `body` was shared. @returns the phone. */
export async function renderHomeAfterSharing(body, { isConnected = true } = {}) {
    const app = await launchAtNightGate();
    app.phone.network.setConnected(isConnected);
    await writeNightNote(app, body, 'shared');
    app.stopApp();
    await renderApp(app.phone);
    return app.phone;
}

export async function openWrittenNote(namePattern) {
    await pressRadio('Written');
    await pressButton(namePattern);
}

export function typeSearchQuery(query) {
    return runAndSettle(() => fireEvent.changeText(screen.getByRole('searchbox'), query));
}

export async function searchNotes(query) {
    await pressButton('Search notes');
    await typeSearchQuery(query);
}

export function toggleCheckbox(name) {
    return runAndSettle(() => fireEvent.press(screen.getByRole('checkbox', { name })));
}
