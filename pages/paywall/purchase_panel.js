import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import Button from '../../components/button';
import FooterLink from '../../components/footer_link';
import LegalFooter from '../../components/legal_footer';
import Notice from '../../components/notice';
import { useAnnouncement } from '../../components/screen_reader';
import { useOffer } from '../../state/hooks/use_offer';
import PlanCard from './plan_card';
import { useStoreRequest } from './use_store_request';

const STORE_UNREACHABLE = {
    title: 'Couldn’t reach the store',
    message: 'Check your connection and try again.',
};
const STORE_NOT_CONFIGURED = {
    title: 'You can’t subscribe yet',
    message: 'Subscriptions aren’t available in this version of Dawnpost.',
};

export default function PurchasePanel({ onSubscribed }) {
    const { result, offer, reason, reloadOffer } = useOffer();
    const request = useStoreRequest();
    const isFocused = useIsFocused();
    const { notice, isPurchasing, isRestoring, hasSucceeded } = request;
    const hasOfferFailed = !offer && result !== 'loading';
    // A gate can replace the paywall during a request, and must not be closed by its result.
    useEffect(() => {
        if (hasSucceeded && isFocused) {
            onSubscribed();
        }
    }, [hasSucceeded, isFocused, onSubscribed]);

    // Notice announces only errors by itself.
    useAnnouncement(notice?.kind === 'info' ? notice.message : null);

    return (
        <>
            {hasOfferFailed ? (
                <Notice
                    kind="error"
                    {...(reason === 'storeNotConfigured'
                        ? STORE_NOT_CONFIGURED
                        : STORE_UNREACHABLE)}
                />
            ) : (
                <PlanCard offer={offer} />
            )}
            {notice && <Notice {...notice} />}
            {hasOfferFailed ? (
                <Button label="Try again" onPress={reloadOffer} />
            ) : (
                <Button
                    label={request.hasPurchaseFailed ? 'Try again' : 'Subscribe'}
                    isLoading={isPurchasing}
                    isDisabled={!offer || isRestoring}
                    onPress={request.startPurchase}
                />
            )}
            <LegalFooter caption="Renews every year until you cancel. Cancel at least a day before a payment to avoid it.">
                <FooterLink
                    label={isRestoring ? 'Restoring…' : 'Restore'}
                    isDisabled={isPurchasing || isRestoring}
                    onPress={request.startRestore}
                />
            </LegalFooter>
        </>
    );
}
