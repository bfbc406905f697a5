import { toByteArray } from 'base64-js';
import {
    AESEncryptionKey,
    AESSealedData,
    aesDecryptAsync,
    aesEncryptAsync,
    randomUUID,
} from 'expo-crypto';

/** AES-256-GCM. A ciphertext is the base64 of the nonce, the encrypted bytes and the tag. */
export const cipher = {
    generateUuid: () => randomUUID(),

    /** Returns 256 random bits as 64 hexadecimal characters. */
    async generateKey() {
        const key = await AESEncryptionKey.generate();
        return key.encoded('hex');
    },

    async encryptText(text, hexKey) {
        const key = await AESEncryptionKey.import(hexKey, 'hex');
        const sealedData = await aesEncryptAsync(new TextEncoder().encode(text), key);
        return sealedData.combined('base64');
    },

    async decryptText(ciphertext, hexKey) {
        const key = await AESEncryptionKey.import(hexKey, 'hex');
        // On Android, fromCombined accepts bytes but not a base64 string.
        const sealedData = AESSealedData.fromCombined(toByteArray(ciphertext));
        const bytes = await aesDecryptAsync(sealedData, key);
        // Android 9 and earlier append as many zero bytes as the tag has.
        const textByteCount = sealedData.combinedSize - sealedData.ivSize - sealedData.tagSize;
        return new TextDecoder().decode(bytes.slice(0, textByteCount));
    },
};
