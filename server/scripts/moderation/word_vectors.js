import { stemmer } from 'stemmer';
import { isKnownWord } from '../../src/moderation/vocabulary.js';
import { readLines } from './read_lines.js';

/**
 * Reads GloVe's text format: a word and its components on each line, the most frequent word first.
 * Returns a Map from each known stem to the unit vector of its most frequent word.
 */
export function readStemVectors(path) {
    const vectorsByStem = new Map();
    const lines = readLines(path);
    const componentCount = lines[0].split(' ').length - 1;
    lines.forEach((line, index) => {
        const [word] = line.split(' ', 1);
        if (!isKnownWord(word) || vectorsByStem.has(stemmer(word))) {
            return;
        }
        const vector = line.split(' ').slice(1).map(Number);
        const norm = Math.hypot(...vector);
        if (vector.length !== componentCount || !(norm > 0)) {
            throw new Error(`${path}:${index + 1}: expected a word and ${componentCount} numbers`);
        }
        vectorsByStem.set(
            stemmer(word),
            vector.map((component) => component / norm),
        );
    });
    if (vectorsByStem.size === 0) {
        throw new Error(`${path}: the file has no vector for a known word`);
    }
    return vectorsByStem;
}
