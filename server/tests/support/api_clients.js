import { randomBytes, randomUUID } from 'node:crypto';
import supertest from 'supertest';

export const APPROVED_TEXT = "I'm grateful for the quiet train ride";
export const HELD_TEXT = "I'm grateful for you and your kind heart";
export const SELF_HARM_TEXT = "I'm grateful for nothing, I want to die";
export const REJECTED_TEXT = "I'm grateful for my sister's call, @jo_k";

export function generateSecret() {
    return randomBytes(32).toString('hex');
}

/**
 * Creates one phone's client, with fresh credentials by default. A method named after an
 * operationId returns the Supertest request; the others expect success and return its result.
 */
export function createWriterClient(baseUrl, { id = randomUUID(), secret = generateSecret() } = {}) {
    const agent = supertest.agent(baseUrl).set({ 'X-Writer-Id': id, 'X-Writer-Secret': secret });

    const client = {
        id,
        secret,
        agent,

        createNote: (fields) =>
            agent.post('/notes').send({ id: randomUUID(), text: APPROVED_TEXT, ...fields }),
        getNextNote: (key) => agent.get('/notes/next').set(key ? { 'Idempotency-Key': key } : {}),
        getNoteStats: (query) =>
            agent.get('/notes/mine/stats').query({ weekStart: '2000-01-03T00:00:00Z', ...query }),
        deleteNote: (noteId) => agent.delete(`/notes/${noteId}`),
        setReaction: (noteId, reaction, reactedAt) =>
            agent.post(`/deliveries/${noteId}/reaction`).send({ reaction, reactedAt }),
        createReport: (noteId, fields) =>
            agent.post('/reports').send({ noteId, reason: 'hurtful', ...fields }),
        deleteWriter: () => agent.delete('/me'),

        async shareNote(fields) {
            const noteId = randomUUID();
            await client.createNote({ id: noteId, ...fields }).expect(200);
            return noteId;
        },
        async receiveNote(key) {
            return (await client.getNextNote(key).expect(200)).body;
        },
        async readStats(query) {
            return (await client.getNoteStats(query).expect(200)).body;
        },
        async readOwnNote(noteId) {
            return (await client.readStats({ noteId })).notes[0];
        },
    };
    return client;
}

export function createAdminClient(baseUrl, adminToken) {
    const agent = supertest.agent(baseUrl).set('Authorization', `Bearer ${adminToken}`);

    const client = {
        getReviewQueue: (query) => agent.get('/admin/queue').query(query),
        createDecision: (noteId, decision, fields) =>
            agent.post(`/admin/notes/${noteId}/decision`).send({ decision, ...fields }),

        async readQueue(query) {
            return (await client.getReviewQueue(query).expect(200)).body;
        },
        async readQueueIds() {
            return (await client.readQueue()).notes.map((note) => note.id);
        },
        async banWriterOf(noteId) {
            await client.createDecision(noteId, 'reject', { banWriter: true }).expect(204);
        },
    };
    return client;
}
