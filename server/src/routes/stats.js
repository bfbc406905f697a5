import { countReachedReaders, listNoteStats } from '../queries/stats.js';

export function addStatsRoutes(app, { database, authenticateWriter }) {
    app.get('/notes/mine/stats', authenticateWriter, async (request, response) => {
        const { writerId } = response.locals;
        const { noteId } = request.query;
        const weekStart = new Date(request.query.weekStart);
        response.json({
            reachedReaderCount: await countReachedReaders(database, { writerId, weekStart }),
            notes: await listNoteStats(database, { writerId, noteId }),
        });
    });
}
