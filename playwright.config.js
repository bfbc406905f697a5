const { defineConfig } = require('@playwright/test');

const { findChromium } = require('./scripts/find_chromium');

// Playwright empties its output directory at the start of a run, so concurrent runs need one each.
// Workers load this file again and inherit the variable.
process.env.E2E_RUN_ID ??= String(process.pid);

module.exports = defineConfig({
    globalSetup: './e2e/support/global_setup.js',
    outputDir: `test-results/${process.env.E2E_RUN_ID}`,
    preserveOutput: 'failures-only',
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    reportSlowTests: null,
    workers: 1,
    timeout: 240_000,
    expect: { timeout: 20_000 },
    use: {
        actionTimeout: 20_000,
        navigationTimeout: 120_000,
        screenshot: 'only-on-failure',
        launchOptions: { executablePath: findChromium() },
    },
    projects: [
        { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**' },
        { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
    ],
});
