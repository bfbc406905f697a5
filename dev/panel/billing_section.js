import ListSection from '../../components/list_section';
import SwitchRow from '../../components/switch_row';
import ChoiceRow from './choice_row';

const SCRIPTED_METHODS = [
    { methodName: 'getOffer', label: 'Offer', results: ['success', 'error', 'pending'] },
    {
        methodName: 'purchaseSubscription',
        label: 'Purchase',
        results: ['success', 'cancelled', 'error', 'pending'],
    },
    { methodName: 'restorePurchases', label: 'Restore', results: ['success', 'error'] },
    { methodName: 'getEntitlement', label: 'Entitlement check', results: ['success', 'error'] },
];

export default function BillingSection({ billing, changeInBackground }) {
    const { subscription, results: selectedResults } = billing.getState();

    return (
        <ListSection title="Billing">
            <SwitchRow
                label="Subscribed"
                description="Turn off to make the subscription lapse now."
                isOn={Boolean(subscription?.willRenew)}
                onChange={(isOn) =>
                    changeInBackground(
                        isOn ? billing.startSubscription : billing.expireSubscription,
                    )
                }
            />
            {SCRIPTED_METHODS.map(({ methodName, label, results }) => (
                <ChoiceRow
                    key={methodName}
                    label={label}
                    values={results}
                    selectedValue={selectedResults[methodName] ?? 'success'}
                    onChange={(result) => billing.setResult(methodName, result)}
                />
            ))}
        </ListSection>
    );
}
