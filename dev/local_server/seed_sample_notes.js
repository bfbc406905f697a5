const SAMPLE_NOTES = require('../sample_data/sample_notes.json');
const { createSeedClient } = require('./seed_client');

const SAMPLE_WRITER_SECRET = '0'.repeat(64);

/**
 * Uploads each sample note as a writer of its own, so that a flag blocks only one of them.
 * The ids are fixed, which makes a second run change nothing.
 */
async function seedSampleNotes(baseUrl) {
    const { addNote } = createSeedClient({ baseUrl });
    for (const [index, note] of SAMPLE_NOTES.entries()) {
        const id = `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
        await addNote({
            ...note,
            id,
            writer: { writerId: id, writerSecret: SAMPLE_WRITER_SECRET },
        });
    }
}

module.exports = { seedSampleNotes };
