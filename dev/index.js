import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import DevRoot from './dev_root';
import { getDevApiUrl } from './simulator/api_url';
import { limitViewportToBody, overrideFontScale } from './simulator/browser_viewport';
import { createSimulator } from './simulator/simulator';

// Set by e2e/support/phone.js before the page loads.
const testOptions = globalThis.dawnpostTestOptions;
const simulator = createSimulator({ apiUrl: testOptions?.apiUrl ?? getDevApiUrl() });

async function startSimulator() {
    await simulator.loadPhone();
    globalThis.dawnpostSimulator = simulator;
    // A browser test prepares the phone first, and then launches the app itself.
    if (!testOptions) {
        simulator.launchApp();
    }
}

if (Platform.OS === 'web') {
    limitViewportToBody();
}
if (testOptions) {
    overrideFontScale(testOptions.textScale);
}
registerRootComponent(() => <DevRoot simulator={simulator} />);
startSimulator();
