import { buildReadNote, buildWrittenNote } from '../tests/support/sample_notes';
import { createTestPhone } from '../tests/support/test_phone';
import { createAppStorage } from './app_storage';

const PARTITION_KEY = 'dawnpost:notes:2027-01';

async function createStorageWithNote() {
    const phone = createTestPhone();
    await createAppStorage(phone).saveNotes([buildWrittenNote()]);
    const onDamagedValue = jest.fn();
    return { phone, onDamagedValue, storage: createAppStorage(phone, onDamagedValue) };
}

test('a saved note is read back after a restart', async () => {
    const { storage } = await createStorageWithNote();

    expect(await storage.readMonth('2027-01')).toEqual([buildWrittenNote()]);
});

test('a note is not stored in plain text', async () => {
    const { phone } = await createStorageWithNote();

    expect([...phone.keyValueStore.items.values()].join()).not.toContain('warm soup');
});

test.each(['draft', 'morningGate'])('the %s document is not stored in plain text', async (name) => {
    const { phone, storage } = await createStorageWithNote();

    await storage.writeDocument(name, { text: 'fresh bread' });

    expect(phone.keyValueStore.items.get(`dawnpost:${name}`)).not.toContain('fresh bread');
});

test('partitions are listed by month, newest first', async () => {
    const { storage } = await createStorageWithNote();

    await storage.saveNotes([
        buildReadNote({ id: 'a', date: '2026-12-31' }),
        buildReadNote({ id: 'b', date: '2027-02-01' }),
    ]);

    expect(await storage.listMonths()).toEqual(['2027-02', '2027-01', '2026-12']);
});

test('concurrent saves to one partition keep every note', async () => {
    const { storage } = await createStorageWithNote();

    await Promise.all(['a', 'b'].map((id) => storage.saveNotes([buildReadNote({ id })])));

    expect(await storage.readMonth('2027-01')).toHaveLength(3);
});

describe('a partition that cannot be decrypted', () => {
    test('moves to a backup key', async () => {
        const { phone, storage } = await createStorageWithNote();
        phone.keyValueStore.items.set(PARTITION_KEY, 'corrupt');

        await storage.readMonth('2027-01');

        expect([...phone.keyValueStore.items]).toContainEqual([
            expect.stringMatching(/^dawnpost:damaged:notes:2027-01:/),
            'corrupt',
        ]);
    });

    test('is reported', async () => {
        const { phone, storage, onDamagedValue } = await createStorageWithNote();
        phone.secureStore.items.clear();

        await storage.readMonth('2027-01');

        expect(onDamagedValue).toHaveBeenCalledWith(PARTITION_KEY);
    });

    test('does not stop a new note from being saved', async () => {
        const { phone, storage } = await createStorageWithNote();
        phone.secureStore.items.clear();

        await storage.saveNotes([buildReadNote()]);

        expect(await storage.readMonth('2027-01')).toEqual([buildReadNote()]);
    });
});

test('a failed read of the key leaves the partition readable later', async () => {
    const { phone, storage } = await createStorageWithNote();
    phone.secureStore.setFailures({ read: true });
    await expect(storage.readMonth('2027-01')).rejects.toThrow('read failure');

    phone.secureStore.setFailures({});

    expect(await storage.readMonth('2027-01')).toHaveLength(1);
});

test('data of a newer schemaVersion is refused', async () => {
    const { phone, storage } = await createStorageWithNote();
    phone.keyValueStore.items.set('dawnpost:schemaVersion', '2');

    await expect(storage.readPlainDocuments()).rejects.toThrow(
        'schemaVersion must be at most 1, received 2',
    );
});

test('the credentials stay the same after a restart', async () => {
    const { phone, storage } = await createStorageWithNote();

    const credentials = await storage.getCredentials();

    expect(await createAppStorage(phone).getCredentials()).toEqual(credentials);
});
