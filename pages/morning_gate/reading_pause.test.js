import { fireEvent, screen } from '@testing-library/react-native';

import { renderAppAt } from '../../tests/support/gate_steps';
import { advanceTime, pressButton, runAndSettle } from '../../tests/support/render_app';
import { createSetUpPhone } from '../../tests/support/test_phone';
import { OPENING_DURATION_MS } from './opening_timeline';

async function startPause() {
    const phone = await createSetUpPhone();
    await renderAppAt(phone, '2027-01-08T07:00');
    await pressButton('Tap to break the seal');
    return phone;
}

test('the opening of the envelope does not count toward the pause', async () => {
    await renderAppAt(await createSetUpPhone(), '2027-01-08T07:00');

    fireEvent.press(screen.getByRole('button', { name: 'Tap to break the seal' }));
    await advanceTime(OPENING_DURATION_MS);

    expect(screen.getByText('Continue in 20')).toBeOnTheScreen();
});

test('setting the clock forward does not shorten the pause', async () => {
    const phone = await startPause();

    await runAndSettle(() => phone.clock.setTime('2027-01-08T08:00'));

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('time in the background does not count toward the pause', async () => {
    const phone = await startPause();

    await runAndSettle(() => phone.appState.setStatus('background'));
    await advanceTime(30_000);
    await runAndSettle(() => phone.appState.setStatus('active'));

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});
