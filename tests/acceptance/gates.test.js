import { screen } from '@testing-library/react-native';

import { renderAppAt, typeNote } from '../support/gate_steps';
import {
    advanceTime,
    pressButton,
    relaunchApp,
    renderApp,
    runAndSettle,
} from '../support/render_app';
import { createSetUpPhone } from '../support/test_phone';

const MORNING = '2027-01-08T07:00';
const NIGHT = '2027-01-08T21:30';
const TIMES = { morningTime: '08:00', nightTime: '21:30' };
const LONGEST_BODY = 'a'.repeat(240 - "I'm grateful for ".length);

async function openLisbonNote() {
    const phone = await createSetUpPhone();
    phone.server.addApprovedNote({
        text: "I'm grateful for the quiet train ride",
        placeLabel: 'Lisbon, Portugal',
    });
    await renderAppAt(phone, MORNING);
    await pressButton('Tap to break the seal');
    return phone;
}

async function openEnvelopeOffline() {
    const phone = await createSetUpPhone();
    phone.network.setConnected(false);
    await renderAppAt(phone, MORNING);
    await pressButton('Tap to break the seal');
    return phone;
}

test.each([
    ['07:59:59', false],
    ['08:00:00', true],
])('check 1: with the app closed, at %s the shield is %s', async (time, isShielded) => {
    const phone = await createSetUpPhone({ times: TIMES });

    phone.clock.setTime(`2027-01-08T${time}`);

    expect(phone.appBlocker.isAppBlocked()).toBe(isShielded);
});

test('check 1: leaving the gate keeps the shield', async () => {
    const phone = await createSetUpPhone({ times: TIMES });
    await renderAppAt(phone, '2027-01-08T08:00');

    await pressButton('Home');

    expect(phone.appBlocker.isAppBlocked()).toBe(true);
});

test('check 1: a relaunch keeps the shield', async () => {
    const phone = await createSetUpPhone({ times: TIMES });
    await renderAppAt(phone, '2027-01-08T08:00');

    await relaunchApp(phone);

    expect(phone.appBlocker.isAppBlocked()).toBe(true);
});

test('check 2: the envelope holds a stranger’s note with its place label', async () => {
    await openLisbonNote();

    expect(screen.getByText('Someone from Lisbon, Portugal said:')).toBeOnTheScreen();
    expect(screen.getByText('I’m grateful for the quiet train ride')).toBeOnTheScreen();
});

test('check 2: Continue is disabled during the 20-second pause', async () => {
    await openLisbonNote();

    await advanceTime(19_000);

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('check 2: Continue opens the apps after the pause', async () => {
    const phone = await openLisbonNote();
    await advanceTime(20_000);

    await pressButton('Continue');

    expect(phone.appBlocker.isAppBlocked()).toBe(false);
});

test('check 3: the prefix stays when the field is emptied', async () => {
    await renderAppAt(await createSetUpPhone(), NIGHT);
    await typeNote('warm soup');

    await typeNote('');

    expect(screen.getByText('I’m grateful for')).toBeOnTheScreen();
});

test('check 3: the 241st character is refused', async () => {
    await renderAppAt(await createSetUpPhone(), NIGHT);
    await typeNote(LONGEST_BODY);

    await typeNote(`${LONGEST_BODY}b`);

    expect(screen.getByLabelText('Your note')).toHaveDisplayValue(LONGEST_BODY);
});

test('check 3: the counter stops at 240/240', async () => {
    await renderAppAt(await createSetUpPhone(), NIGHT);

    await typeNote(`${LONGEST_BODY}b`);

    expect(screen.getByText('240/240')).toBeOnTheScreen();
});

test('check 5: no request carries the text of a private note', async () => {
    const phone = await createSetUpPhone();
    await renderAppAt(phone, NIGHT);
    await typeNote('a secret garden');
    await pressButton('Save and unlock');

    phone.clock.setTime('2027-01-09T07:00');
    await relaunchApp(phone);

    expect(phone.server.requests).toMatchObject([{ method: 'GET', path: '/notes/next' }]);
    expect(JSON.stringify(phone.server.requests)).not.toContain('garden');
});

test('check 8: in airplane mode the envelope holds a bundled note', async () => {
    await openEnvelopeOffline();

    expect(screen.getByText('From the app’s collection')).toBeOnTheScreen();
});

test('check 8: in airplane mode the gate opens the apps', async () => {
    const phone = await openEnvelopeOffline();
    await advanceTime(20_000);

    await pressButton('Continue');

    expect(phone.appBlocker.isAppBlocked()).toBe(false);
});

test('check 10: after the subscription expires, the next gate time applies no shield', async () => {
    const phone = await createSetUpPhone();
    phone.billing.expireSubscription();
    await renderApp(phone);

    await runAndSettle(() => phone.clock.setTime(MORNING));

    expect(phone.appBlocker.isAppBlocked()).toBe(false);
});

test('check 10: after the subscription expires, Home leads to the paywall', async () => {
    const phone = await createSetUpPhone();
    phone.billing.expireSubscription();
    await renderApp(phone);

    await pressButton('Renew subscription');

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
});
