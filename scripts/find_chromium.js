const { existsSync } = require('node:fs');
const path = require('node:path');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

/** Returns the path of the Chromium executable: CHROMIUM_PATH, or the first match on PATH. */
function findChromium() {
    const configuredPath = process.env.CHROMIUM_PATH;
    if (configuredPath) {
        if (!existsSync(configuredPath)) {
            throw new Error(`CHROMIUM_PATH must name an existing file, received ${configuredPath}`);
        }
        return configuredPath;
    }
    const directories = process.env.PATH.split(path.delimiter);
    const executablePath = EXECUTABLE_NAMES.flatMap((name) =>
        directories.map((directory) => path.join(directory, name)),
    ).find(existsSync);
    if (!executablePath) {
        throw new Error(
            'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.',
        );
    }
    return executablePath;
}

module.exports = { findChromium };
