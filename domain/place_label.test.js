import { formatPlacePhrase, getCountryCode, getPlaceLabel } from './place_label';

test.each([
    ['city', 'Lisbon, Portugal'],
    ['country', 'Portugal'],
    ['none', null],
])('getPlaceLabel in %s mode returns %s', (mode, expected) => {
    expect(getPlaceLabel({ mode, city: 'Lisbon', country: 'Portugal' })).toBe(expected);
});

test('getPlaceLabel in city mode returns the country when city is null', () => {
    expect(getPlaceLabel({ mode: 'city', city: null, country: 'Portugal' })).toBe('Portugal');
});

test.each([
    ['Leeds, United Kingdom', 'GB'],
    ['Portugal', 'PT'],
    ['Atlantis', null],
    [null, null],
])('getCountryCode maps %s to %s', (placeLabel, expected) => {
    expect(getCountryCode(placeLabel)).toBe(expected);
});

test.each(['Netherlands', 'United Kingdom', 'Dominican Republic', 'Faroe Islands'])(
    'formatPlacePhrase adds "the" to %s',
    (placeLabel) => {
        expect(formatPlacePhrase(placeLabel)).toBe(`the ${placeLabel}`);
    },
);

test.each(['Portugal', 'Utrecht, Netherlands', 'Atlantis', null])(
    'formatPlacePhrase leaves %s unchanged',
    (placeLabel) => {
        expect(formatPlacePhrase(placeLabel)).toBe(placeLabel);
    },
);
