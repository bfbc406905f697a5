import { screen } from '@testing-library/react-native';

import { getPartitionKey } from '../../storage/keys';
import { renderHome, renderHomeAfterSharing } from '../../tests/support/home';
import { pressButton, relaunchApp, renderApp } from '../../tests/support/render_app';
import { buildWrittenNote } from '../../tests/support/sample_notes';
import { leaveAndReturn } from '../../tests/support/settings';
import { createSetUpPhone } from '../../tests/support/test_phone';

const SELF_HARM_BODY = 'nothing, I want to die';

test('a note that was shared offline is reported as not sent', async () => {
    await renderHomeAfterSharing('warm soup', { isConnected: false });

    expect(screen.getByText('1 note not sent yet')).toBeOnTheScreen();
});

test('the unsaved changes notice disappears after a successful retry', async () => {
    const phone = await renderHome();
    // A return to the foreground checks the subscription and stores the result.
    await leaveAndReturn(phone, () => phone.keyValueStore.setFailures({ write: true }));
    phone.keyValueStore.setFailures({});

    await pressButton('Save now');

    expect(screen.queryByText('Your latest changes aren’t saved')).toBeNull();
});

test('the damaged data notice can be dismissed', async () => {
    const phone = await createSetUpPhone();
    await phone.keyValueStore.setItem(getPartitionKey('2027-01'), 'damaged');
    await renderApp(phone);

    await pressButton('Dismiss');

    expect(screen.queryByText('Some saved data couldn’t be read')).toBeNull();
});

test('a note held for self-harm leads to the helpline of the phone’s region', async () => {
    const phone = await renderHomeAfterSharing(SELF_HARM_BODY);

    await pressButton('Find support');
    await pressButton(/^Call/);

    expect(phone.links.openedUrls).toEqual(['tel:116123']);
});

test('the support sheet closes when a gate opens on top of Home', async () => {
    const phone = await renderHomeAfterSharing(SELF_HARM_BODY);
    await pressButton('Find support');

    await leaveAndReturn(phone, () => phone.clock.setTime('2027-01-09T07:00'));

    expect(screen.queryByText(/^Call \d/, { includeHiddenElements: true })).toBeNull();
});

test('a declined offer of support does not return after a relaunch', async () => {
    const phone = await renderHomeAfterSharing(SELF_HARM_BODY);

    await pressButton('No thanks');
    await relaunchApp(phone);

    expect(screen.queryByText('If things feel heavy')).toBeNull();
});

test('the looking-back card opens the note from a month ago', async () => {
    const note = buildWrittenNote({ date: '2026-12-08', visibility: 'private' });
    await renderHome({ notes: [note] });

    await pressButton(/A month ago you wrote/);

    expect(screen.getByText(note.question)).toBeOnTheScreen();
});
