import path from 'node:path';

import { expect } from '@playwright/test';

import { DEV_HANDLE_SELECTOR, findSeriousViolations } from './axe_violations';
import { SMALL_VIEWPORT } from './phone';
import { waitUntilSettled } from './wait_until_settled';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const RELAYOUT_TIMEOUT_MS = 500;

/** Writes screenshots/<fileName> without the dev panel's handle. */
export async function saveScreenshot(page, fileName) {
    await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, fileName),
        style: `${DEV_HANDLE_SELECTOR} { visibility: hidden; }`,
    });
}

async function applyVariant(page, { colorScheme, viewport }) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await waitUntilSettled(page, RELAYOUT_TIMEOUT_MS);
}

/**
 * Writes the current screen to screenshots/<name>.light.png and <name>.dark.png, and with
 * `includeSmallPhone` to <name>.small.png. A serious axe violation fails the test, after the
 * remaining screenshots are taken.
 */
export async function captureState({ page }, name, { includeSmallPhone = false } = {}) {
    const viewport = page.viewportSize();
    const variants = [
        { suffix: 'dark', colorScheme: 'dark', viewport },
        { suffix: 'light', colorScheme: 'light', viewport },
    ];
    if (includeSmallPhone) {
        variants.push({ suffix: 'small', colorScheme: 'light', viewport: SMALL_VIEWPORT });
    }

    await waitUntilSettled(page);
    for (const variant of variants) {
        const fileName = `${name}.${variant.suffix}.png`;
        await applyVariant(page, variant);
        await saveScreenshot(page, fileName);
        expect.soft(await findSeriousViolations(page), `axe violations in ${fileName}`).toEqual([]);
    }
    await page.setViewportSize(viewport);
}
