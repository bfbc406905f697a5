import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { renderAppAt, typeNote } from '../tests/support/gate_steps';
import { runAndSettle } from '../tests/support/render_app';
import { createSetUpPhone } from '../tests/support/test_phone';
import { flushPromises } from '../tests/support/timers';

let phone;

beforeEach(async () => {
    jest.spyOn(BackHandler, 'addEventListener');
    phone = await createSetUpPhone();
    await renderAppAt(phone, '2027-01-08T21:30');
});

function pressBackButton() {
    const [, handleBackPress] = BackHandler.addEventListener.mock.lastCall;
    return runAndSettle(handleBackPress);
}

test('Back leads from a gate to Home', async () => {
    await pressBackButton();

    expect(screen.getByRole('button', { name: 'Write tonight’s note' })).toBeOnTheScreen();
});

test('Back at a gate keeps the shield', async () => {
    await pressBackButton();

    expect(phone.appBlocker.isAppBlocked()).toBe(true);
});

test('Back during the sealing animation still shows the toast for the note', async () => {
    await typeNote('a warm kitchen');
    fireEvent.press(screen.getByRole('button', { name: 'Save and unlock' }));
    await act(flushPromises);

    await pressBackButton();

    expect(screen.getByText('Kept private')).toBeOnTheScreen();
});
