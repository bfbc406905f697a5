import { DARK_COLORS, LIGHT_COLORS, SKY_COLORS } from './palettes';

const MIN_TEXT_CONTRAST = 4.5;

/** WCAG 2 relative luminance of a '#RRGGBB' colour. */
function getLuminance(color) {
    const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
        const channel = parseInt(hex, 16) / 255;
        return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    });
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function findIllegibleBackgrounds(textColor, backgrounds) {
    return backgrounds.filter((background) => {
        const ratio = (getLuminance(textColor) + 0.05) / (getLuminance(background) + 0.05);
        return Math.max(ratio, 1 / ratio) < MIN_TEXT_CONTRAST;
    });
}

describe.each([
    ['light', LIGHT_COLORS],
    ['dark', DARK_COLORS],
])('the %s palette', (_name, colors) => {
    const backgrounds = [
        colors.background,
        colors.surface,
        colors.surfaceMuted,
        colors.accentTint,
        colors.successTint,
        colors.warningTint,
        colors.dangerTint,
        ...colors.noteTints,
    ];

    test.each(['text', 'textMuted', 'accent', 'success', 'warning', 'danger'])(
        '%s has 4.5:1 contrast on every surface and tint',
        (colorName) => {
            expect(findIllegibleBackgrounds(colors[colorName], backgrounds)).toEqual([]);
        },
    );

    test('onAccent has 4.5:1 contrast on filled buttons', () => {
        expect(findIllegibleBackgrounds(colors.onAccent, [colors.accent, colors.danger])).toEqual(
            [],
        );
    });
});

test.each([
    ['dawn', LIGHT_COLORS],
    ['day', LIGHT_COLORS],
    ['night', DARK_COLORS],
])('text has 4.5:1 contrast on the %s sky', (phase, colors) => {
    expect(findIllegibleBackgrounds(colors.text, SKY_COLORS[phase].gradient)).toEqual([]);
});
