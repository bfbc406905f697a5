import { useEffect, useMemo } from 'react';

import { getMonth } from '../../domain/calendar_date';
import { filterNotes } from '../../domain/history_search';
import { findLookingBack } from '../../domain/looking_back';
import { selectNote, selectToday } from '../selectors';
import { useActions, useAppStore } from './app_context';

/** A list shorter than this may not scroll, so it could never request its next page. */
const MIN_LISTED_NOTE_COUNT = 12;

/**
 * The history list, newest first. A query or the favourites filter loads every partition.
 * @param {{ kind: 'read' | 'written', query: string, isFavouritesOnly: boolean }} filter
 * @returns `{ notes, hasMore, status, loadMore }`. `status` is 'loading', 'ready' or 'failed',
 * and `loadMore` also retries after a failure.
 */
export function useHistoryList({ kind, query, isFavouritesOnly }) {
    const { loadAllHistory, loadHistoryPage } = useActions();
    const loadedNotes = useAppStore((state) => state.notes);
    const newestUnloadedMonth = useAppStore((state) => state.unloadedMonths?.[0]);
    const status = useAppStore((state) => state.historyStatus);

    const notes = useMemo(() => {
        const matches = filterNotes(loadedNotes, { kind, query, isFavouritesOnly });
        // Older months that were loaded out of order stay hidden, or the list would have a gap.
        return newestUnloadedMonth
            ? matches.filter((note) => getMonth(note.date) >= newestUnloadedMonth)
            : matches;
    }, [loadedNotes, newestUnloadedMonth, kind, query, isFavouritesOnly]);

    const hasMore = newestUnloadedMonth !== undefined;
    const isFiltered = query.trim() !== '' || isFavouritesOnly;
    const needsAllHistory =
        hasMore && status === 'ready' && (isFiltered || notes.length < MIN_LISTED_NOTE_COUNT);

    useEffect(() => {
        if (needsAllHistory) {
            loadAllHistory();
        }
    }, [needsAllHistory, loadAllHistory]);

    return { notes, hasMore, status, loadMore: loadHistoryPage };
}

/** @returns the loaded note, or undefined after its deletion. */
export function useNote(noteId) {
    return useAppStore((state) => selectNote(state, noteId));
}

/** @returns `{ period: 'year' | 'month', note }` on some days, otherwise null. */
export function useLookingBack() {
    const notes = useAppStore((state) => state.notes);
    const today = useAppStore(selectToday);
    return useMemo(() => findLookingBack(notes, today), [notes, today]);
}
