import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, pressRadio, renderApp } from './render_app';

// Each render function launches a fresh install and walks to its screen as a user would.

export async function renderAppsStep(phone) {
    await renderApp(phone);
    await pressButton('Set up my gates');
}

export async function renderTimesStep(phone) {
    await renderAppsStep(phone);
    await pressButton('Choose apps');
    await pressButton('Continue');
}

export async function renderPlaceStep(phone) {
    await renderTimesStep(phone);
    await pressButton('Continue');
    await pressButton('Turn on reminders');
}

export async function renderPaywall(phone) {
    await renderPlaceStep(phone);
    await pressButton('Continue');
}

/** `gateTitle` is "Morning gate" or "Night gate", and `time` is 'HH:mm'. */
export async function pickGateTime(gateTitle, time) {
    const [hour, minute] = time.split(':');
    await pressButton(new RegExp(`^${gateTitle}`));
    await pressRadio(`Hour ${hour}`);
    await pressRadio(`Minute ${minute}`);
    await pressButton('Set time');
}

export function getPlaceField() {
    return screen.getByLabelText('Search for a city or country');
}

export function typePlaceQuery(query) {
    fireEvent.changeText(getPlaceField(), query);
}

export async function choosePlace(placeLabel) {
    typePlaceQuery(placeLabel);
    await pressButton(placeLabel);
}
