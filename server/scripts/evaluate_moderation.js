import { parseArgs } from 'node:util';
import { moderateNote } from '../src/moderation/moderate_note.js';
import { formatRateTable } from './moderation/category_rates.js';
import { resolveArgumentPath, runCommand } from './moderation/command_line.js';
import { readLabelledNotes } from './moderation/labelled_notes.js';

const USAGE = 'Usage: npm run evaluate:moderation -- <file.jsonl>...';
const MIN_TIMED_NOTE_COUNT = 5000;
const MICROSECONDS_PER_SECOND = 1e6;

// CPU time, unlike elapsed time, does not depend on what else the machine is running.
function measureNotesPerSecond(rows) {
    const noteCount = Math.max(rows.length, MIN_TIMED_NOTE_COUNT);
    const startUsage = process.cpuUsage();
    for (let index = 0; index < noteCount; index += 1) {
        moderateNote(rows[index % rows.length].text);
    }
    const { user, system } = process.cpuUsage(startUsage);
    return Math.round((noteCount * MICROSECONDS_PER_SECOND) / (user + system));
}

function evaluateModeration() {
    const { positionals: paths } = parseArgs({ allowPositionals: true });
    if (paths.length === 0) {
        throw new Error(USAGE);
    }
    const rows = paths.map(resolveArgumentPath).flatMap(readLabelledNotes);
    console.log(formatRateTable(rows.map((row) => ({ ...row, ...moderateNote(row.text) }))));
    console.log(`\nSpeed: ${measureNotesPerSecond(rows)} notes a second of CPU time`);
}

runCommand(evaluateModeration);
