import { screen } from '@testing-library/react-native';

import { pressButton, pressRadio, runAndSettle } from '../../tests/support/render_app';
import { leaveAndReturn, pressSwitch, renderSettings } from '../../tests/support/settings';
import { DARK_COLORS } from '../../theme/palettes';

const getSwitch = (name) => screen.getByRole('switch', { name });

test.each(['Locked apps', 'Delete all my data'])(
    'the "%s" row is disabled with its reason while a gate is locked',
    async (name) => {
        const phone = await renderSettings();

        await runAndSettle(() => phone.clock.setTime('2027-01-08T07:00'));

        expect(screen.getByRole('button', { name, disabled: true })).toHaveTextContent(
            /once you’ve passed your gate/,
        );
    },
);

test('choosing the dark appearance applies the dark palette', async () => {
    await renderSettings();

    await pressButton('Appearance');
    await pressRadio('Dark');
    await pressButton('Done');

    expect(screen.getByText('Morning gate')).toHaveStyle({ color: DARK_COLORS.text });
});

describe('reminders', () => {
    async function renderWithDeniedNotifications() {
        const phone = await renderSettings();
        await leaveAndReturn(phone, () => phone.notifier.setPermission('denied'));
        return phone;
    }

    test('turning the switch off cancels the scheduled reminders', async () => {
        const phone = await renderSettings();

        await pressSwitch('Reminders');

        expect(phone.notifier.getReminders()).toEqual([]);
    });

    test('turning the switch on without permission leads to the system settings', async () => {
        const phone = await renderWithDeniedNotifications();

        await pressSwitch('Reminders');
        await pressButton('Open phone settings');

        expect(phone.links.openedUrls).toEqual(['app-settings:']);
    });

    test('the switch turns on after a permission grant in the system settings', async () => {
        const phone = await renderWithDeniedNotifications();
        expect(getSwitch('Reminders')).not.toBeChecked();

        await leaveAndReturn(phone, () => phone.notifier.setPermission('granted'));

        expect(getSwitch('Reminders')).toBeChecked();
    });
});

describe('history lock', () => {
    test('the switch stays on when authentication is cancelled', async () => {
        const phone = await renderSettings();
        await pressSwitch('History lock');
        phone.biometrics.setResult('cancelled');

        await pressSwitch('History lock');

        expect(getSwitch('History lock')).toBeChecked();
    });

    test('a phone without a screen lock is told to set one', async () => {
        const phone = await renderSettings();
        phone.biometrics.setResult('unavailable');

        await pressSwitch('History lock');

        expect(screen.getByText(/Set a passcode or screen lock/)).toBeOnTheScreen();
    });
});

describe('subscription', () => {
    test('"Manage subscription" opens the store’s management page', async () => {
        const phone = await renderSettings();

        await pressButton('Manage subscription');

        expect(phone.links.openedUrls).toEqual([phone.billing.managementUrl]);
    });

    test('a trial shows the date of the first payment', async () => {
        await renderSettings();

        expect(screen.getByText('Free trial, then billed on 11 January')).toBeOnTheScreen();
    });

    test('a cancelled renewal shows the end date', async () => {
        const phone = await renderSettings();

        await leaveAndReturn(phone, phone.billing.cancelRenewal);

        expect(screen.getByText('Free trial, ends on 11 January')).toBeOnTheScreen();
    });

    test('"Subscribe" opens the paywall', async () => {
        await renderSettings({ isSubscribed: false });

        await pressButton('Subscribe');

        expect(screen.getByRole('button', { name: 'Restore' })).toBeOnTheScreen();
    });

    test('restoring a purchase replaces "Subscribe" with "Manage subscription"', async () => {
        const phone = await renderSettings({ isSubscribed: false });
        phone.billing.startSubscription();

        await pressButton('Restore purchase');

        expect(screen.getByRole('button', { name: 'Manage subscription' })).toBeOnTheScreen();
    });

    test.each([
        ['success', /^Nothing to restore/],
        ['cancelled', /^Restore cancelled/],
        ['error', /couldn’t look up your purchases/],
    ])('a restore with result %s and no subscription shows %s', async (result, message) => {
        const phone = await renderSettings({ isSubscribed: false });
        phone.billing.setResult('restorePurchases', result);

        await pressButton('Restore purchase');

        expect(screen.getByText(message)).toBeOnTheScreen();
    });
});
