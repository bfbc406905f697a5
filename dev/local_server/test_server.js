const { randomBytes } = require('node:crypto');
const { Client } = require('pg');
const { createTestDatabase } = require('./database');
const { findFreePort } = require('./ports');
const { createSeedClient } = require('./seed_client');
const {
    assertServerPackagesInstalled,
    migrateDatabase,
    startServerProcess,
} = require('./server_process');

/** Starts the real server on a free port with an empty database and a random admin token. */
async function startTestServer({ corsOrigins = [] } = {}) {
    assertServerPackagesInstalled();
    const { databaseUrl, dropDatabase } = await createTestDatabase();
    const adminToken = randomBytes(32).toString('hex');
    const options = {
        databaseUrl,
        adminToken,
        corsOrigins,
        host: '127.0.0.1',
        logOutput: 'ignore',
    };
    let port;
    let server;
    try {
        await migrateDatabase(databaseUrl);
        port = await findFreePort();
        server = await startServerProcess({ ...options, port });
    } catch (error) {
        await dropDatabase();
        throw error;
    }

    return {
        baseUrl: server.baseUrl,
        ...createSeedClient({ baseUrl: server.baseUrl, adminToken }),

        async queryRows(sql, values) {
            const client = new Client({ connectionString: databaseUrl });
            await client.connect();
            try {
                return (await client.query(sql, values)).rows;
            } finally {
                await client.end();
            }
        },

        stopServer: () => server.stopServer(),

        /** Starts the stopped server again, with the same port and database. */
        async restartServer() {
            server = await startServerProcess({ ...options, port });
        },

        async destroyServer() {
            await server.stopServer();
            await dropDatabase();
        },
    };
}

module.exports = { startTestServer };
