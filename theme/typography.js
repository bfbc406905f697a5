// Each weight and style is a family of its own: Android ignores fontWeight for runtime fonts.
export const FONT_FAMILIES = {
    sans: 'DMSans_400Regular',
    sansStrong: 'DMSans_600SemiBold',
    serif: 'Fraunces_400Regular',
    serifItalic: 'Fraunces_400Regular_Italic',
    serifStrong: 'Fraunces_600SemiBold',
};

/** Layouts are designed for text at up to 200%. */
export const MAX_FONT_SCALE = 2;

/** Large styles grow less, as the system's own do, so that long words still fit on a line. */
export const MAX_FONT_SCALE_BY_VARIANT = { display: 1.3, title: 1.5, heading: 1.7 };

export const TYPOGRAPHY = {
    display: { fontFamily: FONT_FAMILIES.serifStrong, fontSize: 46, lineHeight: 54 },
    title: { fontFamily: FONT_FAMILIES.serifStrong, fontSize: 30, lineHeight: 36 },
    heading: { fontFamily: FONT_FAMILIES.serifStrong, fontSize: 22, lineHeight: 28 },
    letter: { fontFamily: FONT_FAMILIES.serif, fontSize: 26, lineHeight: 35 },
    letterMedium: { fontFamily: FONT_FAMILIES.serif, fontSize: 22, lineHeight: 30 },
    letterSmall: { fontFamily: FONT_FAMILIES.serif, fontSize: 20, lineHeight: 28 },
    card: { fontFamily: FONT_FAMILIES.serif, fontSize: 16, lineHeight: 22 },
    button: { fontFamily: FONT_FAMILIES.sansStrong, fontSize: 17, lineHeight: 22 },
    body: { fontFamily: FONT_FAMILIES.sans, fontSize: 16, lineHeight: 22 },
    bodyStrong: { fontFamily: FONT_FAMILIES.sansStrong, fontSize: 16, lineHeight: 22 },
    detail: { fontFamily: FONT_FAMILIES.sans, fontSize: 14, lineHeight: 20 },
    label: { fontFamily: FONT_FAMILIES.sansStrong, fontSize: 15, lineHeight: 20 },
    caption: { fontFamily: FONT_FAMILIES.sans, fontSize: 13, lineHeight: 18 },
    captionStrong: { fontFamily: FONT_FAMILIES.sansStrong, fontSize: 13, lineHeight: 18 },
    overline: {
        fontFamily: FONT_FAMILIES.sansStrong,
        fontSize: 12,
        lineHeight: 16,
        letterSpacing: 1.2,
        textTransform: 'uppercase',
    },
};
