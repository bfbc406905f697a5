// Expanded so that one phrase covers "don't", "dont" and "do not". "'s" stays a token of its own,
// because it may be a possessive.
const CONTRACTIONS = [
    [/\b(?:can'?t|cannot)\b/gi, 'can not'],
    [/\b(?:won|shan)'?t\b/gi, 'will not'],
    [/\bain'?t\b/gi, 'is not'],
    [/\b(do|does|did|is|are|was|were|has|have|had|could|would|should|must|need)n'?t\b/gi, '$1 not'],
    [/\bi'?m\b/gi, 'i am'],
    [/\b(i|you|we|they|who|could|would|should|might|must)'?ve\b/gi, '$1 have'],
    [/\b(you|they)re\b/gi, '$1 are'],
    [/\b(you|they|it|that)ll\b/gi, '$1 will'],
    [/\b(that|there|what|he|she|who)s\b/gi, "$1's"],
    [/\b're\b/gi, ' are'],
    [/\b'll\b/gi, ' will'],
    [/\b'd\b/gi, ' would'],
    [/\by'all\b/gi, 'you all'],
];

const WORD_HYPHEN = /(?<=\p{L})-(?=[\p{L}\p{N}])|(?<=\p{N})-(?=\p{L})/gu;
const TOKEN = /'s(?![\p{L}\p{N}])|[\p{L}\p{M}\p{N}_]+|\S/giu;

/** Splits normalised text into words, numbers and single symbols. */
export function tokeniseText(text) {
    const expandedText = CONTRACTIONS.reduce(
        (result, [pattern, replacement]) => result.replace(pattern, replacement),
        text,
    );
    return expandedText.replace(WORD_HYPHEN, ' ').match(TOKEN) ?? [];
}
