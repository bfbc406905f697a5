import { screen } from '@testing-library/react-native';

import { pressButton, runAndSettle } from '../../../tests/support/render_app';
import { leaveAndReturn, pressSwitch, renderSettings } from '../../../tests/support/settings';

async function renderDialog() {
    const phone = await renderSettings({ historyDayCount: 1 });
    await pressButton('Delete all my data');
    return phone;
}

test('the dialog says that the subscription is not cancelled', async () => {
    await renderDialog();

    expect(screen.getByText('It doesn’t cancel a subscription.')).toBeOnTheScreen();
});

test('offline, the dialog says that the server’s copies are deleted later', async () => {
    const phone = await renderDialog();

    await runAndSettle(() => phone.network.setConnected(false));

    expect(screen.getByText(/when you next open Dawnpost online/)).toBeOnTheScreen();
});

test('cancelling changes no stored value', async () => {
    const phone = await renderDialog();
    const expectedItems = new Map(phone.keyValueStore.items);

    await pressButton('Cancel');

    expect(phone.keyValueStore.items).toEqual(expectedItems);
});

test('confirming returns to Welcome', async () => {
    await renderDialog();

    await pressButton('Delete everything');

    expect(screen.getByRole('button', { name: 'Set up my gates' })).toBeOnTheScreen();
});

test('a gate that locks while the dialog is open refuses the deletion', async () => {
    const phone = await renderDialog();
    await runAndSettle(() => phone.clock.setTime('2027-01-08T07:00'));

    await pressButton('Delete everything');

    expect(screen.getByRole('alert')).toHaveTextContent(/Your apps have just locked/);
});

test('a cancelled authentication refuses the deletion', async () => {
    const phone = await renderSettings();
    await pressSwitch('History lock');
    await leaveAndReturn(phone, () => phone.biometrics.setResult('cancelled'));
    await pressButton('Delete all my data');

    await pressButton('Delete everything');

    expect(screen.getByRole('alert')).toHaveTextContent(/Your history is locked/);
});

test('a storage failure is shown in the dialog', async () => {
    const phone = await renderDialog();
    phone.keyValueStore.setFailures({ write: true });

    await pressButton('Delete everything');

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t finish deleting/);
});
