const RETRYABLE_CLIENT_STATUSES = [408, 429];

/** An error response from the API itself, as opposed to a proxy or a captive portal. */
export class ApiError extends Error {
    constructor(status, { code, message }) {
        super(`API responded with status ${status} and code ${code}: ${message}`);
        this.name = 'ApiError';
        this.status = status;
        this.code = code;
        /** True when sending the same request again cannot succeed. */
        this.isPermanent = status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status);
    }
}
