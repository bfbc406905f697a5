import { expect } from '@playwright/test';

import { continuePastPause, expectAppsBlocked, openEnvelope, passNightGate } from './gates';
import { getButton, getRadio, getText } from './locators';

/** Formats an instant as 'YYYY-MM-DD HH:mm' in `timeZone`, which is the Swedish short format. */
function formatLocalTime(isoTime, timeZone) {
    return new Date(isoTime).toLocaleString('sv-SE', {
        timeZone,
        dateStyle: 'short',
        timeStyle: 'short',
    });
}

/**
 * Passes gates on a phone and records what was read and written on screen, as the expected
 * content of that phone and of the server.
 */
export async function createRecordedUser(openPhone, { time, timeZone: homeTimeZone }) {
    const phone = await openPhone({
        isSetUp: true,
        reducedMotion: 'reduce',
        time,
        timeZone: homeTimeZone,
    });
    const letterText = getText(phone, /^I’m grateful for ./);
    const bundledLabel = getText(phone, 'From the app’s collection');
    const readNotes = [];
    const writtenNotes = [];
    let timeZone = homeTimeZone;

    async function readScheduledLockTime() {
        const { lockAt } = await phone.callFake('appBlocker', 'getNativeState');
        return lockAt && formatLocalTime(lockAt, timeZone);
    }

    async function jumpToLock(expectedLocalTime) {
        await expect.poll(readScheduledLockTime).toBe(expectedLocalTime);
        await phone.jumpToNextGate();
        await expectAppsBlocked(phone, true);
    }

    async function recordLetter(date) {
        await expect(letterText).toHaveCount(1);
        const note = {
            date,
            text: (await letterText.textContent()).replace('I’m', "I'm"),
            source: (await bundledLabel.isVisible()) ? 'bundled' : 'server',
            reaction: null,
            isFlagged: false,
        };
        readNotes.push(note);
        return note;
    }

    async function flagLetter() {
        const flaggedText = await letterText.textContent();
        await getButton(phone, 'Flag this note').click();
        await getRadio(phone, 'It’s spam').click();
        await getButton(phone, 'Report and block').click();
        await expect(letterText).not.toHaveText(flaggedText);
    }

    return {
        phone,
        readNotes,
        writtenNotes,

        async readMorningNote(date, { shouldFlag }) {
            await jumpToLock(`${date} 07:00`);
            await openEnvelope(phone);
            let note = await recordLetter(date);
            if (shouldFlag) {
                await flagLetter();
                note.isFlagged = true;
                note = await recordLetter(date);
            }
            await getRadio(phone, 'Same here').click();
            note.reaction = 'same';
            await continuePastPause(phone);
        },

        async writeNightNote(date, { body, visibility }) {
            await jumpToLock(`${date} 21:30`);
            await passNightGate(phone, { body, isShared: visibility === 'shared' });
            writtenNotes.push({ date, text: `I'm grateful for ${body}`, visibility });
        },

        async expectNoLockAtNextGate() {
            await expect.poll(readScheduledLockTime).toBeNull();
            await phone.jumpToNextGate();
            await expect(getText(phone, 'Your subscription has ended')).toBeVisible();
            await expectAppsBlocked(phone, false);
        },

        async changeTimeZone(newTimeZone) {
            timeZone = newTimeZone;
            await phone.setTimeZone(timeZone);
            await phone.advanceTime(0);
        },

        async expireSubscription() {
            await phone.callFake('billing', 'expireSubscription');
            await phone.advanceTime(0);
        },

        /** Restores a subscription that was bought on another phone. */
        async restoreSubscription() {
            await getButton(phone, 'Renew subscription').click();
            await phone.callFake('billing', 'startSubscription');
            await getButton(phone, 'Restore').click();
            await expect(getButton(phone, 'Settings')).toBeVisible();
        },

        /** The writer id that the phone sends to the server. */
        getWriterId: () => phone.requests[0].headers['x-writer-id'],
    };
}
