import { fireEvent, renderAsync, screen } from '@testing-library/react-native';

import FlagSheet from './flag_sheet';

function pressAndroidBack() {
    fireEvent(screen.getByRole('heading'), 'requestClose');
}

function getSubmitButton() {
    return screen.getByRole('button', { name: 'Report and block' });
}

test('submitting is disabled until a reason is chosen', async () => {
    await renderAsync(<FlagSheet isVisible />);

    expect(getSubmitButton()).toBeDisabled();
});

test.each([
    ['It’s hurtful', 'hurtful'],
    ['It has personal information', 'personal_info'],
    ['It’s spam', 'spam'],
    ['Something else', 'other'],
])('"%s" submits the reason %s', async (name, expectedReason) => {
    const onSubmit = jest.fn();
    await renderAsync(<FlagSheet isVisible onSubmit={onSubmit} />);

    fireEvent.press(screen.getByRole('radio', { name }));
    fireEvent.press(getSubmitButton());

    expect(onSubmit).toHaveBeenCalledWith(expectedReason);
});

test('reopening the sheet clears the reason', async () => {
    await renderAsync(<FlagSheet isVisible />);
    fireEvent.press(screen.getByRole('radio', { name: 'It’s spam' }));

    await screen.rerenderAsync(<FlagSheet isVisible={false} />);
    await screen.rerenderAsync(<FlagSheet isVisible />);

    expect(screen.queryByRole('radio', { checked: true })).not.toBeOnTheScreen();
});

test('a bundled note promises no report while offline', async () => {
    await renderAsync(<FlagSheet isVisible isBundled isOffline />);

    expect(screen.queryByText(/report will be sent/)).not.toBeOnTheScreen();
});

test('Android Back closes the sheet', async () => {
    const onClose = jest.fn();
    await renderAsync(<FlagSheet isVisible onClose={onClose} />);

    pressAndroidBack();

    expect(onClose).toHaveBeenCalledTimes(1);
});

test('Android Back is ignored while the report is being sent', async () => {
    const onClose = jest.fn();
    await renderAsync(<FlagSheet isVisible isSending onClose={onClose} />);

    pressAndroidBack();

    expect(onClose).not.toHaveBeenCalled();
});
