import { Buffer } from 'node:buffer';
import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

/** The release cipher's format on Node's crypto module, for tests and benchmarks. */
export const nodeCipher = {
    generateUuid: () => randomUUID(),

    generateKey: async () => randomBytes(32).toString('hex'),

    async encryptText(text, hexKey) {
        const nonce = randomBytes(NONCE_BYTE_COUNT);
        const cipher = createCipheriv(ALGORITHM, Buffer.from(hexKey, 'hex'), nonce);
        const parts = [nonce, cipher.update(text, 'utf8'), cipher.final(), cipher.getAuthTag()];
        return Buffer.concat(parts).toString('base64');
    },

    async decryptText(ciphertext, hexKey) {
        const bytes = Buffer.from(ciphertext, 'base64');
        const nonce = bytes.subarray(0, NONCE_BYTE_COUNT);
        const decipher = createDecipheriv(ALGORITHM, Buffer.from(hexKey, 'hex'), nonce);
        decipher.setAuthTag(bytes.subarray(-TAG_BYTE_COUNT));
        const encryptedBytes = bytes.subarray(NONCE_BYTE_COUNT, -TAG_BYTE_COUNT);
        return Buffer.concat([decipher.update(encryptedBytes), decipher.final()]).toString('utf8');
    },
};
