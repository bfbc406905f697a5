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
    const [isSearching, setIsSearching] = useState(false);

    function changeFilter(changes) {
        setFilter((currentFilter) => ({ ...currentFilter, ...changes }));
    }

    function closeSearch() {
        setIsSearching(false);
        changeFilter({ query: '' });
    }

    // Search mode hides the status card, which the user needs when a gate locks or opens.
    if (isGateLocked !== wasGateLocked) {
        setWasGateLocked(isGateLocked);
        closeSearch();
    }
    // Otherwise an unlock on another screen would remount the field, which opens the keyboard.
    if (isSearching && isHistoryLocked) {
        closeSearch();
    }

    return {
        filter,
        changeFilter,
        isSearching,
        openSearch: () => setIsSearching(true),
        closeSearch,
    };
}
