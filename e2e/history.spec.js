import { expect, test } from './support/fixtures';
import { getButton, getText } from './support/locators';

const PHONE_OPTIONS = { isSetUp: true, historyDayCount: 400 };

test('the search field keeps its focus while the results change', async ({ openPhone }) => {
    const phone = await openPhone(PHONE_OPTIONS);
    await getButton(phone, 'Search notes').click();

    await phone.page.keyboard.type('warm zeppelin');

    await expect(getText(phone, 'No notes match')).toBeVisible();
    await expect(phone.page.getByRole('searchbox')).toBeFocused();
});

test('the list keeps its scroll position while a note is open', async ({ openPhone }) => {
    const phone = await openPhone(PHONE_OPTIONS);
    const card = phone.page.getByRole('button', { name: 'Monday' });
    await card.evaluate((element) => element.scrollIntoView());

    await card.click();
    await getButton(phone, 'Back').click();

    await expect(card).toBeInViewport();
    await expect(getText(phone, 'Open until')).not.toBeInViewport();
});
