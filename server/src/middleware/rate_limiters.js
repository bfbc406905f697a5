import { HOUR, MINUTE, rateLimit } from 'express-rate-limit';
import { ApiError } from '../errors.js';

function createIpLimiter({ windowMs, limit, code, message }) {
    return rateLimit({
        windowMs,
        limit,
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

export function createRegistrationLimiter(limit) {
    return createIpLimiter({
        windowMs: HOUR,
        limit,
        code: 'registration_limit_reached',
        message: `An address may register ${limit} writers an hour`,
    });
}
