import { waitUntil } from './assertions.js';
import { connectClient } from './temporary_database.js';

/** Returns every row of every table as one JSON string, to compare or search. */
export async function dumpAllRows(testDatabase) {
    const tables = await testDatabase.queryRows(
        "SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY tablename",
    );
    const columns = tables.map(
        ({ tablename }) =>
            `(SELECT json_agg(${tablename} ORDER BY ${tablename}) FROM ${tablename}) AS ${tablename}`,
    );
    return JSON.stringify(await testDatabase.queryRows(`SELECT ${columns.join(', ')}`));
}

/** `age` is a PostgreSQL interval, such as "31 days". */
export async function setNoteAge(testDatabase, noteId, age) {
    await testDatabase.queryRows(
        'UPDATE notes SET created_at = now() - $2::interval WHERE id = $1',
        [noteId, age],
    );
}

export async function setDeliveryTime(testDatabase, noteId, deliveredAt) {
    await testDatabase.queryRows('UPDATE deliveries SET delivered_at = $2 WHERE note_id = $1', [
        noteId,
        deliveredAt,
    ]);
}

/** Runs `statement` in a transaction that stays open, so that requests wait for its locks. */
export async function holdLocks(testContext, testDatabase, statement) {
    const client = await connectClient(testDatabase.url);
    testContext.after(() => client.end());
    await client.query(`BEGIN; ${statement}`);

    async function findBlockedPid() {
        const [blockedBackend] = await testDatabase.queryRows(
            `SELECT pid FROM pg_stat_activity
            WHERE datname = current_database() AND wait_event_type = 'Lock'`,
        );
        return blockedBackend?.pid;
    }

    return {
        /** Returns the process id of the query's backend. */
        waitForBlockedQuery: () => waitUntil(findBlockedPid),
        commitTransaction: () => client.query('COMMIT'),
    };
}
