import { createFakeState } from './fake_state';

export function createFakeAppState() {
    const store = createFakeState({ status: 'active' });

    return {
        getStatus: () => store.getState().status,
        subscribeToStatus: (listener) => store.subscribe((state) => listener(state.status)),

        setStatus: (status) => store.setState({ status }),
    };
}
