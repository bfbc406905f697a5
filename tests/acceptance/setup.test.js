import { screen } from '@testing-library/react-native';

import { pressButton, relaunchApp } from '../support/render_app';
import {
    getPlaceField,
    pickGateTime,
    renderPlaceStep,
    renderTimesStep,
} from '../support/setup_steps';
import { createTestPhone } from '../support/test_phone';

async function submitReversedTimes(phone) {
    await renderTimesStep(phone);
    await pickGateTime('Morning gate', '22:00');
    await pickGateTime('Night gate', '21:00');
    await pressButton('Continue');
}

async function renderPlaceStepOffline() {
    const phone = createTestPhone();
    phone.network.setConnected(false);
    await renderPlaceStep(phone);
}

test('check 11: morning 22:00 with night 21:00 is refused with a message', async () => {
    await submitReversedTimes(createTestPhone());

    expect(screen.getByRole('alert')).toHaveTextContent(
        'Your morning gate needs to be at least an hour before your night gate.',
    );
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('check 11: refused times are not saved', async () => {
    const phone = createTestPhone();
    await submitReversedTimes(phone);

    await relaunchApp(phone);

    expect(screen.getByRole('button', { name: /^Morning gate, 0?7:00/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Night gate, 21:30' })).toBeOnTheScreen();
});

test('check 12: offline, "No place" is the only selectable choice', async () => {
    await renderPlaceStepOffline();

    expect(screen.getByRole('radio', { disabled: false })).toHaveTextContent(/No place/);
});

test('check 12: offline, the place search is disabled', async () => {
    await renderPlaceStepOffline();

    expect(getPlaceField()).toBeDisabled();
});
