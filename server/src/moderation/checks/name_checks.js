import { readList } from '../data_files.js';
import { getTextAfter, getTextBefore } from '../parse_note.js';
import {
    compileLeadingPhrases,
    compilePhrases,
    compileTrailingPhrases,
} from '../phrase_patterns.js';
import { isKnownProperNoun } from '../vocabulary.js';

const ALWAYS_NAMES = new Set(readList('names/always'));
const AMBIGUOUS_NAMES = new Set(readList('names/ambiguous'));
const ABSTRACT_NAMES = new Set(readList('names/abstract'));

const NOT_NAMES = compilePhrases(readList('names/not_names'), 'g');
const TITLED_NAME = compilePhrases(readList('names/titled'));
const BEFORE_PERSON = compileTrailingPhrases(readList('names/before_person'));
const AFTER_PERSON = compileLeadingPhrases(readList('names/after_person'));
const BEFORE_NOUN_PHRASE = compileTrailingPhrases(readList('names/before_noun_phrase'));
const AFTER_NOUN_PHRASE = compileLeadingPhrases(readList('names/after_noun_phrase'));

const RELATION = compilePhrases(['<relation>']);
const INTRODUCTION = compileTrailingPhrases([
    '(my|our)( best| old| little| big| dear)? <relation>',
    '(mr|mrs)( [.])?',
    'dr',
]);
// In "I showed my son Totoro", the capitalised word is the verb's second object, not his name.
const INDIRECT_OBJECT = compileTrailingPhrases([
    '(giv*|gave|buy*|bought|show*|got|mak*|made|cook*|teach*|taught|read*|sen[dt]*) (my|our) *',
]);
const SENTENCE_END = /(?:^|[^a-z0-9,&'])$/;

function isInsidePhrase(pattern, { tokens, canonicalText }, index) {
    const offset = tokens.slice(0, index).reduce((sum, token) => sum + token.word.length + 1, 0);
    return [...canonicalText.matchAll(pattern)].some(
        (match) => match.index <= offset && offset < match.index + match[0].length,
    );
}

/** False for a note in capitals or in title case, where a capital letter means nothing. */
function usesSentenceCase({ tokens }) {
    const capitalisedTokens = tokens.filter((token) => token.isCapitalised);
    return (
        capitalisedTokens.filter(({ word }) => /^(?:and|of|to|in|with|for|my|the)$/.test(word))
            .length < 2 || capitalisedTokens.length < tokens.length / 3
    );
}

function hasNameCapital(note, index) {
    const token = note.tokens[index];
    return (
        token.isCapitalised &&
        !SENTENCE_END.test(getTextBefore(note.tokens, index)) &&
        !isKnownProperNoun(token.word) &&
        !RELATION.test(token.word) &&
        usesSentenceCase(note)
    );
}

/** True for "my friend faith" and "faith, who drove me home". */
function isTreatedAsPerson({ tokens }, index) {
    const textAfter = getTextAfter(tokens, index);
    return (
        AFTER_PERSON.test(textAfter) ||
        (BEFORE_PERSON.test(getTextBefore(tokens, index)) && endsNounPhrase(textAfter))
    );
}

function endsNounPhrase(textAfter) {
    return textAfter === '' || AFTER_NOUN_PHRASE.test(textAfter);
}

/** True for "because of rose.", where the noun has no determiner and starts no compound. */
function isBareNoun({ tokens }, index) {
    return (
        BEFORE_NOUN_PHRASE.test(getTextBefore(tokens, index)) &&
        endsNounPhrase(getTextAfter(tokens, index))
    );
}

function isProbableName(note, index) {
    const { word, isCapitalised, isPlace, isRecognised } = note.tokens[index];
    if (isPlace) {
        return false;
    }
    if (!isRecognised) {
        return isCapitalised || isTreatedAsPerson(note, index);
    }
    if (AMBIGUOUS_NAMES.has(word) || ABSTRACT_NAMES.has(word)) {
        const looksLikeName =
            hasNameCapital(note, index) ||
            isTreatedAsPerson(note, index) ||
            (AMBIGUOUS_NAMES.has(word) && isBareNoun(note, index));
        return looksLikeName && !isInsidePhrase(NOT_NAMES, note, index);
    }
    return (
        ALWAYS_NAMES.has(word) || (hasNameCapital(note, index) && isTreatedAsPerson(note, index))
    );
}

function isIntroducedName({ tokens }, index) {
    const { word, isCapitalised, isRecognised } = tokens[index];
    if (!isCapitalised || (isRecognised && !ALWAYS_NAMES.has(word) && !AMBIGUOUS_NAMES.has(word))) {
        return false;
    }
    const textBefore = getTextBefore(tokens, index);
    return INTRODUCTION.test(textBefore) && !INDIRECT_OBJECT.test(textBefore);
}

/** Finds a capitalised name after a relation or a title: "my friend Sarah", "Mrs Okafor". */
export function hasIntroducedName(note) {
    return note.tokens.some((_, index) => isIntroducedName(note, index)) && usesSentenceCase(note);
}

export function hasProbableName(note) {
    return (
        TITLED_NAME.test(note.canonicalText) ||
        note.tokens.some((_, index) => isProbableName(note, index))
    );
}
