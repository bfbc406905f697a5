import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';
import { DATA_DIRECTORY, readList } from '../../src/moderation/data_files.js';
import { compilePhrases } from '../../src/moderation/phrase_patterns.js';

function readAllEntries() {
    return readdirSync(DATA_DIRECTORY, { recursive: true })
        .filter((path) => path.endsWith('.txt'))
        .flatMap((path) => readList(path.replace(/\.txt$/, '')));
}

test('a phrase does not match inside a word', () => {
    assert.doesNotMatch('a grateful heart', compilePhrases(['rat']));
});

test('an asterisk matches the rest of a word', () => {
    assert.match('so disgusting', compilePhrases(['disgust*']));
});

test('a class name matches an entry of that class', () => {
    assert.match('my sister', compilePhrases(['my <relation>']));
});

test('every list entry compiles on its own, so that no separator has split a group', () => {
    for (const entry of readAllEntries()) {
        assert.doesNotThrow(() => compilePhrases([entry]), `entry: ${entry}`);
    }
});

test('no list entry has an unbounded quantifier, which could backtrack catastrophically', () => {
    const unboundedEntries = readAllEntries().filter((entry) => /\+|\{\d+,\}/.test(entry));

    assert.deepEqual(unboundedEntries, []);
});
