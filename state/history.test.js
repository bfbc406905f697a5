import {
    launchAtNightGate,
    restartApp,
    setConnected,
    writeNightNote,
} from '../tests/support/headless_app';
import { advanceTimers } from '../tests/support/timers';

test('the date of a note does not shift with the time zone', async () => {
    const app = await launchAtNightGate();
    await writeNightNote(app, 'warm soup');

    globalThis.setTimeZone('Pacific/Auckland');

    expect((await restartApp(app)).getState().notes[0].date).toBe('2027-01-08');
});

describe('a partition read that fails at launch', () => {
    async function launchWithUnreadablePartition() {
        const app = await launchAtNightGate();
        await setConnected(app, false);
        await writeNightNote(app, 'warm soup', 'shared');
        app.phone.secureStore.setFailures({ read: true });
        return restartApp(app);
    }

    test('is not shown as an empty history', async () => {
        const { getState } = await launchWithUnreadablePartition();

        expect(getState().historyStatus).toBe('failed');
    });

    test('can be retried', async () => {
        const { phone, actions, getState } = await launchWithUnreadablePartition();
        phone.secureStore.setFailures({});

        await actions.loadHistoryPage();

        expect(getState().notes).toHaveLength(1);
    });

    test('does not give an incomplete export', async () => {
        const { actions } = await launchWithUnreadablePartition();

        expect(await actions.exportNotes()).toBe('failed');
    });

    test('does not drop a queued upload', async () => {
        const app = await launchWithUnreadablePartition();
        await setConnected(app, true);

        app.phone.secureStore.setFailures({});
        await advanceTimers(5000);

        expect(app.phone.server.getNotes()).toHaveLength(1);
    });
});
