import pLimit from 'p-limit';
import { deleteWriter } from '../queries/writers.js';

// Below the pool size, so that deletions waiting for locks leave connections for other requests.
const MAX_CONCURRENT_DELETION_COUNT = 8;

export function addWriterRoutes(app, { database, authenticateWriterIfRegistered }) {
    const limitConcurrency = pLimit(MAX_CONCURRENT_DELETION_COUNT);

    app.delete('/me', authenticateWriterIfRegistered, async (request, response) => {
        const { writerId } = response.locals;
        if (writerId !== undefined) {
            await limitConcurrency(() => deleteWriter(database, writerId));
        }
        response.status(204).end();
    });
}
