import { chooseBundledNote } from '../domain/gate_content';
import { createReadNote } from '../domain/notes';
import { callApi } from './api_calls';
import { findNote, loadDates, saveNote } from './history';
import { sendOutboxEntry } from './outbox_sender';
import { readOptionalDocument, saveDocument, updateProfile } from './persistence';

const NOTE_TIMEOUT_MS = 4000;
const MAX_SERVER_REPLACEMENT_COUNT = 3;

async function fetchNote(context, request) {
    try {
        return await callApi(context, NOTE_TIMEOUT_MS, request);
    } catch (error) {
        context.services.logger.logError('Fetching the morning note failed', error);
        return null;
    }
}

/** @returns the note that `request` yields in time, or else a bundled note. It never rejects. */
async function obtainNote(context, request) {
    const { services, store } = context;
    const canRequest = request !== null && store.getState().isConnected;
    const serverNote = canRequest ? await fetchNote(context, request) : null;
    const now = services.clock.getNow();
    return serverNote
        ? createReadNote(serverNote, 'server', now)
        : createReadNote(
              chooseBundledNote(store.getState().profile.bundledNoteHistory),
              'bundled',
              now,
          );
}

/** Sends unsent reports first, so that the server knows every blocked writer. */
async function requestNextNote(context, caller, cycleId) {
    const reports = context.store.getState().outbox.filter((entry) => entry.type === 'report');
    for (const report of reports) {
        await sendOutboxEntry(context, caller, report);
    }
    return context.services.apiClient.getNextNote(caller, cycleId);
}

/** Sets `morningGate` for this cycle: the note stored with it, or a new one. */
export function prepareMorningGate(context, cycleId) {
    const { store } = context;
    return context.runMorningTask(async () => {
        const storedGate =
            store.getState().morningGate ?? (await readOptionalDocument(context, 'morningGate'));
        if (storedGate?.cycleId !== cycleId) {
            const note = await obtainNote(context, (caller) =>
                requestNextNote(context, caller, cycleId),
            );
            await saveDocument(context, 'morningGate', { cycleId, note, replacementCount: 0 });
        } else if (storedGate.note.isFlagged) {
            // The app stopped between a flag and its replacement.
            await saveReplacement(context, storedGate, null);
        } else {
            store.setState({ morningGate: storedGate });
        }
    });
}

async function saveReplacement(context, { cycleId, replacementCount }, request) {
    const note = await obtainNote(context, request);
    await saveDocument(context, 'morningGate', {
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
    async function requestReplacement(caller) {
        const response = await sendOutboxEntry(context, caller, report, {
            includeReplacement: true,
        });
        return response?.replacement;
    }

    return context.runMorningTask(async () => {
        const { morningGate, gate } = context.store.getState();
        if (
            morningGate?.note.id !== noteId ||
            morningGate.cycleId === gate.passedCycleId ||
            !gate.lockedCycle
        ) {
            return;
        }
        await saveDocument(context, 'morningGate', {
            ...morningGate,
            note: { ...morningGate.note, isFlagged: true },
        });
        const canAskServer = report && morningGate.replacementCount < MAX_SERVER_REPLACEMENT_COUNT;
        await saveReplacement(context, morningGate, canAskServer ? requestReplacement : null);
    });
}
