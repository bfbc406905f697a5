import { useNavigation } from '@react-navigation/native';

import Icon from '../../../components/icon';
import ListRow from '../../../components/list_row';
import { toCalendarDate } from '../../../domain/calendar_date';
import { useActions, useAppStore } from '../../../state/hooks/app_context';
import { useDateFormatters } from '../../../state/hooks/use_date_formatters';
import { selectSubscriptionStatus, selectToday } from '../../../state/selectors';

const STATUS_DESCRIPTIONS = {
    none: 'Locks and gates need a subscription',
    lapsed: 'Your last subscription has ended',
    unverified: 'Go online so that we can check it',
};

export default function SubscriptionRow() {
    const navigation = useNavigation();
    const { manageSubscription } = useActions();
    const { formatDate } = useDateFormatters();
    const status = useAppStore(selectSubscriptionStatus);
    const today = useAppStore(selectToday);
    const { expiresAt, inTrial, willRenew } = useAppStore((state) => state.gate.entitlement);

    function describePeriodEnd() {
        const endDate = toCalendarDate(new Date(expiresAt));
        // The cache holds a past expiresAt from a renewal until the next check with the store.
        if (endDate < today) {
            return 'renews automatically';
        }
        const renewalText = inTrial ? 'then billed on' : 'renews on';
        return `${willRenew ? renewalText : 'ends on'} ${formatDate(endDate, today)}`;
    }

    if (status === 'none' || status === 'lapsed') {
        return (
            <ListRow
                iconName="credit-card-outline"
                label="Subscribe"
                description={STATUS_DESCRIPTIONS[status]}
                onPress={() => navigation.navigate('Paywall')}
            />
        );
    }
    const planName = inTrial ? 'Free trial' : 'Yearly';
    return (
        <ListRow
            iconName="credit-card-outline"
            label="Manage subscription"
            description={STATUS_DESCRIPTIONS[status] ?? `${planName}, ${describePeriodEnd()}`}
            accessory={<Icon name="open-in-new" size={18} color="textMuted" />}
            onPress={() => manageSubscription()}
        />
    );
}
