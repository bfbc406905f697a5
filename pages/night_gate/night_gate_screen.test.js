import { act, fireEvent, screen } from '@testing-library/react-native';

import { getQuestion } from '../../domain/gate_content';
import { renderAppAt, shareFirstNote, typeNote } from '../../tests/support/gate_steps';
import {
    advanceTime,
    pressButton,
    pressRadio,
    relaunchApp,
    runAndSettle,
} from '../../tests/support/render_app';
import { createSetUpPhone } from '../../tests/support/test_phone';
import { flushPromises } from '../../tests/support/timers';
import { SEALING_DURATION_MS } from './use_sealing_animation';

const BODY = 'a warm kitchen';

let phone;

beforeEach(async () => {
    phone = await createSetUpPhone();
    await renderAppAt(phone, '2027-01-08T21:30');
});

function getSaveButton() {
    return screen.getByRole('button', { name: 'Save and unlock' });
}

async function pressSendWithBody() {
    await typeNote(BODY);
    await pressRadio('Share anonymously');
    await pressButton('Send and unlock');
}

test('the first note starts as private', () => {
    expect(screen.getByRole('radio', { name: 'Keep private' })).toBeChecked();
});

test('after midnight the gate keeps the question of its own date', async () => {
    phone.clock.setTime('2027-01-09T02:00');

    await relaunchApp(phone);

    expect(screen.getByText(getQuestion('2027-01-08'))).toBeOnTheScreen();
});

test('a short note shows no error before a submit', async () => {
    await typeNote('tea');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('submitting a short note shows an error', async () => {
    await typeNote('tea');

    await pressButton('Save and unlock');

    expect(screen.getByRole('alert')).toHaveTextContent(/at least 5 characters/);
});

test('submitting a short note does not unlock', async () => {
    await typeNote('tea');

    await pressButton('Save and unlock');

    expect(phone.appBlocker.isAppBlocked()).toBe(true);
});

test('the error disappears once the note is long enough', async () => {
    await pressButton('Save and unlock');

    await typeNote(BODY);

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('a relaunch restores the draft', async () => {
    await typeNote(BODY);

    await relaunchApp(phone);

    expect(screen.getByLabelText('Your note')).toHaveDisplayValue(BODY);
});

test('a restored draft is labelled as restored', async () => {
    await typeNote(BODY);

    await relaunchApp(phone);

    expect(screen.getByText('Draft restored')).toBeOnTheScreen();
});

test('the apps open before the sealing animation plays', async () => {
    await typeNote(BODY);

    fireEvent.press(getSaveButton());
    await act(flushPromises);

    expect(screen.getByText('Good night')).toBeOnTheScreen();
    expect(phone.appBlocker.isAppBlocked()).toBe(false);
});

test('a double tap saves one note', async () => {
    await typeNote(BODY);
    const saveButton = getSaveButton();

    await runAndSettle(() => {
        fireEvent.press(saveButton);
        fireEvent.press(saveButton);
    });
    await advanceTime(SEALING_DURATION_MS);
    await pressRadio('Written');

    expect(screen.getAllByText(/a warm kitchen/)).toHaveLength(1);
});

test('declining the sharing rules uploads nothing', async () => {
    await pressSendWithBody();

    await pressButton('Back to my note');

    expect(phone.server.getNotes()).toEqual([]);
});

test('the sharing rules are not shown for a second shared note', async () => {
    await shareFirstNote('a long walk');
    phone.clock.setTime('2027-01-09T21:30');
    await relaunchApp(phone);

    await pressSendWithBody();

    expect(phone.server.getNotes()).toHaveLength(2);
});

test('a hard-night starter begins the note', async () => {
    await pressButton('Hard night?');

    await pressButton('getting through…');

    expect(screen.getByLabelText('Your note')).toHaveDisplayValue('getting through ');
});

test('an unfinished hard-night starter does not unlock', async () => {
    await pressButton('Hard night?');
    await pressButton('getting through…');

    await pressButton('Save and unlock');

    expect(phone.appBlocker.isAppBlocked()).toBe(true);
});

test('the support sheet calls the helpline of the phone’s region', async () => {
    await pressButton('Hard night?');

    await pressButton('Call 116 123');

    expect(phone.links.openedUrls).toEqual(['tel:116123']);
});
