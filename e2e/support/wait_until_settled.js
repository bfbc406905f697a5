const IDLE_PERIOD_MS = 200;

/**
 * Resolves when the DOM has not changed for IDLE_PERIOD_MS, or after `timeoutMs` on a screen with
 * an endless animation.
 */
export async function waitUntilSettled(page, timeoutMs = 2000) {
    await page.evaluate(
        async (options) => {
            await document.fonts.ready;
            const deadline = performance.now() + options.timeoutMs;
            let lastChangeAt = performance.now();
            const observer = new MutationObserver(() => {
                lastChangeAt = performance.now();
            });
            observer.observe(document.body, { attributes: true, childList: true, subtree: true });
            do {
                await new Promise(requestAnimationFrame);
            } while (performance.now() < Math.min(deadline, lastChangeAt + options.idlePeriodMs));
            observer.disconnect();
        },
        { idlePeriodMs: IDLE_PERIOD_MS, timeoutMs },
    );
}
