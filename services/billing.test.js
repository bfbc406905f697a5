import { billing } from './billing';

test.each(['getOffer', 'purchaseSubscription', 'restorePurchases', 'getEntitlement'])(
    '%s reports that no store is configured',
    async (methodName) => {
        expect(await billing[methodName]()).toEqual({
            result: 'error',
            reason: 'storeNotConfigured',
        });
    },
);
