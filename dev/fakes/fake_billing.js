import { addDays } from 'date-fns/addDays';
import { addYears } from 'date-fns/addYears';

import { createFakeState } from './fake_state';

const TRIAL_DAY_COUNT = 3;
const NO_ENTITLEMENT = { active: false, expiresAt: null, inTrial: false, willRenew: false };

function toEntitlement(subscription, now) {
    if (!subscription) {
        return NO_ENTITLEMENT;
    }
    const { firstPeriodEndsAt, hasTrial, willRenew } = subscription;
    let expiresAt = new Date(firstPeriodEndsAt);
    const inTrial = hasTrial && now < expiresAt;
    while (willRenew && expiresAt <= now) {
        expiresAt = addYears(expiresAt, 1);
    }
    return { active: now < expiresAt, expiresAt: expiresAt.toISOString(), inTrial, willRenew };
}

/** A store with one yearly plan. `setResult` scripts the result of any billing method. */
export function createFakeBilling({ clock, ...options }) {
    const { getState, setState } = createFakeState({ subscription: null, results: {} }, options);

    function readEntitlement() {
        return { entitlement: toEntitlement(getState().subscription, clock.getNow()) };
    }

    function readOffer() {
        const trialDayCount = getState().subscription ? 0 : TRIAL_DAY_COUNT;
        return { offer: { priceText: '£24.99', trialDayCount } };
    }

    function startSubscription() {
        const now = clock.getNow();
        const hasTrial = !getState().subscription;
        const endsAt = hasTrial ? addDays(now, TRIAL_DAY_COUNT) : addYears(now, 1);
        setState({
            subscription: { firstPeriodEndsAt: endsAt.toISOString(), hasTrial, willRenew: true },
        });
        return readEntitlement();
    }

    function endSubscription(firstPeriodEndsAt) {
        const hasTrial = readEntitlement().entitlement.inTrial;
        setState({ subscription: { firstPeriodEndsAt, hasTrial, willRenew: false } });
    }

    async function runScripted(methodName, getPayload) {
        const result = getState().results[methodName] ?? 'success';
        if (result === 'pending') {
            return new Promise(() => {});
        }
        return result === 'success' ? { result, ...getPayload() } : { result };
    }

    return {
        managementUrl: 'https://store.example/subscriptions',
        getOffer: () => runScripted('getOffer', readOffer),
        purchaseSubscription: () => runScripted('purchaseSubscription', startSubscription),
        restorePurchases: () => runScripted('restorePurchases', readEntitlement),
        getEntitlement: () => runScripted('getEntitlement', readEntitlement),

        getState,
        startSubscription,
        cancelRenewal: () => endSubscription(readEntitlement().entitlement.expiresAt),
        expireSubscription: () => endSubscription(clock.getNow().toISOString()),

        /** @param {'success' | 'cancelled' | 'error' | 'pending'} result 'pending' never resolves. */
        setResult: (methodName, result) =>
            setState({ results: { ...getState().results, [methodName]: result } }),
    };
}
