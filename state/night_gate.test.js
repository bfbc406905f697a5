import { inspect } from 'node:util';

import { startAppProcess } from '../tests/support/app_process';
import {
    launchAtNightGate,
    launchHeadlessApp,
    moveClockTo,
    restartApp,
    setConnected,
    writeNightNote,
} from '../tests/support/headless_app';
import { flushPromises } from '../tests/support/timers';
import { selectIsLocked } from './selectors';

const CYCLE_ID = '2027-01-08-night';
/** More steps than a submission and its upload have. */
const CRASH_STEP_INDEXES = Array.from({ length: 14 }, (_, index) => index);

function failWritesOfKey({ phone }, failingKey) {
    const { multiSet } = phone.keyValueStore;
    return jest.spyOn(phone.keyValueStore, 'multiSet').mockImplementation(async (entries) => {
        if (entries.some(([key]) => key === failingKey)) {
            throw new Error(`Simulated write failure for key ${failingKey}`);
        }
        await multiSet(entries);
    });
}

test('a submission clears the draft', async () => {
    const app = await launchAtNightGate();

    await writeNightNote(app, 'warm soup');

    expect((await restartApp(app)).getState().draft).toEqual({ body: '', submission: null });
});

test('an autocorrection that arrives during a submission does not stay as a draft', async () => {
    const { actions, getState } = await launchAtNightGate();
    await actions.editDraft('warm suop');

    await Promise.all([actions.submitNightNote(CYCLE_ID), actions.editDraft('warm soup')]);

    expect(getState().draft.body).toBe('');
});

test('the chosen visibility survives a restart', async () => {
    const app = await launchAtNightGate();

    await writeNightNote(app, 'warm soup', 'shared');

    expect((await restartApp(app)).getState().profile.visibility).toBe('shared');
});

test('a draft that is too short keeps the shield', async () => {
    const app = await launchAtNightGate();

    await writeNightNote(app, 'tea');

    expect(app.phone.appBlocker.isAppBlocked()).toBe(true);
});

test('a double tap submits once', async () => {
    const { actions, getState } = await launchAtNightGate();
    await actions.editDraft('warm soup');

    await Promise.all([actions.submitNightNote(CYCLE_ID), actions.submitNightNote(CYCLE_ID)]);

    expect(getState().notes).toHaveLength(1);
});

test('a note written after midnight belongs to the previous date', async () => {
    const app = await launchAtNightGate();
    await moveClockTo(app, '2027-01-09T02:00');

    expect((await writeNightNote(app, 'warm soup')).date).toBe('2027-01-08');
});

describe('a submission after the morning time', () => {
    async function submitAfterMorningTime() {
        const { phone, actions, getState } = await launchAtNightGate();
        await actions.editDraft('warm soup');
        phone.clock.setTime('2027-01-09T07:01');
        await actions.submitNightNote(CYCLE_ID);
        return getState();
    }

    test('saves its note', async () => {
        expect((await submitAfterMorningTime()).notes).toMatchObject([{ date: '2027-01-08' }]);
    });

    test('leaves the morning gate locked', async () => {
        expect((await submitAfterMorningTime()).gate.lockedCycle.id).toBe('2027-01-09-morning');
    });
});

test('a rejected note does not lock again', async () => {
    const app = await launchAtNightGate();
    await writeNightNote(app, 'the call from @someone', 'shared');

    await restartApp(app);

    expect(app.phone.appBlocker.isAppBlocked()).toBe(false);
});

test('a note that is already rejected is not announced as sent', async () => {
    const app = await launchAtNightGate();
    const note = await writeNightNote(app, 'the call from @someone', 'shared');

    app.actions.announceSubmittedNote(note.id);

    expect(app.getState().toast.message).toBe('Saved, but not shared');
});

test('a failing secure store does not prevent the unlock', async () => {
    const app = await launchAtNightGate();
    app.phone.secureStore.setFailures({ read: true, write: true });

    await writeNightNote(app, 'warm soup');

    expect(app.phone.appBlocker.isAppBlocked()).toBe(false);
});

test('a note that could not be written is saved by a retry', async () => {
    const app = await launchAtNightGate();
    app.phone.keyValueStore.setFailures({ write: true });
    await writeNightNote(app, 'warm soup');

    app.phone.keyValueStore.setFailures({});
    await app.actions.retryUnsavedChanges();

    expect((await restartApp(app)).getState().notes).toMatchObject([
        { text: "I'm grateful for warm soup" },
    ]);
});

test('a failed write logs no note text', async () => {
    const app = await launchAtNightGate();
    app.phone.keyValueStore.setFailures({ write: true });

    await writeNightNote(app, 'warm soup');

    expect(inspect(app.phone.logger.entries)).not.toContain('warm soup');
});

test('a shared note whose outbox entry could not be written is sent after a restart', async () => {
    const app = await launchAtNightGate();
    const failure = failWritesOfKey(app, 'dawnpost:outbox');
    await setConnected(app, false);
    await writeNightNote(app, 'warm soup', 'shared');
    failure.mockRestore();

    await setConnected(await restartApp(app), true);

    expect(app.phone.server.getNotes()).toHaveLength(1);
});

test.each(CRASH_STEP_INDEXES)(
    'a crash at step %d of sharing leaves exactly one note on the phone and the server',
    async (stepIndex) => {
        const { phone, actions, stopApp } = await launchAtNightGate();
        await actions.setVisibility('shared');
        await actions.editDraft('warm soup');
        stopApp();
        const appProcess = startAppProcess(phone);
        await appProcess.runTask(({ launchApp }) => launchApp());

        await appProcess.runTask(({ submitNightNote }) => submitNightNote(CYCLE_ID), {
            kind: 'crash',
            stepIndex,
        });
        const app = await launchHeadlessApp(phone);
        if (selectIsLocked(app.getState())) {
            await app.actions.submitNightNote(CYCLE_ID);
            await flushPromises();
        }

        const expectedNotes = [{ text: "I'm grateful for warm soup" }];
        expect(app.getState().notes).toMatchObject(expectedNotes);
        expect(phone.server.getNotes()).toMatchObject(expectedNotes);
    },
);
