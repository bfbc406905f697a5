const CC_BY_LINK = {
    label: 'CC BY 4.0 licence',
    url: 'https://creativecommons.org/licenses/by/4.0/',
};

export const CREDITS = {
    title: 'Credits',
    sections: [
        {
            title: 'Places',
            paragraphs: [
                'City names come from GeoNames, under CC BY 4.0. We shortened the list and changed some spellings. Country names come from the Unicode Common Locale Data Repository, under the Unicode licence.',
            ],
            links: [{ label: 'GeoNames', url: 'https://www.geonames.org' }, CC_BY_LINK],
        },
        {
            title: 'Type and icons',
            listItems: [
                'Fraunces, © 2018 The Fraunces Project Authors, under the SIL Open Font License 1.1',
                'DM Sans, © 2014 The DM Sans Project Authors, under the SIL Open Font License 1.1',
                'Material Design Icons by Pictogrammers, under the Apache License 2.0',
            ],
        },
        {
            title: 'Checking shared notes',
            paragraphs: ['The automatic check was built and tested with this public work:'],
            listItems: [
                'SCOWL word lists, © 2000–2016 Kevin Atkinson',
                'Obscenity by Joseph Liu (MIT)',
                'Positive Psychology Frames by Ziems, Li, Zhang and Yang (CC BY-SA 4.0)',
                'GoEmotions by Demszky and others, Google Research (CC BY 4.0)',
                'HateCheck by Röttger and others (CC BY 4.0)',
                'Dynamically Generated Hate Speech Dataset by Vidgen, Thrush, Waseem and Kiela (CC BY 4.0)',
                'Hate Speech and Offensive Language by Davidson, Warmsley, Macy and Weber (MIT)',
                'Popular Names by Country by Andy Boothe (CC0)',
            ],
        },
    ],
};
