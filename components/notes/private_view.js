import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../state/hooks/app_context';

function selectIsConcealed(state) {
    return state.profile.isHistoryLockEnabled && !state.isAppActive;
}

/**
 * Keeps `children` out of the app switcher while the history lock is enabled. They stay mounted,
 * so that a short interruption loses neither the scroll position nor the keyboard focus.
 */
export default function PrivateView({ style, children }) {
    const isConcealed = useAppStore(selectIsConcealed);

    return (
        <View
            aria-hidden={isConcealed}
            // Otherwise a change of opacity reparents the native views, which blurs a text input.
            collapsable={false}
            style={[style, isConcealed && styles.concealed]}
        >
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    concealed: { opacity: 0 },
});
