import { useEffect, useState } from 'react';

import { useActions } from './app_context';

const LOADING_RESPONSE = { result: 'loading' };

/**
 * Loads the store's offer on mount, and again on `reloadOffer()`.
 *
 * @returns the response of `loadOffer`, or `{ result: 'loading' }`, with `reloadOffer`.
 */
export function useOffer() {
    const { loadOffer } = useActions();
    const [response, setResponse] = useState(LOADING_RESPONSE);
    const isLoading = response === LOADING_RESPONSE;

    useEffect(() => {
        if (isLoading) {
            loadOffer().then(setResponse);
        }
    }, [isLoading, loadOffer]);

    return { ...response, reloadOffer: () => setResponse(LOADING_RESPONSE) };
}
