import { deleteWriter } from '../queries/writers.js';

export function addWriterRoutes(app, { database, authenticateWriterIfRegistered }) {
    app.delete('/me', authenticateWriterIfRegistered, async (request, response) => {
        const { writerId } = response.locals;
        if (writerId !== undefined) {
            await deleteWriter(database, writerId);
        }
        response.status(204).end();
    });
}
