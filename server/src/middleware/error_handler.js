import { ApiError } from '../errors.js';
import { MAX_BODY_BYTES } from './request_validator.js';

/** Maps the errors of the body parser and the OpenAPI validator to the catalogue. */
function convertToApiError(error) {
    if (error instanceof ApiError) {
        return error;
    }
    // The parser's own message quotes the body.
    if (error.type === 'entity.parse.failed') {
        return new ApiError('malformed_json', 'The request body must be a JSON object');
    }
    switch (error.status) {
        case 400:
            return new ApiError('invalid_request', error.message);
        case 404:
            return new ApiError('route_not_found', 'No route matches the request path');
        case 405:
            return new ApiError('method_not_allowed', error.message, { headers: error.headers });
        case 413:
            return new ApiError(
                'body_too_large',
                `The request body must be at most ${MAX_BODY_BYTES} bytes`,
            );
        case 415:
            return new ApiError(
                'unsupported_media_type',
                'The request body must be application/json in UTF-8',
            );
        default:
            return new ApiError('internal_error', 'The request failed on the server', {
                cause: error,
            });
    }
}

export function handleError(error, request, response, next) {
    if (response.headersSent) {
        next(error);
        return;
    }
    const { status, headers, code, message, cause } = convertToApiError(error);
    // The request logger reads both properties.
    response.locals.errorCode = code;
    response.err = cause;
    response.status(status).set(headers).json({ code, message });
}
