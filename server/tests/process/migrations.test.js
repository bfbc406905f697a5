import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTemporaryDatabase, runMigrations } from '../support/temporary_database.js';

test('migrating down removes every table and function that migrating up created', async (context) => {
    const testDatabase = await createTemporaryDatabase('dawnpost_test');
    context.after(testDatabase.dropDatabase);

    await runMigrations(testDatabase.url, 'down');

    const remainingObjects = await testDatabase.queryRows(
        `SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'
        UNION SELECT proname FROM pg_proc WHERE pronamespace = 'public'::regnamespace`,
    );
    assert.deepEqual(remainingObjects, [{ name: 'pgmigrations' }]);
});
