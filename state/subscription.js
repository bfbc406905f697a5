import { openUrl } from './external_links';
import { updateGate } from './shield';

function callBilling({ services }, methodName) {
    return services.billing[methodName]().catch((error) => {
        services.logger.logError(`billing.${methodName} failed`, error);
        return { result: 'error' };
    });
}

/** Only a successful `response` changes the cached entitlement. */
function applyBillingResponse(gate, response, now) {
    return response.result === 'success'
        ? { ...gate, entitlement: { ...response.entitlement, checkedAt: now.toISOString() } }
        : gate;
}

async function runTransaction(context, methodName) {
    const response = await callBilling(context, methodName);
    await updateGate(context, (gate, { now }) => applyBillingResponse(gate, response, now));
    return response;
}

export async function refreshEntitlement(context) {
    const { isConnected, gate: gateAtRequest } = context.store.getState();
    if (!isConnected) {
        return;
    }
    const response = await callBilling(context, 'getEntitlement');
    await updateGate(context, (gate, { now }) => {
        // A purchase or restore that finished during the request is newer than `response`.
        const isStale = gate.entitlement !== gateAtRequest.entitlement;
        return isStale ? gate : applyBillingResponse(gate, response, now);
    });
}

/** @returns `{ result: 'success', offer }` or `{ result: 'error', reason }`. */
export function loadOffer(context) {
    return callBilling(context, 'getOffer');
}

/** @returns {Promise<'success' | 'cancelled' | 'error'>} */
export async function purchaseSubscription(context) {
    const { result } = await runTransaction(context, 'purchaseSubscription');
    return result;
}

/** @returns {Promise<'success' | 'nothingToRestore' | 'cancelled' | 'error'>} */
export async function restorePurchases(context) {
    const { result, entitlement } = await runTransaction(context, 'restorePurchases');
    return result === 'success' && !entitlement.active ? 'nothingToRestore' : result;
}

export function manageSubscription(context) {
    return openUrl(context, context.services.billing.managementUrl);
}
