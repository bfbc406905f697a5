import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, pressRadio, runAndSettle } from '../../../tests/support/render_app';
import { leaveAndReturn, renderSettings } from '../../../tests/support/settings';

const getButton = (name) => screen.getByRole('button', { name });

/** Starts on Settings and leaves the times editor open with an unsaved draft. */
async function editMorningHour(hour) {
    await pressButton('Morning gate');
    await pressButton(/^Morning gate,/);
    await pressRadio(`Hour ${hour}`);
    await pressButton('Set time');
}

describe('gate times', () => {
    test('the editor says when a draft would start', async () => {
        await renderSettings();

        await editMorningHour('10');

        expect(screen.getByText('New times start tomorrow morning')).toBeOnTheScreen();
    });

    test('saving returns to Settings', async () => {
        await renderSettings();
        await editMorningHour('10');

        await pressButton('Save times');

        expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
    });

    test('a saved change is shown as pending', async () => {
        await renderSettings();
        await editMorningHour('10');

        await pressButton('Save times');

        expect(screen.getByText('New times start tomorrow morning')).toBeOnTheScreen();
    });

    test('the pending notice disappears once the new times have started', async () => {
        const phone = await renderSettings();
        await editMorningHour('10');
        await pressButton('Save times');

        await runAndSettle(() => phone.clock.setTime('2027-01-09T10:00'));

        expect(screen.queryByText(/New times start/)).toBeNull();
    });

    test('invalid times cannot be saved', async () => {
        await renderSettings();

        await editMorningHour('22');

        expect(getButton('Save times')).toBeDisabled();
    });

    test('a later time saved during a lock leaves the apps blocked', async () => {
        const phone = await renderSettings();
        await runAndSettle(() => phone.clock.setTime('2027-01-08T07:00'));
        await editMorningHour('10');

        await pressButton('Save times');

        expect(phone.appBlocker.isAppBlocked()).toBe(true);
    });
});

describe('unsaved changes', () => {
    test('"Keep editing" after Back keeps the draft', async () => {
        await renderSettings();
        await editMorningHour('10');

        await pressButton('Back');
        await pressButton('Keep editing');

        expect(getButton('Morning gate, 10:00')).toBeOnTheScreen();
    });

    test('"Discard changes" after Back keeps the saved times', async () => {
        await renderSettings();
        await editMorningHour('10');

        await pressButton('Back');
        await pressButton('Discard changes');

        expect(getButton('Morning gate')).toHaveTextContent(/7:00/);
    });

    test('a draft does not prevent a locked gate from opening', async () => {
        const phone = await renderSettings();
        await editMorningHour('10');

        await leaveAndReturn(phone, () => phone.clock.setTime('2027-01-08T07:00'));

        expect(getButton('Tap to break the seal')).toBeOnTheScreen();
    });
});

describe('place', () => {
    test('a city can be found and saved while offline', async () => {
        const phone = await renderSettings();
        await runAndSettle(() => phone.network.setConnected(false));
        await pressButton('Sign notes from');

        await runAndSettle(() => fireEvent.changeText(screen.getByRole('searchbox'), 'lisb'));
        await pressButton('Lisbon, Portugal');
        await pressButton('Save place');

        expect(getButton('Sign notes from')).toHaveTextContent(/Lisbon/);
    });

    test('Back asks before discarding a changed place', async () => {
        await renderSettings();
        await pressButton('Sign notes from');
        await pressRadio('No place');

        await pressButton('Back');

        expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    });
});

describe('locked apps', () => {
    test('Settings shows the selection that was confirmed in the picker', async () => {
        const phone = await renderSettings();
        const selection = { token: 'new', appCount: 3, categoryCount: 2, webDomainCount: 0 };
        phone.appBlocker.setPickerResult({ result: 'selected', selection });

        await pressButton('Locked apps');
        await pressButton('Change apps');
        await pressButton('Done');

        expect(getButton('Locked apps')).toHaveTextContent(/2 categories, 3 apps/);
    });

    test('a change is refused when a gate locks while the editor is open', async () => {
        const phone = await renderSettings();
        await pressButton('Locked apps');
        await runAndSettle(() => phone.clock.setTime('2027-01-08T07:00'));

        await pressButton('Change apps');

        expect(screen.getByText(/Pass your gate first/)).toBeOnTheScreen();
    });
});
