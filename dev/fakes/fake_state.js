import { createStore } from 'zustand/vanilla';

/**
 * The serialisable state of a fake. A caller that saves it in `onStateChange` and passes it back
 * as `initialState` makes the fake survive a reload.
 */
export function createFakeState(defaultState, { initialState, onStateChange } = {}) {
    const store = createStore(() => ({ ...defaultState, ...initialState }));
    if (onStateChange) {
        store.subscribe((state) => onStateChange(state));
    }
    return store;
}
