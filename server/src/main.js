import { createApp } from './app.js';
import { loadConfig } from './config.js';
import { createDatabase } from './database.js';
import { startHttpServer, stopHttpServer } from './http_server.js';
import { createLogger } from './logger.js';
import { moderateNote } from './moderation/moderate_note.js';
import { loadPlaceLabels } from './place_labels.js';
import { startRecentFlagJob } from './recent_flag_job.js';

// The listeners stay registered, because npm forwards a signal that the process already received.
function waitForShutdownSignal() {
    return new Promise((resolve) => {
        process.on('SIGINT', resolve);
        process.on('SIGTERM', resolve);
    });
}

async function runServer() {
    const config = loadConfig(process.env);
    const placeLabels = await loadPlaceLabels();
    const logger = createLogger();
    const database = createDatabase({ databaseUrl: config.databaseUrl, logger });
    const app = createApp({ config, database, logger, moderateNote, placeLabels });

    const shutdownSignal = waitForShutdownSignal();
    const server = await startHttpServer(app, config);
    const stopRecentFlagJob = startRecentFlagJob({ database, logger });
    logger.info({ host: config.host, port: server.address().port }, 'server listening');

    logger.info({ signal: await shutdownSignal }, 'server stopping');
    await Promise.all([stopHttpServer(server), stopRecentFlagJob()]);
    await database.closePool();
    logger.info('server stopped');
}

try {
    await runServer();
} catch (error) {
    console.error(error.message);
    process.exitCode = 1;
}
