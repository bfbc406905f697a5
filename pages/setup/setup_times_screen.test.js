import { screen } from '@testing-library/react-native';

import { pressButton, pressRadio, relaunchApp } from '../../tests/support/render_app';
import { getPlaceField, pickGateTime, renderTimesStep } from '../../tests/support/setup_steps';
import { createTestPhone } from '../../tests/support/test_phone';

async function continueWithoutReminders() {
    await pressButton('Continue');
    await pressButton('Not now');
}

test('the first-gate caption follows a picked time', async () => {
    await renderTimesStep(createTestPhone({ time: '2027-01-08T12:00' }));

    await pickGateTime('Night gate', '22:15');

    expect(screen.getByText('Your first gate is tonight at 22:15.')).toBeOnTheScreen();
});

test('cancelling the picker keeps the time', async () => {
    await renderTimesStep(createTestPhone());
    await pressButton(/^Night gate/);
    await pressRadio('Hour 23');

    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: 'Night gate, 21:30' })).toBeOnTheScreen();
});

test('a phone with a 12-hour clock shows the day period', async () => {
    const localeSettings = { languageTag: 'en-US', uses24HourClock: false };

    await renderTimesStep(createTestPhone({ localeSettings }));

    expect(screen.getByText(/^9:30\sPM$/)).toBeOnTheScreen();
});

test('submitted times survive a restart', async () => {
    const phone = createTestPhone();
    await renderTimesStep(phone);
    await pickGateTime('Night gate', '22:15');
    await continueWithoutReminders();

    await relaunchApp(phone);
    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Night gate, 22:15' })).toBeOnTheScreen();
});

test('a refused notification permission does not block the setup', async () => {
    const phone = createTestPhone();
    phone.notifier.setPermissionResponse('denied');
    await renderTimesStep(phone);
    await pressButton('Continue');
    await pressButton('Turn on reminders');

    await pressButton('Continue without reminders');

    expect(getPlaceField()).toBeOnTheScreen();
});

test('"Not now" does not request the notification permission', async () => {
    const phone = createTestPhone();
    await renderTimesStep(phone);

    await continueWithoutReminders();

    expect(await phone.notifier.getPermission()).toBe('notDetermined');
});

test('declined reminders are not offered a second time', async () => {
    await renderTimesStep(createTestPhone());
    await continueWithoutReminders();
    await pressButton('Back');

    await pressButton('Continue');

    expect(getPlaceField()).toBeOnTheScreen();
});
