import { normalisePlaceName, normaliseSearchText } from './search_text';

test.each([
    ['lowers the case', 'Quiet TRAIN', 'quiet train'],
    ['removes composed accents', 'Crème brûlée', 'creme brulee'],
    ['removes decomposed accents', 'cafe\u0301', 'cafe'],
    ['folds letters that have no decomposition', 'Łódź Straße Tromsø', 'lodz strasse tromso'],
    ['straightens apostrophes', 'my sister’s call', "my sister's call"],
    ['collapses whitespace', '  warm \n\u00a0 bread ', 'warm bread'],
    ['keeps emoji and other scripts', '東京 🌅', '東京 🌅'],
])('normaliseSearchText %s', (_, text, expected) => {
    expect(normaliseSearchText(text)).toBe(expected);
});

test.each([
    ['St. John’s', 'st johns'],
    ['Stratford-upon-Avon', 'stratford upon avon'],
    ['Trinidad & Tobago', 'trinidad and tobago'],
])('normalisePlaceName turns %s into %s', (name, expected) => {
    expect(normalisePlaceName(name)).toBe(expected);
});
