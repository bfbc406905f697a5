import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { readLabelledNotes } from '../../scripts/moderation/labelled_notes.js';
import { readModel } from '../../src/moderation/classifier/model_file.js';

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

test('train_classifier writes a model with the given threshold', () => {
    const cleanLines = ['warm soup', 'fresh bread', 'long walks'].map((text) => formatRow(text));
    const hurtfulLines = ['sneering', 'gloating', 'jeering'].map((text) =>
        formatRow(text, 'hurtful'),
    );
    const dataPath = writeLines([...cleanLines, ...hurtfulLines]);
    const outputPath = join(temporaryDirectory, 'weights.json');

    runScript('train_classifier.js', ['--threshold', '0.6', '--output', outputPath, dataPath]);

    assert.equal(readModel(outputPath).threshold, 0.6);
});

test('train_classifier refuses a threshold that is not a probability', () => {
    const { stderr } = runScript('train_classifier.js', ['--threshold', '7', 'notes.jsonl']);

    assert.equal(stderr, '--threshold must be between 0 and 1, received 7\n');
});
