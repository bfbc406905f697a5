import { screen } from '@testing-library/react-native';

import { billing as releaseBilling } from '../../services/billing';
import { pressButton, runAndSettle } from '../../tests/support/render_app';
import { renderPaywall } from '../../tests/support/setup_steps';
import { createTestPhone } from '../../tests/support/test_phone';

async function renderPaywallWithResult(methodName, result) {
    const phone = createTestPhone();
    phone.billing.setResult(methodName, result);
    await renderPaywall(phone);
    return phone;
}

test('an eligible user sees the price, the trial and the date of the first payment', async () => {
    await renderPaywall(createTestPhone());

    expect(screen.getByText('£24.99 a year')).toBeOnTheScreen();
    expect(screen.getByText('3 days free')).toBeOnTheScreen();
    expect(screen.getByText('Your first payment is on 11 January.')).toBeOnTheScreen();
});

test('a former subscriber is offered no trial', async () => {
    const phone = createTestPhone();
    phone.billing.expireSubscription();

    await renderPaywall(phone);

    expect(screen.queryByText(/days free/)).toBeNull();
    expect(screen.getByText('Your first payment is today.')).toBeOnTheScreen();
});

test('Subscribe is disabled until the price is known', async () => {
    await renderPaywallWithResult('getOffer', 'pending');

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
});

test('"Try again" reloads an offer that failed', async () => {
    const phone = await renderPaywallWithResult('getOffer', 'error');
    phone.billing.setResult('getOffer', 'success');

    await pressButton('Try again');

    expect(screen.getByText('£24.99 a year')).toBeOnTheScreen();
});

test('a build without a store says that subscriptions are unavailable', async () => {
    await renderPaywall({ ...createTestPhone(), billing: releaseBilling });

    expect(screen.getByRole('alert')).toHaveTextContent(/aren’t available in this version/);
});

test('a successful purchase opens Home with the next gate', async () => {
    await renderPaywall(createTestPhone());

    await pressButton('Subscribe');

    expect(screen.getByText(/^Open until/)).toBeOnTheScreen();
});

test('a cancelled purchase stays on the paywall', async () => {
    await renderPaywallWithResult('purchaseSubscription', 'cancelled');

    await pressButton('Subscribe');

    expect(screen.getByText(/^Purchase cancelled/)).toBeOnTheScreen();
});

test('"Try again" repeats a purchase that failed', async () => {
    const phone = await renderPaywallWithResult('purchaseSubscription', 'error');
    await pressButton('Subscribe');
    phone.billing.setResult('purchaseSubscription', 'success');

    await pressButton('Try again');

    expect(screen.getByText(/^Open until/)).toBeOnTheScreen();
});

test('no second store request can start during a purchase', async () => {
    await renderPaywallWithResult('purchaseSubscription', 'pending');

    await pressButton('Subscribe');

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
});

test('restoring an active subscription opens Home with the next gate', async () => {
    const phone = createTestPhone();
    await renderPaywall(phone);
    phone.billing.startSubscription();

    await pressButton('Restore');

    expect(screen.getByText(/^Open until/)).toBeOnTheScreen();
});

test('restoring without a subscription says that there is nothing to restore', async () => {
    await renderPaywall(createTestPhone());

    await pressButton('Restore');

    expect(screen.getByText(/^Nothing to restore/)).toBeOnTheScreen();
});

test.each([
    ['error', /couldn’t look up your purchases/],
    ['cancelled', /^Restore cancelled/],
])('a restore with result %s shows its message', async (result, expectedMessage) => {
    await renderPaywallWithResult('restorePurchases', result);

    await pressButton('Restore');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('a purchase that succeeds after the paywall was closed does not navigate', async () => {
    const phone = createTestPhone();
    const { purchaseSubscription } = phone.billing;
    let resolvePurchase;
    phone.billing.purchaseSubscription = () =>
        new Promise((resolve) => {
            resolvePurchase = resolve;
        });
    await renderPaywall(phone);
    await pressButton('Subscribe');
    await pressButton('Close');
    await pressButton('Settings');

    await runAndSettle(() => resolvePurchase(purchaseSubscription()));

    expect(screen.getByRole('button', { name: 'Manage subscription' })).toBeOnTheScreen();
});

test('Close opens Home without a subscription', async () => {
    await renderPaywall(createTestPhone());

    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'See the subscription' })).toBeOnTheScreen();
});
