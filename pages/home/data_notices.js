import Notice from '../../components/notice';
import { formatCount } from '../../domain/formatters';
import { useActions, useAppStore } from '../../state/hooks/app_context';
import { selectWaitingUploadCount } from '../../state/selectors';

export default function DataNotices() {
    const { dismissDamagedDataNotice, retryUnsavedChanges } = useActions();
    const hasUnsavedChanges = useAppStore((state) => state.hasUnsavedChanges);
    const hasDamagedData = useAppStore((state) => state.profile.hasDamagedData);
    const isConnected = useAppStore((state) => state.isConnected);
    const waitingUploadCount = useAppStore(selectWaitingUploadCount);

    return (
        <>
            {hasUnsavedChanges && (
                <Notice
                    kind="error"
                    title="Your latest changes aren’t saved"
                    message="Your phone may be full. We’ll keep trying, so please don’t quit Dawnpost yet."
                    actionLabel="Save now"
                    onAction={retryUnsavedChanges}
                />
            )}
            {hasDamagedData && (
                <Notice
                    kind="warning"
                    title="Some saved data couldn’t be read"
                    message="Some notes or settings may be missing. New notes will save as usual."
                    actionLabel="Dismiss"
                    onAction={dismissDamagedDataNotice}
                />
            )}
            {waitingUploadCount > 0 && (
                <Notice
                    iconName="cloud-off-outline"
                    title={`${formatCount(waitingUploadCount, 'note')} not sent yet`}
                    message={
                        isConnected
                            ? 'We can’t reach Dawnpost, and will keep trying.'
                            : 'We’ll try again when you’re back online.'
                    }
                />
            )}
        </>
    );
}
