import { screen } from '@testing-library/react-native';

import { renderAppAt } from '../tests/support/gate_steps';
import { pressButton, renderApp, runAndSettle } from '../tests/support/render_app';
import { createSetUpPhone } from '../tests/support/test_phone';

const MORNING = '2027-01-08T07:00';

function returnFromBackgroundAt(phone, time) {
    return runAndSettle(() => {
        phone.appState.setStatus('background');
        phone.clock.setTime(time);
        phone.appState.setStatus('active');
    });
}

test('returning to the app while locked opens the gate', async () => {
    const phone = await createSetUpPhone();
    await renderApp(phone);

    await returnFromBackgroundAt(phone, MORNING);

    expect(screen.getByRole('button', { name: 'Tap to break the seal' })).toBeOnTheScreen();
});

test('returning to an open envelope does not seal it again', async () => {
    const phone = await createSetUpPhone();
    await renderAppAt(phone, MORNING);
    await pressButton('Tap to break the seal');

    await returnFromBackgroundAt(phone, '2027-01-08T07:30');

    expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
});

test('returning at night replaces a morning gate that was left on screen', async () => {
    const phone = await createSetUpPhone();
    await renderAppAt(phone, MORNING);

    await returnFromBackgroundAt(phone, '2027-01-08T22:00');

    expect(screen.getByLabelText('Your note')).toBeOnTheScreen();
});

test('a notification opens the gate from Home', async () => {
    const phone = await createSetUpPhone();
    await renderAppAt(phone, MORNING);
    await pressButton('Home');

    await runAndSettle(() => phone.notifier.pressNotification());

    expect(screen.getByRole('button', { name: 'Tap to break the seal' })).toBeOnTheScreen();
});

test('the link of the shield opens Home when nothing is locked', async () => {
    const phone = await createSetUpPhone();
    await renderApp(phone);
    await pressButton('Settings');

    await runAndSettle(() => phone.links.receiveLink('dawnpost://gate'));

    expect(screen.getByText(/^Open until/)).toBeOnTheScreen();
});
