import { limitBodyEdit } from '../domain/note_text';
import { EMPTY_DRAFT } from './initial_state';
import { readOptionalDocument, saveDocument } from './persistence';

/**
 * Loads the stored draft, unless the read fails or the user has started another draft.
 * @returns whether it was loaded.
 */
export async function loadDraft(context) {
    const storedDraft = await readOptionalDocument(context, 'draft', EMPTY_DRAFT);
    const { body, submission } = context.store.getState().draft;
    if (!storedDraft || body !== '' || submission) {
        return false;
    }
    context.store.setState({ draft: storedDraft, isDraftLoaded: true });
    return true;
}

/** Until the stored draft is loaded, `draft` stays in memory, so that it overwrites nothing. */
export async function saveDraft(context, draft) {
    if (context.store.getState().isDraftLoaded) {
        await saveDocument(context, 'draft', draft);
    } else {
        context.store.setState({ draft });
    }
}

/** Takes the field's new value, limits it to the note length and saves it. */
export async function editDraft(context, nextBody) {
    const { draft, isSubmittingNote } = context.store.getState();
    // Dismissing the keyboard on Submit can commit an autocorrection of the submitted text.
    if (isSubmittingNote) {
        return;
    }
    await saveDraft(context, { ...draft, body: limitBodyEdit(draft.body, nextBody) });
}
