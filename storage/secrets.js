import { SECURE_KEYS } from './keys';

/** The secure-store items. Each is generated on first use, and never after a failed read. */
export function createSecrets({ secureStore, cipher }) {
    const cachedItems = new Map();

    async function readOrCreateItem(key, generateValue) {
        if (!cachedItems.has(key)) {
            let value = await secureStore.getItem(key);
            if (value === null) {
                value = await generateValue();
                await secureStore.setItem(key, value);
            }
            cachedItems.set(key, value);
        }
        return cachedItems.get(key);
    }

    function removeItem(key) {
        cachedItems.delete(key);
        return secureStore.removeItem(key);
    }

    async function generateCredentialsJson() {
        return JSON.stringify({
            writerId: cipher.generateUuid(),
            writerSecret: await cipher.generateKey(),
        });
    }

    async function readRetiredCredentials() {
        return JSON.parse((await secureStore.getItem(SECURE_KEYS.retiredCredentials)) ?? '[]');
    }

    function writeRetiredCredentials(retiredCredentials) {
        return retiredCredentials.length === 0
            ? secureStore.removeItem(SECURE_KEYS.retiredCredentials)
            : secureStore.setItem(
                  SECURE_KEYS.retiredCredentials,
                  JSON.stringify(retiredCredentials),
              );
    }

    return {
        getEncryptionKey: () => readOrCreateItem(SECURE_KEYS.encryptionKey, cipher.generateKey),
        removeEncryptionKey: () => removeItem(SECURE_KEYS.encryptionKey),
        readRetiredCredentials,

        async getCredentials() {
            return JSON.parse(
                await readOrCreateItem(SECURE_KEYS.credentials, generateCredentialsJson),
            );
        },

        /** Keeps the current credentials only for asking the server to delete their writer. */
        async retireCredentials() {
            const credentialsJson = await secureStore.getItem(SECURE_KEYS.credentials);
            if (credentialsJson !== null) {
                await writeRetiredCredentials([
                    ...(await readRetiredCredentials()),
                    JSON.parse(credentialsJson),
                ]);
                await removeItem(SECURE_KEYS.credentials);
            }
        },

        async removeRetiredCredentials(writerId) {
            const retiredCredentials = await readRetiredCredentials();
            await writeRetiredCredentials(
                retiredCredentials.filter((credentials) => credentials.writerId !== writerId),
            );
        },
    };
}
