const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { openSync } = require('node:fs');
const { ensureDevDatabase } = require('./local_server/database');
const { readFreePort } = require('./local_server/ports');
const { seedSampleNotes } = require('./local_server/seed_sample_notes');
const {
    assertServerPackagesInstalled,
    migrateDatabase,
    startServerProcess,
} = require('./local_server/server_process');
const { exitWithError } = require('./local_server/setup_error');

const DEV_ADMIN_TOKEN = 'dawnpost-dev-admin-token-not-a-secret';
const DEFAULT_SERVER_PORT = 3000;
const DEFAULT_METRO_PORT = 8081;
const SERVER_LOG_PATH = 'dev/server.log';

function startExpo({ metroPort, serverPort }) {
    const expoArguments = ['start', 'dev', '--scheme', 'dawnpost', '--port', String(metroPort)];
    return spawn(
        process.execPath,
        [require.resolve('expo/bin/cli'), ...expoArguments, ...process.argv.slice(2)],
        {
            // Expo shows its QR code and reads its keys only when it owns the terminal.
            stdio: 'inherit',
            env: {
                // The project uses no Expo account, so the CLI needs no internet access.
                EXPO_OFFLINE: '1',
                // Headless mode skips the download of the desktop debugger.
                EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
                ...process.env,
                EXPO_PUBLIC_DEV_SERVER_PORT: String(serverPort),
            },
        },
    );
}

async function main() {
    assertServerPackagesInstalled();
    const databaseUrl = await ensureDevDatabase();
    const serverPort = await readFreePort('PORT', DEFAULT_SERVER_PORT);
    const metroPort = await readFreePort('METRO_PORT', DEFAULT_METRO_PORT);
    await migrateDatabase(databaseUrl);

    const server = await startServerProcess({
        databaseUrl,
        // Every interface, so that a phone on the same network can connect.
        host: '0.0.0.0',
        port: serverPort,
        adminToken: DEV_ADMIN_TOKEN,
        corsOrigins: [`http://localhost:${metroPort}`, `http://127.0.0.1:${metroPort}`],
        logOutput: openSync(SERVER_LOG_PATH, 'w'),
    });
    try {
        await seedSampleNotes(server.baseUrl);
        console.log(`Server           ${server.baseUrl} (log: ${SERVER_LOG_PATH})`);
        console.log(`Admin token      ${DEV_ADMIN_TOKEN}`);
        console.log(`Browser preview  http://localhost:${metroPort}\n`);

        const expoProcess = startExpo({ metroPort, serverPort });
        for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
            process.on(signal, () => expoProcess.kill());
        }
        const [exitCode] = await Promise.race([once(expoProcess, 'exit'), server.exitPromise]);
        expoProcess.kill();
        process.exitCode = exitCode ?? 0;
    } finally {
        await server.stopServer();
    }
}

main().catch(exitWithError);
