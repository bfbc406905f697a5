import { readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { DATA_DIRECTORY } from '../data_files.js';

export const MODEL_PATH = fileURLToPath(new URL('classifier_weights.json', DATA_DIRECTORY));

export function readModel(path) {
    const { threshold, bias, weights } = JSON.parse(readFileSync(path, 'utf8'));
    return { threshold, bias, weights: new Map(Object.entries(weights)) };
}

export function writeModel(path, { threshold, bias, weights }) {
    // Sorted, so that the file does not keep the word order of the training notes.
    const features = [...weights.keys()].sort();
    const sortedWeights = Object.fromEntries(
        features.map((feature) => [feature, weights.get(feature)]),
    );
    writeFileSync(path, `${JSON.stringify({ threshold, bias, weights: sortedWeights })}\n`);
}
