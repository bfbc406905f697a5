import { ApiError } from '../errors.js';
import { deliverNextNote, getDeliveryTime, saveReaction } from '../queries/deliveries.js';
import { isAfterDeliveryDay } from '../reaction_window.js';

export function addDeliveryRoutes(app, { config, database, authenticateWriter }) {
    const dailyLimit = config.deliveriesPerReaderPerDay;

    app.get('/notes/next', authenticateWriter, async (request, response) => {
        const { note, retryAfterSeconds } = await deliverNextNote(database, {
            readerId: response.locals.writerId,
            idempotencyKey: request.get('Idempotency-Key'),
            dailyLimit,
        });
        if (retryAfterSeconds !== null) {
            throw new ApiError(
                'delivery_limit_reached',
                `A reader may receive ${dailyLimit} notes in 24 hours`,
                { headers: { 'Retry-After': retryAfterSeconds } },
            );
        }
        if (note === null) {
            response.status(204).end();
            return;
        }
        response.json(note);
    });

    app.post('/deliveries/:noteId/reaction', authenticateWriter, async (request, response) => {
        const { reaction, reactedAt = new Date().toISOString() } = request.body;
        const deliveryKey = { noteId: request.params.noteId, readerId: response.locals.writerId };
        const deliveredAt = await getDeliveryTime(database, deliveryKey);
        const isSaved = await saveReaction(database, {
            ...deliveryKey,
            reaction,
            reactedAt: new Date(reactedAt),
            canChange: !isAfterDeliveryDay(deliveredAt, reactedAt),
        });
        if (!isSaved) {
            throw new ApiError(
                'reaction_locked',
                `A reaction cannot change after the day of delivery, received reactedAt ${reactedAt}`,
            );
        }
        response.status(204).end();
    });
}
