import { createHash, timingSafeEqual } from 'node:crypto';

/** SHA-256 without a salt or stretching suffices, because the secrets are long and random. */
export function hashSecret(secret) {
    return createHash('sha256').update(secret).digest();
}

/** Compares in constant time. */
export function matchesSecretHash(secret, expectedHash) {
    return timingSafeEqual(hashSecret(secret), expectedHash);
}
