import { readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { DATA_DIRECTORY } from '../data_files.js';

export const MODELS_PATH = fileURLToPath(new URL('classifier_weights.json', DATA_DIRECTORY));

function convertModelWeights(models, convertWeights) {
    return Object.fromEntries(
        Object.entries(models).map(([category, { bias, weights }]) => [
            category,
            { bias, weights: convertWeights(weights) },
        ]),
    );
}

// Sorted, so that the file does not keep the word order of the training notes.
function convertToSortedObject(weights) {
    const features = [...weights.keys()].sort();
    return Object.fromEntries(features.map((feature) => [feature, weights.get(feature)]));
}

/** Returns `{ bias, weights }` for each category. */
export function readModels(path) {
    const models = JSON.parse(readFileSync(path, 'utf8'));
    return convertModelWeights(models, (weights) => new Map(Object.entries(weights)));
}

export function writeModels(path, models) {
    writeFileSync(path, `${JSON.stringify(convertModelWeights(models, convertToSortedObject))}\n`);
}
