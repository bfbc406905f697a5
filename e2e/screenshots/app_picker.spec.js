import { captureState } from '../support/capture_state';
import { expect, test } from '../support/fixtures';
import { getButton, getText } from '../support/locators';

async function openDisclosure(phone) {
    await getButton(phone, 'Set up my gates').click();
    await getButton(phone, 'Choose apps').click();
    await expect(getButton(phone, 'I agree')).toBeVisible();
}

test('Android disclosure and app list', async ({ openPhone }) => {
    const phone = await openPhone({ platform: 'android' });
    const searchField = phone.page.getByRole('searchbox', { name: 'Search apps' });

    await openDisclosure(phone);
    await captureState(phone, 'app_picker/disclosure', { includeSmallPhone: true });

    await getButton(phone, 'I agree').click();
    await expect(getButton(phone, 'Choose an app')).toBeDisabled();
    await captureState(phone, 'app_picker/nothing_chosen');

    await getButton(phone, 'Select all in Social').click();
    await phone.page.getByRole('checkbox', { name: 'Reelo' }).click();
    await captureState(phone, 'app_picker/chosen', { includeSmallPhone: true });

    await searchField.fill('in');
    await captureState(phone, 'app_picker/search');

    await searchField.fill('phone');
    await expect(getText(phone, 'No apps found')).toBeVisible();
    await captureState(phone, 'app_picker/no_match');

    await getButton(phone, 'Choose 5 apps').click();
    await expect(getButton(phone, 'Change apps')).toBeVisible();
});

test('Android disclosure and app list at 200% text', async ({ openPhone }) => {
    const phone = await openPhone({ platform: 'android', textScale: 2 });

    await openDisclosure(phone);
    await captureState(phone, 'app_picker/disclosure_large_text', { includeSmallPhone: true });

    await getButton(phone, 'I agree').click();
    await expect(getButton(phone, 'Select all in Social')).toBeVisible();
    await captureState(phone, 'app_picker/list_large_text', { includeSmallPhone: true });
});
