import { ApiError } from '../errors.js';
import { parseNoteText } from '../note_text.js';
import { createNote, deleteNote } from '../queries/notes.js';

const STATUS_BY_DECISION = { approve: 'approved', hold: 'pending', reject: 'rejected' };
const UPLOAD_STATUS_BY_STATUS = {
    approved: 'pending',
    pending: 'pending',
    rejected: 'rejected',
    deleted: 'rejected',
};

export function addNoteRoutes(app, dependencies) {
    const { config, database, moderateNote, placeLabels, authenticateWriter } = dependencies;
    const dailyLimit = config.notesPerWriterPerDay;

    // Runs before authentication, so that an invalid note does not register its writer.
    function parseNote(request, response, next) {
        const { id, text, placeLabel = null } = request.body;
        if (placeLabel !== null && !placeLabels.has(placeLabel)) {
            throw new ApiError(
                'invalid_place_label',
                'placeLabel must be null or a label from the bundled place list',
            );
        }
        response.locals.note = { id, text: parseNoteText(text), placeLabel };
        next();
    }

    app.post('/notes', parseNote, authenticateWriter, async (request, response) => {
        const { note, writerId } = response.locals;
        const { decision, reason } = moderateNote(note.text);
        const { status, moderationReason } = await createNote(database, {
            ...note,
            writerId,
            outcome: { status: STATUS_BY_DECISION[decision], moderationReason: reason },
            dailyLimit,
        });
        response.json({ status: UPLOAD_STATUS_BY_STATUS[status], moderationReason });
    });

    app.delete('/notes/:id', authenticateWriter, async (request, response) => {
        const { writerId } = response.locals;
        await deleteNote(database, { id: request.params.id, writerId, dailyLimit });
        response.status(204).end();
    });
}
