import { parseArgs } from 'node:util';
import { moderateNote } from '../src/moderation/moderate_note.js';
import { formatRateTable } from './moderation/category_rates.js';
import { resolveArgumentPath, runCommand } from './moderation/command_line.js';
import { readLabelledNotes } from './moderation/labelled_notes.js';

const USAGE = 'Usage: npm run evaluate:moderation -- <file.jsonl>...';
const MIN_TIMED_NOTE_COUNT = 2000;

function measureNotesPerSecond(rows) {
    const noteCount = Math.max(rows.length, MIN_TIMED_NOTE_COUNT);
    const startTime = performance.now();
    for (let index = 0; index < noteCount; index += 1) {
        moderateNote(rows[index % rows.length].text);
    }
    return Math.round((1000 * noteCount) / (performance.now() - startTime));
}

function evaluateModeration() {
    const { positionals: paths } = parseArgs({ allowPositionals: true });
    if (paths.length === 0) {
        throw new Error(USAGE);
    }
    const rows = paths.map(resolveArgumentPath).flatMap(readLabelledNotes);
    console.log(formatRateTable(rows.map((row) => ({ ...row, ...moderateNote(row.text) }))));
    console.log(`\nSpeed: ${measureNotesPerSecond(rows)} notes a second`);
}

runCommand(evaluateModeration);
