/** Every error code of the API, with its HTTP status. */
const STATUS_BY_CODE = {
    invalid_request: 400,
    malformed_json: 400,
    invalid_note_text: 400,
    invalid_place_label: 400,
    invalid_credentials: 401,
    invalid_admin_token: 401,
    route_not_found: 404,
    note_not_found: 404,
    delivery_not_found: 404,
    method_not_allowed: 405,
    note_id_conflict: 409,
    reaction_locked: 409,
    note_not_approvable: 409,
    body_too_large: 413,
    unsupported_media_type: 415,
    request_limit_reached: 429,
    registration_limit_reached: 429,
    note_limit_reached: 429,
    delivery_limit_reached: 429,
    internal_error: 500,
    database_unavailable: 503,
};

/** An error for the client. `message` must not contain note text, a secret or a writer id. */
export class ApiError extends Error {
    /**
     * @param {keyof typeof STATUS_BY_CODE} code
     * @param {string} message
     * @param {{ cause?: Error, headers?: object }} [options] `cause` is logged, never sent.
     */
    constructor(code, message, { cause, headers = {} } = {}) {
        super(message, { cause });
        this.name = 'ApiError';
        this.code = code;
        this.status = STATUS_BY_CODE[code];
        this.headers = headers;
    }
}
