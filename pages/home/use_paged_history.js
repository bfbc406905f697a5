import { useMemo, useState } from 'react';

import { useHistoryList } from '../../state/hooks/use_history';

export const NOTES_PER_PAGE = 200;

/**
 * `useHistoryList`, with the notes in memory also returned page by page. FlashList's masonry layout
 * positions every item on each change, which takes too long for a search of ten years.
 */
export function usePagedHistory(filter) {
    const history = useHistoryList(filter);
    const [paging, setPaging] = useState({ filter, pageCount: 1 });
    const pageCount = paging.filter === filter ? paging.pageCount : 1;
    const notes = useMemo(
        () => history.notes.slice(0, pageCount * NOTES_PER_PAGE),
        [history.notes, pageCount],
    );

    if (notes.length === history.notes.length) {
        return history;
    }
    return {
        notes,
        hasMore: true,
        status: 'ready',
        loadMore: () => setPaging({ filter, pageCount: pageCount + 1 }),
    };
}
