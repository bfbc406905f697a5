import { test } from '../support/fixtures';
import { passMorningGate, passNightGate } from '../support/gates';
import { captureHome } from '../support/home';
import { getButton, getText } from '../support/locators';

test('subscription problems', async ({ openPhone }) => {
    const phone = await openPhone({ isSetUp: true, isSubscribed: false });
    await captureHome(phone, 'not_subscribed', 'Ready to begin');

    await phone.callFake('billing', 'startSubscription');
    await phone.advanceTime(0);
    await getText(phone, 'Open until').waitFor();
    await phone.setConnected(false);
    await phone.jumpToTime('2026-01-17T08:00:00Z');
    await passMorningGate(phone);
    await captureHome(phone, 'unverified', 'Connect to keep your gates');

    await phone.setConnected(true);
    await getText(phone, 'Open until').waitFor();
    await phone.callFake('billing', 'expireSubscription');
    await phone.jumpToNextGate();
    await getButton(phone, 'Home').click();
    await captureHome(phone, 'lapsed_while_locked', 'Your subscription has ended');

    await getButton(phone, 'Write tonight’s note').click();
    await passNightGate(phone, { body: 'a hard talk that went well.' });
    await captureHome(phone, 'lapsed', 'Your subscription has ended');
});

test('Screen Time access revoked', async ({ openPhone }) => {
    const phone = await openPhone({ isSetUp: true, historyDayCount: 20 });
    phone.allowConsoleMessage(/Shield operation \w+ failed/);
    await phone.callFake('appBlocker', 'setPermission', 'denied');
    await phone.advanceTime(0);
    await captureHome(phone, 'permission_revoked', 'Screen Time access is off');

    await getButton(phone, 'Turn it back on').click();
    await getButton(phone, 'Cancel').click();
    await captureHome(phone, 'void_selection', 'Choose your apps again');
});

test('Android blocking problems', async ({ openPhone }) => {
    const phone = await openPhone({ isSetUp: true, platform: 'android', historyDayCount: 20 });
    phone.allowConsoleMessage(/Shield operation schedule failed/);
    await phone.callFake('appBlocker', 'setMethodFailing', 'scheduleShield');
    await phone.advanceTime(0);
    await captureHome(phone, 'schedule_failure', 'Your next gate isn’t set');

    await phone.callFake('appBlocker', 'setPermission', 'disconnected');
    await phone.advanceTime(0);
    await captureHome(phone, 'service_disconnected', 'Locking has stopped');
});

test('notices', async ({ openPhone }) => {
    const phone = await openPhone({
        isSetUp: true,
        time: '2026-01-09T21:00:00Z',
        historyDayCount: 20,
    });
    phone.allowConsoleMessage(/is damaged|Write failed/);
    await phone.setConnected(false);
    await phone.jumpToNextGate();
    await passNightGate(phone, { body: 'nothing, I want to die', isShared: true });
    await captureHome(phone, 'upload_waiting', '1 note not sent yet');

    await phone.setConnected(true);
    await captureHome(phone, 'support_offer', 'If things feel heavy');

    await phone.callFake('keyValueStore', 'setItem', 'dawnpost:notes:2025-12', 'damaged');
    await phone.restartApp();
    await getText(phone, 'Some saved data couldn’t be read').waitFor();
    await phone.callFake('keyValueStore', 'setFailures', { write: true });
    await getButton(phone, 'No thanks').click();
    await captureHome(phone, 'storage_problems', 'Your latest changes aren’t saved');
});
