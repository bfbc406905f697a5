import { readLines } from './read_lines.js';

const EXPECTED_VALUES = ['approve', 'withhold'];

function parseRow(line, location) {
    let row;
    try {
        row = JSON.parse(line);
    } catch {
        // The parser's own message quotes the line, which holds note text.
        throw new Error(`${location}: the line is not valid JSON`);
    }
    for (const fieldName of ['text', 'category']) {
        if (typeof row?.[fieldName] !== 'string' || row[fieldName] === '') {
            throw new Error(`${location}: "${fieldName}" must be a non-empty string`);
        }
    }
    if (!EXPECTED_VALUES.includes(row.expected)) {
        throw new Error(
            `${location}: "expected" must be "approve" or "withhold", received ${JSON.stringify(row.expected)}`,
        );
    }
    return row;
}

/** Reads a JSON Lines file of `{ text, category, expected }` rows. */
export function readLabelledNotes(path) {
    const rows = readLines(path).flatMap((line, index) =>
        line === '' ? [] : [parseRow(line, `${path}:${index + 1}`)],
    );
    if (rows.length === 0) {
        throw new Error(`${path}: the file has no rows`);
    }
    return rows;
}
