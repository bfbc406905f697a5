import { SecurityLevel, authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';

const CANCELLATION_ERRORS = ['user_cancel', 'system_cancel', 'app_cancel'];

export const biometrics = {
    /**
     * Asks for a face, a fingerprint or the phone's passcode.
     * @returns 'success', 'cancelled', 'failed', or 'unavailable' on a phone without a screen lock.
     */
    async authenticateUser(promptMessage) {
        if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) {
            return 'unavailable';
        }
        const { success, error } = await authenticateAsync({ promptMessage });
        if (success) {
            return 'success';
        }
        return CANCELLATION_ERRORS.includes(error) ? 'cancelled' : 'failed';
    },
};
