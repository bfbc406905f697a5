import { after, beforeEach } from 'node:test';
import supertest from 'supertest';
import { createApp } from '../../src/app.js';
import { loadConfig } from '../../src/config.js';
import { createDatabase } from '../../src/database.js';
import { startHttpServer, stopHttpServer } from '../../src/http_server.js';
import { createLogger } from '../../src/logger.js';
import { moderateNote } from '../../src/moderation/moderate_note.js';
import { loadPlaceLabels } from '../../src/place_labels.js';
import { createAdminClient, createWriterClient, generateSecret } from './api_clients.js';
import { createTemporaryDatabase } from './temporary_database.js';

// With the production timeouts, a loaded test machine would cause 503 responses.
const TEST_POOL_OPTIONS = {
    connectionTimeoutMillis: 60_000,
    statement_timeout: 60_000,
    query_timeout: 60_000,
    idle_in_transaction_session_timeout: 60_000,
};

const placeLabels = await loadPlaceLabels();

/** Starts the app on a loopback port. An `environment` value of undefined unsets the variable. */
async function startApi(testDatabase, { environment, poolOptions, dependencies } = {}) {
    const config = loadConfig({
        DATABASE_URL: testDatabase.url,
        PORT: '0',
        ADMIN_TOKEN: generateSecret(),
        REQUESTS_PER_IP_PER_MINUTE: '1000000',
        REGISTRATIONS_PER_IP_PER_HOUR: '1000000',
        ...environment,
    });
    const logLines = [];
    const logger = createLogger({ write: (line) => logLines.push(line) });
    const database = createDatabase({
        databaseUrl: config.databaseUrl,
        logger,
        poolOptions: { ...TEST_POOL_OPTIONS, ...poolOptions },
    });
    const app = createApp({
        config,
        database,
        logger,
        moderateNote,
        placeLabels,
        validateResponses: true,
        ...dependencies,
    });
    const server = await startHttpServer(app, config);
    const baseUrl = `http://${config.host}:${server.address().port}`;

    return {
        config,
        database,
        logger,
        logLines,
        anonymousAgent: supertest(baseUrl),
        admin: createAdminClient(baseUrl, config.adminToken),
        createClient: (credentials) => createWriterClient(baseUrl, credentials),
        createClients: (count) => Array.from({ length: count }, () => createWriterClient(baseUrl)),
        async stopApi() {
            await stopHttpServer(server);
            await database.closePool();
        },
    };
}

/**
 * Gives a test file a database of its own, emptied before each test, and an `api` that serves it.
 * `startCustomApi` serves the same database with other options until the calling test ends.
 */
export async function setUpTestFile() {
    const testDatabase = await createTemporaryDatabase('dawnpost_test');
    const api = await startApi(testDatabase);

    beforeEach(async () => {
        await testDatabase.queryRows('DELETE FROM writers');
        api.logLines.length = 0;
    });
    after(async () => {
        await api.stopApi();
        await testDatabase.dropDatabase();
    });

    async function startCustomApi(testContext, options) {
        const customApi = await startApi(testDatabase, options);
        testContext.after(customApi.stopApi);
        return customApi;
    }

    return { api, testDatabase, startCustomApi };
}
