import { parseArgs } from 'node:util';
import { MODELS_PATH, writeModels } from '../src/moderation/classifier/model_file.js';
import { formatRateTable } from './moderation/category_rates.js';
import { resolveArgumentPath, runCommand } from './moderation/command_line.js';
import { crossValidate } from './moderation/cross_validate.js';
import { fitModels } from './moderation/fit_models.js';
import { readLabelledNotes } from './moderation/labelled_notes.js';
import { readStemVectors } from './moderation/word_vectors.js';

const USAGE =
    'Usage: npm run train:moderation -- --vectors <glove.txt> [--output <file.json>] <file.jsonl>...';
const FOLD_COUNT = 5;
const OPTIONS = {
    vectors: { type: 'string' },
    output: { type: 'string', default: MODELS_PATH },
};

function trainClassifier() {
    const { values, positionals: paths } = parseArgs({ options: OPTIONS, allowPositionals: true });
    if (paths.length === 0 || !values.vectors) {
        throw new Error(USAGE);
    }
    const rows = paths.map(resolveArgumentPath).flatMap(readLabelledNotes);
    const vectorsByStem = readStemVectors(resolveArgumentPath(values.vectors));
    const models = fitModels(rows, vectorsByStem);

    console.log(`All checks, with the classifiers cross-validated in ${FOLD_COUNT} folds:`);
    console.log(formatRateTable(crossValidate(rows, { foldCount: FOLD_COUNT, vectorsByStem })));

    const outputPath = resolveArgumentPath(values.output);
    writeModels(outputPath, models);
    console.log(`\nWrote the weights to ${outputPath}`);
}

runCommand(trainClassifier);
