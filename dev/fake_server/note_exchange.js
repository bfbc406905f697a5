import { FakeApiError } from './api_error';
import { moderateText, parseNoteText } from './note_checks';

const STATS_NOTE_LIMIT = 60;
const WITHDRAWAL_REPORT_COUNT = 3;
const TOMBSTONE = { text: null, placeLabel: null, status: 'rejected', moderationReason: null };

function toDeliveredNote({ id, text, placeLabel }) {
    return { id, text, placeLabel };
}

/** Returns midnight of the day of `isoTime`, in the UTC offset that `isoTime` carries. */
function getStartOfLocalDay(isoTime) {
    return new Date(isoTime.replace(/T[\d:.]+/, 'T00:00:00'));
}

/** The server's rules on two arrays, oldest first. Each method is an operation of the API. */
export function createNoteExchange({ clock }) {
    let notes = [];
    let deliveries = [];

    function findNote(noteId) {
        return notes.find((note) => note.id === noteId);
    }

    function findDeliveries(fields) {
        return deliveries.filter((delivery) =>
            Object.entries(fields).every(([name, value]) => delivery[name] === value),
        );
    }

    function requireDelivery(readerId, noteId) {
        const [delivery] = findDeliveries({ readerId, noteId });
        if (!delivery) {
            throw new FakeApiError(404, 'delivery_not_found');
        }
        return delivery;
    }

    function isDeliverable({ status, writerId }, readerId) {
        const isBlocked = findDeliveries({ readerId, writerId, isReported: true }).length > 0;
        return status === 'approved' && writerId !== readerId && !isBlocked;
    }

    function countDeliveries(note, fields) {
        return findDeliveries({ noteId: note.id, ...fields }).length;
    }

    function getNextNote(readerId, idempotencyKey) {
        const [knownDelivery] = idempotencyKey ? findDeliveries({ readerId, idempotencyKey }) : [];
        if (knownDelivery) {
            const knownNote = findNote(knownDelivery.noteId);
            return isDeliverable(knownNote, readerId) ? toDeliveredNote(knownNote) : null;
        }
        const [nextNote] = notes
            .filter((note) => isDeliverable(note, readerId))
            .filter((note) => countDeliveries(note, { readerId }) === 0)
            .sort((first, second) => countDeliveries(first) - countDeliveries(second));
        if (!nextNote) {
            return null;
        }
        deliveries.push({
            noteId: nextNote.id,
            writerId: nextNote.writerId,
            readerId,
            idempotencyKey,
            deliveredAt: clock.getNow(),
            reaction: null,
            isReported: false,
        });
        return toDeliveredNote(nextNote);
    }

    function createNote(writerId, { id, text, placeLabel = null }) {
        if (!findNote(id)) {
            notes.push({
                id,
                writerId,
                text: parseNoteText(text),
                placeLabel,
                ...moderateText(text),
            });
        }
        const note = findNote(id);
        if (note.writerId !== writerId) {
            throw new FakeApiError(409, 'note_id_conflict');
        }
        const status = note.status === 'rejected' ? 'rejected' : 'pending';
        return { status, moderationReason: note.moderationReason };
    }

    function setReaction(readerId, noteId, { reaction, reactedAt = clock.getNow().toISOString() }) {
        const delivery = requireDelivery(readerId, noteId);
        const isChange = delivery.reaction !== null && delivery.reaction !== reaction;
        if (isChange && delivery.deliveredAt < getStartOfLocalDay(reactedAt)) {
            throw new FakeApiError(409, 'reaction_locked');
        }
        delivery.reaction = reaction;
        delivery.firstReactedAt ??= new Date(Math.min(new Date(reactedAt), clock.getNow()));
    }

    function createReport(readerId, { noteId, reason, includeReplacement = true }) {
        const delivery = requireDelivery(readerId, noteId);
        delivery.isReported = true;
        delivery.reportReason ??= reason;
        const note = findNote(noteId);
        const reportCount = countDeliveries(note, { isReported: true });
        if (note.status === 'approved' && reportCount >= WITHDRAWAL_REPORT_COUNT) {
            Object.assign(note, { status: 'pending', moderationReason: 'reported' });
        }
        return {
            replacement: includeReplacement ? getNextNote(readerId, `report ${noteId}`) : null,
        };
    }

    function toNoteStats(note) {
        const reactionCounts = {
            smile: countDeliveries(note, { reaction: 'smile' }),
            needed: countDeliveries(note, { reaction: 'needed' }),
            same: countDeliveries(note, { reaction: 'same' }),
        };
        const { id, status, moderationReason } = note;
        return { id, status, moderationReason, reactionCounts };
    }

    function getNoteStats(writerId, { weekStart, noteId }) {
        const readerIds = findDeliveries({ writerId })
            .filter((delivery) => delivery.firstReactedAt >= new Date(weekStart))
            .map((delivery) => delivery.readerId);
        const ownNotes = notes
            .filter((note) => note.writerId === writerId && note.text !== null)
            .filter((note) => !noteId || note.id === noteId);
        return {
            reachedReaderCount: new Set(readerIds).size,
            notes: ownNotes.slice(-STATS_NOTE_LIMIT).reverse().map(toNoteStats),
        };
    }

    function deleteNote(writerId, id) {
        const note = findNote(id);
        if (!note) {
            notes.push({ id, writerId, ...TOMBSTONE });
        } else if (note.writerId === writerId) {
            Object.assign(note, TOMBSTONE);
        } else {
            throw new FakeApiError(404, 'note_not_found');
        }
    }

    function deleteWriter(writerId) {
        notes = notes.filter((note) => note.writerId !== writerId);
        deliveries = deliveries.filter(
            (delivery) => delivery.writerId !== writerId && delivery.readerId !== writerId,
        );
    }

    return {
        createNote,
        createReport,
        deleteNote,
        deleteWriter,
        getNextNote,
        getNoteStats,
        setReaction,
        getNotes: () => notes,
        getDeliveries: () => deliveries,
        updateNote: (noteId, changes) => Object.assign(findNote(noteId), changes),
    };
}
