export const LIGHT_COLORS = {
    background: '#FBF6EE',
    surface: '#FFFFFF',
    surfaceMuted: '#F1E9DC',
    surfaceSelected: '#FFFFFF',
    border: '#E6DCCB',
    text: '#2A2230',
    textMuted: '#675C6C',
    accent: '#B23F29',
    onAccent: '#FFFFFF',
    success: '#2B6849',
    warning: '#7A5200',
    danger: '#B3261E',
    accentTint: '#FCE6D4',
    successTint: '#E1EDDC',
    warningTint: '#FAF0CC',
    dangerTint: '#FBE3DE',
    textSelection: 'rgba(178, 63, 41, 0.55)',
    scrim: 'rgba(18, 17, 31, 0.6)',
    noteTints: ['#FCE6D4', '#FAF0CC', '#E1EDDC', '#DFE9F5', '#EBE2F3'],
};

export const DARK_COLORS = {
    background: '#12111F',
    surface: '#1E1C30',
    surfaceMuted: '#2A2740',
    surfaceSelected: '#474169',
    border: '#34304C',
    text: '#F4EEE4',
    textMuted: '#B0A9C0',
    accent: '#F3B562',
    onAccent: '#22180A',
    success: '#8FD3A8',
    warning: '#F3B562',
    danger: '#FF9A8F',
    accentTint: '#3A2A2C',
    successTint: '#22332C',
    warningTint: '#363122',
    dangerTint: '#40232B',
    textSelection: 'rgba(243, 181, 98, 0.55)',
    scrim: 'rgba(4, 3, 12, 0.72)',
    noteTints: ['#3A2A2C', '#363122', '#22332C', '#212C42', '#302744'],
};

/** `gradient` runs from the top to the horizon, and `hills` from far to near. */
export const SKY_COLORS = {
    dawn: {
        gradient: ['#C9C3E8', '#F7CDBF', '#FFE3AE'],
        hills: ['#E59C86', '#B96A72', '#5E3A5C'],
        sun: '#FFF6DA',
    },
    day: {
        gradient: ['#BFDDF2', '#E4EEEA', '#FCF0CF'],
        hills: ['#BBD2AC', '#8DB596', '#5C8C7C'],
        sun: '#FFD276',
    },
    night: {
        gradient: ['#0D0C22', '#1F1C4A', '#453470'],
        hills: ['#2C2557', '#1D1940', '#12111F'],
        moon: '#F7E7C2',
        star: '#FFFFFF',
    },
};

/** Letter paper and its printing, identical in both themes. */
export const PAPER_COLORS = {
    sheet: '#FFFCF5',
    translucentSheet: 'rgba(255, 252, 245, 0.6)',
    faintSheet: 'rgba(255, 252, 245, 0.16)',
    airmailRed: '#C9573D',
    airmailBlue: '#4C5C96',
    stampBorder: '#F7CDBF',
    stampEmblem: '#FFE3AE',
};

export const ENVELOPE_COLORS = {
    flap: '#FFFAEE',
    flapShadow: 'rgba(138, 90, 58, 0.14)',
    flapLining: '#C9573D',
    lining: '#B94C35',
    back: '#EEDDBF',
    leftFold: '#F7EAD3',
    rightFold: '#F4E5CB',
    bottomFold: '#FCF3E1',
    wax: '#B23F29',
    waxImprint: '#A23622',
    waxRim: '#CC634A',
    waxEmblem: '#F9CFAE',
};

/** Values for the `boxShadow` style. */
export const SHADOWS = {
    control: '0 1px 3px rgba(42, 34, 48, 0.16)',
    paper: '0 10px 28px rgba(94, 58, 92, 0.18)',
    envelope: '0 16px 32px rgba(94, 44, 60, 0.26)',
    overlay: '0 8px 28px rgba(18, 17, 31, 0.28)',
};
