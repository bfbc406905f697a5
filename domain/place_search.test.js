import serverPlaceLabels from '../server/data/place_labels.json';
import { searchPlaces } from './place_search';

function searchLabels(query) {
    return searchPlaces(query).map((place) => place.label);
}

test.each([
    ['lisb', 'Lisbon, Portugal'],
    ['sao paulo', 'São Paulo, Brazil'],
    ['  KÖLN ', 'Cologne, Germany'],
    ['Lisboa', 'Lisbon, Portugal'],
    ['NYC', 'New York City, United States'],
    ['UK', 'United Kingdom'],
    ['scotland', 'United Kingdom'],
    ['st louis', 'St. Louis, United States'],
    ['saint louis', 'St. Louis, United States'],
    ['vegas', 'Las Vegas, United States'],
    ['leeds, united kingdom', 'Leeds, United Kingdom'],
    ['paris france', 'Paris, France'],
    ['paris usa', 'Paris, United States'],
    ['london, can', 'London, Canada'],
    ['rio brazil', 'Rio de Janeiro, Brazil'],
    ['Austin, Texas', 'Austin, United States'],
])('the first result for "%s" is %s', (query, expected) => {
    expect(searchLabels(query)[0]).toBe(expected);
});

test('cities of the same name rank by population', () => {
    expect(searchLabels('london').slice(0, 2)).toEqual([
        'London, United Kingdom',
        'London, Canada',
    ]);
});

test('a whole-name match ranks above a larger city that contains the name', () => {
    expect(searchLabels('york')[0]).toBe('York, United Kingdom');
});

test('a country result has no city', () => {
    expect(searchPlaces('portugal')[0]).toEqual({
        city: null,
        country: 'Portugal',
        label: 'Portugal',
    });
});

test('a place that matches under two names is returned once', () => {
    expect(searchLabels('lisbo')).toEqual(['Lisbon, Portugal']);
});

test('a broad query returns 8 results', () => {
    expect(searchPlaces('s')).toHaveLength(8);
});

test.each(['', ' , ', '|', '(.*', '🌅', 'xyzzy'])('"%s" has no results', (query) => {
    expect(searchPlaces(query)).toEqual([]);
});

test('a sample of the labels that the server accepts can be found by typing them', () => {
    const sampledLabels = serverPlaceLabels.filter((_, index) => index % 100 === 0);

    expect(sampledLabels.filter((label) => !searchLabels(label).includes(label))).toEqual([]);
});
