// Four single letters ("h.a.t.e"), or three that cannot be a run of words ("5 a.m. I") or kisses.
const SPACED_LETTERS =
    /(?<![^ ])[a-z](?: (?:[^a-z0-9 ] )?[a-wyz](?![^ ])){3}|(?<![^ ])[b-hj-z] (?:[.] )?[a-z] (?:[.] )?[b-hj-wyz](?![^ ])/;
const SYMBOL_INSIDE_WORD = /\p{L}[*$£€#%^|\\]+\p{L}|\p{L}[*$]{2}|\p{Ll}!\p{Ll}/u;
// Enclosed letters that NFKC leaves alone, Braille, a lone flag letter and stacked accents.
const UNREADABLE_CHARACTERS =
    /[\u{1F150}-\u{1F189}\u2801-\u28FF\p{Co}]|(?<!\p{RI})\p{RI}(?!\p{RI})|\p{M}{3}/u;

export function hasUnrecognisedWord({ tokens }) {
    return tokens.some((token) => !token.isRecognised);
}

export function hasDisguisedWord({ text, canonicalText }) {
    return (
        SPACED_LETTERS.test(canonicalText) ||
        SYMBOL_INSIDE_WORD.test(text) ||
        UNREADABLE_CHARACTERS.test(text)
    );
}
