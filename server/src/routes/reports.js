import { deliverNextNote } from '../queries/deliveries.js';
import { createReport } from '../queries/reports.js';

export function addReportRoutes(app, { config, database, authenticateWriter }) {
    /** Returns null at the daily limit: a 429 would tell the client that the report failed. */
    async function deliverReplacement(readerId, reportedNoteId) {
        const { note } = await deliverNextNote(database, {
            readerId,
            // A replay receives the same note. A client's own keys cannot contain a space.
            idempotencyKey: `replacement ${reportedNoteId.toLowerCase()}`,
            dailyLimit: config.deliveriesPerReaderPerDay,
        });
        return note;
    }

    app.post('/reports', authenticateWriter, async (request, response) => {
        const { noteId, reason, includeReplacement } = request.body;
        const readerId = response.locals.writerId;
        await createReport(database, { noteId, readerId, reason });
        const replacement = includeReplacement ? await deliverReplacement(readerId, noteId) : null;
        response.json({ replacement });
    });
}
