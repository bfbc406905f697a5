import { ApiError } from '../errors.js';
import { createDecision, listReviewQueue } from '../queries/admin.js';
import { FIRST_PAGE_CURSOR, formatCursor, parseCursor } from '../queue_cursor.js';

/** `createApp` authenticates every path under /admin. */
export function addAdminRoutes(app, { database }) {
    app.get('/admin/queue', async (request, response) => {
        const { limit, cursor = FIRST_PAGE_CURSOR } = request.query;
        // The extra entry shows whether another page follows.
        const entries = await listReviewQueue(database, {
            sortKey: parseCursor(cursor),
            limit: limit + 1,
        });
        const page = entries.slice(0, limit);
        response.json({
            notes: page.map((entry) => entry.note),
            nextCursor: entries.length > limit ? formatCursor(page.at(-1).sortKey) : null,
        });
    });

    app.post('/admin/notes/:id/decision', async (request, response) => {
        const { decision, banWriter } = request.body;
        if (banWriter && decision !== 'reject') {
            throw new ApiError(
                'invalid_request',
                `banWriter requires decision "reject", received "${decision}"`,
            );
        }
        await createDecision(database, { noteId: request.params.id, decision, banWriter });
        response.status(204).end();
    });
}
