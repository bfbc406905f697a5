import { RegExpMatcher, englishDataset, englishRecommendedTransformers } from 'obscenity';
import { readList } from '../data_files.js';
import { compilePhrases } from '../phrase_patterns.js';

const profanityMatcher = new RegExpMatcher({
    ...englishDataset.build(),
    ...englishRecommendedTransformers,
});

function createPhraseCheck(listName) {
    const pattern = compilePhrases(readList(`phrases/${listName}`));
    return (note) => pattern.test(note.suspectText);
}

export const mentionsSelfHarm = createPhraseCheck('self_harm');
export const hasAbuse = createPhraseCheck('abuse');
export const hasHurtfulPhrase = createPhraseCheck('hurtful');
export const hasAmbiguousPhrase = createPhraseCheck('ambiguous');
export const hasSexualPhrase = createPhraseCheck('sexual');
export const hasIdentityTerm = createPhraseCheck('identity');
export const hasContactPhrase = createPhraseCheck('contact');
export const hasPromotion = createPhraseCheck('promotion');
export const addressesReader = createPhraseCheck('second_person');

/** Reads unrecognised words only, because obscenity also matches inside innocent ones. */
export function hasDisguisedProfanity({ tokens }) {
    return tokens.some(
        (token) =>
            !token.isRecognised && !token.isCapitalised && profanityMatcher.hasMatch(token.word),
    );
}
