import createClient from 'openapi-fetch';
import * as v from 'valibot';

import { ApiError } from './api_error';
import {
    errorSchema,
    nextNoteSchema,
    noContentSchema,
    reportResultSchema,
    uploadResultSchema,
    writerStatsSchema,
} from './response_schemas';

/**
 * @typedef {import('./api_types').components['schemas']} Schemas
 * @typedef {{ writerId: string, writerSecret: string, signal?: AbortSignal }} Caller
 */

/** Validates every body, because a captive portal responds to any URL with content of its own. */
async function readResponse(request, bodySchema) {
    const { data, error, response } = await request;
    if (v.is(errorSchema, error)) {
        throw new ApiError(response.status, error);
    }
    const body = v.safeParse(bodySchema, response.status === 204 ? null : data);
    if (!body.success) {
        throw new Error(`Response with status ${response.status} does not match the API contract`);
    }
    return body.output;
}

/** @param {Caller} caller */
function toRequestOptions({ writerId, writerSecret, signal }, options) {
    return {
        ...options,
        signal,
        headers: { 'X-Writer-Id': writerId, 'X-Writer-Secret': writerSecret },
    };
}

/** Each method takes a {@link Caller} first, and rejects on any failure. */
export function createApiClient({ baseUrl, fetch }) {
    /** @type {import('openapi-fetch').Client<import('./api_types').paths>} */
    const client = createClient({ baseUrl, fetch });

    return {
        /** @type {(caller: Caller, body: Schemas['NewNote']) => Promise<Schemas['UploadResult']>} */
        createNote(caller, body) {
            const options = toRequestOptions(caller, { body });
            return readResponse(client.POST('/notes', options), uploadResultSchema);
        },

        /** @type {(caller: Caller, cycleId: string) => Promise<Schemas['DeliveredNote'] | null>} */
        getNextNote(caller, cycleId) {
            const options = toRequestOptions(caller, {
                params: { header: { 'Idempotency-Key': cycleId } },
            });
            return readResponse(client.GET('/notes/next', options), nextNoteSchema);
        },

        /** @type {(caller: Caller, noteId: string, body: Schemas['NewReaction']) => Promise<null>} */
        setReaction(caller, noteId, body) {
            const options = toRequestOptions(caller, { params: { path: { noteId } }, body });
            return readResponse(
                client.POST('/deliveries/{noteId}/reaction', options),
                noContentSchema,
            );
        },

        /** @type {(caller: Caller, body: Schemas['NewReport']) => Promise<Schemas['ReportResult']>} */
        createReport(caller, body) {
            const options = toRequestOptions(caller, { body });
            return readResponse(client.POST('/reports', options), reportResultSchema);
        },

        /**
         * @param {Caller} caller
         * @param {{ weekStart: string, noteId?: string }} query
         * @returns {Promise<Schemas['WriterStats']>}
         */
        getNoteStats(caller, query) {
            const options = toRequestOptions(caller, { params: { query } });
            return readResponse(client.GET('/notes/mine/stats', options), writerStatsSchema);
        },

        /** @type {(caller: Caller, id: string) => Promise<null>} */
        deleteNote(caller, id) {
            const options = toRequestOptions(caller, { params: { path: { id } } });
            return readResponse(client.DELETE('/notes/{id}', options), noContentSchema);
        },

        /** @type {(caller: Caller) => Promise<null>} */
        deleteWriter(caller) {
            return readResponse(client.DELETE('/me', toRequestOptions(caller)), noContentSchema);
        },
    };
}
