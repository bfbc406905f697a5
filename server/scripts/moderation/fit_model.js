import { predictProbability } from '../../src/moderation/classifier/classify_note.js';
import { extractFeatures } from '../../src/moderation/classifier/extract_features.js';
import { parseNote } from '../../src/moderation/parse_note.js';

const EPOCH_COUNT = 150;
const LEARNING_RATE = 0.3;
const L2_PENALTY = 2;
const ADAGRAD_EPSILON = 1e-8;
// A feature of a single note would memorise that note instead of generalising.
const MIN_NOTES_PER_FEATURE = 2;

function addToEntry(map, key, amount) {
    map.set(key, (map.get(key) ?? 0) + amount);
}

/** Notes withheld for a name or a contact detail are neither kind nor hurtful, and are left out. */
function buildExamples(rows) {
    return rows
        .filter((row) => row.category === 'hurtful' || row.expected === 'approve')
        .map((row) => ({
            features: extractFeatures(parseNote(row.text).canonicalText),
            label: row.expected === 'approve' ? 0 : 1,
        }));
}

function listRepeatedFeatures(examples) {
    const noteCounts = new Map();
    for (const feature of examples.flatMap((example) => example.features)) {
        addToEntry(noteCounts, feature, 1);
    }
    return [...noteCounts.keys()].filter(
        (feature) => noteCounts.get(feature) >= MIN_NOTES_PER_FEATURE,
    );
}

function computeGradient(model, examples) {
    const gradient = { bias: 0, weights: new Map() };
    for (const { features, label } of examples) {
        const residual = predictProbability(model, features) - label;
        gradient.bias += residual;
        features.forEach((feature) => addToEntry(gradient.weights, feature, residual));
    }
    return gradient;
}

function computeStep(slope, squaredSlopeSum) {
    return (-LEARNING_RATE * slope) / Math.sqrt(squaredSlopeSum + ADAGRAD_EPSILON);
}

function roundWeight(weight) {
    return Number(weight.toFixed(3));
}

/** Fits an L2-regularised logistic regression by full-batch AdaGrad, which is deterministic. */
export function fitModel(rows, threshold) {
    const examples = buildExamples(rows);
    if (new Set(examples.map((example) => example.label)).size < 2) {
        throw new Error(
            'training needs rows with category "hurtful" and rows with expected "approve"',
        );
    }
    const model = {
        bias: 0,
        weights: new Map(listRepeatedFeatures(examples).map((feature) => [feature, 0])),
    };
    const squaredSlopeSums = { bias: 0, weights: new Map() };
    for (let epoch = 0; epoch < EPOCH_COUNT; epoch += 1) {
        const gradient = computeGradient(model, examples);
        squaredSlopeSums.bias += gradient.bias ** 2;
        model.bias += computeStep(gradient.bias, squaredSlopeSums.bias);
        for (const [feature, weight] of model.weights) {
            const slope = gradient.weights.get(feature) + L2_PENALTY * weight;
            addToEntry(squaredSlopeSums.weights, feature, slope ** 2);
            addToEntry(
                model.weights,
                feature,
                computeStep(slope, squaredSlopeSums.weights.get(feature)),
            );
        }
    }
    const weights = new Map(
        [...model.weights].map(([feature, weight]) => [feature, roundWeight(weight)]),
    );
    return { threshold, bias: roundWeight(model.bias), weights };
}
