import { createFakeState } from './fake_state';

export function createFakeNetwork(options) {
    const store = createFakeState({ isConnected: true }, options);

    return {
        subscribeToConnection(listener) {
            listener(store.getState().isConnected);
            return store.subscribe((state) => listener(state.isConnected));
        },

        isConnected: () => store.getState().isConnected,
        setConnected: (isConnected) => store.setState({ isConnected }),

        /** Returns a `fetch` that fails like the platform's while this network is disconnected. */
        wrapFetch: (fetch) => async (request) => {
            if (!store.getState().isConnected) {
                throw new TypeError('Network request failed');
            }
            return fetch(request);
        },
    };
}
