import { readList } from '../data_files.js';
import { getTextAfter, getTextBefore } from '../parse_note.js';
import {
    compileLeadingPhrases,
    compilePhrases,
    compileTrailingPhrases,
} from '../phrase_patterns.js';
import { isKnownProperNoun, isUncommonWord } from '../vocabulary.js';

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
// Emoji and quotation marks count too: writers capitalise the word after them.
const SENTENCE_END = /(?:^|[^a-z0-9,:;&'])$/;
const FUNCTION_WORDS = new Set(['and', 'for', 'in', 'my', 'of', 'the', 'to', 'with']);

function isInsidePhrase(pattern, { tokens, canonicalText }, index) {
    const offset = tokens.slice(0, index).reduce((sum, token) => sum + token.word.length + 1, 0);
    return [...canonicalText.matchAll(pattern)].some(
        (match) => match.index <= offset && offset < match.index + match[0].length,
    );
}

function isCapitalisedMidSentence(tokens, index) {
    return tokens[index].isCapitalised && !SENTENCE_END.test(getTextBefore(tokens, index));
}

/** True for a note in capitals or in title case, where a capital letter means nothing. */
function capitalisesEveryWord(tokens) {
    const capitalisedFunctionWords = tokens.filter(
        ({ word }, index) => FUNCTION_WORDS.has(word) && isCapitalisedMidSentence(tokens, index),
    );
    return capitalisedFunctionWords.length > 1;
}

/** True for a capital that neither the word ("Sunday", "Mum") nor its position explains. */
function hasNameCapital(tokens, index) {
    const { word } = tokens[index];
    return (
        isCapitalisedMidSentence(tokens, index) &&
        !isKnownProperNoun(word) &&
        !RELATION.test(word) &&
        !capitalisesEveryWord(tokens)
    );
}

function endsNounPhrase(tokens, index) {
    return index === tokens.length - 1 || AFTER_NOUN_PHRASE.test(getTextAfter(tokens, index));
}

/** True for "my friend faith" and "faith, who drove me home". */
function isTreatedAsPerson(tokens, index) {
    return (
        AFTER_PERSON.test(getTextAfter(tokens, index)) ||
        (BEFORE_PERSON.test(getTextBefore(tokens, index)) && endsNounPhrase(tokens, index))
    );
}

/** True for "because of rose.", where the noun has no determiner and starts no compound. */
function isBareNoun(tokens, index) {
    return BEFORE_NOUN_PHRASE.test(getTextBefore(tokens, index)) && endsNounPhrase(tokens, index);
}

function isProbableName(note, index) {
    const { tokens } = note;
    const { word, isCapitalised, isPlace, isRecognised } = tokens[index];
    if (isPlace) {
        return false;
    }
    if (ALWAYS_NAMES.has(word)) {
        return true;
    }
    if (!isRecognised) {
        return isCapitalised || isTreatedAsPerson(tokens, index);
    }
    if (AMBIGUOUS_NAMES.has(word) || ABSTRACT_NAMES.has(word)) {
        const looksLikeName =
            hasNameCapital(tokens, index) ||
            isTreatedAsPerson(tokens, index) ||
            (AMBIGUOUS_NAMES.has(word) && isBareNoun(tokens, index));
        return looksLikeName && !isInsidePhrase(NOT_NAMES, note, index);
    }
    // Any other word can be a nickname, a surname or a pet's name, but needs two signs of it.
    return (
        hasNameCapital(tokens, index) &&
        (isTreatedAsPerson(tokens, index) || (isUncommonWord(word) && isBareNoun(tokens, index)))
    );
}

function isIntroducedName(tokens, index) {
    const { word, isCapitalised, isRecognised } = tokens[index];
    const isListedName = ALWAYS_NAMES.has(word) || AMBIGUOUS_NAMES.has(word);
    if (!isCapitalised || (isRecognised && !isListedName)) {
        return false;
    }
    const textBefore = getTextBefore(tokens, index);
    // "my Mum Will visit" is not certain enough to reject.
    const isAmbiguousCapital = isListedName && tokens[index - 1]?.isCapitalised;
    return (
        INTRODUCTION.test(textBefore) && !INDIRECT_OBJECT.test(textBefore) && !isAmbiguousCapital
    );
}

/** Finds a capitalised name after a relation or a title: "my friend Sarah", "Mrs Okafor". */
export function hasIntroducedName({ tokens }) {
    return (
        tokens.some((_, index) => isIntroducedName(tokens, index)) && !capitalisesEveryWord(tokens)
    );
}

export function hasProbableName(note) {
    return (
        TITLED_NAME.test(note.canonicalText) ||
        note.tokens.some((_, index) => isProbableName(note, index))
    );
}
