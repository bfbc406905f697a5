import NetInfo from '@react-native-community/netinfo';

/** `isConnected` is null while the connection type is unknown; a request may still succeed. */
function isConnected(networkState) {
    return networkState.isConnected !== false;
}

export function createNetwork() {
    // The default configuration polls a third-party URL to test reachability.
    NetInfo.configure({ reachabilityShouldRun: () => false });

    return {
        /** Calls `listener(isConnected)` with the current state and on every change. */
        subscribeToConnection: (listener) =>
            NetInfo.addEventListener((networkState) => listener(isConnected(networkState))),
    };
}
