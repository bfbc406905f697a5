import { getCalendars, getLocales } from 'expo-localization';

export const locale = {
    getSettings() {
        const [{ languageTag, regionCode }] = getLocales();
        const [{ uses24hourClock }] = getCalendars();
        return { languageTag, regionCode, uses24HourClock: uses24hourClock ?? true };
    },
};
