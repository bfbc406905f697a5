const DEFAULT_SETTINGS = { languageTag: 'en-GB', regionCode: 'GB', uses24HourClock: true };

export function createFakeLocale(settings) {
    return { getSettings: () => ({ ...DEFAULT_SETTINGS, ...settings }) };
}
