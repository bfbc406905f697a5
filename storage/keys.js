export const SCHEMA_VERSION = 1;

export const KEY_PREFIX = 'dawnpost:';
export const SCHEMA_VERSION_KEY = `${KEY_PREFIX}schemaVersion`;
export const PARTITION_KEY_PREFIX = `${KEY_PREFIX}notes:`;

export const SECURE_KEYS = {
    credentials: 'dawnpost.credentials',
    retiredCredentials: 'dawnpost.retiredCredentials',
    encryptionKey: 'dawnpost.encryptionKey',
};

export function getDocumentKey(documentName) {
    return `${KEY_PREFIX}${documentName}`;
}

export function getPartitionKey(month) {
    return `${PARTITION_KEY_PREFIX}${month}`;
}

export function getDamagedKey(key, uniqueSuffix) {
    return `${KEY_PREFIX}damaged:${key.slice(KEY_PREFIX.length)}:${uniqueSuffix}`;
}
