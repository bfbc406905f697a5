import { fireEvent, screen } from '@testing-library/react-native';

import { saveSampleHistory } from '../../dev/sample_data/sample_history';
import { pressButton, renderApp, runAndSettle } from './render_app';
import { createSetUpPhone } from './test_phone';

/** Launches the app on a phone that is set up, and opens Settings. @returns the phone. */
export async function renderSettings({ historyDayCount = 0, ...phoneOptions } = {}) {
    const phone = await createSetUpPhone(phoneOptions);
    await saveSampleHistory(phone, historyDayCount);
    await renderApp(phone);
    await pressButton('Settings');
    return phone;
}

export function pressSwitch(name) {
    return runAndSettle(() => fireEvent.press(screen.getByRole('switch', { name })));
}

/** Runs `change` while the app is in the background, which also closes the history lock. */
export function leaveAndReturn(phone, change) {
    return runAndSettle(() => {
        phone.appState.setStatus('background');
        change?.();
        phone.appState.setStatus('active');
    });
}
