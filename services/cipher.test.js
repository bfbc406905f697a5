import { AESSealedData, aesDecryptAsync } from 'expo-crypto';

import { cipher } from './cipher';

jest.mock('expo-crypto', () => ({
    AESEncryptionKey: { import: jest.fn() },
    AESSealedData: { fromCombined: jest.fn() },
    aesDecryptAsync: jest.fn(),
}));

const TEXT = '{"body":"café"}';
const TEXT_BYTES = Buffer.from(TEXT);
const IV_SIZE = 12;
const TAG_SIZE = 16;
const CIPHERTEXT = Buffer.alloc(IV_SIZE + TEXT_BYTES.length + TAG_SIZE).toString('base64');
const HEX_KEY = '00'.repeat(32);

beforeEach(() => {
    AESSealedData.fromCombined.mockImplementation((combined) => ({
        combinedSize: combined.byteLength,
        ivSize: IV_SIZE,
        tagSize: TAG_SIZE,
    }));
});

test('decryptText decodes the decrypted bytes as UTF-8', async () => {
    aesDecryptAsync.mockResolvedValue(Uint8Array.from(TEXT_BYTES));

    expect(await cipher.decryptText(CIPHERTEXT, HEX_KEY)).toBe(TEXT);
});

test('decryptText drops the zero bytes that Android 9 appends', async () => {
    aesDecryptAsync.mockResolvedValue(Uint8Array.of(...TEXT_BYTES, ...Buffer.alloc(TAG_SIZE)));

    expect(await cipher.decryptText(CIPHERTEXT, HEX_KEY)).toBe(TEXT);
});
