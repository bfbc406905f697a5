import ConfirmDialog from '../../../components/overlays/confirm_dialog';
import { useActions } from '../../../state/hooks/app_context';

/** After a refusal the system shows no further prompt, so only its settings can grant permission. */
export default function NotificationsDialog({ isVisible, onClose }) {
    const { openAppSettings } = useActions();

    function handleConfirm() {
        onClose();
        openAppSettings();
    }

    return (
        <ConfirmDialog
            isVisible={isVisible}
            iconName="bell-off-outline"
            title="Notifications are off"
            message="Allow notifications for Dawnpost in your phone’s settings, and reminders will start when you come back."
            confirmLabel="Open phone settings"
            cancelLabel="Not now"
            onConfirm={handleConfirm}
            onCancel={onClose}
        />
    );
}
