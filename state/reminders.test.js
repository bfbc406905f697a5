import { launchSetUpApp, reopenFromBackground } from '../tests/support/headless_app';
import { flushPromises } from '../tests/support/timers';

function getReminderTimes({ phone }) {
    return phone.notifier.getReminders().map(({ time }) => time.slice(0, 16));
}

test('reminders follow a pending change of the gate times', async () => {
    const app = await launchSetUpApp();

    await app.actions.saveGateTimes({ morningTime: '08:00', nightTime: '22:00' });
    await flushPromises();

    expect(getReminderTimes(app).slice(0, 3)).toEqual([
        '2027-01-08T07:00',
        '2027-01-08T22:00',
        '2027-01-09T08:00',
    ]);
});

test('reminders end with a cancelled subscription', async () => {
    const app = await launchSetUpApp();
    app.phone.billing.cancelRenewal();

    await reopenFromBackground(app);

    expect(getReminderTimes(app).at(-1)).toBe('2027-01-10T21:30');
});

test('turning reminders off cancels them', async () => {
    const app = await launchSetUpApp();

    await app.actions.setRemindersEnabled(false);

    expect(getReminderTimes(app)).toEqual([]);
});

test('unchanged reminders are not scheduled again', async () => {
    const app = await launchSetUpApp();
    const scheduleReminder = jest.spyOn(app.phone.notifier, 'scheduleReminder');

    await reopenFromBackground(app);

    expect(scheduleReminder).not.toHaveBeenCalled();
});
