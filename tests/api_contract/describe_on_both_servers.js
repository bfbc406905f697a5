import { randomUUID } from 'node:crypto';

import { createFakeServer } from '../../dev/fake_server/fake_server';
import { createWriter } from '../../dev/local_server/seed_client';
import { startTestServer } from '../../dev/local_server/test_server';
import { createApiClient } from '../../services/api/api_client';
import { clock } from '../../services/clock';

export const CLEAN_TEXT = "I'm grateful for the quiet train ride";

const PAST_WEEK_START = '2020-01-06T00:00:00+01:00';

function createTestContext(api) {
    const writer = createWriter();
    const reader = createWriter();

    async function shareNote({ caller = writer, text = CLEAN_TEXT, placeLabel = null } = {}) {
        const note = { id: randomUUID(), text, placeLabel };
        await api.createNote(caller, note);
        return note;
    }

    function receiveNote(caller = reader) {
        return api.getNextNote(caller, randomUUID());
    }

    return {
        api,
        writer,
        reader,
        shareNote,
        receiveNote,

        /** Shares a note of `writer` and delivers it to `reader`. */
        async deliverNote() {
            await shareNote();
            return receiveNote();
        },

        getWriterStats: (query) =>
            api.getNoteStats(writer, { weekStart: PAST_WEEK_START, ...query }),
    };
}

/**
 * Calls `defineTests(createContext)` once for the fake server and once for the real one.
 * Each test starts with an empty server.
 */
export function describeOnBothServers(defineTests) {
    beforeAll(() => jest.useRealTimers());

    describe('fake server', () => {
        defineTests(() => {
            const { fetch } = createFakeServer({ clock });
            return createTestContext(createApiClient({ baseUrl: 'https://fake.invalid', fetch }));
        });
    });

    describe('real server', () => {
        let server;
        beforeAll(async () => {
            server = await startTestServer();
        });
        beforeEach(() => server.queryRows('TRUNCATE writers CASCADE'));
        afterAll(() => server?.destroyServer());

        defineTests(() => createTestContext(createApiClient({ baseUrl: server.baseUrl, fetch })));
    });
}
