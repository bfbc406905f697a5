import { createFakeState } from './fake_state';

export function createFakeBiometrics(options) {
    const { getState, setState } = createFakeState({ result: 'success' }, options);
    const promptMessages = [];

    return {
        async authenticateUser(promptMessage) {
            promptMessages.push(promptMessage);
            return getState().result;
        },

        getState,
        promptMessages,

        /** @param {'success' | 'cancelled' | 'failed' | 'unavailable'} result */
        setResult: (result) => setState({ result }),
    };
}
