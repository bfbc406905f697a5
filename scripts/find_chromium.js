const { existsSync } = require('node:fs');
const path = require('node:path');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

/** Returns the path of the Chromium executable: CHROMIUM_PATH, or the first match on PATH. */
function findChromium() {
    const { CHROMIUM_PATH, PATH = '' } = process.env;
    if (CHROMIUM_PATH) {
        if (!existsSync(CHROMIUM_PATH)) {
            throw new Error(`CHROMIUM_PATH must name an existing file, received ${CHROMIUM_PATH}`);
        }
        return CHROMIUM_PATH;
    }
    const executablePath = EXECUTABLE_NAMES.flatMap((name) =>
        PATH.split(path.delimiter).map((directory) => path.join(directory, name)),
    ).find(existsSync);
    if (!executablePath) {
        throw new Error(
            'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.',
        );
    }
    return executablePath;
}

module.exports = { findChromium };
