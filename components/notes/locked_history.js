import { useActions } from '../../state/hooks/app_context';
import Button from '../button';
import EmptyState from '../empty_state';
import { usePendingAction } from '../use_pending_action';

/** Replaces notes while the history lock is closed. */
export default function LockedHistory({ buttonVariant, style }) {
    const { unlockHistory } = useActions();
    const [isUnlocking, startUnlock] = usePendingAction(unlockHistory);

    return (
        <EmptyState
            iconName="book-lock-outline"
            title="Your notes are locked"
            message="Confirm it’s you to read them."
            style={style}
        >
            <Button
                variant={buttonVariant}
                label="Unlock notes"
                isLoading={isUnlocking}
                onPress={startUnlock}
            />
        </EmptyState>
    );
}
