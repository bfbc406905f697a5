import { isCommonWord, isKnownWord } from './vocabulary.js';

const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];
const STRETCHED_LETTER = /([a-z])\1{2,}/g;
const NUMBER_WITH_UNIT =
    /^\d+(?:st|nd|rd|th|s|am|pm|ish|k|km|m|mi|cm|mm|ft|kg|g|lbs?|oz|ml|l|h|hrs?|mins?|yrs?|yo|mo|x|c|f|p|mph)?$/;

// Shorter words are too often one edit away from a name.
const CORRECTABLE_WORD = /^[a-z]{6,15}$/;
const MIN_JOINED_WORD_LENGTH = 4;

function listUnstretchedSpellings(word) {
    return [word.replace(STRETCHED_LETTER, '$1$1'), word.replace(STRETCHED_LETTER, '$1')];
}

// The first and last letters are never edited: that is how names differ from words ("roberta").
function listSingleEdits(word) {
    const edits = [];
    for (let index = 1; index < word.length; index += 1) {
        const head = word.slice(0, index);
        const tail = word.slice(index);
        edits.push(...ALPHABET.map((letter) => head + letter + tail));
        if (tail.length > 1) {
            edits.push(head + tail.slice(1));
        }
        if (tail.length > 2) {
            edits.push(head + tail[1] + tail[0] + tail.slice(2));
        }
    }
    return edits;
}

/** Returns the known spelling of a folded word ("sooo" is "so"), or undefined. */
export function findKnownSpelling(word) {
    if (isKnownWord(word) || NUMBER_WITH_UNIT.test(word)) {
        return word;
    }
    return listUnstretchedSpellings(word).find(isKnownWord);
}

function splitJoinedWords(word) {
    for (
        let index = MIN_JOINED_WORD_LENGTH;
        index <= word.length - MIN_JOINED_WORD_LENGTH;
        index += 1
    ) {
        const parts = [word.slice(0, index), word.slice(index)];
        if (parts.every(isCommonWord)) {
            return parts.join(' ');
        }
    }
    return undefined;
}

/** Returns the common words that are one slip away ("tomorow", "gettin", "nevermind"), if any. */
export function correctTypingError(word) {
    if (!CORRECTABLE_WORD.test(word)) {
        return undefined;
    }
    const candidates = [word.replace(/in$/, 'ing'), ...listSingleEdits(word)];
    return candidates.find(isCommonWord) ?? splitJoinedWords(word);
}
