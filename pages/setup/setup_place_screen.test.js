import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, pressRadio, relaunchApp, runAndSettle } from '../../tests/support/render_app';
import {
    choosePlace,
    getPlaceField,
    renderPlaceStep,
    typePlaceQuery,
} from '../../tests/support/setup_steps';
import { createTestPhone } from '../../tests/support/test_phone';

test('a restart resumes at this step', async () => {
    const phone = createTestPhone();
    await renderPlaceStep(phone);

    await relaunchApp(phone);

    expect(getPlaceField()).toBeOnTheScreen();
});

test.each([
    ['City, Country', 'Someone from Utrecht, Netherlands said:'],
    ['Country only', 'Someone from the Netherlands said:'],
    ['No place', 'Someone said:'],
])('"%s" previews "%s"', async (choice, expectedHeader) => {
    await renderPlaceStep(createTestPhone());
    await choosePlace('Utrecht, Netherlands');

    await pressRadio(choice);

    expect(screen.getByText(expectedHeader)).toBeOnTheScreen();
});

test('choosing a country selects "Country only"', async () => {
    await renderPlaceStep(createTestPhone());

    await choosePlace('Iceland');

    expect(screen.getByRole('radio', { name: 'Country only' })).toBeChecked();
});

test('the search key chooses the only result', async () => {
    await renderPlaceStep(createTestPhone());
    typePlaceQuery('lisboa');

    fireEvent(getPlaceField(), 'submitEditing');

    expect(getPlaceField()).toHaveDisplayValue('Lisbon, Portugal');
});

test('Continue is hidden while a typed place is not chosen', async () => {
    await renderPlaceStep(createTestPhone());

    typePlaceQuery('leeds');

    expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
});

test('a chosen place returns after a lost connection is restored', async () => {
    const phone = createTestPhone();
    await renderPlaceStep(phone);
    await choosePlace('Lisbon, Portugal');

    await runAndSettle(() => phone.network.setConnected(false));
    await runAndSettle(() => phone.network.setConnected(true));

    expect(screen.getByText('Someone from Lisbon, Portugal said:')).toBeOnTheScreen();
});

test('Continue saves the chosen place', async () => {
    const phone = createTestPhone();
    await renderPlaceStep(phone);
    await choosePlace('Lisbon, Portugal');

    await pressButton('Continue');
    await relaunchApp(phone);
    await pressButton('Settings');

    expect(screen.getByRole('button', { name: /^Sign notes from/ })).toHaveTextContent(/Lisbon/);
});

test('a subscriber who reinstalled skips the paywall', async () => {
    const phone = createTestPhone();
    phone.billing.startSubscription();
    await renderPlaceStep(phone);

    await pressButton('Continue');

    expect(screen.getByText(/^Open until/)).toBeOnTheScreen();
});
