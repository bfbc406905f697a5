import { captureState } from '../support/capture_state';
import { expect, test } from '../support/fixtures';
import { getButton, getText } from '../support/locators';
import { completeSetup } from '../support/setup';

async function capturePaywall(phone, name, expectedText) {
    await expect(getText(phone, expectedText)).toBeVisible();
    await captureState(phone, `paywall/${name}`, { includeSmallPhone: true });
}

test('Paywall with a trial, for each store result', async ({ openPhone }) => {
    const phone = await openPhone();
    await completeSetup(phone);
    await capturePaywall(phone, 'trial', '3 days free');

    await getButton(phone, 'Restore').click();
    await capturePaywall(phone, 'nothing_to_restore', 'Nothing to restore');

    await phone.callFake('billing', 'setResult', 'purchaseSubscription', 'cancelled');
    await getButton(phone, 'Subscribe').click();
    await capturePaywall(phone, 'cancelled', 'Purchase cancelled');

    await phone.callFake('billing', 'setResult', 'purchaseSubscription', 'error');
    await getButton(phone, 'Subscribe').click();
    await capturePaywall(phone, 'purchase_error', 'couldn’t finish your purchase');

    await phone.callFake('billing', 'setResult', 'purchaseSubscription', 'pending');
    await getButton(phone, 'Try again').click();
    await capturePaywall(phone, 'purchasing', /^Subscribe$/);
});

test('Paywall without an offer', async ({ openPhone }) => {
    const phone = await openPhone();
    await phone.callFake('billing', 'setResult', 'getOffer', 'error');
    await completeSetup(phone);
    await capturePaywall(phone, 'offer_error', 'Couldn’t reach the store');

    await phone.callFake('billing', 'setResult', 'getOffer', 'pending');
    await getButton(phone, 'Try again').click();
    await capturePaywall(phone, 'loading', 'Getting the price');
});

test('Paywall without a trial', async ({ openPhone }) => {
    const phone = await openPhone();
    await phone.callFake('billing', 'expireSubscription');
    await completeSetup(phone);
    await capturePaywall(phone, 'no_trial', 'Your first payment is today.');
});
