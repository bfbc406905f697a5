/**
 * Runs in the page and emulates the phone's text size setting, which React Native Web ignores.
 * It is stricter than a phone: `maxFontSizeMultiplier` does not reach the DOM and caps nothing.
 */
export function scaleText(textScale) {
    const UNSCALED_TEXT_SELECTOR =
        ':is([dir="auto"], [dir="auto"] span, input, textarea):not([data-scaled-text])';
    const styleSheet = new CSSStyleSheet();
    document.adoptedStyleSheets = [styleSheet];

    function scaleLength(length) {
        return length.endsWith('px') ? `${parseFloat(length) * textScale}px` : length;
    }

    function getScaledDeclarations(element) {
        const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
        // Icon glyphs keep their size on a phone.
        if (fontFamily.includes('material')) {
            return `font-size: ${fontSize}`;
        }
        return `font-size: ${scaleLength(fontSize)} !important; line-height: ${scaleLength(lineHeight)} !important`;
    }

    function scaleNewElements() {
        const elements = [...document.querySelectorAll(UNSCALED_TEXT_SELECTOR)];
        if (elements.length === 0) {
            return;
        }
        // Nested text inherits its size, so it is measured while nothing is scaled.
        styleSheet.disabled = true;
        const declarationLists = elements.map(getScaledDeclarations);
        styleSheet.disabled = false;
        elements.forEach((element, index) => {
            element.dataset.scaledText = declarationLists[index];
        });
        for (const declarations of new Set(declarationLists)) {
            styleSheet.insertRule(`[data-scaled-text="${declarations}"] { ${declarations} }`);
        }
    }

    new MutationObserver(scaleNewElements).observe(document, { childList: true, subtree: true });
}
