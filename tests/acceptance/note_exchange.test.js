import { screen } from '@testing-library/react-native';

import { addCalendarDays } from '../../domain/calendar_date';
import { renderAppAt, shareFirstNote } from '../support/gate_steps';
import {
    launchAtMorningGate,
    launchAtNightGate,
    launchHeadlessApp,
    moveClockTo,
    openEnvelope,
    writeNightNote,
} from '../support/headless_app';
import { pressButton, pressRadio, relaunchApp, runAndSettle } from '../support/render_app';
import { createSetUpPhone } from '../support/test_phone';

const NIGHT = '2027-01-08T21:30';
const NOTE_WITH_HANDLE = "my sister's call, @jo_k";

async function shareAndOpenWrittenList(phone, body) {
    await renderAppAt(phone, NIGHT);
    await shareFirstNote(body);
    await pressRadio('Written');
}

async function shareNoteOffline() {
    const phone = await createSetUpPhone();
    phone.network.setConnected(false);
    // Moderation holds this text, so that the uploaded note stays pending.
    await shareAndOpenWrittenList(phone, 'your patience');
    return phone;
}

/** The flagged writer has 20 notes on the server, and another writer has one. */
async function flagMorningNote() {
    const phone = await createSetUpPhone();
    const writerId = phone.cipher.generateUuid();
    for (let index = 0; index < 20; index += 1) {
        phone.server.addApprovedNote({ text: `I'm grateful for spam number ${index}`, writerId });
    }
    phone.server.addApprovedNote({ text: "I'm grateful for clean sheets" });
    await renderAppAt(phone, '2027-01-08T07:00');
    await pressButton('Tap to break the seal');
    await pressButton('Flag this note');
    await pressRadio('It’s spam');
    await pressButton('Report and block');
    return phone;
}

/** One reader reacts on `morningCount` mornings to a writer's notes; then the writer opens Home. */
async function reactAndOpenWriterHome(morningCount) {
    const writer = await launchAtNightGate();
    await writeNightNote(writer, 'warm soup', 'shared');
    await moveClockTo(writer, '2027-01-09T21:30');
    await writeNightNote(writer, 'fresh bread', 'shared');
    writer.stopApp();

    const readerPhone = await createSetUpPhone({ server: writer.phone.server });
    for (const date of ['2027-01-09', '2027-01-10'].slice(0, morningCount)) {
        await renderAppAt(readerPhone, `${date}T07:00`);
        await pressButton('Tap to break the seal');
        await pressRadio('Needed this');
        screen.unmount();
    }
    await relaunchApp(writer.phone);
    return writer.phone.server;
}

test('check 4: a shared note with a handle becomes rejected', async () => {
    await shareAndOpenWrittenList(await createSetUpPhone(), NOTE_WITH_HANDLE);

    expect(screen.getByText('Not shared')).toBeOnTheScreen();
});

test('check 4: a rejected note is not delivered', async () => {
    const writer = await launchAtNightGate();
    await writeNightNote(writer, NOTE_WITH_HANDLE, 'shared');

    const note = await openEnvelope(await launchAtMorningGate({ server: writer.phone.server }));

    expect(note.source).toBe('bundled');
});

test('check 6: a flag shows a replacement at once', async () => {
    await flagMorningNote();

    expect(screen.getByText('I’m grateful for clean sheets')).toBeOnTheScreen();
});

test('check 6: no note of a flagged writer arrives on the next 20 mornings', async () => {
    const phone = await flagMorningNote();
    screen.unmount();
    const app = await launchHeadlessApp(phone);
    const texts = [];

    for (let dayCount = 1; dayCount <= 20; dayCount += 1) {
        await moveClockTo(app, `${addCalendarDays('2027-01-08', dayCount)}T07:00`);
        texts.push((await openEnvelope(app)).text);
    }

    expect(texts.join()).not.toContain('spam number');
});

test('check 7: a reaction raises "Reached this week" to 1', async () => {
    await reactAndOpenWriterHome(1);

    expect(screen.getByText('Reached this week: 1')).toBeOnTheScreen();
});

test('check 7: a second reaction from the same reader does not raise it', async () => {
    const server = await reactAndOpenWriterHome(2);

    expect(server.getDeliveries()).toMatchObject([{ reaction: 'needed' }, { reaction: 'needed' }]);
    expect(screen.getByText('Reached this week: 1')).toBeOnTheScreen();
});

test('check 9: a note shared offline is queued', async () => {
    await shareNoteOffline();

    expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
});

test('check 9: a queued note is pending after a reconnect', async () => {
    const phone = await shareNoteOffline();

    await runAndSettle(() => phone.network.setConnected(true));

    expect(screen.getByText('Being checked')).toBeOnTheScreen();
});
