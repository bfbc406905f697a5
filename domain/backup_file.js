import * as v from 'valibot';

import { backupNoteSchema } from './note_schemas';
import { isPrivateNote } from './notes';

const FORMAT_NAME = 'dawnpost-notes';
const FORMAT_VERSION = 1;

export const MAX_BACKUP_BYTE_COUNT = 20 * 1000 * 1000;

export function getBackupFileName(date) {
    return `${FORMAT_NAME}-${date}.json`;
}

/** Private notes never leave the phone, so the file omits them. */
export function serialiseBackup(notes, now) {
    const backup = {
        format: FORMAT_NAME,
        version: FORMAT_VERSION,
        exportedAt: now.toISOString(),
        notes: notes.filter((note) => !isPrivateNote(note)).map(({ isImported, ...note }) => note),
    };
    return `${JSON.stringify(backup, null, 2)}\n`;
}

/** `message` is written for the user and names the cause. */
export class BackupFileError extends Error {}

function createForeignFileError() {
    return new BackupFileError(
        'This file isn’t a Dawnpost export. Look for one whose name starts with “dawnpost-notes”.',
    );
}

function decodeText(bytes) {
    try {
        return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    } catch {
        throw new BackupFileError(
            'This file isn’t UTF-8 text. If you edited your export, save it again as UTF-8.',
        );
    }
}

function parseJson(text) {
    try {
        return JSON.parse(text);
    } catch {
        if (text.trim() === '') {
            throw new BackupFileError('This file is empty.');
        }
        if (text.includes(FORMAT_NAME)) {
            throw new BackupFileError(
                'This export is damaged: it’s cut short or is no longer valid JSON.',
            );
        }
        throw createForeignFileError();
    }
}

function parseNote(entry, index) {
    const { success, output, issues } = v.safeParse(backupNoteSchema, entry);
    if (!success) {
        const field = v.getDotPath(issues[0]) ?? 'kind';
        throw new BackupFileError(
            `This export is damaged: note ${index + 1} has a missing or invalid “${field}”.`,
        );
    }
    return { ...output, isImported: true };
}

/** Returns every note of the file, or throws a {@link BackupFileError}. */
export function parseBackup(bytes) {
    const backup = parseJson(decodeText(bytes));
    if (backup?.format !== FORMAT_NAME) {
        throw createForeignFileError();
    }
    if (backup.version > FORMAT_VERSION) {
        throw new BackupFileError(
            'This export comes from a newer version of Dawnpost. Update the app, then try again.',
        );
    }
    if (backup.version !== FORMAT_VERSION || !Array.isArray(backup.notes)) {
        throw new BackupFileError(
            'This export is damaged: its “version” or “notes” is missing or invalid.',
        );
    }
    return backup.notes.map(parseNote);
}
