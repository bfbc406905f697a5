import { useEffect } from 'react';

import { useActions, useAppStore } from './app_context';
import { useNote } from './use_history';

/**
 * Requests the cycle's note on mount, and adds it to the history once the envelope is open.
 * @returns the note with its current reaction, or null while it loads (at most 4 seconds).
 */
export function useMorningNote(cycleId, isEnvelopeOpen) {
    const { prepareMorningGate, recordMorningNoteAsRead } = useActions();
    const gateNote = useAppStore(({ morningGate }) =>
        morningGate?.cycleId === cycleId ? morningGate.note : null,
    );
    const noteId = gateNote?.id;
    const historyNote = useNote(noteId);

    useEffect(() => {
        prepareMorningGate(cycleId);
    }, [cycleId, prepareMorningGate]);

    useEffect(() => {
        if (isEnvelopeOpen && noteId) {
            recordMorningNoteAsRead();
        }
    }, [isEnvelopeOpen, noteId, recordMorningNoteAsRead]);

    return historyNote ?? gateNote;
}
