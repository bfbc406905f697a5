import { randomUUID } from 'node:crypto';

import { createWriter } from '../../dev/local_server/seed_client';
import { CLEAN_TEXT, describeOnBothServers } from './describe_on_both_servers';

const HELD_TEXT = "I'm grateful for you and your kind heart";
const REJECTED_TEXT = "I'm grateful for my sister's call, @jo_k";

describeOnBothServers((createContext) => {
    describe('createNote', () => {
        test.each([
            ['pending', null, CLEAN_TEXT],
            ['pending', 'second_person', HELD_TEXT],
            ['pending', 'self_harm', "I'm grateful for nothing, I want to die"],
            ['rejected', 'handle', REJECTED_TEXT],
            ['rejected', 'link', "I'm grateful for https://example.com"],
            ['rejected', 'name', "I'm grateful for my friend Sarah"],
        ])('answers %s with the reason %s', async (status, moderationReason, text) => {
            const { api, writer } = createContext();

            const result = await api.createNote(writer, { id: randomUUID(), text });

            expect(result).toEqual({ status, moderationReason });
        });

        test.each([
            ['without the prefix', 'Thanks for the quiet train ride'],
            ['with 4 characters after the prefix', "I'm grateful for rain"],
            ['of 241 characters', CLEAN_TEXT.padEnd(241, '.')],
        ])('refuses text %s', async (_description, text) => {
            const { shareNote } = createContext();

            await expect(shareNote({ text })).rejects.toMatchObject({
                status: 400,
                code: 'invalid_note_text',
            });
        });

        test('stores a replayed upload once', async () => {
            const { api, writer, shareNote, getWriterStats } = createContext();

            await api.createNote(writer, await shareNote());

            expect((await getWriterStats()).notes).toHaveLength(1);
        });

        test("refuses the id of another writer's note", async () => {
            const { api, reader, shareNote } = createContext();
            const note = await shareNote();

            await expect(api.createNote(reader, note)).rejects.toMatchObject({
                status: 409,
                code: 'note_id_conflict',
            });
        });

        test('refuses a known writerId with another secret', async () => {
            const { writer, shareNote } = createContext();
            await shareNote();
            const caller = { ...createWriter(), writerId: writer.writerId };

            await expect(shareNote({ caller })).rejects.toMatchObject({
                status: 401,
                code: 'invalid_credentials',
            });
        });
    });

    describe('getNextNote', () => {
        test('returns the id, text and place label of an approved note', async () => {
            const { shareNote, receiveNote } = createContext();
            const note = await shareNote({ placeLabel: 'Lisbon, Portugal' });

            expect(await receiveNote()).toEqual(note);
        });

        test.each([
            ['held', HELD_TEXT],
            ['rejected', REJECTED_TEXT],
        ])('does not deliver a %s note', async (_status, text) => {
            const { shareNote, receiveNote } = createContext();
            await shareNote({ text });

            expect(await receiveNote()).toBeNull();
        });

        test('does not deliver a note to its writer', async () => {
            const { writer, shareNote, receiveNote } = createContext();
            await shareNote();

            expect(await receiveNote(writer)).toBeNull();
        });

        test('does not deliver a note to the same reader twice', async () => {
            const { deliverNote, receiveNote } = createContext();
            await deliverNote();

            expect(await receiveNote()).toBeNull();
        });

        test('prefers the note with the fewest deliveries', async () => {
            const { deliverNote, shareNote, receiveNote } = createContext();
            await deliverNote();
            const undeliveredNote = await shareNote();

            expect(await receiveNote(createWriter())).toEqual(undeliveredNote);
        });

        test('returns the same note for the same cycle id', async () => {
            const { api, reader, shareNote } = createContext();
            const oldestNote = await shareNote();
            await shareNote();
            await api.getNextNote(reader, '2027-01-08-morning');

            expect(await api.getNextNote(reader, '2027-01-08-morning')).toEqual(oldestNote);
        });
    });

    describe('deleteNote', () => {
        test('stops the delivery of the note', async () => {
            const { api, writer, shareNote, receiveNote } = createContext();

            await api.deleteNote(writer, (await shareNote()).id);

            expect(await receiveNote()).toBeNull();
        });

        test('makes a later upload of that id answer rejected', async () => {
            const { api, writer } = createContext();
            const id = randomUUID();
            await api.deleteNote(writer, id);

            const result = await api.createNote(writer, { id, text: CLEAN_TEXT });

            expect(result).toEqual({ status: 'rejected', moderationReason: null });
        });

        test("refuses another writer's note", async () => {
            const { api, reader, shareNote } = createContext();
            const { id } = await shareNote();

            await expect(api.deleteNote(reader, id)).rejects.toMatchObject({
                status: 404,
                code: 'note_not_found',
            });
        });
    });

    describe('deleteWriter', () => {
        test("stops the delivery of the writer's notes", async () => {
            const { api, writer, shareNote, receiveNote } = createContext();
            await shareNote();

            await api.deleteWriter(writer);

            expect(await receiveNote()).toBeNull();
        });

        test('succeeds for an unknown writer', async () => {
            const { api, writer } = createContext();

            expect(await api.deleteWriter(writer)).toBeNull();
        });
    });
});
