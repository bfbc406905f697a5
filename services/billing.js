import { Platform } from 'react-native';

async function reportMissingStore() {
    return { result: 'error', reason: 'storeNotConfigured' };
}

/**
 * No app store is connected, so every call reports an error and no entitlement is granted.
 *
 * An adapter for a store resolves to `{ result: 'cancelled' }`, `{ result: 'error', reason }` or:
 * - getOffer: `{ result: 'success', offer: { priceText, trialDayCount } }`, where `trialDayCount`
 *   is 0 for a user who is not eligible for a trial;
 * - the others: `{ result: 'success', entitlement: { active, expiresAt, inTrial, willRenew } }`,
 *   where `expiresAt` is an ISO 8601 instant, or null for a user who never subscribed.
 */
export const billing = {
    managementUrl: Platform.select({
        ios: 'https://apps.apple.com/account/subscriptions',
        android: 'https://play.google.com/store/account/subscriptions',
    }),
    getOffer: reportMissingStore,
    purchaseSubscription: reportMissingStore,
    restorePurchases: reportMissingStore,
    getEntitlement: reportMissingStore,
};
