import { useState } from 'react';

import { useAppStore } from '../../state/hooks/app_context';
import { selectIsHistoryLocked, selectIsLocked } from '../../state/selectors';

const INITIAL_FILTER = { kind: 'read', query: '', isFavouritesOnly: false };

/** The filter for `useHistoryList`, and whether Home is in search mode. */
export function useHistoryFilter() {
    const isHistoryLocked = useAppStore(selectIsHistoryLocked);
    const isGateLocked = useAppStore(selectIsLocked);
    const [wasGateLocked, setWasGateLocked] = useState(isGateLocked);
    const [filter, setFilter] = useState(INITIAL_FILTER);
    const [isSearchOpen, setIsSearchOpen] = useState(false);

    function changeFilter(changes) {
        setFilter((currentFilter) => ({ ...currentFilter, ...changes }));
    }

    function closeSearch() {
        setIsSearchOpen(false);
        changeFilter({ query: '' });
    }

    // Search mode hides the status card, which the user needs when a gate locks or opens.
    if (isGateLocked !== wasGateLocked) {
        setWasGateLocked(isGateLocked);
        closeSearch();
    }

    return {
        filter,
        changeFilter,
        isSearching: isSearchOpen && !isHistoryLocked,
        openSearch: () => setIsSearchOpen(true),
        closeSearch,
    };
}
