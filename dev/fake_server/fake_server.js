import { FakeApiError } from './api_error';
import { createNoteExchange } from './note_exchange';

const NOTE_ID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/i;

const DECISION_RESULTS = {
    approve: { status: 'approved', moderationReason: null },
    reject: { status: 'rejected', moderationReason: 'moderator' },
};

function createJsonResponse(status, body) {
    const headers = { 'Content-Type': 'application/json' };
    return new Response(JSON.stringify(body), { status, headers });
}

/**
 * The client routes of server/openapi.yaml in memory, behind a `fetch` function. It has no rate
 * limits, place list or preference for recent notes. tests/api_contract/ runs against it and the
 * real server.
 */
export function createFakeServer({ clock }) {
    const exchange = createNoteExchange({ clock });
    const secretsByWriterId = new Map();
    const requests = [];
    let generatedIdCount = 0;
    let interceptor = null;

    function generateId() {
        generatedIdCount += 1;
        return `fa4e0000-0000-4000-8000-${String(generatedIdCount).padStart(12, '0')}`;
    }

    function authenticateWriter({ 'x-writer-id': writerId, 'x-writer-secret': secret }) {
        if (!writerId || !secret || (secretsByWriterId.get(writerId) ?? secret) !== secret) {
            throw new FakeApiError(401, 'invalid_credentials');
        }
        secretsByWriterId.set(writerId, secret);
        return writerId;
    }

    function routeRequest({ method, path, query, headers, body }) {
        const writerId = authenticateWriter(headers);
        const noteId = path.match(NOTE_ID_PATTERN)?.[0];
        switch (`${method} ${path.replace(NOTE_ID_PATTERN, ':id')}`) {
            case 'POST /notes':
                return exchange.createNote(writerId, body);
            case 'GET /notes/next':
                return exchange.getNextNote(writerId, headers['idempotency-key']);
            case 'GET /notes/mine/stats':
                return exchange.getNoteStats(writerId, query);
            case 'DELETE /notes/:id':
                return exchange.deleteNote(writerId, noteId);
            case 'POST /deliveries/:id/reaction':
                return exchange.setReaction(writerId, noteId, body);
            case 'POST /reports':
                return exchange.createReport(writerId, body);
            case 'DELETE /me':
                secretsByWriterId.delete(writerId);
                return exchange.deleteWriter(writerId);
            default:
                throw new FakeApiError(404, 'route_not_found');
        }
    }

    function createResponse(request) {
        try {
            const body = routeRequest(request);
            return body ? createJsonResponse(200, body) : new Response(null, { status: 204 });
        } catch (error) {
            if (!(error instanceof FakeApiError)) {
                throw error;
            }
            return createJsonResponse(error.status, { code: error.code, message: error.message });
        }
    }

    return {
        /** Every request received: `{ method, path, query, headers, body }`. */
        requests,
        getNotes: exchange.getNotes,
        getDeliveries: exchange.getDeliveries,

        /** Takes a `Request`, as openapi-fetch passes it. */
        async fetch(fetchRequest) {
            const url = new URL(fetchRequest.url);
            const bodyText = await fetchRequest.text();
            const request = {
                method: fetchRequest.method,
                path: url.pathname,
                query: Object.fromEntries(url.searchParams),
                headers: Object.fromEntries(fetchRequest.headers),
                body: bodyText ? JSON.parse(bodyText) : null,
            };
            requests.push(request);
            const handleRequest = () => createResponse(request);
            return interceptor ? interceptor(request, handleRequest) : handleRequest();
        },

        /**
         * `nextInterceptor(request, handleRequest)` answers in place of the server: it can throw,
         * delay, or call `handleRequest()` and drop the response. `null` removes it.
         */
        setInterceptor(nextInterceptor) {
            interceptor = nextInterceptor;
        },

        /** Returns the note's id. Without `writerId`, the note has a writer of its own. */
        addApprovedNote({ text, placeLabel, writerId = generateId() }) {
            const id = generateId();
            exchange.createNote(writerId, { id, text, placeLabel });
            exchange.updateNote(id, DECISION_RESULTS.approve);
            return id;
        },

        /** A new reader receives the next note and reacts to it. Returns that note. */
        addReaction(reaction) {
            const readerId = generateId();
            const note = exchange.getNextNote(readerId);
            exchange.setReaction(readerId, note.id, { reaction });
            return note;
        },

        decideNote(noteId, decision) {
            exchange.updateNote(noteId, DECISION_RESULTS[decision]);
        },
    };
}
