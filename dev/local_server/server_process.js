const { exec, spawn } = require('node:child_process');
const { once } = require('node:events');
const { existsSync } = require('node:fs');
const path = require('node:path');
const { setTimeout: waitForTimeout } = require('node:timers/promises');
const { promisify } = require('node:util');
const { SetupError } = require('./setup_error');

const SERVER_DIRECTORY = path.dirname(require.resolve('../../server/package.json'));
const STARTUP_TIMEOUT_MS = 60_000;
const HEALTH_POLL_INTERVAL_MS = 50;

// A phone whose clock jumps uses many days' allowance within one real day.
const RAISED_LIMITS = {
    REQUESTS_PER_IP_PER_MINUTE: '10000',
    REGISTRATIONS_PER_IP_PER_HOUR: '10000',
    NOTES_PER_WRITER_PER_DAY: '1000',
    DELIVERIES_PER_READER_PER_DAY: '1000',
};

function assertServerPackagesInstalled() {
    if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules', 'express'))) {
        throw new SetupError("The server's packages are missing. Run\n  npm ci --prefix server");
    }
}

async function migrateDatabase(databaseUrl) {
    await promisify(exec)('npm run migrate', {
        cwd: SERVER_DIRECTORY,
        env: { ...process.env, DATABASE_URL: databaseUrl },
    });
}

function isHealthy(baseUrl) {
    return fetch(`${baseUrl}/health`).then(
        (response) => response.ok,
        () => false,
    );
}

/**
 * Starts the real server as a child process and resolves once GET /health succeeds.
 * `logOutput` is the `stdio` value that receives its request log.
 */
async function startServerProcess({ databaseUrl, host, port, adminToken, corsOrigins, logOutput }) {
    const baseUrl = `http://127.0.0.1:${port}`;
    const serverProcess = spawn(process.execPath, ['src/main.js'], {
        cwd: SERVER_DIRECTORY,
        stdio: ['ignore', logOutput, 'inherit'],
        env: {
            ...RAISED_LIMITS,
            ...process.env,
            DATABASE_URL: databaseUrl,
            HOST: host,
            PORT: String(port),
            ADMIN_TOKEN: adminToken,
            CORS_ORIGINS: corsOrigins.join(','),
        },
    });
    const exitPromise = once(serverProcess, 'exit');

    async function stopServer() {
        serverProcess.kill();
        await exitPromise;
    }

    const deadline = Date.now() + STARTUP_TIMEOUT_MS;
    while (!(await isHealthy(baseUrl))) {
        const { exitCode } = serverProcess;
        if (exitCode !== null || Date.now() > deadline) {
            await stopServer();
            throw new Error(`The server did not start on port ${port} (exitCode ${exitCode})`);
        }
        await waitForTimeout(HEALTH_POLL_INTERVAL_MS);
    }
    return { baseUrl, exitPromise, stopServer };
}

module.exports = {
    SERVER_DIRECTORY,
    assertServerPackagesInstalled,
    migrateDatabase,
    startServerProcess,
};
