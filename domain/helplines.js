import helplineByRegionCode from '../assets/content/helplines.json';

const HELPLINE_DIRECTORY = {
    name: 'Find A Helpline',
    phoneNumber: null,
    url: 'https://findahelpline.com',
};

/**
 * Returns the helpline for an ISO 3166-1 alpha-2 `regionCode`, with a `tel:` URL. Any other region,
 * or null, gets the international directory.
 *
 * @returns {{ name: string, phoneNumber: string | null, url: string }}
 */
export function getHelpline(regionCode) {
    const helpline = helplineByRegionCode[regionCode];
    if (!helpline) {
        return HELPLINE_DIRECTORY;
    }
    const { name, phoneNumber } = helpline;
    return { name, phoneNumber, url: `tel:${phoneNumber.replace(/ /g, '')}` };
}
