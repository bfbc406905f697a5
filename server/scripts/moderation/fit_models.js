import {
    computeFeatureValue,
    listPassages,
} from '../../src/moderation/classifier/classify_note.js';
import { extractFeatures } from '../../src/moderation/classifier/extract_features.js';
import { parseNote } from '../../src/moderation/parse_note.js';
import { fitLogisticRegression } from './logistic_regression.js';

const CLASSIFIED_CATEGORIES = ['hurtful', 'self_harm'];
// A feature of a single note would memorise that note instead of generalising.
const MIN_NOTES_PER_FEATURE = 2;
// Above 1, the L2 penalty favours the weights that similar words share over those of one word.
const VECTOR_SCALE = 2;
// Smaller weights hardly change a probability, so the file leaves them out.
const MIN_STORED_WEIGHT = 0.4;

// The regression's inputs: the bias, the components of the note's summed word vectors, then one
// input for each repeated feature.
const BIAS_INDEX = 0;
const FIRST_COMPONENT_INDEX = 1;

function listRepeatedFeatures(passagesByNote) {
    const noteCounts = new Map();
    for (const passages of passagesByNote) {
        for (const feature of new Set(passages.flatMap((passage) => passage.features))) {
            noteCounts.set(feature, (noteCounts.get(feature) ?? 0) + 1);
        }
    }
    return [...noteCounts.keys()].filter(
        (feature) => noteCounts.get(feature) >= MIN_NOTES_PER_FEATURE,
    );
}

/** Maps each feature to the `[index, value]` pairs that it adds to a note's inputs. */
function assignInputs(repeatedFeatures, vectorsByStem) {
    const inputsByFeature = new Map();
    let inputCount = FIRST_COMPONENT_INDEX;
    for (const [stem, vector] of vectorsByStem) {
        inputsByFeature.set(
            stem,
            vector.map((value, offset) => [FIRST_COMPONENT_INDEX + offset, VECTOR_SCALE * value]),
        );
        inputCount = FIRST_COMPONENT_INDEX + vector.length;
    }
    for (const feature of repeatedFeatures) {
        inputsByFeature.set(feature, [...(inputsByFeature.get(feature) ?? []), [inputCount, 1]]);
        inputCount += 1;
    }
    return { inputsByFeature, inputCount };
}

function buildSparseVector(features, inputsByFeature) {
    const featureValue = computeFeatureValue(features);
    const valuesByIndex = new Map([[BIAS_INDEX, 1]]);
    for (const feature of features) {
        for (const [index, value] of inputsByFeature.get(feature) ?? []) {
            valuesByIndex.set(index, (valuesByIndex.get(index) ?? 0) + value * featureValue);
        }
    }
    return { indexes: [...valuesByIndex.keys()], values: [...valuesByIndex.values()] };
}

/** The model is linear, so a feature's inputs reduce to one weight and the server needs no vectors. */
function computeFeatureWeights(inputWeights, inputsByFeature) {
    const weights = new Map();
    for (const [feature, inputs] of inputsByFeature) {
        const weight = inputs.reduce((sum, [index, value]) => sum + inputWeights[index] * value, 0);
        if (Math.abs(weight) >= MIN_STORED_WEIGHT) {
            weights.set(feature, Number(weight.toFixed(1)));
        }
    }
    return weights;
}

/**
 * Every sentence of an ordinary note is ordinary, but a hurtful note can contain a kind one. A note
 * withheld for another reason, such as a name, is neither.
 */
function listTrainingPassages({ text, category, expected }) {
    const { canonicalText } = parseNote(text);
    if (expected === 'approve') {
        return listPassages(canonicalText).map((passage) => ({
            features: extractFeatures(passage),
            category: null,
        }));
    }
    return CLASSIFIED_CATEGORIES.includes(category)
        ? [{ features: extractFeatures(canonicalText), category }]
        : [];
}

/**
 * Returns `{ bias, weights }` for each classified category. Through `vectorsByStem`, a word that no
 * row contains gets a weight from the words that resemble it.
 */
export function fitModels(rows, vectorsByStem) {
    const passagesByNote = rows.map(listTrainingPassages);
    const passages = passagesByNote.flat();
    const presentCategories = new Set(passages.map((passage) => passage.category));
    const repeatedFeatures = listRepeatedFeatures(passagesByNote);
    const { inputsByFeature, inputCount } = assignInputs(repeatedFeatures, vectorsByStem);
    const sparseVectors = passages.map(({ features }) =>
        buildSparseVector(features, inputsByFeature),
    );

    function fitModel(category) {
        if (!presentCategories.has(category) || !presentCategories.has(null)) {
            throw new Error(
                `training needs rows with category "${category}" and rows with expected "approve"`,
            );
        }
        const examples = passages.map((passage, index) => ({
            ...sparseVectors[index],
            label: passage.category === category ? 1 : 0,
        }));
        const inputWeights = fitLogisticRegression(examples, inputCount);
        return {
            bias: Number(inputWeights[BIAS_INDEX].toFixed(2)),
            weights: computeFeatureWeights(inputWeights, inputsByFeature),
        };
    }

    return Object.fromEntries(
        CLASSIFIED_CATEGORIES.map((category) => [category, fitModel(category)]),
    );
}
