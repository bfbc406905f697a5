const { execFile } = require('node:child_process');
const path = require('node:path');
const { promisify } = require('node:util');

const REPOSITORY_DIRECTORY = path.dirname(require.resolve('../package.json'));

/** Runs `expo export` without network access. A failure's error carries the CLI's output. */
async function runExpoExport(exportArguments, environment = {}) {
    await promisify(execFile)(
        process.execPath,
        [require.resolve('expo/bin/cli'), 'export', ...exportArguments],
        {
            cwd: REPOSITORY_DIRECTORY,
            env: { ...process.env, EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1', ...environment },
        },
    );
}

module.exports = { runExpoExport };
