import { fireEvent, render, screen } from '@testing-library/react-native';

import AccessibilityDisclosure from './accessibility_disclosure';

function renderDisclosure() {
    const responses = [];
    render(
        <AccessibilityDisclosure
            isVisible
            onAccept={() => responses.push('accepted')}
            onDecline={() => responses.push('declined')}
        />,
    );
    return responses;
}

test('"I agree" accepts', async () => {
    const responses = renderDisclosure();

    fireEvent.press(await screen.findByRole('button', { name: 'I agree' }));

    expect(responses).toEqual(['accepted']);
});

test('"No thanks" declines', async () => {
    const responses = renderDisclosure();

    fireEvent.press(await screen.findByRole('button', { name: 'No thanks' }));

    expect(responses).toEqual(['declined']);
});

test('Android Back declines', async () => {
    const responses = renderDisclosure();

    fireEvent(await screen.findByRole('heading'), 'requestClose');

    expect(responses).toEqual(['declined']);
});
