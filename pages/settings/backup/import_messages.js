import { formatCount } from '../../../domain/formatters';

/** @returns `{ title, message }` for a successful outcome of `importNotes`. */
export function describeImport({ readCount, sharedCount, existingCount }) {
    const addedCount = readCount + sharedCount;
    if (addedCount > 0) {
        return {
            title: `${formatCount(addedCount, 'note')} added`,
            message: 'Back in your history',
        };
    }
    return {
        title: 'Nothing new to add',
        message:
            existingCount > 0
                ? 'You already have every note in this file'
                : 'This file has no notes in it',
    };
}
