import { useState } from 'react';

import { useActions } from '../../state/hooks/app_context';

const SUCCESS_MESSAGES = { purchase: 'You’re subscribed', restore: 'Subscription restored' };

const NOTICES = {
    purchase: {
        cancelled: { kind: 'info', message: 'Purchase cancelled. You haven’t been charged.' },
        error: {
            kind: 'error',
            message:
                'The store couldn’t finish your purchase. Check your connection and try again.',
        },
    },
    restore: {
        nothingToRestore: {
            kind: 'info',
            message: 'Nothing to restore. This store account has no active subscription.',
        },
        error: {
            kind: 'error',
            message:
                'The store couldn’t look up your purchases. Check your connection and tap Restore again.',
        },
    },
};

/** Runs a purchase or a restore, and describes a result other than success as `notice`. */
export function useStoreRequest({ onSuccess }) {
    const { purchaseSubscription, restorePurchases, showToast } = useActions();
    const [{ kind, result }, setRequest] = useState({ kind: null, result: null });

    async function runRequest(requestKind, sendRequest) {
        setRequest({ kind: requestKind, result: 'pending' });
        const requestResult = await sendRequest();
        setRequest({ kind: requestKind, result: requestResult });
        if (requestResult === 'success') {
            showToast('success', SUCCESS_MESSAGES[requestKind]);
            onSuccess();
        }
    }

    return {
        isPurchasing: kind === 'purchase' && result === 'pending',
        isRestoring: kind === 'restore' && result === 'pending',
        hasPurchaseFailed: kind === 'purchase' && result === 'error',
        notice: NOTICES[kind]?.[result] ?? null,
        startPurchase: () => runRequest('purchase', purchaseSubscription),
        startRestore: () => runRequest('restore', restorePurchases),
    };
}
