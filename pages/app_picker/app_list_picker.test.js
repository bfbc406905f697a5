import { fireEvent, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';

import AppListPicker from './app_list_picker';

const APPS = [
    { packageName: 'com.example.photogram', label: 'Photogram', category: 'social' },
    { packageName: 'com.example.cafe', label: 'Café Rush', category: 'game' },
    { packageName: 'com.example.flock', label: 'Flock', category: 'social' },
];

async function renderPicker({ listApps = async () => APPS, initialPackageNames = [] } = {}) {
    const onClose = jest.fn();
    await renderAsync(
        <AppListPicker
            listApps={listApps}
            initialPackageNames={initialPackageNames}
            onClose={onClose}
        />,
    );
    return onClose;
}

function pressControl(role, name) {
    fireEvent.press(screen.getByRole(role, { name }));
}

function getAppLabels() {
    return screen.getAllByRole('checkbox').map((row) => row.props.accessibilityLabel);
}

function searchApps(query) {
    fireEvent.changeText(screen.getByLabelText('Search apps'), query);
}

test('shows a loading message until the apps are listed', async () => {
    await renderPicker({ listApps: () => new Promise(() => {}) });

    expect(screen.getByText('Finding your apps…')).toBeOnTheScreen();
});

test('orders apps by category and then by label', async () => {
    await renderPicker();

    expect(getAppLabels()).toEqual(['Flock', 'Photogram', 'Café Rush']);
});

test('lists the apps after a failure is retried', async () => {
    const listApps = jest.fn().mockRejectedValueOnce(new Error('listApps failed'));
    await renderPicker({ listApps: listApps.mockResolvedValue(APPS) });

    await fireEventAsync.press(screen.getByRole('button', { name: 'Try again' }));

    expect(getAppLabels()).toHaveLength(APPS.length);
});

test('adds a pressed app to the initial selection', async () => {
    const onClose = await renderPicker({ initialPackageNames: ['com.example.cafe'] });

    pressControl('checkbox', 'Flock');
    pressControl('button', 'Choose 2 apps');

    expect(onClose).toHaveBeenCalledWith(['com.example.cafe', 'com.example.flock']);
});

test('"Select all" selects each app of the category once', async () => {
    const onClose = await renderPicker({ initialPackageNames: ['com.example.flock'] });

    pressControl('button', 'Select all in Social');
    pressControl('button', 'Choose 2 apps');

    expect(onClose).toHaveBeenCalledWith(['com.example.flock', 'com.example.photogram']);
});

test('"Clear all" keeps the apps of other categories', async () => {
    const onClose = await renderPicker({ initialPackageNames: APPS.map((app) => app.packageName) });

    pressControl('button', 'Clear all in Social');
    pressControl('button', 'Choose 1 app');

    expect(onClose).toHaveBeenCalledWith(['com.example.cafe']);
});

test('a chosen app that is no longer listed can be deselected', async () => {
    const onClose = await renderPicker({
        initialPackageNames: ['com.example.flock', 'com.example.launcher'],
    });

    pressControl('checkbox', 'com.example.launcher');
    pressControl('button', 'Choose 1 app');

    expect(onClose).toHaveBeenCalledWith(['com.example.flock']);
});

test('an empty selection cannot be confirmed', async () => {
    await renderPicker();

    expect(screen.getByRole('button', { name: 'Choose an app' })).toBeDisabled();
});

test('Cancel closes with null', async () => {
    const onClose = await renderPicker();

    pressControl('checkbox', 'Flock');
    pressControl('button', 'Cancel');

    expect(onClose).toHaveBeenCalledWith(null);
});

test('search ignores case and accents', async () => {
    await renderPicker();

    searchApps('CAFE');

    expect(getAppLabels()).toEqual(['Café Rush']);
});

test('search keeps hidden apps selected', async () => {
    const onClose = await renderPicker({ initialPackageNames: ['com.example.flock'] });

    searchApps('cafe');
    pressControl('button', 'Choose 1 app');

    expect(onClose).toHaveBeenCalledWith(['com.example.flock']);
});

test('a search without a match says so', async () => {
    await renderPicker();

    searchApps('zebra');

    expect(screen.getByText('No apps found')).toBeOnTheScreen();
});
