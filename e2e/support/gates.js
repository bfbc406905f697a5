import { expect } from '@playwright/test';

import { getButton, getRadio } from './locators';

/** Asks the fake app blocker, not Dawnpost, whether the chosen apps are blocked. */
export async function expectAppsBlocked(phone, isBlocked) {
    await expect.poll(() => phone.callFake('appBlocker', 'isAppBlocked')).toBe(isBlocked);
}

/** Resolves once the note has loaded. The pause starts later, when the envelope has opened. */
export async function openEnvelope(phone) {
    await getButton(phone, 'Tap to break the seal').click();
    await expect(getRadio(phone, 'Needed this')).toBeEnabled();
}

export async function finishPause(phone) {
    // A skip has no effect until the pause has started, so it is repeated.
    await expect(async () => {
        await phone.skipPause();
        await expect(getButton(phone, 'Continue')).toBeEnabled({ timeout: 300 });
    }).toPass({ intervals: [0], timeout: 20_000 });
}

export async function continuePastPause(phone) {
    const continueButton = getButton(phone, 'Continue');
    await finishPause(phone);
    await continueButton.click();
    await expectAppsBlocked(phone, false);
    await expect(continueButton).toBeHidden();
}

/** `reaction` is the label of a reaction button. */
export async function passMorningGate(phone, { reaction } = {}) {
    await openEnvelope(phone);
    if (reaction) {
        await getRadio(phone, reaction).click();
    }
    await continuePastPause(phone);
}

/** `body` is the text after the prefix. A phone's first shared note also accepts the rules. */
export async function passNightGate(phone, { body, isShared = false }) {
    const agreeButton = getButton(phone, 'Agree and send');
    const settingsButton = getButton(phone, 'Settings');
    await phone.page.getByRole('textbox', { name: 'Your note' }).fill(body);
    await getRadio(phone, isShared ? 'Share anonymously' : 'Keep private').click();
    await getButton(phone, isShared ? 'Send and unlock' : 'Save and unlock').click();
    await expect(agreeButton.or(settingsButton)).toBeVisible();
    if (await agreeButton.isVisible()) {
        await agreeButton.click();
    }
    await expectAppsBlocked(phone, false);
    await expect(settingsButton).toBeVisible();
}
