import {
    BackupFileError,
    MAX_BACKUP_BYTE_COUNT,
    getBackupFileName,
    parseBackup,
    serialiseBackup,
} from '../domain/backup_file';
import { toCalendarDate } from '../domain/calendar_date';
import { indexNotes } from '../domain/history_search';
import { findNewNotes, isPrivateNote, mergeNotes } from '../domain/notes';
import { loadAllHistory } from './history';
import { unlockHistory } from './history_lock';

function countNotes(notes) {
    const readCount = notes.filter((note) => note.kind === 'read').length;
    const privateCount = notes.filter(isPrivateNote).length;
    return { readCount, sharedCount: notes.length - readCount - privateCount, privateCount };
}

/**
 * Counts the notes for the screen that precedes an export.
 * @returns `{ result: 'success', readCount, sharedCount, privateCount }`,
 * `{ result: 'unauthenticated' }` or `{ result: 'failed' }`.
 */
export async function prepareExport(context) {
    if (!(await unlockHistory(context))) {
        return { result: 'unauthenticated' };
    }
    if (!(await loadAllHistory(context))) {
        return { result: 'failed' };
    }
    return { result: 'success', ...countNotes(context.store.getState().notes) };
}

/**
 * Opens the share sheet, which does not report whether the user saved the file.
 * @returns {Promise<'success' | 'unauthenticated' | 'failed'>}
 */
export async function exportNotes(context) {
    const { clock, files, logger } = context.services;
    const { result } = await prepareExport(context);
    if (result !== 'success') {
        return result;
    }
    const now = clock.getNow();
    try {
        await files.shareJsonFile({
            fileName: getBackupFileName(toCalendarDate(now)),
            text: serialiseBackup(context.store.getState().notes, now),
        });
        return 'success';
    } catch (error) {
        logger.logError('files.shareJsonFile failed', error);
        return 'failed';
    }
}

async function addImportedNotes(context, fileNotes) {
    const { store, storage } = context;
    if (!(await loadAllHistory(context))) {
        throw new Error('Cannot read the history to merge the imported notes');
    }
    const newNotes = findNewNotes(store.getState().notes, fileNotes);
    await storage.saveNotes(newNotes);
    indexNotes(newNotes);
    store.setState({ notes: mergeNotes(store.getState().notes, newNotes) });
    const { readCount, sharedCount } = countNotes(newNotes);
    return {
        result: 'success',
        readCount,
        sharedCount,
        existingCount: fileNotes.length - newNotes.length,
    };
}

/**
 * Opens the document picker and adds the file's notes that are not in the history yet.
 * @returns `{ result: 'success', readCount, sharedCount, existingCount }`, `{ result: 'cancelled' }`
 * or `{ result: 'failed', message }` with a message for the user.
 */
export async function importNotes(context) {
    const { files, logger } = context.services;
    if (!(await unlockHistory(context))) {
        return { result: 'cancelled' };
    }
    try {
        const { result, bytes } = await files.pickFile({ maxByteCount: MAX_BACKUP_BYTE_COUNT });
        if (result === 'tooLarge') {
            return {
                result: 'failed',
                message: 'This file is over 20 MB, which is too large for a Dawnpost export.',
            };
        }
        return result === 'cancelled'
            ? { result }
            : await addImportedNotes(context, parseBackup(bytes));
    } catch (error) {
        if (error instanceof BackupFileError) {
            return { result: 'failed', message: error.message };
        }
        logger.logError('Importing a backup failed', error);
        return {
            result: 'failed',
            message:
                'Your phone couldn’t read the file or save its notes. Check that it has free space, then try again.',
        };
    }
}
