const { randomBytes, randomUUID } = require('node:crypto');

function createWriter() {
    return { writerId: randomUUID(), writerSecret: randomBytes(32).toString('hex') };
}

/** Acts as other writers and as the moderator, through the server's HTTP API. */
function createSeedClient({ baseUrl, adminToken }) {
    async function sendRequest(method, path, headers, body) {
        const response = await fetch(`${baseUrl}${path}`, {
            method,
            headers: body ? { ...headers, 'Content-Type': 'application/json' } : headers,
            body: JSON.stringify(body),
        });
        if (!response.ok) {
            throw new Error(
                `${method} ${path} returned ${response.status}: ${await response.text()}`,
            );
        }
        return response.status === 204 ? null : response.json();
    }

    function sendAsWriter({ writerId, writerSecret }, method, path, body) {
        const headers = { 'X-Writer-Id': writerId, 'X-Writer-Secret': writerSecret };
        return sendRequest(method, path, headers, body);
    }

    function decideNote(noteId, decision) {
        const headers = { Authorization: `Bearer ${adminToken}` };
        return sendRequest('POST', `/admin/notes/${noteId}/decision`, headers, { decision });
    }

    /** Uploads a note and leaves the decision to the automatic check. Returns the note's id. */
    async function addNote({
        id = randomUUID(),
        text,
        placeLabel = null,
        writer = createWriter(),
    }) {
        await sendAsWriter(writer, 'POST', '/notes', { id, text, placeLabel });
        return id;
    }

    async function addApprovedNote(note) {
        const noteId = await addNote(note);
        await decideNote(noteId, 'approve');
        return noteId;
    }

    /** A new reader receives the next note and reacts to it. Returns that note. */
    async function addReaction(reaction) {
        const reader = createWriter();
        const note = await sendAsWriter(reader, 'GET', '/notes/next');
        if (note === null) {
            throw new Error(`No approved note exists to receive the reaction ${reaction}`);
        }
        await sendAsWriter(reader, 'POST', `/deliveries/${note.id}/reaction`, { reaction });
        return note;
    }

    return { addApprovedNote, addNote, addReaction, decideNote };
}

module.exports = { createSeedClient, createWriter };
