// Schemas for notes that arrive from outside the app: API responses and backup files.
import * as v from 'valibot';

import { isCalendarDate } from './calendar_date';
import { MAX_NOTE_LENGTH, NOTE_PREFIX, countCodePoints } from './note_text';
import { REACTIONS } from './notes';

const shortTextSchema = v.pipe(v.string(), v.nonEmpty(), v.maxLength(200));
const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

export const noteTextSchema = v.pipe(
    v.string(),
    v.startsWith(NOTE_PREFIX),
    v.check((text) => countCodePoints(text) <= MAX_NOTE_LENGTH),
);

export const placeLabelSchema = v.nullable(shortTextSchema);

/** Any string, so that a newer server can add reasons. */
export const moderationReasonSchema = v.nullable(shortTextSchema);

export const reactionCountsSchema = v.object(v.entriesFromList(REACTIONS, countSchema));

const commonEntries = {
    id: shortTextSchema,
    text: noteTextSchema,
    placeLabel: placeLabelSchema,
    date: v.pipe(v.string(), v.check(isCalendarDate)),
    createdAt: v.pipe(v.string(), v.isoTimestamp()),
    isFavourite: v.boolean(),
};

export const backupNoteSchema = v.variant('kind', [
    v.object({
        kind: v.literal('read'),
        ...commonEntries,
        source: v.picklist(['server', 'bundled']),
        sourceId: shortTextSchema,
        reaction: v.nullable(v.picklist(REACTIONS)),
        isFlagged: v.boolean(),
    }),
    v.object({
        kind: v.literal('written'),
        ...commonEntries,
        question: shortTextSchema,
        visibility: v.literal('shared'),
        status: v.picklist(['queued', 'pending', 'approved', 'rejected']),
        moderationReason: moderationReasonSchema,
        reactionCounts: reactionCountsSchema,
    }),
]);
