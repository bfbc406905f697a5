import { updateProfile } from './persistence';
import { selectIsHistoryLocked } from './selectors';
import { showToast } from './toasts';

/** @returns {Promise<'success' | 'cancelled' | 'failed' | 'unavailable'>} */
async function authenticateUser(context, promptMessage) {
    const { biometrics, logger } = context.services;
    const result = await biometrics.authenticateUser(promptMessage).catch((error) => {
        logger.logError('biometrics.authenticateUser failed', error);
        return 'failed';
    });
    if (result === 'failed') {
        showToast(context, 'error', 'We couldn’t confirm it’s you. Please try again.');
    }
    return result;
}

/** Removing the phone's screen lock takes its passcode, so 'unavailable' also proves ownership. */
function isOwnerConfirmed(result) {
    return result === 'success' || result === 'unavailable';
}

/** Asks for authentication only while the history is locked. @returns whether it is unlocked. */
export async function unlockHistory(context) {
    const { store } = context;
    if (selectIsHistoryLocked(store.getState())) {
        const result = await authenticateUser(context, 'Unlock your notes');
        store.setState({ isHistoryAuthenticated: isOwnerConfirmed(result) });
    }
    return !selectIsHistoryLocked(store.getState());
}

/**
 * Both directions need authentication.
 * @returns {Promise<'success' | 'cancelled' | 'failed' | 'unavailable'>} 'unavailable' means that
 * the lock cannot be turned on, because the phone has no screen lock.
 */
export async function setHistoryLockEnabled(context, isHistoryLockEnabled) {
    const result = await authenticateUser(
        context,
        isHistoryLockEnabled ? 'Turn on the history lock' : 'Turn off the history lock',
    );
    const isAllowed = isHistoryLockEnabled ? result === 'success' : isOwnerConfirmed(result);
    if (!isAllowed) {
        return result;
    }
    context.store.setState({ isHistoryAuthenticated: true });
    await updateProfile(context, { isHistoryLockEnabled });
    return 'success';
}
