import { screen } from '@testing-library/react-native';

import { launchAtNightGate, writeNightNote } from '../../tests/support/headless_app';
import { renderHome } from '../../tests/support/home';
import { pressButton, renderApp, runAndSettle } from '../../tests/support/render_app';
import { leaveAndReturn } from '../../tests/support/settings';

const MORNING_GATE_TIME = '2027-01-08T07:00';

function setPhoneTime(phone, time) {
    return runAndSettle(() => phone.clock.setTime(time));
}

function setPermission(phone, permission) {
    return leaveAndReturn(phone, () => phone.appBlocker.setPermission(permission));
}

describe('while open', () => {
    test('the card names the next gate’s time in the phone’s clock format', async () => {
        await renderHome({
            time: '2027-01-08T09:41',
            localeSettings: { languageTag: 'en-US', uses24HourClock: false },
        });

        expect(screen.getByText('Open until 9:30 PM')).toBeOnTheScreen();
    });

    test('the countdown follows the clock', async () => {
        const phone = await renderHome({ time: '2027-01-08T09:00' });

        await setPhoneTime(phone, '2027-01-08T09:41');

        expect(screen.getByText('Night gate in 11 h 49 min')).toBeOnTheScreen();
    });
});

describe('while locked', () => {
    test('the night card leads to the night gate', async () => {
        const phone = await renderHome({ time: '2027-01-08T21:00' });
        await setPhoneTime(phone, '2027-01-08T21:30');

        await pressButton('Write tonight’s note');

        expect(screen.getByLabelText('Your note')).toBeOnTheScreen();
    });

    test.each([
        ['Your subscription has ended', ({ billing }) => billing.expireSubscription()],
        ['Screen Time access is off', ({ appBlocker }) => appBlocker.setPermission('denied')],
        [
            'Your next gate isn’t set',
            ({ appBlocker }) => appBlocker.setMethodFailing('scheduleShield'),
        ],
    ])('the card leads to the morning gate beside "%s"', async (problemTitle, causeProblem) => {
        const phone = await renderHome();
        await setPhoneTime(phone, MORNING_GATE_TIME);
        await leaveAndReturn(phone, () => causeProblem(phone));
        await pressButton('Home');
        expect(screen.getByText(problemTitle)).toBeOnTheScreen();

        await pressButton('Open your envelope');

        expect(screen.getByRole('button', { name: 'Tap to break the seal' })).toBeOnTheScreen();
    });

    test('a void selection waits for the gate instead of opening the picker', async () => {
        const phone = await renderHome();
        await setPermission(phone, 'denied');
        await setPhoneTime(phone, MORNING_GATE_TIME);

        await pressButton('Turn it back on');

        expect(screen.getByText(/Pass this gate first/)).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: 'Choose apps' })).toBeNull();
    });

    test('a gate that locks during a search brings the card back', async () => {
        const phone = await renderHome();
        await pressButton('Search notes');

        await setPhoneTime(phone, MORNING_GATE_TIME);

        expect(screen.getByRole('button', { name: 'Open your envelope' })).toBeOnTheScreen();
    });
});

describe('subscription problems', () => {
    /** The store has been unreachable for longer than the entitlement cache lasts. */
    async function renderUnverifiedHome() {
        const app = await launchAtNightGate();
        app.phone.billing.setResult('getEntitlement', 'error');
        app.phone.clock.setTime('2027-01-16T21:30');
        await app.actions.reconcileShield();
        await writeNightNote(app, 'warm soup');
        app.stopApp();
        await renderApp(app.phone);
        return app.phone;
    }

    test('a user who never subscribed can open the paywall', async () => {
        await renderHome({ isSubscribed: false });

        await pressButton('See the subscription');

        expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
    });

    test('a subscription that will expire before the next gate is ending, not ended', async () => {
        const phone = await renderHome();

        // It expires at 06:30, and the user returns at 06:10.
        await leaveAndReturn(phone, () => {
            phone.clock.setTime('2027-01-08T06:30');
            phone.billing.expireSubscription();
            phone.clock.setTime('2027-01-08T06:10');
        });

        expect(screen.getByText('Your subscription is ending')).toBeOnTheScreen();
    });

    test('checking an unverified subscription again restores the gates', async () => {
        const phone = await renderUnverifiedHome();
        phone.billing.setResult('getEntitlement', 'success');

        await pressButton('Check again');

        expect(screen.getByText(/^Morning gate in/)).toBeOnTheScreen();
    });

    test('a check that fails again says so', async () => {
        await renderUnverifiedHome();

        await pressButton('Check again');

        expect(screen.getByText(/We still can’t reach the store/)).toBeOnTheScreen();
    });
});

describe('permission problems', () => {
    test.each([
        ['screenTime', 'notDetermined', 'Screen Time access is off'],
        ['accessibility', 'denied', 'Accessibility access is off'],
        ['accessibility', 'disconnected', 'Locking has stopped'],
    ])('%s permission %s reads "%s"', async (permissionKind, permission, expectedTitle) => {
        const phone = await renderHome({ permissionKind });

        await setPermission(phone, permission);

        expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    });

    test('turning Screen Time back on makes the next gate block the apps', async () => {
        const phone = await renderHome();
        await setPermission(phone, 'denied');

        await pressButton('Turn it back on');
        await setPhoneTime(phone, MORNING_GATE_TIME);

        expect(phone.appBlocker.isAppBlocked()).toBe(true);
    });

    test('turning accessibility back on goes through the disclosure', async () => {
        const phone = await renderHome({ permissionKind: 'accessibility' });
        await setPermission(phone, 'denied');

        await pressButton('Turn it back on');
        await pressButton('I agree');

        expect(screen.getByText(/^Open until/)).toBeOnTheScreen();
    });

    test('a refused replacement for a void selection shows the reason', async () => {
        const phone = await renderHome();
        await setPermission(phone, 'denied');
        phone.appBlocker.setPickerResult({ result: 'empty' });

        await pressButton('Turn it back on');

        expect(screen.getByText('Choose at least one app to lock.')).toBeOnTheScreen();
    });
});

describe('shield failures', () => {
    test('a retry removes a shield that a passed gate left active', async () => {
        const app = await launchAtNightGate();
        const { appBlocker } = app.phone;
        appBlocker.setMethodFailing('removeShield');
        await writeNightNote(app, 'warm soup');
        app.stopApp();
        await renderApp(app.phone);
        appBlocker.setMethodFailing('removeShield', false);

        await pressButton('Try again');

        expect(appBlocker.isAppBlocked()).toBe(false);
    });
});
