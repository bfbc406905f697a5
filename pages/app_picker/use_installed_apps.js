import { useEffect, useState } from 'react';

const LOADING_STATE = { apps: null, error: null };

/** Both `apps` and `error` are null while `listApps` is pending. */
export function useInstalledApps(listApps) {
    const [state, setState] = useState(LOADING_STATE);
    const isLoading = state.apps === null && state.error === null;

    useEffect(() => {
        if (isLoading) {
            listApps().then(
                (apps) => setState({ apps, error: null }),
                (error) => setState({ apps: null, error }),
            );
        }
    }, [isLoading, listApps]);

    return { ...state, reloadApps: () => setState(LOADING_STATE) };
}
