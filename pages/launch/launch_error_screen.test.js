import { screen } from '@testing-library/react-native';

import { renderAppAt } from '../../tests/support/gate_steps';
import { advanceTime, pressButton } from '../../tests/support/render_app';
import { createSetUpPhone } from '../../tests/support/test_phone';

const OPEN_TIME = '2027-01-08T06:30';
const LOCKED_TIME = '2027-01-08T07:00';

let phone;

beforeEach(async () => {
    phone = await createSetUpPhone();
});

function failStorage() {
    phone.keyValueStore.setFailures({ read: true, write: true });
}

async function renderPlainGate() {
    await renderAppAt(phone, LOCKED_TIME);
    await pressButton('Read a note to unlock');
}

async function finishPlainGate() {
    await advanceTime(20_000);
    await pressButton('Continue');
}

describe('with unreadable storage', () => {
    beforeEach(failStorage);

    test('no plain gate is offered without a shield', async () => {
        await renderAppAt(phone, OPEN_TIME);

        expect(screen.getByRole('button')).toHaveTextContent('Try again');
    });

    test('a retry opens Home once the storage is readable', async () => {
        await renderAppAt(phone, OPEN_TIME);
        phone.keyValueStore.setFailures({});

        await pressButton('Try again');

        expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
    });

    test('a failed retry says what to do next', async () => {
        await renderAppAt(phone, OPEN_TIME);

        await pressButton('Try again');

        expect(screen.getByRole('alert')).toHaveTextContent(/restart your phone/);
    });

    test('the plain gate cannot be passed during the pause', async () => {
        await renderPlainGate();

        await advanceTime(18_000);

        expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
    });

    test('the plain gate opens the apps after the pause', async () => {
        await renderPlainGate();

        await finishPlainGate();

        expect(phone.appBlocker.isAppBlocked()).toBe(false);
    });

    test('a failed shield removal can be repeated without a new pause', async () => {
        await renderPlainGate();
        phone.appBlocker.setMethodFailing('removeShield');

        await finishPlainGate();

        expect(screen.getByRole('alert')).toHaveTextContent(/didn’t open/);
        expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
    });
});

describe('after a render error', () => {
    let consoleErrorSpy;

    beforeEach(() => {
        // React logs every error that a boundary catches.
        consoleErrorSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
        phone.appBlocker.PickerHost = jest.fn(() => {
            throw new Error('Simulated render failure');
        });
    });

    afterEach(() => consoleErrorSpy.mockRestore());

    test('the plain gate opens the apps after the pause', async () => {
        await renderPlainGate();

        await finishPlainGate();

        expect(phone.appBlocker.isAppBlocked()).toBe(false);
    });

    test('a retry opens Home once rendering works', async () => {
        await renderAppAt(phone, OPEN_TIME);
        phone.appBlocker.PickerHost.mockImplementation(() => null);

        await pressButton('Try again');

        expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
    });
});
