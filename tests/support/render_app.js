import { act, fireEvent, render, screen } from '@testing-library/react-native';

import App from '../../App';
import FakeTimePicker from '../../dev/fakes/fake_time_picker';
import { advanceTimers } from './timers';

/** Longer than a screen transition, a sheet's animation and the app's one-second tick. */
const SETTLE_DURATION_MS = 1500;
const STEP_DURATION_MS = 500;

/** Advances the fake timers in steps, because React commits only at the end of each `act`. */
export async function advanceTime(durationMs) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_DURATION_MS) {
        await act(() => advanceTimers(Math.min(STEP_DURATION_MS, durationMs - elapsedMs)));
    }
}

/** Runs a user event or a change to a fake, and lets the app finish reacting to it. */
export async function runAndSettle(change) {
    await act(async () => {
        change();
        await advanceTimers(0);
    });
    await advanceTime(SETTLE_DURATION_MS);
}

/** Launches the whole app on a phone from test_phone.js. */
export async function renderApp(phone) {
    render(<App services={{ ...phone, TimePicker: FakeTimePicker }} />);
    await advanceTime(SETTLE_DURATION_MS);
}

export async function relaunchApp(phone) {
    screen.unmount();
    await renderApp(phone);
}

export function pressButton(name) {
    return runAndSettle(() => fireEvent.press(screen.getByRole('button', { name })));
}

export function pressRadio(name) {
    return runAndSettle(() => fireEvent.press(screen.getByRole('radio', { name })));
}
