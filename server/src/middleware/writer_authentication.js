import { ApiError } from '../errors.js';
import { findSecretHash, registerWriter } from '../queries/writers.js';
import { hashSecret, matchesSecretHash } from '../secrets.js';
import { isUuid } from '../uuid.js';
import { createRegistrationLimiter } from './rate_limiters.js';

const SECRET_PATTERN = /^[0-9a-f]{64}$/i;

function readCredentials(request) {
    const writerId = request.get('X-Writer-Id') ?? '';
    const secret = request.get('X-Writer-Secret') ?? '';
    if (!isUuid(writerId) || !SECRET_PATTERN.test(secret)) {
        throw new ApiError(
            'invalid_credentials',
            'X-Writer-Id must be a UUID and X-Writer-Secret must be 64 hexadecimal digits',
        );
    }
    // PostgreSQL returns UUIDs in lower case, and the queries compare them with this one.
    return { writerId: writerId.toLowerCase(), secret };
}

function verifySecret(secret, secretHash) {
    if (!matchesSecretHash(secret, secretHash)) {
        throw new ApiError('invalid_credentials', 'X-Writer-Secret does not match X-Writer-Id');
    }
}

function isWriterVerified(request, response) {
    return response.locals.writerId !== undefined;
}

/**
 * Creates the middleware that sets `response.locals.writerId`. `authenticateWriter` registers an
 * unknown writer; `authenticateWriterIfRegistered` leaves `writerId` undefined instead.
 */
export function createWriterAuthentication({ config, database }) {
    async function authenticateWriterIfRegistered(request, response, next) {
        const { writerId, secret } = readCredentials(request);
        const secretHash = await findSecretHash(database, writerId);
        if (secretHash) {
            verifySecret(secret, secretHash);
            response.locals.writerId = writerId;
        }
        next();
    }

    async function registerUnknownWriter(request, response, next) {
        if (!isWriterVerified(request, response)) {
            const { writerId, secret } = readCredentials(request);
            verifySecret(secret, await registerWriter(database, writerId, hashSecret(secret)));
            response.locals.writerId = writerId;
        }
        next();
    }

    return {
        authenticateWriterIfRegistered,
        authenticateWriter: [
            authenticateWriterIfRegistered,
            createRegistrationLimiter(config.registrationsPerIpPerHour, { skip: isWriterVerified }),
            registerUnknownWriter,
        ],
    };
}
