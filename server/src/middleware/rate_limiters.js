import { HOUR, MINUTE, rateLimit } from 'express-rate-limit';
import { ApiError } from '../errors.js';

function createIpLimiter({ code, message, ...options }) {
    return rateLimit({
        ...options,
        standardHeaders: 'draft-7',
        legacyHeaders: false,
        handler: (request, response, next) => next(new ApiError(code, message)),
    });
}

export function createRequestLimiter(limit) {
    return createIpLimiter({
        windowMs: MINUTE,
        limit,
        code: 'request_limit_reached',
        message: `An address may send ${limit} requests a minute`,
    });
}

export function createRegistrationLimiter(limit, { skip }) {
    return createIpLimiter({
        windowMs: HOUR,
        limit,
        skip,
        code: 'registration_limit_reached',
        message: `An address may register ${limit} writers an hour`,
    });
}
