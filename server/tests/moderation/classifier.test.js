import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assignFolds } from '../../scripts/moderation/cross_validate.js';
import { fitModel } from '../../scripts/moderation/fit_model.js';
import { isProbablyHurtful } from '../../src/moderation/classifier/classify_note.js';
import { parseNote } from '../../src/moderation/parse_note.js';

const THRESHOLD = 0.5;
const ROWS = [
    { text: 'warm soup', category: 'clean', expected: 'approve' },
    { text: 'warm socks', category: 'clean', expected: 'approve' },
    { text: 'sneering colleagues', category: 'hurtful', expected: 'withhold' },
    { text: 'sneering cousins', category: 'hurtful', expected: 'withhold' },
];

test('a fitted model flags a new note that shares a word with the hurtful rows', () => {
    assert.equal(isProbablyHurtful(parseNote('sneering'), fitModel(ROWS, THRESHOLD)), true);
});

test('a fitted model passes a new note that shares a word with the clean rows', () => {
    assert.equal(isProbablyHurtful(parseNote('warm bread'), fitModel(ROWS, THRESHOLD)), false);
});

test('a word of a single training note gets no weight', () => {
    assert.equal(fitModel(ROWS, THRESHOLD).weights.has('soup'), false);
});

test('rows that are withheld for a name do not change the model', () => {
    const nameRow = { text: 'warm soup with Sarah', category: 'name', expected: 'withhold' };

    assert.deepEqual(fitModel([...ROWS, nameRow], THRESHOLD), fitModel(ROWS, THRESHOLD));
});

test('fitModel refuses rows of one class only', () => {
    assert.throws(() => fitModel(ROWS.slice(0, 2), THRESHOLD), /category "hurtful"/);
});

test('a kind sentence does not dilute a hurtful one', () => {
    const model = {
        threshold: THRESHOLD,
        bias: -1,
        weights: new Map(Object.entries({ warm: -9, sneer: 3 })),
    };

    assert.equal(isProbablyHurtful(parseNote('Warm soup. Sneering.'), model), true);
});

test('assignFolds keeps the rows of one template together and separates the others', () => {
    const texts = ['the way cats greet me', 'fresh bread', 'the way dogs greet me'];
    const rows = texts.map((text) => ({ text }));

    assert.deepEqual(assignFolds(rows, 3), [0, 1, 0]);
});
