import { addCalendarDays } from '../domain/calendar_date';
import { expect, test } from './support/fixtures';
import { createRecordedUser } from './support/recorded_user';

const TEST_TIMEOUT_MS = 30 * 60 * 1000;

// Europe's clocks move forward on 2025-03-30.
const DATES = Array.from({ length: 30 }, (_, index) => addCalendarDays('2025-03-10', index));
const FLAG_DATE = '2025-04-05';
const REJECTION_DATE = '2025-03-12';
const LAPSED_DATES = ['2025-04-01', '2025-04-02'];

const SHARED_BODIES = ['the quiet train ride', 'warm bread', 'a walk by the river'];
const PRIVATE_WORD = 'diagnosis';
const REJECTED_BODY = 'a long call, @jo_k';
const OUTAGE_MESSAGE_PATTERN = /net::ERR_|Failed to fetch/;

/** Every third note is private, on a different night for each user. */
function composeNote(userIndex, dayIndex) {
    if ((userIndex + dayIndex) % 3 === 0) {
        return { body: `my ${PRIVATE_WORD} on day ${dayIndex}`, visibility: 'private' };
    }
    return { body: `${SHARED_BODIES[userIndex]} on day ${dayIndex}`, visibility: 'shared' };
}

/** Returns what happens before the morning gate of each date. */
function createEvents({ server, users, commuter, traveller, lapsingUser }) {
    return {
        '2025-03-14': () => commuter.phone.setConnected(false),
        '2025-03-16': () => commuter.phone.restartApp(),
        '2025-03-17': () => commuter.phone.setConnected(true),
        '2025-03-19': () => {
            users.forEach(({ phone }) => phone.allowConsoleMessage(OUTAGE_MESSAGE_PATTERN));
            return server.stopServer();
        },
        '2025-03-20': () => server.restartServer(),
        '2025-03-21': () => users.forEach(({ phone }) => phone.forbidConsoleMessages()),
        '2025-03-23': () => traveller.changeTimeZone('America/New_York'),
        '2025-03-27': () => traveller.changeTimeZone('Europe/London'),
        '2025-04-01': () => lapsingUser.expireSubscription(),
        '2025-04-03': () => lapsingUser.restoreSubscription(),
    };
}

async function expectServerMatchesRecord(server, user) {
    const expectedNotes = user.writtenNotes
        .filter(({ visibility }) => visibility === 'shared')
        .map(({ text }) =>
            text.endsWith(REJECTED_BODY)
                ? { text: null, status: 'rejected' }
                : { text, status: 'approved' },
        );
    const expectedDeliveries = user.readNotes
        .filter(({ source }) => source === 'server')
        .map(({ text, reaction, isFlagged }) => ({ text, reaction, isFlagged }));
    const notesSql = 'SELECT text, status FROM notes WHERE writer_id = $1 ORDER BY created_at';
    const deliveriesSql = `
        SELECT text, reaction, reports.id IS NOT NULL AS "isFlagged"
        FROM deliveries
        JOIN notes ON notes.id = note_id
        LEFT JOIN reports USING (note_id, reader_id)
        WHERE reader_id = $1
        ORDER BY delivered_at`;

    const values = [user.getWriterId()];
    await expect.poll(() => server.queryRows(notesSql, values)).toEqual(expectedNotes);
    await expect.poll(() => server.queryRows(deliveriesSql, values)).toEqual(expectedDeliveries);
    expect(expectedDeliveries.length).toBeGreaterThanOrEqual(20);
}

async function expectPhoneMatchesRecord({ phone, readNotes, writtenNotes }) {
    const storedNotes = (await phone.readStoredNotes()).reverse();

    expect(storedNotes.filter(({ kind }) => kind === 'read')).toMatchObject(readNotes);
    expect(storedNotes.filter(({ kind }) => kind === 'written')).toMatchObject(writtenNotes);
}

test(
    'a month of use by three users loses, duplicates and leaks nothing',
    { tag: '@slow' },
    async ({ openPhone, server }) => {
        test.setTimeout(TEST_TIMEOUT_MS);
        const time = `${DATES[0]}T05:00:00Z`;
        const commuter = await createRecordedUser(openPhone, { time, timeZone: 'Europe/Lisbon' });
        const traveller = await createRecordedUser(openPhone, { time, timeZone: 'Europe/London' });
        const lapsingUser = await createRecordedUser(openPhone, {
            time,
            timeZone: 'Europe/Berlin',
        });
        const users = [commuter, traveller, lapsingUser];
        const events = createEvents({ server, users, commuter, traveller, lapsingUser });

        async function passBothGates(user, date) {
            if (user === lapsingUser && LAPSED_DATES.includes(date)) {
                await user.expectNoLockAtNextGate();
                await user.expectNoLockAtNextGate();
                return;
            }
            const note =
                user === traveller && date === REJECTION_DATE
                    ? { body: REJECTED_BODY, visibility: 'shared' }
                    : composeNote(users.indexOf(user), DATES.indexOf(date));
            await user.readMorningNote(date, {
                shouldFlag: user === commuter && date === FLAG_DATE,
            });
            await user.writeNightNote(date, note);
        }

        for (const date of DATES) {
            await test.step(date, async () => {
                await events[date]?.();
                await Promise.all(users.map((user) => passBothGates(user, date)));
            });
        }

        await test.step('the server holds each shared note, reaction and report once', async () => {
            await Promise.all(users.map((user) => expectServerMatchesRecord(server, user)));
        });

        await test.step('each phone holds exactly what its user read and wrote', async () => {
            await Promise.all(users.map(expectPhoneMatchesRecord));
        });

        await test.step('the rejected note is marked as rejected on its phone', async () => {
            const storedNotes = await traveller.phone.readStoredNotes();
            const rejectedNotes = storedNotes.filter(({ status }) => status === 'rejected');
            expect(rejectedNotes).toMatchObject([
                { date: REJECTION_DATE, moderationReason: 'handle' },
            ]);
        });

        await test.step('no request carries private text', async () => {
            const requestLog = JSON.stringify(users.flatMap(({ phone }) => phone.requests));
            expect(requestLog).toContain(SHARED_BODIES[0]);
            expect(requestLog).not.toContain(PRIVATE_WORD);
        });
    },
);
