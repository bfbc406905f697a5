import { parseCycleId } from '../domain/cycle';
import { getQuestion } from '../domain/gate_content';
import { composeNoteText, getBodyError } from '../domain/note_text';
import { createWrittenNote, isPrivateNote } from '../domain/notes';
import { getPlaceLabel } from '../domain/place_label';
import { loadDraft, saveDraft } from './draft';
import { findNote, loadDates, saveNote } from './history';
import { updateProfile } from './persistence';
import { passGate } from './shield';
import { enqueueRequest } from './sync';
import { showToast } from './toasts';

function createNoteFromDraft({ store, services }, cycleId) {
    const { draft, profile } = store.getState();
    const { date } = parseCycleId(cycleId);
    const fields = {
        id: services.cipher.generateUuid(),
        text: composeNoteText(draft.body),
        question: getQuestion(date),
        visibility: profile.visibility,
        placeLabel: getPlaceLabel(profile.place),
        date,
    };
    return createWrittenNote(fields, services.clock.getNow());
}

/** @returns whether the note, and the outbox entry of a queued one, reached storage. */
async function saveSubmittedNote(context, note) {
    const isNoteSaved = await saveNote(context, note);
    if (note.status !== 'queued') {
        return isNoteSaved;
    }
    await updateProfile(context, { hasSharedNote: true });
    const upload = { type: 'upload', noteId: note.id, date: note.date };
    const isUploadSaved = await enqueueRequest(context, upload);
    return isNoteSaved && isUploadSaved;
}

/** Moves a submitted note into the history and the outbox. It is idempotent. */
async function completeSubmission(context, submission) {
    const note = findNote(context, submission.note.id) ?? submission.note;
    const isSaved = await saveSubmittedNote(context, note);
    const { body } = context.store.getState().draft;
    await saveDraft(context, {
        body: composeNoteText(body) === note.text ? '' : body,
        submission: isSaved ? null : submission,
    });
}

/**
 * Submits the draft with the profile's visibility, and passes the gate. The note is stored with
 * the draft before the pass, so that a crash at any step neither loses nor duplicates it.
 * @returns the note, or null when the draft is invalid or is already being submitted.
 */
export async function submitNightNote(context, cycleId) {
    const { store } = context;
    const { draft, isSubmittingNote } = store.getState();
    if (isSubmittingNote || getBodyError(draft.body)) {
        return null;
    }
    const submission = { cycleId, note: createNoteFromDraft(context, cycleId) };
    store.setState({ isSubmittingNote: true });
    try {
        await saveDraft(context, { ...draft, submission });
        await passGate(context, cycleId);
        await completeSubmission(context, submission);
        return submission.note;
    } finally {
        store.setState({ isSubmittingNote: false });
    }
}

/** After a crash: a submission whose gate is still locked becomes a draft again. */
export async function recoverSubmission(context) {
    const { draft, gate } = context.store.getState();
    if (!draft.submission) {
        return;
    }
    await loadDates(context, [draft.submission.note.date]);
    const isGateStillLocked = draft.submission.cycleId === gate.lockedCycle?.id;
    if (isGateStillLocked && draft.body !== '') {
        await saveDraft(context, { ...draft, submission: null });
    } else {
        await completeSubmission(context, draft.submission);
    }
}

/** Repeats the launch's read of the draft, if that failed. */
export async function retryDraftLoad(context) {
    if (!context.store.getState().isDraftLoaded && (await loadDraft(context))) {
        await recoverSubmission(context);
    }
}

/** Tells the user what became of a note. Call it when leaving the night gate. */
export function announceSubmittedNote(context, noteId) {
    const note = findNote(context, noteId);
    const { isConnected, sync } = context.store.getState();
    if (isPrivateNote(note)) {
        showToast(context, 'success', 'Kept private');
    } else if (note.status === 'rejected') {
        showToast(context, 'info', 'Saved, but not shared');
    } else if (note.status === 'queued' && !isConnected) {
        showToast(context, 'info', 'Will send when you’re online');
    } else if (note.status === 'queued' && sync.failureCount > 0) {
        showToast(context, 'info', 'Will send as soon as we can');
    } else {
        showToast(context, 'success', 'Sent for checking');
    }
}
