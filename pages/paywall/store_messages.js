/** `{ kind, message }` for a Notice or a toast, by store request and then by its result. */
export const STORE_MESSAGES = {
    purchase: {
        success: { kind: 'success', message: 'You’re subscribed' },
        cancelled: { kind: 'info', message: 'Purchase cancelled. You haven’t been charged.' },
        error: {
            kind: 'error',
            message:
                'The store couldn’t finish your purchase. Check your connection and try again.',
        },
    },
    restore: {
        success: { kind: 'success', message: 'Subscription restored' },
        nothingToRestore: {
            kind: 'info',
            message: 'Nothing to restore. This store account has no active subscription.',
        },
        cancelled: { kind: 'info', message: 'Restore cancelled. Nothing has changed.' },
        error: {
            kind: 'error',
            message:
                'The store couldn’t look up your purchases. Check your connection and restore again.',
        },
    },
};
