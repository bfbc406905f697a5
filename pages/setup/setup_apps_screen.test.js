import { screen } from '@testing-library/react-native';

import { pressButton, relaunchApp } from '../../tests/support/render_app';
import { renderAppsStep } from '../../tests/support/setup_steps';
import { createTestPhone } from '../../tests/support/test_phone';

function queryContinueButton() {
    return screen.queryByRole('button', { name: 'Continue' });
}

async function chooseApps(phone) {
    await renderAppsStep(phone);
    await pressButton('Choose apps');
}

test('granting the permission leads straight to the picker', async () => {
    await chooseApps(createTestPhone());

    expect(screen.getByText('6 apps chosen')).toBeOnTheScreen();
});

test.each([
    ['denied', 'Screen Time access is off'],
    ['restricted', 'Screen Time is restricted'],
    ['unsupported', 'This phone can’t lock apps'],
])('permission %s stops the setup with an explanation', async (permission, title) => {
    const phone = createTestPhone();
    phone.appBlocker.setPermissionResponse(permission);

    await chooseApps(phone);

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(queryContinueButton()).toBeNull();
});

test('"Try again" repeats a denied request', async () => {
    const phone = createTestPhone();
    phone.appBlocker.setPermissionResponse('denied');
    await chooseApps(phone);
    phone.appBlocker.setPermissionResponse('granted');

    await pressButton('Try again');

    expect(queryContinueButton()).toBeEnabled();
});

test.each([
    ['cancelled', /Nothing was chosen/],
    ['empty', /at least one app/],
    ['tooMany', /up to 50 apps/],
])('picker result %s stops the setup with an explanation', async (result, message) => {
    const phone = createTestPhone();
    phone.appBlocker.setPickerResult({ result });

    await chooseApps(phone);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(queryContinueButton()).toBeNull();
});

test('a picker that fails to open shows an error', async () => {
    const phone = createTestPhone();
    phone.appBlocker.setMethodFailing('pickApps');

    await chooseApps(phone);

    expect(screen.getByRole('alert')).toHaveTextContent(/didn’t open/);
});

test('a refused change keeps the earlier selection', async () => {
    const phone = createTestPhone();
    await chooseApps(phone);
    phone.appBlocker.setPickerResult({ result: 'tooMany' });

    await pressButton('Change apps');

    expect(screen.getByText('6 apps chosen')).toBeOnTheScreen();
});

test('a permission revoked after the choice stops the setup', async () => {
    const phone = createTestPhone();
    await chooseApps(phone);

    phone.appBlocker.setPermission('denied');
    await relaunchApp(phone);

    expect(screen.getByText('Screen Time access is off')).toBeOnTheScreen();
    expect(queryContinueButton()).toBeNull();
});

describe('on Android', () => {
    test('declining the disclosure requests no permission', async () => {
        const phone = createTestPhone({ permissionKind: 'accessibility' });
        await chooseApps(phone);

        await pressButton('No thanks');

        expect(phone.appBlocker.getNativeState().permission).toBe('notDetermined');
    });

    test('accepting the disclosure leads to the permission and the picker', async () => {
        await chooseApps(createTestPhone({ permissionKind: 'accessibility' }));

        await pressButton('I agree');

        expect(screen.getByText('6 apps chosen')).toBeOnTheScreen();
    });
});
