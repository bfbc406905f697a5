import { useNavigation } from '@react-navigation/native';
import { useContext, useMemo } from 'react';

import { AppControllerContext } from '../state/hooks/app_context';
import { getCurrentRoutes, getHomeRoutes, resetStack } from './route_stacks';

/**
 * `openHome()` shows Home and unlocks nothing. `openCurrentGate()` shows the locked cycle's gate,
 * or Home when nothing is locked; a gate calls it after a pass, since a newer gate may apply.
 */
export function useGateNavigation() {
    const navigation = useNavigation();
    const { store } = useContext(AppControllerContext);

    return useMemo(
        () => ({
            openHome: () => resetStack(navigation, getHomeRoutes(store.getState())),
            openCurrentGate: () => resetStack(navigation, getCurrentRoutes(store.getState())),
        }),
        [navigation, store],
    );
}
