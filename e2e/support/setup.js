import { expect } from '@playwright/test';

import { getButton } from './locators';

export function getPlaceField({ page }) {
    return page.getByRole('searchbox', { name: 'Search for a city or country' });
}

/** Each of these functions starts on the Welcome screen of an iOS phone. */
export async function openTimesStep(phone) {
    await getButton(phone, 'Set up my gates').click();
    await getButton(phone, 'Choose apps').click();
    await getButton(phone, 'Pick 6 apps').click();
    await getButton(phone, 'Continue').click();
    await expect(getButton(phone, /^Morning gate/)).toBeVisible();
}

export async function openPlaceStep(phone) {
    await openTimesStep(phone);
    await getButton(phone, 'Continue').click();
    await getButton(phone, 'Turn on reminders').click();
    await expect(getPlaceField(phone)).toBeVisible();
}

/** Ends on the paywall. Without `placeLabel`, notes are signed with no place. */
export async function completeSetup(phone, { placeLabel } = {}) {
    await openPlaceStep(phone);
    if (placeLabel) {
        await getPlaceField(phone).fill(placeLabel);
        await getButton(phone, placeLabel).click();
    }
    await getButton(phone, 'Continue').click();
    await expect(getButton(phone, 'Restore')).toBeVisible();
}
