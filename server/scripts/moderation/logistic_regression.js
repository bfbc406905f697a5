import { convertToProbability } from '../../src/moderation/classifier/classify_note.js';

const EPOCH_COUNT = 400;
const LEARNING_RATE = 1;
const L2_PENALTY = 0.03;
const ADAGRAD_EPSILON = 1e-8;

function addExampleGradient(gradient, weights, { indexes, values, label }) {
    let logOdds = 0;
    for (let position = 0; position < indexes.length; position += 1) {
        logOdds += weights[indexes[position]] * values[position];
    }
    const residual = convertToProbability(logOdds) - label;
    for (let position = 0; position < indexes.length; position += 1) {
        gradient[indexes[position]] += residual * values[position];
    }
}

/**
 * Fits L2-regularised weights by full-batch AdaGrad, which is deterministic. An example is a sparse
 * vector (`indexes`, `values`) with a `label` of 0 or 1.
 */
export function fitLogisticRegression(examples, weightCount) {
    const weights = new Float64Array(weightCount);
    const squaredSlopeSums = new Float64Array(weightCount).fill(ADAGRAD_EPSILON);
    for (let epoch = 0; epoch < EPOCH_COUNT; epoch += 1) {
        const gradient = weights.map((weight) => L2_PENALTY * weight);
        examples.forEach((example) => addExampleGradient(gradient, weights, example));
        gradient.forEach((slope, index) => {
            squaredSlopeSums[index] += slope ** 2;
            weights[index] -= (LEARNING_RATE * slope) / Math.sqrt(squaredSlopeSums[index]);
        });
    }
    return weights;
}
