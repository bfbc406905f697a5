const DIGIT_WORDS = [
    'zero',
    'one',
    'two',
    'three',
    'four',
    'five',
    'six',
    'seven',
    'eight',
    'nine',
];
const DIGIT_WORD = new RegExp(`(?<![a-z])(?:${DIGIT_WORDS.join('|')})(?![a-z])`, 'g');
const TWO_DIGIT_WORD =
    /\b(?:ten|eleven|twelve|(?:twen|thir|for|four|fif|six|seven|eigh|nine)(?:teen|ty))\b/g;

const YEAR = String.raw`(?:19|20)\d\d`;
const ORDINARY_NUMBER_FORMATS = {
    isoDate: String.raw`${YEAR}[-/.][01]?\d[-/.][0-3]?\d`,
    date: String.raw`[0-3]?\d[-/.][0-3]?\d[-/.]${YEAR}`,
    years: `${YEAR}(?: ?[-/,] ?${YEAR}){1,5}`,
    timeRange: String.raw`[0-2]?\d[:.][0-5]\d ?- ?[0-2]?\d[:.][0-5]\d`,
    thousands: String.raw`\d{1,3}(?:,\d{3}){1,2}`,
    roundNumber: String.raw`[1-9]\d?0{5,12}`,
};
const ORDINARY_NUMBER = new RegExp(
    String.raw`(?<!\d[-,./]?)(?:${Object.values(ORDINARY_NUMBER_FORMATS).join('|')})(?![-,./]?\d)`,
    'g',
);

const FULL_PHONE_NUMBER = /\d(?:[ \-._()]{0,3}\d){9}/;
const LOCAL_PHONE_NUMBER = /(?<!\d)\d{3}-(?!\d\d00)\d{4}(?!\d)/;
const SEVEN_ADJACENT_DIGITS = /\d(?:[^a-z\d]{0,4}\d){6}/;
const NEARBY_DIGIT_GROUPS = /\d{3}\D{0,12}\d{3}(?:\D{0,12}\d){3}/;
// An amount has no leading zero: "starts 555 and ends 0129".
const ZERO_LED_GROUP = /(?<![\d.,:/-])0 ?\d/;
const SEVEN_SCATTERED_DIGITS = /\d(?:\D*\d){6}/;

/** Rewrites spelled and disguised digits as digits, and removes dates, times and amounts. */
function revealDigits(text) {
    return text
        .toLowerCase()
        .replace(ORDINARY_NUMBER, 'number')
        .replace(DIGIT_WORD, (word) => DIGIT_WORDS.indexOf(word))
        .replace(/(?<![a-z])(?:oh|nought|o{1,3})(?![a-z'])/g, '0')
        .replace(/(?<=\d)[li](?=\d)/g, '1')
        .replace(/\bdouble (\d)/g, '$1$1')
        .replace(/\btriple (\d)/g, '$1$1$1');
}

export function hasPhoneNumber({ text }) {
    const digitText = revealDigits(text);
    return FULL_PHONE_NUMBER.test(digitText) || LOCAL_PHONE_NUMBER.test(digitText);
}

export function hasPossiblePhoneNumber({ text }) {
    // Only the digit count matters here, so any two digits can stand for "fifty".
    const digitText = revealDigits(text).replace(TWO_DIGIT_WORD, '00');
    return (
        SEVEN_ADJACENT_DIGITS.test(digitText) ||
        NEARBY_DIGIT_GROUPS.test(digitText) ||
        (ZERO_LED_GROUP.test(digitText) && SEVEN_SCATTERED_DIGITS.test(digitText))
    );
}
