import { captureState } from '../support/capture_state';
import { expect, test } from '../support/fixtures';
import { passNightGate } from '../support/gates';
import { captureHome, enableHistoryLock } from '../support/home';
import { getButton, getRadio, getText } from '../support/locators';
import { SMALL_VIEWPORT } from '../support/phone';

const DAYTIME = '2026-01-09T09:41:00Z';
const LOOKING_BACK_DAYTIME = '2026-01-10T09:41:00Z';

test('a day and a night', async ({ openPhone, server }) => {
    const phone = await openPhone({ isSetUp: true, time: DAYTIME, historyDayCount: 20 });
    await captureHome(phone, 'open_by_day', 'Open until 21:30');

    await phone.jumpToNextGate();
    await getButton(phone, 'Home').click();
    await captureHome(phone, 'locked_at_night', 'Tonight’s question is waiting');

    await getButton(phone, 'Write tonight’s note').click();
    await passNightGate(phone, { body: 'soup, and a second bowl of it.', isShared: true });
    await server.addReaction('smile');
    await server.addReaction('same');
    await phone.advanceTime(0);
    await getRadio(phone, 'Written').click();
    await captureHome(phone, 'open_by_night', 'Reached this week: 2');
});

test('empty lists', async ({ openPhone }) => {
    const phone = await openPhone({ isSetUp: true });
    await phone.jumpToNextGate();
    await getButton(phone, 'Home').click();
    await captureHome(phone, 'locked_in_the_morning', 'Your first note arrives');

    await getRadio(phone, 'Written').click();
    await captureHome(phone, 'nothing_written', 'You’ll write your first note');

    await phone.page.getByRole('checkbox', { name: 'Favourites only' }).click();
    await captureHome(phone, 'no_favourites', 'No favourites here yet');
});

test('a long history', async ({ openPhone }) => {
    const phone = await openPhone({
        isSetUp: true,
        time: LOOKING_BACK_DAYTIME,
        historyDayCount: 400,
    });
    const { page } = phone;
    await captureHome(phone, 'looking_back', 'A year ago you wrote');

    await getRadio(phone, 'Read').hover();
    await expect(async () => {
        await page.mouse.wheel(0, 1200);
        await expect(getText(phone, 'October 2025').first()).toBeVisible({ timeout: 500 });
    }).toPass({ intervals: [0] });
    await captureState(phone, 'home/long_history', { includeSmallPhone: true });

    await getButton(phone, 'Search notes').click();
    await page.keyboard.type('warm');
    await expect(page.getByRole('searchbox')).toHaveValue('warm');
    await expect(page.getByRole('searchbox')).toBeFocused();
    await captureHome(phone, 'search_results', 'warmed the blanket');

    await page.keyboard.type(' zeppelin');
    await captureHome(phone, 'search_without_results', 'No notes match');

    await getButton(phone, 'Close search').click();
    await page.getByRole('checkbox', { name: 'Favourites only' }).click();
    await getRadio(phone, 'Read').evaluate((element) => element.scrollIntoView());
    await captureState(phone, 'home/favourites', { includeSmallPhone: true });
});

test('history that fails to load, and locked history', async ({ openPhone }) => {
    const phone = await openPhone({ isSetUp: true, time: DAYTIME, historyDayCount: 120 });
    phone.allowConsoleMessage(/Reading history partitions failed/);
    await expect(getText(phone, 'Yesterday')).toBeVisible();
    await phone.callFake('keyValueStore', 'setFailures', { read: true });
    await getButton(phone, 'Search notes').click();
    await phone.page.getByRole('searchbox').fill('sandwich');
    await captureHome(phone, 'history_failed', 'Older notes didn’t load');

    await phone.callFake('keyValueStore', 'setFailures', {});
    await getButton(phone, 'Close search').click();
    await enableHistoryLock(phone);
    await phone.advanceTime(0);
    await captureHome(phone, 'history_locked', 'Your notes are locked');
});

test('history that is still loading', async ({ openPhone }) => {
    const phone = await openPhone({ isSetUp: true, time: DAYTIME, shouldLaunch: false });
    await phone.page.evaluate(() => {
        const { keyValueStore } = globalThis.dawnpostSimulator.store.getState().fakes;
        keyValueStore.getAllKeys = () => new Promise(() => {});
    });
    await phone.launchApp();
    await expect(phone.page.getByLabel('Loading notes')).toBeVisible();
    await captureState(phone, 'home/history_loading', { includeSmallPhone: true });
});

test('text at 200%', async ({ openPhone }) => {
    const phone = await openPhone({
        isSetUp: true,
        historyDayCount: 20,
        viewport: SMALL_VIEWPORT,
        textScale: 2,
    });
    await phone.jumpToNextGate();
    await getButton(phone, 'Home').click();
    await expect(getButton(phone, 'Open your envelope')).toBeInViewport();
    await captureState(phone, 'home/large_text');

    await getRadio(phone, 'Read').evaluate((element) => element.scrollIntoView());
    await captureState(phone, 'home/large_text_history');
});
