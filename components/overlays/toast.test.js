import { render } from '@testing-library/react-native';

import { advanceTime } from '../../tests/support/render_app';
import { getAnnouncements } from '../../tests/support/screen_reader';
import Toast from './toast';

const TOAST = { id: 1, kind: 'success', message: 'Sent for checking' };
const onDismiss = jest.fn();

beforeEach(() => jest.clearAllMocks());

test('a success toast is dismissed after 4 seconds', async () => {
    render(<Toast toast={TOAST} onDismiss={onDismiss} />);

    await advanceTime(4000);

    expect(onDismiss).toHaveBeenCalledTimes(1);
});

test('a new toast restarts the timeout', async () => {
    const { rerender } = render(<Toast toast={TOAST} onDismiss={onDismiss} />);
    await advanceTime(3000);

    rerender(<Toast toast={{ ...TOAST, id: 2 }} onDismiss={onDismiss} />);
    await advanceTime(3000);

    expect(onDismiss).not.toHaveBeenCalled();
});

test('a toast is announced to screen readers', async () => {
    render(<Toast toast={TOAST} onDismiss={onDismiss} />);

    await advanceTime(500);

    expect(getAnnouncements()).toEqual(['Sent for checking']);
});
