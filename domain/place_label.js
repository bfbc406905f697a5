import countryCodeByName from '../assets/places/countries.json';

const COUNTRY_CODES = new Map(Object.entries(countryCodeByName));
const LABEL_SEPARATOR = ', ';
const DEFINITE_ARTICLE_PATTERN =
    /^United |^Isle of |Republic|(Islands|Territories|Netherlands|Philippines|Bahamas|Gambia|Maldives|Seychelles|Comoros)$/;

/** Returns "City, Country", "Country", or null for a note that is signed with no place. */
export function getPlaceLabel({ mode, city, country }) {
    if (mode === 'none' || !country) {
        return null;
    }
    return mode === 'city' && city ? `${city}${LABEL_SEPARATOR}${country}` : country;
}

/** Returns the ISO 3166-1 alpha-2 code, or null when `placeLabel` is null or names no known country. */
export function getCountryCode(placeLabel) {
    const countryName = placeLabel?.split(LABEL_SEPARATOR).pop();
    return COUNTRY_CODES.get(countryName) ?? null;
}

/** Returns `placeLabel` as it reads after "from": "the Netherlands", but "Utrecht, Netherlands". */
export function formatPlacePhrase(placeLabel) {
    const needsArticle = COUNTRY_CODES.has(placeLabel) && DEFINITE_ARTICLE_PATTERN.test(placeLabel);
    return needsArticle ? `the ${placeLabel}` : placeLabel;
}
