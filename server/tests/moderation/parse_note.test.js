import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseNote } from '../../src/moderation/parse_note.js';

test('canonicalText is folded, with contractions expanded and punctuation separated', () => {
    const { canonicalText } = parseNote('I’m glad Mum’s café didnt close!');

    assert.equal(canonicalText, "i am glad mum 's cafe did not close !");
});

test('a known compound is one token', () => {
    const words = parseNote('autumn in New York').tokens.map((token) => token.word);

    assert.deepEqual(words, ['autumn', 'in', 'new york']);
});

test('suspectText replaces an innocent phrase and keeps the rest', () => {
    assert.equal(parseNote('Thai food and Thai people').suspectText, '_ and thai people');
});

test('a decoded word stays unrecognised', () => {
    const [{ word, isRecognised }] = parseNote('sunsh1ne').tokens;

    assert.deepEqual({ word, isRecognised }, { word: 'sunshine', isRecognised: false });
});

test('a long ligature is not expanded', () => {
    assert.equal(parseNote('\uFDFA'.repeat(240)).text.length, 240);
});

test('an empty text has no tokens', () => {
    assert.deepEqual(parseNote('').tokens, []);
});
