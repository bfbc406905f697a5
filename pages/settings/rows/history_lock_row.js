import SwitchRow from '../../../components/switch_row';
import { usePendingAction } from '../../../components/use_pending_action';
import { useActions, useAppStore } from '../../../state/hooks/app_context';

export default function HistoryLockRow() {
    const { setHistoryLockEnabled, showToast } = useActions();
    const isOn = useAppStore((state) => state.profile.isHistoryLockEnabled);
    const [isAuthenticating, toggleLock] = usePendingAction(async () => {
        const result = await setHistoryLockEnabled(!isOn);
        if (result === 'unavailable') {
            showToast('error', 'Set a passcode or screen lock on your phone first.');
        }
    });

    return (
        <SwitchRow
            iconName="book-lock-outline"
            label="History lock"
            description="Face, fingerprint or passcode"
            isOn={isOn}
            isLoading={isAuthenticating}
            onChange={toggleLock}
        />
    );
}
