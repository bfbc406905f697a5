import { expect, test as baseTest } from '@playwright/test';

import { startTestServer } from '../../dev/local_server/test_server';
import { createPhone } from './phone';

export { expect };

export const test = baseTest.extend({
    /** The real server, with a database that only this test uses. */
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    server: async ({}, provideFixture) => {
        const appOrigin = new URL(process.env.E2E_APP_URL).origin;
        const server = await startTestServer({ corsOrigins: [appOrigin] });
        await provideFixture(server);
        await server.destroyServer();
    },

    /** `openPhone(options)` returns a phone. A console error or warning on it fails the test. */
    openPhone: async ({ browser, server }, provideFixture) => {
        const contexts = [];
        const consoleProblems = [];
        await provideFixture(async ({ locale = 'en-GB', ...options } = {}) => {
            const context = await browser.newContext({ baseURL: process.env.E2E_APP_URL, locale });
            contexts.push(context);
            return createPhone({
                ...options,
                context,
                apiUrl: server.baseUrl,
                onConsoleProblem: (text) => consoleProblems.push(text),
            });
        });
        await Promise.all(contexts.map((context) => context.close()));
        expect([...new Set(consoleProblems)], 'console errors and warnings').toEqual([]);
    },
});
