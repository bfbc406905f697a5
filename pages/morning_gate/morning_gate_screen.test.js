import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderAppAt } from '../../tests/support/gate_steps';
import { advanceTime, pressButton, pressRadio, runAndSettle } from '../../tests/support/render_app';
import { getAnnouncements } from '../../tests/support/screen_reader';
import { createSetUpPhone } from '../../tests/support/test_phone';

const GATE_TIME = '2027-01-08T07:00';
const NOTE = { text: "I'm grateful for the quiet train ride", placeLabel: 'Lisbon, Portugal' };

let phone;

beforeEach(async () => {
    jest.clearAllMocks();
    phone = await createSetUpPhone();
    phone.server.addApprovedNote(NOTE);
});

async function renderOpenedGate() {
    await renderAppAt(phone, GATE_TIME);
    await pressButton('Tap to break the seal');
}

function skipPause() {
    return runAndSettle(() => phone.clock.advanceTime(20_000));
}

function stallServer() {
    phone.server.setInterceptor(() => new Promise(() => {}));
}

async function flagShownNote() {
    await pressButton('Flag this note');
    await pressRadio('It’s spam');
    await pressButton('Report and block');
}

test('a sealed envelope offers no Continue, however long the user waits', async () => {
    await renderAppAt(phone, GATE_TIME);

    await skipPause();

    expect(screen.queryByRole('button', { name: 'Continue' })).not.toBeOnTheScreen();
});

test('breaking the seal plays a haptic', async () => {
    await renderOpenedGate();

    expect(phone.haptics.impacts).toEqual(['medium']);
});

test('the end of the pause plays a light haptic', async () => {
    await renderOpenedGate();

    await skipPause();

    expect(phone.haptics.impacts).toEqual(['medium', 'light']);
});

test('screen-reader focus moves to the opened note', async () => {
    await renderOpenedGate();

    expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(
        expect.anything(),
        'focus',
    );
});

test('the pause is announced only at its start and end', async () => {
    await renderOpenedGate();

    await advanceTime(20_000);

    expect(getAnnouncements()).toEqual([
        'Stay with this note for 20 seconds.',
        'You can continue now.',
    ]);
});

test('the pause does not start while the note is loading', async () => {
    stallServer();

    await renderOpenedGate();

    expect(screen.getByText('Your note is on its way…')).toBeOnTheScreen();
    expect(screen.getByText('Continue in 20')).toBeOnTheScreen();
});

test('a bundled note replaces the loading letter after the timeout', async () => {
    stallServer();
    await renderOpenedGate();

    await advanceTime(2000);

    expect(screen.getByText('From the app’s collection')).toBeOnTheScreen();
});

test('only the latest reaction is checked', async () => {
    await renderOpenedGate();

    await pressRadio('Made me smile');
    await pressRadio('Same here');

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/Same here/);
});

test('a flag while offline shows a bundled note at once', async () => {
    await renderOpenedGate();
    await runAndSettle(() => phone.network.setConnected(false));

    await flagShownNote();

    expect(screen.getByText('From the app’s collection')).toBeOnTheScreen();
});

test('a flagged note is hidden while its replacement loads', async () => {
    await renderOpenedGate();
    stallServer();

    await flagShownNote();

    expect(screen.queryByText(/quiet train ride/)).not.toBeOnTheScreen();
});

test('a flag does not shorten the pause', async () => {
    await renderOpenedGate();

    await flagShownNote();

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('a flag does not restart the pause', async () => {
    await renderOpenedGate();
    await skipPause();

    await flagShownNote();

    expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
});

test('finishing a gate after the night time leads to the night gate', async () => {
    await renderOpenedGate();
    await skipPause();
    await runAndSettle(() => phone.clock.setTime('2027-01-08T21:30'));

    await pressButton('Continue');

    expect(screen.getByLabelText('Your note')).toBeOnTheScreen();
});
