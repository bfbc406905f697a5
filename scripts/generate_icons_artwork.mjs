/** SVG fragments of the app's icons. Each is drawn on a square canvas of CANVAS_SIZE units. */
export const CANVAS_SIZE = 1024;

const SEAL_LOBE_COUNT = 11;

function drawSealLobes() {
    return Array.from({ length: SEAL_LOBE_COUNT }, (_, index) => {
        const angle = (360 * index) / SEAL_LOBE_COUNT;
        return `<circle cx="22" r="${11 + (index % 3) / 2}" transform="rotate(${angle})"/>`;
    }).join('');
}

export function scaleFromCentre(artwork, scale) {
    const offset = (CANVAS_SIZE * (1 - scale)) / 2;
    return `<g transform="translate(${offset} ${offset}) scale(${scale})">${artwork}</g>`;
}

export function clipToCircle(artwork) {
    return `
        <clipPath id="circle"><circle cx="512" cy="512" r="512"/></clipPath>
        <g clip-path="url(#circle)">${artwork}</g>`;
}

// The sky and hills extend 256 units past each edge, to fill an adaptive icon's parallax margin.
export const LANDSCAPE = `
    <linearGradient id="sky" gradientUnits="userSpaceOnUse" x2="0" y2="760">
        <stop stop-color="#B9B1E6"/>
        <stop offset="0.5" stop-color="#F5BFB0"/>
        <stop offset="1" stop-color="#FFD699"/>
    </linearGradient>
    <rect x="-256" y="-256" width="1536" height="1536" fill="url(#sky)"/>
    <g fill="#FFF1C7">
        <circle cx="512" cy="370" r="400" opacity="0.14"/>
        <circle cx="512" cy="370" r="290" opacity="0.26"/>
        <circle cx="512" cy="370" r="190" fill="#FFE7A8"/>
    </g>
    <path fill="#E59C86" d="M-256 760Q-120 770 0 716C220 630 420 720 600 740S900 730 1024 676Q1150 630 1280 650V1280H-256Z"/>
    <path fill="#B96A72" d="M-256 790Q-120 770 0 812C220 890 420 840 600 800S900 770 1024 826Q1150 880 1280 860V1280H-256Z"/>
    <path fill="#5E3A5C" d="M-256 950Q-120 950 0 906C220 830 420 880 600 916S900 940 1024 886Q1150 840 1280 850V1280H-256Z"/>`;

export const ENVELOPE = `
    <filter id="shadow" x="-20%" y="-20%" width="140%" height="160%">
        <feDropShadow dy="7" stdDeviation="8" flood-color="#5E3A5C" flood-opacity="0.34"/>
    </filter>
    <g transform="translate(512 590) rotate(-3) scale(2.2) translate(-159 -106)">
        <rect width="318" height="212" rx="14" fill="#EEDDBF" filter="url(#shadow)"/>
        <path d="M0 14 159 124 0 200Z" fill="#F7EAD3"/>
        <path d="M318 14 159 124 318 200Z" fill="#F4E5CB"/>
        <path d="M0 198 146 108q13-8 26 0L318 198q0 14-14 14H14Q0 212 0 198Z" fill="#FCF3E1"/>
        <path d="M0 14 146 130q13 9 26 0L318 14Z" fill="#8A5A3A" opacity="0.2"/>
        <path d="M14 0H304q14 0 14 13L172 122q-13 9-26 0L0 13Q0 0 14 0Z" fill="#FFFAEE"/>
        <g transform="translate(159 120) scale(1.3)">
            <g fill="#B23F29">${drawSealLobes()}</g>
            <circle r="24" fill="#A23622" stroke="#CC634A" stroke-width="1.5"/>
            <g stroke="#F9CFAE" stroke-width="2.2" stroke-linecap="round">
                <path d="M-14 6H14M-7 11H7M0-13v4M-11-8l2.8 2.8M11-8l-2.8 2.8"/>
                <path d="M-8 6a8 9 0 0 1 16 0" fill="#F9CFAE"/>
            </g>
        </g>
    </g>`;

/** A sun rising from an envelope, in white: Android reads only the alpha channel and tints it. */
export const SILHOUETTE = `
    <mask id="folds">
        <rect width="1024" height="1024" fill="#FFFFFF"/>
        <path d="M150 490 512 730 874 490" fill="none" stroke="#000000" stroke-width="52" stroke-linejoin="round"/>
    </mask>
    <rect x="172" y="450" width="680" height="450" rx="64" fill="#FFFFFF" mask="url(#folds)"/>
    <path d="M362 400a150 150 0 0 1 300 0Z" fill="#FFFFFF"/>
    <path d="M512 124v52M300 206l38 38M724 206l-38 38" stroke="#FFFFFF" stroke-width="56" stroke-linecap="round"/>`;
