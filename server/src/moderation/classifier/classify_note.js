import { extractFeatures } from './extract_features.js';

const SENTENCE_BOUNDARY = /(?<= [.!?;]) /;

/** Logistic regression. `weights` is a Map from feature to weight. */
export function predictProbability({ bias, weights }, features) {
    const logOdds = features.reduce((sum, feature) => sum + (weights.get(feature) ?? 0), bias);
    return 1 / (1 + Math.exp(-logOdds));
}

/** Scores each sentence as well as the whole note, because a kind opening dilutes a cruel ending. */
export function isProbablyHurtful({ canonicalText }, model) {
    const passages = new Set([canonicalText, ...canonicalText.split(SENTENCE_BOUNDARY)]);
    return [...passages].some(
        (passage) => predictProbability(model, extractFeatures(passage)) >= model.threshold,
    );
}
