import { AxeBuilder } from '@axe-core/playwright';

export const DEV_HANDLE_SELECTOR = '[data-testid="dev-handle"]';

const SERIOUS_IMPACTS = ['serious', 'critical'];

/** Returns one line for each element of the current screen with a serious axe violation. */
export async function findSeriousViolations(page) {
    // Legacy mode skips an extra page that only cross-origin frames need.
    const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ resultTypes: ['violations'] })
        .exclude(DEV_HANDLE_SELECTOR)
        .analyze();
    return violations
        .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
        .flatMap(({ id, nodes }) =>
            nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
        );
}
