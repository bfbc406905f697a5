import { captureState } from '../support/capture_state';
import { expect, test } from '../support/fixtures';
import { getButton, getText } from '../support/locators';
import { SMALL_VIEWPORT } from '../support/phone';
import { getRow, openSettings } from '../support/settings';

const ROW_LABEL_BY_DOCUMENT_ID = {
    terms: 'Sharing rules and terms',
    privacy: 'Privacy policy',
    credits: 'Credits',
};

test('about and its documents', async ({ openPhone }) => {
    const phone = await openPhone({ isSetUp: true });

    await openSettings(phone, 'About Dawnpost');
    await expect(getText(phone, /^Version /)).toBeVisible();
    await captureState(phone, 'about/about', { includeSmallPhone: true });

    for (const [documentId, rowLabel] of Object.entries(ROW_LABEL_BY_DOCUMENT_ID)) {
        await getRow(phone, rowLabel).click();
        await captureState(phone, `about/${documentId}`, { includeSmallPhone: true });

        await getRow(phone, 'Contact support', 'link').scrollIntoViewIfNeeded();
        await captureState(phone, `about/${documentId}_end`);
        await getButton(phone, 'Back').click();
    }
});

test('about with large text on a small phone', async ({ openPhone }) => {
    const phone = await openPhone({ isSetUp: true, textScale: 2, viewport: SMALL_VIEWPORT });

    await openSettings(phone, 'About Dawnpost');
    await captureState(phone, 'about/large_text');

    await getRow(phone, 'Privacy policy').click();
    await expect(getText(phone, 'No account')).toBeVisible();
    await captureState(phone, 'about/large_text_privacy');

    await getRow(phone, 'Contact support', 'link').scrollIntoViewIfNeeded();
    await captureState(phone, 'about/large_text_privacy_end');
});
