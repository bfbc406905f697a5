import { parseArgs } from 'node:util';
import { MODEL_PATH, writeModel } from '../src/moderation/classifier/model_file.js';
import { formatRateTable } from './moderation/category_rates.js';
import { resolveArgumentPath, runCommand } from './moderation/command_line.js';
import { crossValidate } from './moderation/cross_validate.js';
import { fitModel } from './moderation/fit_model.js';
import { readLabelledNotes } from './moderation/labelled_notes.js';

const USAGE =
    'Usage: npm run train:moderation -- [--threshold <probability>] [--output <file.json>] <file.jsonl>...';
const FOLD_COUNT = 5;
const OPTIONS = {
    threshold: { type: 'string', default: '0.75' },
    output: { type: 'string', default: MODEL_PATH },
};

function trainClassifier() {
    const { values, positionals: paths } = parseArgs({ options: OPTIONS, allowPositionals: true });
    if (paths.length === 0) {
        throw new Error(USAGE);
    }
    const threshold = Number(values.threshold);
    if (!(threshold > 0 && threshold < 1)) {
        throw new Error(`--threshold must be between 0 and 1, received ${values.threshold}`);
    }
    const rows = paths.map(resolveArgumentPath).flatMap(readLabelledNotes);
    const model = fitModel(rows, threshold);

    console.log(`All checks, with the classifier cross-validated in ${FOLD_COUNT} folds:`);
    console.log(formatRateTable(crossValidate(rows, { foldCount: FOLD_COUNT, threshold })));

    const outputPath = resolveArgumentPath(values.output);
    writeModel(outputPath, model);
    console.log(`\nWrote ${model.weights.size} weights to ${outputPath}`);
}

runCommand(trainClassifier);
