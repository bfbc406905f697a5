import { addressesReader, hasAmbiguousPhrase } from './content_checks.js';

const SELF_HARM_THRESHOLD = 0.6;
const HURTFUL_THRESHOLD = 0.6;
// For wording that is mostly harmless, but common in hurtful notes: "a stupid week", "you".
const AMBIGUOUS_WORDING_THRESHOLD = 0.15;

export function isProbablySelfHarm(note, probabilities) {
    return probabilities.self_harm >= SELF_HARM_THRESHOLD;
}

export function isProbablyHurtful(note, probabilities) {
    const threshold = hasAmbiguousPhrase(note) ? AMBIGUOUS_WORDING_THRESHOLD : HURTFUL_THRESHOLD;
    return probabilities.hurtful >= threshold;
}

export function mayInsultReader(note, probabilities) {
    return addressesReader(note) && probabilities.hurtful >= AMBIGUOUS_WORDING_THRESHOLD;
}
