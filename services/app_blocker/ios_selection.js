/** The key under which the app extensions find the selection. */
export const SELECTION_ID = 'blockedApps';

// A shield with more than 50 apps, 50 categories or 50 domains blocks nothing.
const MAX_ITEM_COUNT = 50;
const BASE64_PATTERN = /^[A-Za-z0-9+/]+={0,2}$/;

/** The library force-unwraps the decoded token, so anything but base64 crashes the process. */
export function isValidToken(token) {
    return typeof token === 'string' && token.length % 4 === 0 && BASE64_PATTERN.test(token);
}

/** Cancel and Done raise the same event, so an unchanged selection counts as cancelled. */
export function toPickerResult(selectionEvent, initialToken) {
    const token = selectionEvent?.familyActivitySelection ?? null;
    if (selectionEvent === null || token === initialToken) {
        return { result: 'cancelled' };
    }
    if (token === null) {
        return { result: 'empty' };
    }
    const { applicationCount: appCount, categoryCount, webDomainCount } = selectionEvent;
    if (Math.max(appCount, categoryCount, webDomainCount) > MAX_ITEM_COUNT) {
        return { result: 'tooMany' };
    }
    return { result: 'selected', selection: { token, appCount, categoryCount, webDomainCount } };
}

/** Stores `selectionToken` for the app extensions; null keeps the stored selection. */
export function storeSelection(deviceActivity, selectionToken) {
    const storedToken = deviceActivity.getFamilyActivitySelectionId(SELECTION_ID);
    const token = selectionToken ?? storedToken;
    if (token === undefined) {
        throw new Error('selectionToken is null and no selection is stored');
    }
    if (!isValidToken(token)) {
        throw new Error(`selectionToken must be base64, received ${token.length} other characters`);
    }
    if (token === storedToken) {
        return;
    }
    deviceActivity.refreshManagedSettingsStore();
    if (!deviceActivity.isShieldActive()) {
        // A revocation leaves void tokens in the library's blocklist, where they count towards 50.
        deviceActivity.resetBlocks();
    }
    deviceActivity.setFamilyActivitySelectionId({
        id: SELECTION_ID,
        familyActivitySelection: token,
    });
}

export function deleteSelection(deviceActivity) {
    // The library has no function that deletes a selection, so its whole dictionary is removed.
    deviceActivity.userDefaultsRemove('familyActivitySelectionIds');
}
