import { useEffect, useState } from 'react';

const LOADING_STATE = { apps: null, error: null };

/** Both `apps` and `error` are null while `listApps` is pending. */
export function useInstalledApps(listApps) {
    const [state, setState] = useState(LOADING_STATE);

    useEffect(() => {
        if (state === LOADING_STATE) {
            listApps().then(
                (apps) => setState({ apps, error: null }),
                (error) => setState({ apps: null, error }),
            );
        }
    }, [listApps, state]);

    return { ...state, reloadApps: () => setState(LOADING_STATE) };
}
