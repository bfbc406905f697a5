import Toast from '../components/overlays/toast';
import { useActions, useAppStore } from '../state/hooks/app_context';

export default function ToastHost() {
    const toast = useAppStore((state) => state.toast);
    const { dismissToast } = useActions();

    return <Toast toast={toast} onDismiss={dismissToast} />;
}
