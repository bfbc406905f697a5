import pLimit from 'p-limit';
import { deleteWriter } from '../queries/writers.js';

export function addWriterRoutes(app, { database, authenticateWriterIfRegistered }) {
    // The database runs one deletion at a time. Waiting here instead keeps the pool available.
    const runSerially = pLimit(1);

    app.delete('/me', authenticateWriterIfRegistered, async (request, response) => {
        const { writerId } = response.locals;
        if (writerId !== undefined) {
            await runSerially(() => deleteWriter(database, writerId));
        }
        response.status(204).end();
    });
}
