import { useMemo, useState } from 'react';

import { getPlaceLabel } from '../../domain/place_label';
import { searchPlaces } from '../../domain/place_search';

const NO_PLACE = { mode: 'none', city: null, country: null };

/**
 * The state of a PlaceEditor. While `isSearching`, the typed text is not a place yet, so a screen
 * hides its save button. `isSearchDisabled` allows only "No place", and keeps the draft for later.
 */
export function usePlaceDraft(initialPlace, { isSearchDisabled = false } = {}) {
    const [place, setPlace] = useState(initialPlace);
    // Null while the search field shows the chosen place.
    const [query, setQuery] = useState(null);
    const results = useMemo(() => searchPlaces(query ?? ''), [query]);
    const fieldText = query ?? getPlaceLabel({ ...place, mode: 'city' }) ?? '';

    function chooseResult({ city, country }) {
        setPlace({ mode: city ? 'city' : 'country', city, country });
        setQuery(null);
    }

    function chooseMode(mode) {
        if (!isSearchDisabled) {
            setPlace({ ...place, mode });
        }
    }

    return {
        place: isSearchDisabled ? NO_PLACE : place,
        fieldText: isSearchDisabled ? '' : fieldText,
        isSearching: !isSearchDisabled && Boolean(query?.trim()),
        isSearchDisabled,
        results,
        setQuery,
        chooseResult,
        chooseMode,
    };
}
