import { getMonth } from '../domain/calendar_date';
import { mergeNotes } from '../domain/notes';
import { PARTITION_KEY_PREFIX, getPartitionKey } from './keys';

function groupByMonth(notes) {
    const notesByMonth = {};
    for (const note of notes) {
        const month = getMonth(note.date);
        notesByMonth[month] ??= [];
        notesByMonth[month].push(note);
    }
    return notesByMonth;
}

/** One encrypted value for each month of notes, because Android limits a value to about 2 MB. */
export function createNotePartitions({ keyValueStore, encryptedStore }) {
    async function readMonth(month) {
        const [notes] = await encryptedStore.readValues([getPartitionKey(month)]);
        return notes ?? [];
    }

    return {
        readMonth,

        /** @returns the 'YYYY-MM' of every partition, newest first. */
        async listMonths() {
            const keys = await keyValueStore.getAllKeys();
            return keys
                .filter((key) => key.startsWith(PARTITION_KEY_PREFIX))
                .map((key) => key.slice(PARTITION_KEY_PREFIX.length))
                .sort()
                .reverse();
        },

        /** Adds the notes, replacing stored notes that have the same ids. */
        async saveNotes(notes) {
            const entries = [];
            for (const [month, monthNotes] of Object.entries(groupByMonth(notes))) {
                entries.push([
                    getPartitionKey(month),
                    mergeNotes(monthNotes, await readMonth(month)),
                ]);
            }
            await encryptedStore.writeValues(entries);
        },

        async removeNote({ id, date }) {
            const month = getMonth(date);
            const remainingNotes = (await readMonth(month)).filter((note) => note.id !== id);
            await encryptedStore.writeValues([[getPartitionKey(month), remainingNotes]]);
        },
    };
}
