import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressButton, pressRadio, renderApp, runAndSettle } from './render_app';

const SEALING_DURATION_MS = 2000;

/** Launches the app at a local time such as '2027-01-08T07:00'. */
export function renderAppAt(phone, time) {
    phone.clock.setTime(time);
    return renderApp(phone);
}

export function typeNote(body) {
    return runAndSettle(() => fireEvent.changeText(screen.getByLabelText('Your note'), body));
}

/** Shares a user's first note, which includes agreeing to the rules, and waits for Home. */
export async function shareFirstNote(body) {
    await typeNote(body);
    await pressRadio('Share anonymously');
    await pressButton('Send and unlock');
    await pressButton('Agree and send');
    await advanceTime(SEALING_DURATION_MS);
}
