import { normaliseSearchText } from '../../domain/search_text';

/** In display order. Android's module reports every category except `unavailable`. */
const CATEGORY_TITLES = {
    social: 'Social',
    video: 'Video',
    game: 'Games',
    news: 'News',
    audio: 'Music and audio',
    image: 'Photos',
    productivity: 'Productivity',
    maps: 'Maps and travel',
    other: 'Other apps',
    unavailable: 'No longer available',
};

// A chosen app that was uninstalled or became the launcher stays listed, so it can be deselected.
function listUnavailableApps(apps, initialPackageNames) {
    return initialPackageNames
        .filter((packageName) => !apps.some((app) => app.packageName === packageName))
        .map((packageName) => ({ packageName, label: packageName, category: 'unavailable' }));
}

/** Returns the apps that match `query` as SectionList sections, each sorted by label. */
export function buildAppSections({ apps, initialPackageNames, query }) {
    const searchText = normaliseSearchText(query);
    // One collator for the whole sort, which `localeCompare` would create for each comparison.
    const collator = new Intl.Collator();
    const matchingApps = [...apps, ...listUnavailableApps(apps, initialPackageNames)]
        .filter((app) => normaliseSearchText(app.label).includes(searchText))
        .sort((first, second) => collator.compare(first.label, second.label));

    return Object.entries(CATEGORY_TITLES)
        .map(([category, title]) => ({
            key: category,
            title,
            data: matchingApps.filter((app) => app.category === category),
        }))
        .filter((section) => section.data.length > 0);
}
