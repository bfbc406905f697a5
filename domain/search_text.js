const NON_ASCII_PATTERN = /[^ -~]/;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
const APOSTROPHE_PATTERN = /[‘’ʻʼ´]/g;
const REPEATED_SPACE_PATTERN = / {2,}/g;
const OTHER_WHITESPACE_PATTERN = /[^\S ]/g;

/** Lower-case Latin letters that NFD does not decompose into a base letter and a mark. */
const ASCII_BY_LETTER = {
    ß: 'ss',
    æ: 'ae',
    œ: 'oe',
    ø: 'o',
    ł: 'l',
    đ: 'd',
    ð: 'd',
    þ: 'th',
    ħ: 'h',
    ı: 'i',
    ə: 'a',
};
const UNDECOMPOSED_LETTER_PATTERN = new RegExp(`[${Object.keys(ASCII_BY_LETTER).join('')}]`, 'g');

function foldNonAsciiCharacters(lowerCaseText) {
    return lowerCaseText
        .normalize('NFD')
        .replace(COMBINING_MARK_PATTERN, '')
        .replace(UNDECOMPOSED_LETTER_PATTERN, (letter) => ASCII_BY_LETTER[letter])
        .replace(APOSTROPHE_PATTERN, "'")
        .replace(OTHER_WHITESPACE_PATTERN, ' ');
}

/** Returns `text` in lower case, without accents, with straight apostrophes and single spaces. */
export function normaliseSearchText(text) {
    const lowerCaseText = text.toLowerCase();
    // Most text is printable ASCII, and Unicode normalisation is the slowest step.
    const foldedText = NON_ASCII_PATTERN.test(lowerCaseText)
        ? foldNonAsciiCharacters(lowerCaseText)
        : lowerCaseText;
    return foldedText.replace(REPEATED_SPACE_PATTERN, ' ').trim();
}

/** Also ignores punctuation, which people rarely type in a name: "St. John’s" becomes "st johns". */
export function normalisePlaceName(name) {
    return normaliseSearchText(name)
        .replace(/['`]/g, '')
        .replace(/&/g, ' and ')
        .replace(/[^a-z0-9]+/g, ' ')
        .trim();
}
