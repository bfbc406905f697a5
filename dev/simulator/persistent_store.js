import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeKeyValueStore } from '../fakes/fake_key_value_store';

/** A fake key-value store that survives a reload, by copying each write to AsyncStorage. */
export async function loadPersistentStore(keyPrefix) {
    const store = createFakeKeyValueStore();
    const savedKeys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
    for (const [key, value] of await AsyncStorage.multiGet(savedKeys)) {
        store.items.set(key.slice(keyPrefix.length), value);
    }

    async function multiSet(entries) {
        await store.multiSet(entries);
        await Promise.all(
            entries.map(([key, value]) => AsyncStorage.setItem(keyPrefix + key, value)),
        );
    }

    async function multiRemove(keys) {
        await store.multiRemove(keys);
        await Promise.all(keys.map((key) => AsyncStorage.removeItem(keyPrefix + key)));
    }

    return {
        ...store,
        multiSet,
        multiRemove,
        setItem: (key, value) => multiSet([[key, value]]),
        removeItem: (key) => multiRemove([key]),
    };
}
