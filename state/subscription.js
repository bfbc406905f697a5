import { openUrl } from './external_links';
import { updateGate } from './shield';

function callBilling({ services }, methodName) {
    return services.billing[methodName]().catch((error) => {
        services.logger.logError(`billing.${methodName} failed`, error);
        return { result: 'error' };
    });
}

/** Caches the entitlement of a successful response. Any other response leaves the cache as it is. */
async function requestEntitlement(context, methodName) {
    const response = await callBilling(context, methodName);
    if (response.result === 'success') {
        await updateGate(context, (gate, { now }) => ({
            ...gate,
            entitlement: { ...response.entitlement, checkedAt: now.toISOString() },
        }));
    }
    return response;
}

export async function refreshEntitlement(context) {
    if (context.store.getState().isConnected) {
        await requestEntitlement(context, 'getEntitlement');
    }
}

/** @returns `{ result: 'success', offer }` or `{ result: 'error', reason }`. */
export function loadOffer(context) {
    return callBilling(context, 'getOffer');
}

/** @returns {Promise<'success' | 'cancelled' | 'error'>} */
export async function purchaseSubscription(context) {
    const { result } = await requestEntitlement(context, 'purchaseSubscription');
    return result;
}

/** @returns {Promise<'success' | 'nothingToRestore' | 'cancelled' | 'error'>} */
export async function restorePurchases(context) {
    const { result, entitlement } = await requestEntitlement(context, 'restorePurchases');
    return result === 'success' && !entitlement.active ? 'nothingToRestore' : result;
}

export function manageSubscription(context) {
    return openUrl(context, context.services.billing.managementUrl);
}
