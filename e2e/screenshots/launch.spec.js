import { captureState } from '../support/capture_state';
import { expect, test } from '../support/fixtures';
import { continuePastPause } from '../support/gates';
import { getButton } from '../support/locators';

const WITH_SMALL_PHONE = { includeSmallPhone: true };

const FAILURES = {
    storage: (phone) => phone.callFake('keyValueStore', 'setFailures', { read: true }),
    render: ({ page }) =>
        page.evaluate(() => {
            const { services } = globalThis.dawnpostSimulator.store.getState();
            services.appBlocker.PickerHost = () => {
                throw new Error('Simulated render failure');
            };
        }),
};

async function launchWithFailure(openPhone, { kind, isShielded }) {
    const phone = await openPhone({ isSetUp: true, shouldLaunch: false });
    phone.allowConsoleMessage(/Simulated/);
    if (isShielded) {
        await phone.jumpToNextGate();
    }
    await FAILURES[kind](phone);
    await phone.launchApp();
    await expect(getButton(phone, 'Try again')).toBeVisible();
    return phone;
}

for (const kind of Object.keys(FAILURES)) {
    test(`${kind} error`, async ({ openPhone }) => {
        const phone = await launchWithFailure(openPhone, { kind, isShielded: false });

        await captureState(phone, `launch/${kind}_error`);
    });

    test(`${kind} error while shielded`, async ({ openPhone }) => {
        const phone = await launchWithFailure(openPhone, { kind, isShielded: true });

        await captureState(phone, `launch/${kind}_error_shielded`, WITH_SMALL_PHONE);
    });
}

test('failed retry', async ({ openPhone }) => {
    const phone = await launchWithFailure(openPhone, { kind: 'storage', isShielded: false });
    await getButton(phone, 'Try again').click();
    await expect(phone.page.getByRole('alert')).toBeVisible();

    await captureState(phone, 'launch/storage_error_retried');
});

test('plain gate', async ({ openPhone }) => {
    const phone = await launchWithFailure(openPhone, { kind: 'storage', isShielded: true });
    await getButton(phone, 'Read a note to unlock').click();
    await captureState(phone, 'launch/plain_gate', WITH_SMALL_PHONE);

    await continuePastPause(phone);
    await captureState(phone, 'launch/plain_gate_passed');
});
