import LaunchErrorScreen from '../pages/launch/launch_error_screen';
import { useActions, useAppStore, useServices } from '../state/hooks/app_context';
import AppNavigator from './app_navigator';
import RenderErrorBoundary from './render_error_boundary';
import ToastHost from './toast_host';
import { useWindowSettings } from './use_window_settings';

export default function AppContent() {
    const { appBlocker, logger } = useServices();
    const { launchApp } = useActions();
    const hasLaunchFailed = useAppStore((state) => state.launchStatus === 'failed');
    useWindowSettings();

    if (hasLaunchFailed) {
        return <LaunchErrorScreen kind="storage" onRetry={launchApp} />;
    }
    return (
        <RenderErrorBoundary logger={logger}>
            <AppNavigator />
            <appBlocker.PickerHost />
            <ToastHost />
        </RenderErrorBoundary>
    );
}
