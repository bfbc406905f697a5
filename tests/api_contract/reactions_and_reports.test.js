import { addDays } from 'date-fns/addDays';

import { createWriter } from '../../dev/local_server/seed_client';
import { describeOnBothServers } from './describe_on_both_servers';

const DELIVERY_NOT_FOUND = { status: 404, code: 'delivery_not_found' };

function getTimeInTwoDays() {
    return addDays(new Date(), 2).toISOString();
}

describeOnBothServers((createContext) => {
    describe('setReaction', () => {
        test('replaces the earlier reaction on the day of delivery', async () => {
            const { api, reader, deliverNote, getWriterStats } = createContext();
            const reactedAt = new Date().toISOString();
            const { id } = await deliverNote();

            await api.setReaction(reader, id, { reaction: 'smile', reactedAt });
            await api.setReaction(reader, id, { reaction: 'needed', reactedAt });

            const [{ reactionCounts }] = (await getWriterStats()).notes;
            expect(reactionCounts).toEqual({ smile: 0, needed: 1, same: 0 });
        });

        test('accepts a first reaction after the day of delivery', async () => {
            const { api, reader, deliverNote } = createContext();
            const { id } = await deliverNote();

            const result = await api.setReaction(reader, id, {
                reaction: 'same',
                reactedAt: getTimeInTwoDays(),
            });

            expect(result).toBeNull();
        });

        test('refuses a change after the day of delivery', async () => {
            const { api, reader, deliverNote } = createContext();
            const { id } = await deliverNote();
            await api.setReaction(reader, id, { reaction: 'smile' });

            const change = api.setReaction(reader, id, {
                reaction: 'same',
                reactedAt: getTimeInTwoDays(),
            });

            await expect(change).rejects.toMatchObject({ status: 409, code: 'reaction_locked' });
        });

        test('refuses a note that was not delivered', async () => {
            const { api, reader, shareNote } = createContext();
            const { id } = await shareNote();

            const request = api.setReaction(reader, id, { reaction: 'smile' });

            await expect(request).rejects.toMatchObject(DELIVERY_NOT_FOUND);
        });
    });

    describe('getNoteStats', () => {
        test('counts a reader who reacted to two notes once', async () => {
            const { api, reader, deliverNote, getWriterStats } = createContext();

            await api.setReaction(reader, (await deliverNote()).id, { reaction: 'smile' });
            await api.setReaction(reader, (await deliverNote()).id, { reaction: 'needed' });

            expect((await getWriterStats()).reachedReaderCount).toBe(1);
        });

        test('does not count a reaction from before weekStart', async () => {
            const { api, reader, deliverNote, getWriterStats } = createContext();
            await api.setReaction(reader, (await deliverNote()).id, { reaction: 'smile' });

            const stats = await getWriterStats({ weekStart: getTimeInTwoDays() });

            expect(stats.reachedReaderCount).toBe(0);
        });

        test('lists the newest note first', async () => {
            const { shareNote, getWriterStats } = createContext();
            const olderNote = await shareNote();
            const newerNote = await shareNote();

            const { notes } = await getWriterStats();

            expect(notes.map((note) => note.id)).toEqual([newerNote.id, olderNote.id]);
        });

        test('lists only the note that noteId names', async () => {
            const { shareNote, getWriterStats } = createContext();
            const { id } = await shareNote();
            await shareNote();

            const { notes } = await getWriterStats({ noteId: id });

            expect(notes).toMatchObject([{ id, status: 'approved' }]);
        });
    });

    describe('createReport', () => {
        test('returns a replacement by another writer', async () => {
            const { api, reader, deliverNote, shareNote } = createContext();
            const { id } = await deliverNote();
            await shareNote();
            const replacement = await shareNote({ caller: createWriter() });

            const result = await api.createReport(reader, { noteId: id, reason: 'spam' });

            expect(result).toEqual({ replacement });
        });

        test('returns the same replacement for a replay', async () => {
            const { api, reader, deliverNote, shareNote } = createContext();
            const report = { noteId: (await deliverNote()).id, reason: 'spam' };
            const replacement = await shareNote({ caller: createWriter() });
            await shareNote({ caller: createWriter() });
            await api.createReport(reader, report);

            expect(await api.createReport(reader, report)).toEqual({ replacement });
        });

        test('returns no replacement when includeReplacement is false', async () => {
            const { api, reader, deliverNote, shareNote } = createContext();
            const { id } = await deliverNote();
            await shareNote({ caller: createWriter() });

            const result = await api.createReport(reader, {
                noteId: id,
                reason: 'spam',
                includeReplacement: false,
            });

            expect(result).toEqual({ replacement: null });
        });

        test("blocks the writer's later notes", async () => {
            const { api, reader, deliverNote, shareNote, receiveNote } = createContext();
            await api.createReport(reader, { noteId: (await deliverNote()).id, reason: 'hurtful' });

            await shareNote();

            expect(await receiveNote()).toBeNull();
        });

        test('withdraws a note that three readers reported', async () => {
            const { api, shareNote, receiveNote, getWriterStats } = createContext();
            const { id } = await shareNote();

            for (const reader of [createWriter(), createWriter(), createWriter()]) {
                await receiveNote(reader);
                await api.createReport(reader, { noteId: id, reason: 'hurtful' });
            }

            const { notes } = await getWriterStats();
            expect(notes).toMatchObject([{ status: 'pending', moderationReason: 'reported' }]);
        });

        test('refuses a note that was not delivered', async () => {
            const { api, reader, shareNote } = createContext();
            const { id } = await shareNote();

            const request = api.createReport(reader, { noteId: id, reason: 'spam' });

            await expect(request).rejects.toMatchObject(DELIVERY_NOT_FOUND);
        });
    });
});
