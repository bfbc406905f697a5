import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { renderHomeAfterSharing } from '../../tests/support/home';
import { pressButton, runAndSettle } from '../../tests/support/render_app';

const REFRESH_INTERVAL_MS = 30 * 1000;

function pullToRefresh() {
    return runAndSettle(() => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));
}

async function leaveAndRefocusHome() {
    await pressButton('Settings');
    await pressButton('Back');
}

test('pulling to refresh updates "Reached this week"', async () => {
    const phone = await renderHomeAfterSharing('warm soup');
    phone.server.addReaction('needed');

    await pullToRefresh();

    expect(screen.getByText('Reached this week: 1')).toBeOnTheScreen();
});

test('pulling to refresh offline says that the server is unreachable', async () => {
    await renderHomeAfterSharing('warm soup', { isConnected: false });

    await pullToRefresh();

    expect(screen.getByText('Can’t reach Dawnpost right now')).toBeOnTheScreen();
});

test('returning to Home twice within the refresh interval sends one request', async () => {
    const phone = await renderHomeAfterSharing('warm soup');
    phone.clock.advanceTime(REFRESH_INTERVAL_MS);
    const initialRequestCount = phone.server.requests.length;

    await leaveAndRefocusHome();
    await leaveAndRefocusHome();

    const newRequests = phone.server.requests.slice(initialRequestCount);
    expect(newRequests.map(({ path }) => path)).toEqual(['/notes/mine/stats']);
});
