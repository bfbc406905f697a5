// Zero-width characters, variation selectors and the frame of keycap digits can split a word or a
// number without showing.
const INVISIBLE_CHARACTERS = /[\p{Default_Ignorable_Code_Point}\p{Me}]/gu;

/** Maps styled letters and punctuation to their plain forms. Case and accents are kept. */
export function normaliseText(text) {
    return text
        .replace(/[‘’ʼ`´]/g, "'")
        .replace(/[™®]/g, '')
        .normalize('NFKC')
        .replace(INVISIBLE_CHARACTERS, '')
        .replace(/[“”]/g, '"')
        .replace(/\p{Pd}/gu, '-')
        .replaceAll('。', '.')
        .replace(/\s+/g, ' ')
        .trim();
}

/** Removes case and accents: "Café" becomes "cafe". */
export function foldText(text) {
    return text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
}
