import { captureState } from '../support/capture_state';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { SMALL_VIEWPORT } from '../support/phone';

test('Welcome', async ({ openPhone }) => {
    const phone = await openPhone();

    await expect(getButton(phone, 'Set up my gates')).toBeVisible();
    await captureState(phone, 'welcome/default', { includeSmallPhone: true });
});

test('Welcome shows its main button without scrolling on a small phone', async ({ openPhone }) => {
    const phone = await openPhone({ viewport: SMALL_VIEWPORT });

    await expect(getButton(phone, 'Set up my gates')).toBeInViewport({ ratio: 1 });
});
