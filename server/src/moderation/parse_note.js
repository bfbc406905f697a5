import { readList } from './data_files.js';
import { foldText, normaliseText } from './normalise_text.js';
import { compilePhrases, compileTrailingPhrases } from './phrase_patterns.js';
import { correctTypingError, decodeLeetspeak, findKnownSpelling } from './spelling.js';
import { tokeniseText } from './tokenise_text.js';
import { isKnownWord, isPlaceName } from './vocabulary.js';

const MAX_COMPOUND_WORD_COUNT = 4;
const CONTEXT_TOKEN_COUNT = 4;
const BEFORE_PLACE = compileTrailingPhrases(readList('names/before_place'));
const INNOCENT_PHRASES = compilePhrases(readList('phrases/innocent'), 'g');

function joinWords(tokens) {
    return tokens.map((token) => token.word).join(' ');
}

/** Returns the canonical text of the few tokens before `index`. */
export function getTextBefore(tokens, index) {
    return joinWords(tokens.slice(Math.max(0, index - CONTEXT_TOKEN_COUNT), index));
}

/** Returns the canonical text of the few tokens after `index`. */
export function getTextAfter(tokens, index) {
    return joinWords(tokens.slice(index + 1, index + 1 + CONTEXT_TOKEN_COUNT));
}

function recogniseWord(word, isCapitalised) {
    if (!/[\p{L}\p{N}]/u.test(word)) {
        return { word, isRecognised: true };
    }
    // An unknown word with a capital is more likely a name than a typing error.
    const spelling =
        findKnownSpelling(word) ?? (isCapitalised ? undefined : correctTypingError(word));
    return spelling
        ? { word: spelling, isRecognised: true }
        : { word: decodeLeetspeak(word), isRecognised: false };
}

/** Reads the longest known compound ("new york") or the single word at the start of `words`. */
function readToken(words, isCapitalised, textBefore) {
    for (let wordCount = words.length; wordCount > 0; wordCount -= 1) {
        const word = words.slice(0, wordCount).join(' ');
        const isPlace = isPlaceName(word) && BEFORE_PLACE.test(textBefore);
        if (isPlace || isKnownWord(word)) {
            return { word, wordCount, isCapitalised, isPlace, isRecognised: true };
        }
    }
    return {
        ...recogniseWord(words[0], isCapitalised),
        wordCount: 1,
        isCapitalised,
        isPlace: false,
    };
}

function readTokens(text) {
    const typedWords = tokeniseText(text);
    const words = typedWords.map(foldText);
    const tokens = [];
    for (let index = 0; index < words.length; index += tokens.at(-1).wordCount) {
        const nextWords = words.slice(index, index + MAX_COMPOUND_WORD_COUNT);
        const isCapitalised = /^\p{Lu}./u.test(typedWords[index]);
        tokens.push(readToken(nextWords, isCapitalised, getTextBefore(tokens, tokens.length)));
    }
    return tokens;
}

/**
 * Builds the views of a note that the checks read:
 * - `text`: as typed, after Unicode normalisation;
 * - `tokens`: `{ word, isCapitalised, isPlace, isRecognised }`, with `word` folded and corrected;
 * - `canonicalText`: those words, separated by single spaces;
 * - `suspectText`: the same, with each innocent phrase ("Thai food") replaced by "_".
 */
export function parseNote(noteText) {
    const text = normaliseText(noteText);
    const tokens = readTokens(text);
    const canonicalText = joinWords(tokens);
    return {
        text,
        tokens,
        canonicalText,
        suspectText: canonicalText.replace(INNOCENT_PHRASES, '_'),
    };
}
