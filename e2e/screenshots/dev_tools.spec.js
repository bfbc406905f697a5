import { captureState } from '../support/capture_state';
import { expect, test } from '../support/fixtures';

test('dev panel', async ({ openPhone }) => {
    const phone = await openPhone({ isSetUp: true });

    await phone.page.getByRole('button', { name: 'Dev panel' }).click();

    await expect(phone.page.getByRole('button', { name: 'Jump to the next gate' })).toBeVisible();
    await captureState(phone, 'dev/panel');
});

test('shield over the sample app', async ({ openPhone }) => {
    const phone = await openPhone({ isSetUp: true });

    await phone.jumpToNextGate();
    await phone.openSampleApp();

    await expect(phone.page.getByRole('button', { name: 'Open Dawnpost' })).toBeVisible();
    await captureState(phone, 'dev/shield', { includeSmallPhone: true });
});
