import { useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import App from '../App';
import { AppThemeProvider } from '../theme/app_theme';
import DevHandle from './panel/dev_handle';
import DevPanel from './panel/dev_panel';
import SampleApp from './panel/sample_app';

export default function DevRoot({ simulator }) {
    const { services, isAppRunning, isSampleAppOpen } = useStore(simulator.store);
    const [isPanelOpen, setPanelOpen] = useState(false);

    if (!services) {
        return null;
    }
    return (
        <SafeAreaProvider>
            {isAppRunning && <App services={services} />}
            <AppThemeProvider appearance="dark">
                <DevHandle clock={services.clock} onPress={() => setPanelOpen(true)} />
                {isPanelOpen && (
                    <DevPanel simulator={simulator} onClose={() => setPanelOpen(false)} />
                )}
                {isSampleAppOpen && <SampleApp simulator={simulator} />}
            </AppThemeProvider>
        </SafeAreaProvider>
    );
}
