import ListRow from '../../../components/list_row';
import { usePendingAction } from '../../../components/use_pending_action';
import { useActions } from '../../../state/hooks/app_context';
import { STORE_MESSAGES } from '../../paywall/store_messages';

export default function RestoreRow() {
    const { restorePurchases, showToast } = useActions();
    const [isRestoring, startRestore] = usePendingAction(async () => {
        const { kind, message } = STORE_MESSAGES.restore[await restorePurchases()];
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
