import { expect, test } from './support/fixtures';
import { expectAppsBlocked, passMorningGate, passNightGate } from './support/gates';
import { getButton, getRadio, getText } from './support/locators';
import { deleteAllData, openSettings } from './support/settings';
import { completeSetup } from './support/setup';

const STRANGER_NOTE = { text: "I'm grateful for warm bread", placeLabel: 'Lisbon, Portugal' };
const OWN_NOTE = {
    text: "I'm grateful for the quiet train ride",
    placeLabel: 'Leeds, United Kingdom',
};

test('a new user goes from Welcome through both gates to delete-all', async ({
    openPhone,
    server,
}) => {
    await server.addApprovedNote(STRANGER_NOTE);
    const phone = await openPhone();

    function readServerNotes() {
        return server.queryRows(
            'SELECT text, place_label AS "placeLabel" FROM notes ORDER BY created_at',
        );
    }

    await test.step('setup and purchase', async () => {
        await completeSetup(phone, { placeLabel: OWN_NOTE.placeLabel });
        await getButton(phone, 'Subscribe').click();
        await expect(getText(phone, 'Morning gate in')).toBeVisible();
        await expectAppsBlocked(phone, false);
    });

    await test.step('morning gate', async () => {
        await phone.jumpToNextGate();
        await expectAppsBlocked(phone, true);
        await passMorningGate(phone, { reaction: 'Made me smile' });
        await expect(getText(phone, 'Open until 21:30')).toBeVisible();
    });

    await test.step('night gate', async () => {
        await phone.jumpToNextGate();
        await expectAppsBlocked(phone, true);
        await passNightGate(phone, { body: 'the quiet train ride', isShared: true });
        await expect.poll(readServerNotes).toEqual([STRANGER_NOTE, OWN_NOTE]);
    });

    await test.step('history after a restart', async () => {
        await phone.restartApp();
        await getButton(phone, /warm bread/).click();
        await expect(getRadio(phone, 'Made me smile')).toBeChecked();
        await getButton(phone, 'Back').click();

        await getRadio(phone, 'Written').click();
        await getButton(phone, /quiet train ride/).click();
        await expect(getText(phone, 'Shared anonymously')).toBeVisible();
        await getButton(phone, 'Back').click();
    });

    await test.step('delete-all', async () => {
        await openSettings(phone);
        await deleteAllData(phone);
        await expect.poll(readServerNotes).toEqual([STRANGER_NOTE]);
        expect(await phone.readStoredNotes()).toEqual([]);

        await phone.jumpToNextGate();
        await expectAppsBlocked(phone, false);
    });
});
