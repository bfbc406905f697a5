import { promisify } from 'node:util';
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

/** Creates two middleware functions that set `response.locals.writerId` for a verified writer. */
export function createWriterAuthentication({ config, database }) {
    const enforceRegistrationLimit = promisify(
        createRegistrationLimiter(config.registrationsPerIpPerHour),
    );

    return {
        /** Registers an unknown writer. */
        async authenticateWriter(request, response, next) {
            const { writerId, secret } = readCredentials(request);
            let secretHash = await findSecretHash(database, writerId);
            if (!secretHash) {
                await enforceRegistrationLimit(request, response);
                secretHash = await registerWriter(database, writerId, hashSecret(secret));
            }
            verifySecret(secret, secretHash);
            response.locals.writerId = writerId;
            next();
        },

        /** Leaves an unknown writer unregistered and `writerId` undefined. */
        async authenticateWriterIfRegistered(request, response, next) {
            const { writerId, secret } = readCredentials(request);
            const secretHash = await findSecretHash(database, writerId);
            if (secretHash) {
                verifySecret(secret, secretHash);
                response.locals.writerId = writerId;
            }
            next();
        },
    };
}
