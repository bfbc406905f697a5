import { isCommonWord, isKnownWord } from './vocabulary.js';

const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];
const VOWELS = [...'aeiou'];
const LETTERS_BY_DIGIT = { 0: 'o', 1: 'i', 3: 'e', 4: 'a', 5: 's', 7: 't', 9: 'g' };
const STRETCHED_LETTER = /([a-z])\1{2,}/g;
const NUMBER_WITH_UNIT =
    /^\d+(?:st|nd|rd|th|s|am|pm|ish|k|km|m|mi|cm|mm|ft|kg|g|lbs?|oz|ml|l|h|hrs?|mins?|yrs?|yo|mo|x|c|f|p|mph)?$/;
// An affix that names also have ("rebecca", "harish") needs a longer base word.
const AFFIXES = [
    { pattern: /^(?:un|re|non|pre|over|under)/, minBaseLength: 6 },
    { pattern: /(?:s|ish)$/, minBaseLength: 6 },
    { pattern: /(?:ness|able|less)$/, minBaseLength: 4 },
];

// Shorter words are too often one edit away from a name.
const CORRECTABLE_WORD = /^[a-z]{6,15}$/;
// Below this length only a repeated letter is added or dropped, so "steven" is not "seven".
const MIN_FREELY_EDITED_LENGTH = 8;

/** True for "unhurrying" and "toasties": a known word with a regular prefix or suffix. */
function isDerivedWord(word) {
    return AFFIXES.some(({ pattern, minBaseLength }) => {
        const baseWord = word.replace(pattern, '');
        return baseWord.length >= minBaseLength && isKnownWord(baseWord);
    });
}

function listUnstretchedSpellings(word) {
    return [word.replace(STRETCHED_LETTER, '$1$1'), word.replace(STRETCHED_LETTER, '$1')];
}

// The first and last letters are never edited: that is how names differ from words ("roberta").
function listSingleEdits(word) {
    const allowsAnyLetter = word.length >= MIN_FREELY_EDITED_LENGTH;
    const edits = [];
    for (let index = 1; index < word.length; index += 1) {
        const head = word.slice(0, index);
        const tail = word.slice(index);
        const letters = allowsAnyLetter ? ALPHABET : [head.at(-1)];
        edits.push(...letters.map((letter) => head + letter + tail));
        if (tail.length > 1 && letters.includes(tail[0])) {
            edits.push(head + tail.slice(1));
        }
        if (tail.length > 1 && allowsAnyLetter && VOWELS.includes(tail[0])) {
            edits.push(...VOWELS.map((vowel) => head + vowel + tail.slice(1)));
        }
        if (tail.length > 2) {
            edits.push(head + tail[1] + tail[0] + tail.slice(2));
        }
    }
    return edits;
}

/** Returns the known spelling of a folded word ("sooo" is "so"), or undefined. */
export function findKnownSpelling(word) {
    if (isKnownWord(word) || isDerivedWord(word) || NUMBER_WITH_UNIT.test(word)) {
        return word;
    }
    return listUnstretchedSpellings(word).find(isKnownWord);
}

/** Returns the common word that is one typing error away ("tomorow", "gettin"), or undefined. */
export function correctTypingError(word) {
    if (!CORRECTABLE_WORD.test(word)) {
        return undefined;
    }
    const candidates = [word.replace(/in$/, 'ing'), ...listSingleEdits(word)];
    return candidates.find(isCommonWord);
}

/** Returns the known word behind digits used as letters ("k1ll"), or `word` itself. */
export function decodeLeetspeak(word) {
    const decodedWord = word.replace(/\d/g, (digit) => LETTERS_BY_DIGIT[digit] ?? digit);
    return isKnownWord(decodedWord) ? decodedWord : word;
}
