import { saveScreenshot } from './capture_state';

/**
 * Presses `trigger` and writes screenshots/<name>.<time>ms.png for each of `frameTimesMs`. The page
 * must have been loaded after `page.clock.install()`. The animation starts once `startLocator` is
 * attached.
 */
export async function captureAnimation({ page }, name, { trigger, startLocator, frameTimesMs }) {
    await trigger.waitFor();
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 1000);
    await trigger.click();
    await startLocator.waitFor({ state: 'attached' });

    let elapsedMs = 0;
    for (const frameTimeMs of frameTimesMs) {
        await page.clock.runFor(frameTimeMs - elapsedMs);
        elapsedMs = frameTimeMs;
        await saveScreenshot(page, `${name}.${String(frameTimeMs).padStart(4, '0')}ms.png`);
    }
    await page.clock.resume();
}
