import { Buffer } from 'node:buffer';

import { buildReadNote, buildWrittenNote } from '../tests/support/sample_notes';
import { parseBackup, serialiseBackup } from './backup_file';

const NOW = new Date('2027-01-08T12:00Z');
const NOTES = [buildWrittenNote({ text: "I'm grateful for crème brûlée 🍮" }), buildReadNote()];
const BACKUP_TEXT = serialiseBackup(NOTES, NOW);

function editBackup(changes) {
    return JSON.stringify({ ...JSON.parse(BACKUP_TEXT), ...changes });
}

test('a backup omits private notes', () => {
    const backup = JSON.parse(serialiseBackup([buildWrittenNote({ visibility: 'private' })], NOW));

    expect(backup.notes).toEqual([]);
});

test.each([
    ['as exported', BACKUP_TEXT],
    ['with a byte order mark', `\ufeff${BACKUP_TEXT}`],
    ['with CRLF line endings', BACKUP_TEXT.replaceAll('\n', '\r\n')],
    ['indented with tabs', JSON.stringify(JSON.parse(BACKUP_TEXT), null, '\t')],
])('a file %s gives back every note as an imported copy', (description, text) => {
    expect(parseBackup(Buffer.from(text))).toEqual(
        NOTES.map((note) => ({ ...note, isImported: true })),
    );
});

test('unknown fields of a note are dropped', () => {
    const [note] = parseBackup(
        Buffer.from(editBackup({ notes: [buildReadNote({ visibility: 'private' })] })),
    );

    expect(note).not.toHaveProperty('visibility');
});

test.each([
    ['an empty file', '', 'is empty'],
    ['a truncated file', BACKUP_TEXT.slice(0, 200), 'cut short'],
    ['plain text', 'shopping list', 'isn’t a Dawnpost export'],
    ['the JSON of another app', '{"notes":[]}', 'isn’t a Dawnpost export'],
    ['JSON null', 'null', 'isn’t a Dawnpost export'],
    ['UTF-16 text', Buffer.from(`\ufeff${BACKUP_TEXT}`, 'utf16le'), 'isn’t UTF-8'],
    ['a newer version', editBackup({ version: 2 }), 'newer version'],
    ['a missing list of notes', editBackup({ notes: null }), '“notes” is missing'],
    [
        'an impossible date',
        editBackup({ notes: [buildReadNote(), buildReadNote({ date: '2027-02-30' })] }),
        'note 2 has a missing or invalid “date”',
    ],
    [
        'text without the prefix',
        editBackup({ notes: [buildReadNote({ text: 'hello' })] }),
        'note 1 has a missing or invalid “text”',
    ],
])('%s is refused with its cause', (description, content, expectedMessage) => {
    expect(() => parseBackup(Buffer.from(content))).toThrow(expectedMessage);
});
