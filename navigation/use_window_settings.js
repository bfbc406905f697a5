import { useEffect } from 'react';
import { Appearance } from 'react-native';

import { setWindowSecure } from '../modules/secure-window';
import { useAppStore, useServices } from '../state/hooks/app_context';

const COLOR_SCHEMES = { system: 'unspecified', light: 'light', dark: 'dark' };

/** Applies the appearance, which system dialogs follow, and the history lock to the native window. */
export function useWindowSettings() {
    const { logger } = useServices();
    const appearance = useAppStore((state) => state.profile.appearance);
    const isSecure = useAppStore((state) => state.profile.isHistoryLockEnabled);

    useEffect(() => {
        // The method exists only on iOS and Android, hence the optional call.
        Appearance.setColorScheme?.(COLOR_SCHEMES[appearance]);
    }, [appearance]);

    useEffect(() => {
        setWindowSecure(isSecure).catch((error) =>
            logger.logError(`setWindowSecure failed for isSecure ${isSecure}`, error),
        );
    }, [isSecure, logger]);
}
