import { ApiError } from './errors.js';
import { isUuid } from './uuid.js';

// A cursor is the sort key of a page's last note. The time is in microseconds, because a Date has
// less precision than PostgreSQL and would repeat that note on the next page.
const CURSOR_PATTERN = /^(?<reviewPriority>\d)_(?<createdAtMicroseconds>\d{1,16})_(?<id>.+)$/;

/** Sorts before every note. */
export const FIRST_PAGE_CURSOR = '0_0_00000000-0000-0000-0000-000000000000';

export function formatCursor({ reviewPriority, createdAtMicroseconds, id }) {
    return `${reviewPriority}_${createdAtMicroseconds}_${id}`;
}

export function parseCursor(cursor) {
    const sortKey = CURSOR_PATTERN.exec(cursor)?.groups;
    if (!sortKey || !isUuid(sortKey.id)) {
        throw new ApiError('invalid_request', `cursor must be a nextCursor, received "${cursor}"`);
    }
    return sortKey;
}
