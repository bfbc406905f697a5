import ListRow from '../../../components/list_row';
import { usePendingAction } from '../../../components/use_pending_action';
import { useActions } from '../../../state/hooks/app_context';

const TOAST_BY_RESULT = {
    success: { kind: 'success', message: 'Subscription restored' },
    nothingToRestore: {
        kind: 'info',
        message: 'This store account has no active subscription.',
    },
    cancelled: { kind: 'info', message: 'Restore cancelled' },
    error: { kind: 'error', message: 'We couldn’t reach the store. Please try again.' },
};

export default function RestoreRow() {
    const { restorePurchases, showToast } = useActions();
    const [isRestoring, startRestore] = usePendingAction(async () => {
        const { kind, message } = TOAST_BY_RESULT[await restorePurchases()];
        showToast(kind, message);
    });

    return (
        <ListRow
            iconName="restore"
            label="Restore purchase"
            isLoading={isRestoring}
            onPress={startRestore}
        />
    );
}
