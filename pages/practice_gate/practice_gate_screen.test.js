import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../../tests/support/render_app';
import { createTestPhone } from '../../tests/support/test_phone';

let phone;

beforeEach(async () => {
    phone = createTestPhone();
    await renderApp(phone);
});

async function openSampleNote() {
    await pressButton('Open a sample note');
    await pressButton('Tap to break the seal');
}

function getSideEffects() {
    return {
        storedItems: [...phone.keyValueStore.items],
        blockerCallCount: phone.appBlocker.calls.length,
        requestCount: phone.server.requests.length,
    };
}

test('the sample note is labelled as bundled', async () => {
    await openSampleNote();

    expect(screen.getByText('From the app’s collection')).toBeOnTheScreen();
});

test('the practice gate touches no storage, shield or server', async () => {
    const expectedSideEffects = getSideEffects();

    await openSampleNote();

    expect(getSideEffects()).toEqual(expectedSideEffects);
});

test('Done returns to Welcome', async () => {
    await openSampleNote();

    await pressButton('Done');

    expect(screen.getByRole('button', { name: 'Set up my gates' })).toBeOnTheScreen();
});
