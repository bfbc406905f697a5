import * as v from 'valibot';

import {
    moderationReasonSchema,
    noteTextSchema,
    placeLabelSchema,
    reactionCountsSchema,
} from '../../domain/note_schemas';

const deliveredNoteSchema = v.object({
    id: v.string(),
    text: noteTextSchema,
    placeLabel: placeLabelSchema,
});

export const errorSchema = v.object({ code: v.string(), message: v.string() });

export const noContentSchema = v.null();

export const nextNoteSchema = v.nullable(deliveredNoteSchema);

export const reportResultSchema = v.object({ replacement: v.nullable(deliveredNoteSchema) });

export const uploadResultSchema = v.object({
    status: v.picklist(['pending', 'rejected']),
    moderationReason: moderationReasonSchema,
});

export const writerStatsSchema = v.object({
    reachedReaderCount: v.number(),
    notes: v.array(
        v.object({
            id: v.string(),
            status: v.picklist(['pending', 'approved', 'rejected']),
            moderationReason: moderationReasonSchema,
            reactionCounts: reactionCountsSchema,
        }),
    ),
});
