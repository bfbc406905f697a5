import { extractFeatures } from './extract_features.js';

const SENTENCE_BOUNDARY = /(?<= [.!?;]) /;
const MIN_SCALED_FEATURE_COUNT = 12;

/** The value of each of a text's features. It keeps a long text from scoring by length alone. */
export function computeFeatureValue(features) {
    return 1 / Math.sqrt(Math.max(features.length, MIN_SCALED_FEATURE_COUNT));
}

export function convertToProbability(logOdds) {
    return 1 / (1 + Math.exp(-logOdds));
}

/** Logistic regression. `weights` is a Map from feature to weight. */
function predictProbability({ bias, weights }, features) {
    const weightSum = features.reduce((sum, feature) => sum + (weights.get(feature) ?? 0), 0);
    return convertToProbability(bias + weightSum * computeFeatureValue(features));
}

/** Returns the whole text and each sentence, because a kind opening dilutes a cruel ending. */
export function listPassages(canonicalText) {
    return [...new Set([canonicalText, ...canonicalText.split(SENTENCE_BOUNDARY)])];
}

/** Returns, for each category of `models`, the highest probability among the note's passages. */
export function classifyNote({ canonicalText }, models) {
    const featureLists = listPassages(canonicalText).map(extractFeatures);
    const probabilities = {};
    for (const [category, model] of Object.entries(models)) {
        probabilities[category] = Math.max(
            ...featureLists.map((features) => predictProbability(model, features)),
        );
    }
    return probabilities;
}
