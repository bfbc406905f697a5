import countryCodeByName from '../assets/places/countries.json';
import { getPlaceLabel } from './place_label';
import { normalisePlaceName } from './search_text';

const MAX_RESULT_COUNT = 8;

let cachedIndex = null;

/**
 * A row is "searchKey|countryCode|city", such as "koln|DE|Cologne"; a country's row has an empty
 * city. Rows are sorted by descending population. They stay strings, because parsing them all
 * would block the first keystroke.
 */
function parseRow(row) {
    const [searchKey, countryCode, city] = row.split('|');
    return { searchKey, countryCode, city };
}

function loadIndex() {
    // Metro evaluates a module at its first require, so an import would load the list at launch.
    const { countryRows, rowsByInitial } = require('../assets/places/search_index.json');
    const countryEntries = Object.entries(countryCodeByName);
    return {
        rowsByInitial,
        countries: countryRows.map(parseRow),
        countryNameByCode: new Map(countryEntries.map(([name, code]) => [code, name])),
    };
}

function getIndex() {
    cachedIndex ??= loadIndex();
    return cachedIndex;
}

function createPlace(row) {
    const { city, countryCode } = parseRow(row);
    const country = getIndex().countryNameByCode.get(countryCode);
    return { city: city || null, country, label: getPlaceLabel({ mode: 'city', city, country }) };
}

/** Returns each way to read `words` as a city and a trailing qualifier, longest city first. */
function listQuerySplits(words) {
    const splits = [];
    for (let index = words.length - 1; index > 0; index -= 1) {
        splits.push({
            cityKey: words.slice(0, index).join(' '),
            qualifier: words.slice(index).join(' '),
        });
    }
    return splits;
}

function filterByCountry(rows, countryPrefix) {
    const codeFields = getIndex()
        .countries.filter(({ searchKey }) => searchKey.startsWith(countryPrefix))
        .map(({ countryCode }) => `|${countryCode}|`);
    return rows.filter((row) => codeFields.some((codeField) => row.includes(codeField)));
}

/**
 * Handles "paris france". The list has no states or counties, so a qualifier that selects none of
 * the cities of that name ("portland oregon") is ignored.
 */
function findQualifiedRows(candidateRows, words) {
    for (const { cityKey, qualifier } of listQuerySplits(words)) {
        const exactPrefix = `${cityKey}|`;
        const wordPrefix = `${cityKey} `;
        const exactRows = candidateRows.filter((row) => row.startsWith(exactPrefix));
        const longerRows = candidateRows.filter((row) => row.startsWith(wordPrefix));
        const rowsInCountry = filterByCountry([...exactRows, ...longerRows], qualifier);
        if (rowsInCountry.length > 0) {
            return rowsInCountry;
        }
        if (exactRows.length > 0) {
            return exactRows;
        }
    }
    return [];
}

/** Returns whole-name matches, then names that start with `queryKey`, then later-word matches. */
function findNamedRows(candidateRows, queryKey) {
    const exactPrefix = `${queryKey}|`;
    const laterWord = ` ${queryKey}`;
    const prefixRows = candidateRows.filter((row) => row.startsWith(queryKey));
    const exactRows = prefixRows.filter((row) => row.startsWith(exactPrefix));
    const laterWordRows = candidateRows.filter((row) => row.includes(laterWord));
    return [...exactRows, ...prefixRows, ...laterWordRows];
}

function takeDistinctPlaces(rows) {
    const placeByLabel = new Map();
    for (const row of rows) {
        const place = createPlace(row);
        placeByLabel.set(place.label, place);
        if (placeByLabel.size === MAX_RESULT_COUNT) {
            break;
        }
    }
    return [...placeByLabel.values()];
}

/**
 * Searches the bundled cities and countries. Equally good matches rank by population.
 *
 * @returns {{ city: string | null, country: string, label: string }[]} `city` is null for a country.
 */
export function searchPlaces(query) {
    const queryKey = normalisePlaceName(query);
    if (queryKey === '') {
        return [];
    }
    const words = queryKey.split(' ');
    const [firstWord] = words;
    const initialRows = getIndex().rowsByInitial[firstWord[0]] ?? [];
    const candidateRows = initialRows.filter((row) => row.includes(firstWord));
    const namedRows = findNamedRows(candidateRows, queryKey);
    return takeDistinctPlaces(
        namedRows.length > 0 ? namedRows : findQualifiedRows(candidateRows, words),
    );
}
