import { useState } from 'react';

import { useActions } from '../../state/hooks/app_context';
import { STORE_MESSAGES } from './store_messages';

/** Runs a purchase or a restore. A success shows a toast, and any other result sets `notice`. */
export function useStoreRequest() {
    const { purchaseSubscription, restorePurchases, showToast } = useActions();
    const [request, setRequest] = useState({ type: null, result: null });

    async function runRequest(type, sendRequest) {
        setRequest({ type, result: 'pending' });
        const result = await sendRequest();
        const notice = STORE_MESSAGES[type][result];
        if (result === 'success') {
            showToast(notice.kind, notice.message);
            setRequest({ type, result });
        } else {
            setRequest({ type, result, notice });
        }
    }

    return {
        isPurchasing: request.type === 'purchase' && request.result === 'pending',
        isRestoring: request.type === 'restore' && request.result === 'pending',
        hasPurchaseFailed: request.type === 'purchase' && request.result === 'error',
        hasSucceeded: request.result === 'success',
        notice: request.notice,
        startPurchase: () => runRequest('purchase', purchaseSubscription),
        startRestore: () => runRequest('restore', restorePurchases),
    };
}
