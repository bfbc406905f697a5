import { useState } from 'react';
import { Keyboard } from 'react-native';

import { getBodyError } from '../../domain/note_text';
import { useActions, useAppStore } from '../../state/hooks/app_context';

/** The night gate's draft and the steps of its submission: validation, first-share rules, pass. */
export function useNoteForm({ cycleId, onInvalid, onSubmitted }) {
    const { acceptSharingRules, editDraft, setVisibility, submitNightNote } = useActions();
    const draftBody = useAppStore((state) => state.draft.body);
    const { visibility, hasAcceptedSharingRules } = useAppStore((state) => state.profile);
    const [isDraftRestored, setIsDraftRestored] = useState(draftBody !== '');
    const [hasFailedValidation, setHasFailedValidation] = useState(false);
    const [areRulesVisible, setAreRulesVisible] = useState(false);
    // Submitting clears the draft before it resolves, and the field must not flash empty.
    const [pendingBody, setPendingBody] = useState(null);

    function changeBody(nextBody) {
        setIsDraftRestored(false);
        editDraft(nextBody);
    }

    async function submitNote() {
        setPendingBody(draftBody);
        try {
            const note = await submitNightNote(cycleId);
            if (note) {
                onSubmitted(note);
            }
        } finally {
            setPendingBody(null);
        }
    }

    function requestSubmit() {
        if (getBodyError(draftBody)) {
            setHasFailedValidation(true);
            onInvalid();
            return;
        }
        Keyboard.dismiss();
        if (visibility === 'shared' && !hasAcceptedSharingRules) {
            setAreRulesVisible(true);
        } else {
            submitNote();
        }
    }

    function acceptRules() {
        setAreRulesVisible(false);
        acceptSharingRules();
        submitNote();
    }

    const body = pendingBody ?? draftBody;
    return {
        body,
        error: hasFailedValidation ? getBodyError(body) : null,
        visibility,
        isDraftRestored,
        isSubmitting: pendingBody !== null,
        areRulesVisible,
        changeBody,
        setVisibility,
        requestSubmit,
        acceptRules,
        closeRules: () => setAreRulesVisible(false),
    };
}
