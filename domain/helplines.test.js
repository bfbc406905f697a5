import helplineByRegionCode from '../assets/content/helplines.json';
import { getHelpline } from './helplines';

test('getHelpline returns the regional number with a dialable URL', () => {
    expect(getHelpline('GB')).toEqual({
        name: 'Samaritans',
        phoneNumber: '116 123',
        url: 'tel:116123',
    });
});

test.each(['AQ', null])('getHelpline returns the directory for regionCode %s', (regionCode) => {
    expect(getHelpline(regionCode).url).toBe('https://findahelpline.com');
});

test.each(Object.entries(helplineByRegionCode))(
    'the helpline for %s records its source',
    (_, helpline) => {
        expect(helpline.sourceUrl).toMatch(/^https:\/\//);
    },
);
