import {
    launchAtNightGate,
    restartApp,
    setConnected,
    writeNightNote,
} from '../tests/support/headless_app';
import { advanceTimers } from '../tests/support/timers';
import { selectReachedCount } from './selectors';

describe('"Reached this week"', () => {
    async function reachOneReaderAndDisconnect() {
        const app = await launchAtNightGate();
        await writeNightNote(app, 'warm soup', 'shared');
        app.phone.server.addReaction('smile');
        await app.actions.refreshFromServer();
        await setConnected(app, false);
        return app;
    }

    test('is cached for an offline launch', async () => {
        const { getState } = await restartApp(await reachOneReaderAndDisconnect());

        expect(selectReachedCount(getState())).toBe(1);
    });

    test('resets on Monday while offline', async () => {
        const { phone, getState } = await reachOneReaderAndDisconnect();

        phone.clock.setTime('2027-01-11T00:00');
        await advanceTimers(1000);

        expect(selectReachedCount(getState())).toBe(0);
    });
});

test('a refresh fails within 15 seconds while a stalled upload is ahead of it', async () => {
    const app = await launchAtNightGate();
    app.phone.server.setInterceptor(() => new Promise(() => {}));
    await writeNightNote(app, 'warm soup', 'shared');
    const onSettled = jest.fn();

    app.actions.refreshFromServer().then(onSettled);
    await advanceTimers(15_000);

    expect(onSettled).toHaveBeenCalledWith(false);
});
