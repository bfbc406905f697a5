import { chooseBundledNote } from '../domain/gate_content';
import { createReadNote } from '../domain/notes';
import { callApi } from './api_calls';
import { findNote, loadDates, saveNote } from './history';
import { sendOutboxEntry } from './outbox_sender';
import { readOptionalDocument, saveDocument, updateProfile } from './persistence';

const NOTE_TIMEOUT_MS = 4000;
const MAX_SERVER_REPLACEMENT_COUNT = 3;

function createBundledNote({ services, store }) {
    const bundledNote = chooseBundledNote(store.getState().profile.bundledNoteHistory);
    return createReadNote(bundledNote, 'bundled', services.clock.getNow());
}

/** @returns the note that `sendRequest` yields in time, or else a bundled note. It never rejects. */
async function fetchNote(context, sendRequest) {
    const { services, store } = context;
    if (!store.getState().isConnected) {
        return createBundledNote(context);
    }
    const serverNote = await callApi(context, NOTE_TIMEOUT_MS, sendRequest).catch((error) => {
        services.logger.logError('Fetching the morning note failed', error);
        return null;
    });
    return serverNote
        ? createReadNote(serverNote, 'server', services.clock.getNow())
        : createBundledNote(context);
}

/** Precedes every request for a note, so that the server knows every blocked writer. */
async function sendQueuedReports(context, caller, excludedReport = null) {
    for (const entry of context.store.getState().outbox) {
        if (entry.type === 'report' && entry !== excludedReport) {
            await sendOutboxEntry(context, caller, entry);
        }
    }
}

async function requestNextNote(context, caller, cycleId) {
    await sendQueuedReports(context, caller);
    return context.services.apiClient.getNextNote(caller, cycleId);
}

async function requestReplacement(context, caller, report) {
    await sendQueuedReports(context, caller, report);
    const response = await sendOutboxEntry(context, caller, report, { includeReplacement: true });
    return response?.replacement;
}

/** Sets `morningGate` for this cycle: the note stored with it, or a new one. */
export function prepareMorningGate(context, cycleId) {
    const { store } = context;
    return context.runMorningTask(async () => {
        const storedGate =
            store.getState().morningGate ?? (await readOptionalDocument(context, 'morningGate'));
        if (storedGate?.cycleId !== cycleId) {
            const note = await fetchNote(context, (caller) =>
                requestNextNote(context, caller, cycleId),
            );
            await saveDocument(context, 'morningGate', { cycleId, note, replacementCount: 0 });
        } else if (storedGate.note.isFlagged) {
            // The app stopped between a flag and its replacement.
            await saveReplacement(context, storedGate, createBundledNote(context));
        } else {
            store.setState({ morningGate: storedGate });
        }
    });
}

function saveReplacement(context, { cycleId, replacementCount }, note) {
    return saveDocument(context, 'morningGate', {
        cycleId,
        note,
        replacementCount: replacementCount + 1,
    });
}

/** Adds the gate's note to the history. Call it whenever a note becomes visible. */
export async function recordMorningNoteAsRead(context) {
    const { note } = context.store.getState().morningGate;
    await loadDates(context, [note.date]);
    if (findNote(context, note.id)) {
        return;
    }
    await saveNote(context, note);
    if (note.source === 'bundled') {
        const { readIds, flaggedIds } = context.store.getState().profile.bundledNoteHistory;
        const otherIds = readIds.filter((id) => id !== note.sourceId);
        await updateProfile(context, {
            bundledNoteHistory: { readIds: [...otherIds, note.sourceId], flaggedIds },
        });
    }
}

/**
 * Replaces `noteId` if it is the note of the morning gate.
 * @param report The outbox entry to send for a replacement, or null for a bundled note.
 */
export function replaceFlaggedMorningNote(context, noteId, report) {
    return context.runMorningTask(async () => {
        const { morningGate, gate } = context.store.getState();
        const isNoteOfUnpassedGate =
            morningGate?.note.id === noteId &&
            morningGate.cycleId !== gate.passedCycleId &&
            gate.lockedCycle !== null;
        if (!isNoteOfUnpassedGate) {
            return;
        }
        await saveDocument(context, 'morningGate', {
            ...morningGate,
            note: { ...morningGate.note, isFlagged: true },
        });
        const canRequest = report && morningGate.replacementCount < MAX_SERVER_REPLACEMENT_COUNT;
        const note = canRequest
            ? await fetchNote(context, (caller) => requestReplacement(context, caller, report))
            : createBundledNote(context);
        await saveReplacement(context, morningGate, note);
    });
}
