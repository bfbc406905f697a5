import { fireEvent, screen } from '@testing-library/react-native';

import { appInfo } from '../../services/app_info';
import { pressButton, runAndSettle } from '../../tests/support/render_app';
import { renderSettings } from '../../tests/support/settings';

async function renderAbout() {
    const phone = await renderSettings();
    await pressButton('About Dawnpost');
    return phone;
}

test('About shows the version of the app config', async () => {
    await renderAbout();

    expect(screen.getByText(`Version ${appInfo.version}`)).toBeOnTheScreen();
});

test('"Contact support" opens an email to the address of the app config', async () => {
    const phone = await renderAbout();

    await runAndSettle(() =>
        fireEvent.press(screen.getByRole('link', { name: 'Contact support' })),
    );

    expect(phone.links.openedUrls).toEqual([
        `mailto:${appInfo.supportEmail}?subject=Dawnpost%20${appInfo.version}`,
    ]);
});

test.each([
    ['Sharing rules and terms', 'No tolerance for abuse'],
    ['Privacy policy', 'What our server keeps'],
    ['Credits', 'Places'],
])('"%s" opens the document with the heading "%s"', async (rowName, heading) => {
    await renderAbout();

    await pressButton(rowName);

    expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
});
