import {
    isProbablyHurtful,
    isProbablySelfHarm,
    mayInsultReader,
} from './checks/classifier_checks.js';
import {
    hasAbuse,
    hasContactPhrase,
    hasDisguisedProfanity,
    hasHurtfulPhrase,
    hasIdentityTerm,
    hasPromotion,
    hasSexualPhrase,
    mentionsSelfHarm,
} from './checks/content_checks.js';
import {
    hasEmailAddress,
    hasHandle,
    hasLink,
    hasPossibleHandle,
    hasPossibleLink,
} from './checks/link_checks.js';
import { hasIntroducedName, hasProbableName } from './checks/name_checks.js';
import { hasPhoneNumber, hasPossiblePhoneNumber } from './checks/phone_checks.js';
import { hasDisguisedWord, hasUnrecognisedWord } from './checks/recognition_checks.js';
import { classifyNote } from './classifier/classify_note.js';
import { MODELS_PATH, readModels } from './classifier/model_file.js';
import { parseNote } from './parse_note.js';

const BUNDLED_MODELS = readModels(MODELS_PATH);

// The first check that matches decides.
const CHECKS = [
    // First, so that a writer in distress is offered support whatever else the note contains.
    { isMatch: mentionsSelfHarm, decision: 'hold', reason: 'self_harm' },

    // Reject only what is certain.
    { isMatch: hasEmailAddress, decision: 'reject', reason: 'email' },
    { isMatch: hasLink, decision: 'reject', reason: 'link' },
    { isMatch: hasHandle, decision: 'reject', reason: 'handle' },
    { isMatch: hasPhoneNumber, decision: 'reject', reason: 'phone' },
    { isMatch: hasAbuse, decision: 'reject', reason: 'hurtful' },
    { isMatch: hasIntroducedName, decision: 'reject', reason: 'name' },

    // Hold what is doubtful or not recognised.
    { isMatch: isProbablySelfHarm, decision: 'hold', reason: 'self_harm' },
    { isMatch: hasSexualPhrase, decision: 'hold', reason: 'sexual' },
    { isMatch: hasHurtfulPhrase, decision: 'hold', reason: 'hurtful' },
    { isMatch: hasDisguisedProfanity, decision: 'hold', reason: 'hurtful' },
    { isMatch: hasContactPhrase, decision: 'hold', reason: 'contact' },
    { isMatch: hasPossibleLink, decision: 'hold', reason: 'link' },
    { isMatch: hasPossibleHandle, decision: 'hold', reason: 'handle' },
    { isMatch: hasPossiblePhoneNumber, decision: 'hold', reason: 'phone' },
    { isMatch: hasPromotion, decision: 'hold', reason: 'promotion' },
    { isMatch: hasIdentityTerm, decision: 'hold', reason: 'identity' },
    { isMatch: hasProbableName, decision: 'hold', reason: 'name' },
    { isMatch: mayInsultReader, decision: 'hold', reason: 'second_person' },
    { isMatch: hasDisguisedWord, decision: 'hold', reason: 'unrecognised' },
    { isMatch: hasUnrecognisedWord, decision: 'hold', reason: 'unrecognised' },
    { isMatch: isProbablyHurtful, decision: 'hold', reason: 'hurtful' },
];

/**
 * Returns `{ decision, reason }`. `decision` is 'approve' (with a null `reason`), 'hold' or 'reject'.
 * Cross-validation passes classifier `models` of its own.
 */
export function moderateNote(text, { models = BUNDLED_MODELS } = {}) {
    const note = parseNote(text);
    const probabilities = classifyNote(note, models);
    const check = CHECKS.find(({ isMatch }) => isMatch(note, probabilities));
    return check
        ? { decision: check.decision, reason: check.reason }
        : { decision: 'approve', reason: null };
}
