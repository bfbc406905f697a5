import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assignFolds } from '../../scripts/moderation/cross_validate.js';
import { fitModels } from '../../scripts/moderation/fit_models.js';
import { classifyNote } from '../../src/moderation/classifier/classify_note.js';
import { parseNote } from '../../src/moderation/parse_note.js';

const NO_VECTORS = new Map();
const ROWS = [
    { text: 'warm soup', category: 'clean', expected: 'approve' },
    { text: 'warm socks', category: 'clean', expected: 'approve' },
    { text: 'sneering colleagues', category: 'hurtful', expected: 'withhold' },
    { text: 'sneering cousins', category: 'hurtful', expected: 'withhold' },
    { text: 'farewell letters', category: 'self_harm', expected: 'withhold' },
    { text: 'farewell gifts', category: 'self_harm', expected: 'withhold' },
];

function listLikelyCategories(text, models) {
    const probabilities = classifyNote(parseNote(text), models);
    return Object.keys(probabilities).filter((category) => probabilities[category] > 0.5);
}

for (const [rowCategory, text, expectedCategories] of [
    ['clean', 'warm bread', []],
    ['hurtful', 'sneering', ['hurtful']],
    ['self_harm', 'farewell', ['self_harm']],
]) {
    test(`a new note is classified like the ${rowCategory} rows that share its word`, () => {
        const models = fitModels(ROWS, NO_VECTORS);

        assert.deepEqual(listLikelyCategories(text, models), expectedCategories);
    });
}

test('a word that no row contains is classified like a word with a similar vector', () => {
    const vectorsByStem = new Map(Object.entries({ warm: [0, 1], sneer: [1, 0], jeer: [1, 0] }));

    const models = fitModels(ROWS, vectorsByStem);

    assert.deepEqual(listLikelyCategories('jeering', models), ['hurtful']);
});

test('a word pair of a single training note gets no weight', () => {
    const row = { text: 'Fresh bread. Long walks.', category: 'clean', expected: 'approve' };

    const { hurtful } = fitModels([...ROWS, row], NO_VECTORS);

    assert.equal(hurtful.weights.has('fresh bread'), false);
});

test('rows that are withheld for a name do not change the models', () => {
    const nameRow = { text: 'warm soup with Sarah', category: 'name', expected: 'withhold' };

    assert.deepEqual(fitModels([...ROWS, nameRow], NO_VECTORS), fitModels(ROWS, NO_VECTORS));
});

test('fitModels names a category that has no rows', () => {
    assert.throws(() => fitModels(ROWS.slice(0, 4), NO_VECTORS), /category "self_harm"/);
});

test('a kind sentence does not dilute a hurtful one', () => {
    const hurtful = { bias: -1, weights: new Map(Object.entries({ warm: -30, sneer: 10 })) };

    assert.deepEqual(listLikelyCategories('Warm soup. Sneering.', { hurtful }), ['hurtful']);
});

test('assignFolds keeps the rows of one template together and separates the others', () => {
    const texts = ['the way cats greet me', 'fresh bread', 'the way dogs greet me'];
    const rows = texts.map((text) => ({ text }));

    assert.deepEqual(assignFolds(rows, 3), [0, 1, 0]);
});
