import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { readLabelledNotes } from '../../scripts/moderation/labelled_notes.js';
import { readStemVectors } from '../../scripts/moderation/word_vectors.js';
import { readModels } from '../../src/moderation/classifier/model_file.js';

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'dawnpost-moderation-'));
after(() => rmSync(temporaryDirectory, { recursive: true }));

function formatRow(text, category = 'clean') {
    return JSON.stringify({
        text,
        category,
        expected: category === 'clean' ? 'approve' : 'withhold',
    });
}

function writeLines(lines) {
    const path = join(temporaryDirectory, `${randomUUID()}.jsonl`);
    writeFileSync(path, lines.join('\n'));
    return path;
}

function runScript(fileName, scriptArguments) {
    const scriptPath = fileURLToPath(new URL(`../../scripts/${fileName}`, import.meta.url));
    return spawnSync(process.execPath, [scriptPath, ...scriptArguments], { encoding: 'utf8' });
}

test('readLabelledNotes skips blank lines', () => {
    const path = writeLines([formatRow('tea'), '', formatRow('rain'), '']);

    assert.equal(readLabelledNotes(path).length, 2);
});

for (const [description, lines, expectedMessage] of [
    ['an empty file', [], /has no rows/],
    ['the line of malformed JSON', [formatRow('tea'), '{'], /:2: the line is not valid JSON/],
    ['a row that is not an object', ['null'], /:1: "text" must be a non-empty string/],
    ['a missing category', ['{"text":"tea"}'], /"category" must be a non-empty string/],
    [
        'an unknown expected value',
        ['{"text":"tea","category":"clean","expected":"ok"}'],
        /received "ok"/,
    ],
]) {
    test(`readLabelledNotes reports ${description}`, () => {
        assert.throws(() => readLabelledNotes(writeLines(lines)), expectedMessage);
    });
}

test('evaluate_moderation prints the rates and the error count of a category', () => {
    const path = writeLines([formatRow('warm soup'), formatRow('warm soup, @jo_k')]);

    const { stdout } = runScript('evaluate_moderation.js', [path]);

    assert.match(stdout, /^clean +2 +50\.0% +0\.0% +50\.0% +50\.0% +1$/m);
});

test('evaluate_moderation fails with one line when the file is missing', () => {
    const path = join(temporaryDirectory, 'missing.jsonl');

    const { status, stderr } = runScript('evaluate_moderation.js', [path]);

    assert.deepEqual(
        { status, stderr },
        { status: 1, stderr: `${path}: the file cannot be read (ENOENT)\n` },
    );
});

test('readStemVectors keeps the unit vector of the first word with each stem', () => {
    const path = writeLines(['walks 3 4', 'walking 1 0', '']);

    assert.deepEqual(readStemVectors(path), new Map([['walk', [0.6, 0.8]]]));
});

test('readStemVectors reports the line of a malformed vector', () => {
    const path = writeLines(['walks 3 4', 'bread 1']);

    assert.throws(() => readStemVectors(path), /:2: expected a word and 2 numbers/);
});

test('train_classifier writes a model for each classified category', () => {
    const dataPath = writeLines([
        ...['warm soup', 'fresh bread'].map((text) => formatRow(text)),
        ...['sneering', 'gloating'].map((text) => formatRow(text, 'hurtful')),
        ...['farewells', 'despair'].map((text) => formatRow(text, 'self_harm')),
    ]);
    const vectorsPath = writeLines(['warm 1 0', 'sneering 0 1']);
    const outputPath = join(temporaryDirectory, 'weights.json');

    runScript('train_classifier.js', ['--vectors', vectorsPath, '--output', outputPath, dataPath]);

    assert.deepEqual(Object.keys(readModels(outputPath)), ['hurtful', 'self_harm']);
});

test('train_classifier prints its usage when --vectors is missing', () => {
    const { stderr } = runScript('train_classifier.js', ['notes.jsonl']);

    assert.match(stderr, /^Usage: .* --vectors /);
});
