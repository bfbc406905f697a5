const { spawnSync } = require('node:child_process');
const { createTestDatabase } = require('./local_server/database');
const {
    SERVER_DIRECTORY,
    assertServerPackagesInstalled,
} = require('./local_server/server_process');
const { exitWithError } = require('./local_server/setup_error');

/** The server has no default DATABASE_URL, so this gives its tests a database to connect to. */
async function main() {
    assertServerPackagesInstalled();
    const { databaseUrl, dropDatabase } = await createTestDatabase();
    const { status } = spawnSync('npm test', {
        cwd: SERVER_DIRECTORY,
        env: { ...process.env, DATABASE_URL: databaseUrl },
        shell: true,
        stdio: 'inherit',
    });
    await dropDatabase();
    process.exitCode = status ?? 1;
}

main().catch(exitWithError);
