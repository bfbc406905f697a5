import { createPickerController } from './picker_controller';

/** On Android a selection token is a JSON array of package names. */
export function parsePackageNames(selectionToken) {
    return selectionToken ? JSON.parse(selectionToken) : null;
}

function toPickerResult(packageNames) {
    if (packageNames === null) {
        return { result: 'cancelled' };
    }
    if (packageNames.length === 0) {
        return { result: 'empty' };
    }
    const selection = {
        token: JSON.stringify([...packageNames].sort()),
        appCount: packageNames.length,
        categoryCount: 0,
        webDomainCount: 0,
    };
    return { result: 'selected', selection };
}

/**
 * Android has no system picker, so `AppListPicker` shows the result of `listApps`: a promise of
 * `[{ packageName, label, category, iconUri }]`.
 */
export function createAndroidAppPicker({ AppListPicker, listApps }) {
    const { openPicker, PickerHost } = createPickerController(AppListPicker);

    async function pickApps(currentSelection) {
        const initialPackageNames = parsePackageNames(currentSelection?.token) ?? [];
        return toPickerResult(await openPicker({ listApps, initialPackageNames }));
    }

    return { pickApps, PickerHost };
}
