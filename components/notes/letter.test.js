import { render, screen } from '@testing-library/react-native';
import { createStore } from 'zustand';

import { createFakeLocale } from '../../dev/fakes/fake_locale';
import { AppControllerContext } from '../../state/hooks/app_context';
import Letter from './letter';

const store = createStore(() => ({ localeSettings: createFakeLocale().getSettings() }));

test.each([
    ['stranger', 'Lisbon, Portugal', 'Someone from Lisbon, Portugal said:'],
    ['stranger', 'Netherlands', 'Someone from the Netherlands said:'],
    ['stranger', null, 'Someone said:'],
    ['bundled', null, 'From the app’s collection'],
    ['own', 'Leeds, United Kingdom', 'You wrote from Leeds, United Kingdom'],
    ['own', null, 'You wrote'],
])('origin %s with placeLabel %s is headed "%s"', (origin, placeLabel, expectedHeader) => {
    render(
        <AppControllerContext.Provider value={{ store }}>
            <Letter
                text="I'm grateful for rain"
                origin={origin}
                placeLabel={placeLabel}
                date="2027-01-08"
            />
        </AppControllerContext.Provider>,
    );

    expect(screen.getByText(expectedHeader)).toBeOnTheScreen();
});
