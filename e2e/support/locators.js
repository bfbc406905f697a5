export function getButton({ page }, name) {
    return page.getByRole('button', { name, exact: true });
}

export function getRadio({ page }, name) {
    return page.getByRole('radio', { name, exact: true });
}

/**
 * Matches visible text outside `aria-hidden` elements, as role locators do. A covered screen is
 * `aria-hidden` at once, but stays visible until the transition ends.
 */
export function getText({ page }, text) {
    return page.getByText(text).and(page.locator(':visible:not([aria-hidden="true"] *)'));
}
