import { NavigationContext } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useContext, useSyncExternalStore } from 'react';

/** Unlike `useIsFocused`, this also works outside a navigator, where a screen is always focused. */
function useIsScreenFocused() {
    const navigation = useContext(NavigationContext);
    const subscribeToFocus = useCallback(
        (listener) => {
            const removeFocusListener = navigation?.addListener('focus', listener);
            const removeBlurListener = navigation?.addListener('blur', listener);
            return () => {
                removeFocusListener?.();
                removeBlurListener?.();
            };
        },
        [navigation],
    );
    return useSyncExternalStore(subscribeToFocus, () => navigation?.isFocused() ?? true);
}

/** A stack keeps covered screens mounted, so only the focused one may set the status bar. */
export default function ScreenStatusBar({ barStyle }) {
    return useIsScreenFocused() ? <StatusBar style={barStyle} /> : null;
}
