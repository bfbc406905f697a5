const { execFileSync } = require('node:child_process');
const path = require('node:path');

const REPOSITORY_DIRECTORY = path.dirname(require.resolve('../package.json'));

/** Runs `expo export` without network access, and shows only its errors. */
function runExpoExport(exportArguments, environment = {}) {
    execFileSync(
        process.execPath,
        [require.resolve('expo/bin/cli'), 'export', ...exportArguments],
        {
            cwd: REPOSITORY_DIRECTORY,
            env: { ...process.env, EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1', ...environment },
            stdio: ['ignore', 'ignore', 'inherit'],
        },
    );
}

module.exports = { runExpoExport };
