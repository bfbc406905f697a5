// Zero-width characters, variation selectors and the frame of keycap digits can split a word or a
// number without showing.
const INVISIBLE_CHARACTERS = /[\p{Default_Ignorable_Code_Point}\p{Me}]/gu;
const MAX_EXPANSION_LENGTH = 3;

// NFKC turns some ligatures into 18 characters, which would multiply the cost of every check.
function normaliseCharacter(character) {
    const plainText = character.normalize('NFKC');
    return plainText.length <= MAX_EXPANSION_LENGTH ? plainText : character;
}

/** Maps styled letters and punctuation to their plain forms. Case and accents are kept. */
export function normaliseText(text) {
    return text
        .replace(/[‘’ʼ`´]/g, "'")
        .replace(/[™®]/g, '')
        .replace(/\P{ASCII}/gu, normaliseCharacter)
        .normalize('NFC')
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
