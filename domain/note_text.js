import hardNightStarters from '../assets/content/hard_night_starters.json';

export const NOTE_PREFIX = "I'm grateful for";
export const MAX_NOTE_LENGTH = 240;
const MIN_BODY_LENGTH = 5;

const LINE_BREAKS = /[\t\n\v\f\r\u0085\u2028\u2029]+/g;
/** Control characters, lone surrogates, and U+FFFC, which dictation and rich text leave behind. */
const NON_TEXT_CHARACTERS = /[\p{Cc}\p{Cs}\ufffc]/gu;
const INVISIBLE_CHARACTERS = /[\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]/gu;
const LEADING_SPACES_AND_FORMAT_CHARACTERS = /^[\s\p{Cf}]+/u;
const REPEATED_PREFIX = /^(?:i(?:['’‘ʼ´`]?m|\s+am)\s+grateful\s+for\b[\s:,.…]*)+/i;

/** A flag, or a code point with its marks, skin tone, tags and joined emoji. Hermes has no Intl.Segmenter. */
const GRAPHEME =
    /\p{Regional_Indicator}{2}|.(?:\u200d.|[\p{M}\p{Emoji_Modifier}\u{e0020}-\u{e007f}])*/gsu;

export function countCodePoints(text) {
    return Array.from(text).length;
}

/** A run of spaces between words counts once, so that spaces cannot pad a note. */
function countVisibleCharacters(text) {
    return countCodePoints(text.replace(INVISIBLE_CHARACTERS, '').replace(/\s+/g, ' ').trim());
}

/** The body is the editable text after the fixed prefix. */
function normaliseBody(body) {
    return body
        .replace(LINE_BREAKS, ' ')
        .replace(NON_TEXT_CHARACTERS, '')
        .normalize('NFC')
        .replace(LEADING_SPACES_AND_FORMAT_CHARACTERS, '')
        .replace(REPEATED_PREFIX, '');
}

export function composeNoteText(body) {
    return `${NOTE_PREFIX} ${normaliseBody(body)}`.trimEnd();
}

/** The counter's value. It includes trailing spaces, so that every keystroke moves it. */
export function getNoteLength(body) {
    return countCodePoints(`${NOTE_PREFIX} ${normaliseBody(body)}`);
}

/** @returns a message for the user, or null when the body can be submitted. */
export function getBodyError(body) {
    const normalisedBody = normaliseBody(body);
    if (countVisibleCharacters(normalisedBody) < MIN_BODY_LENGTH) {
        return `Add a little more: at least ${MIN_BODY_LENGTH} characters.`;
    }
    if (hardNightStarters.includes(normalisedBody.replace(/[\s.,…]+$/, '').toLowerCase())) {
        return 'Finish the sentence in your own words.';
    }
    if (countCodePoints(composeNoteText(body)) > MAX_NOTE_LENGTH) {
        return `A note can be up to ${MAX_NOTE_LENGTH} characters.`;
    }
    return null;
}

function splitGraphemes(text) {
    return text.match(GRAPHEME) ?? [];
}

function countLeadingMatches(first, second) {
    const mismatchIndex = first.findIndex((grapheme, index) => grapheme !== second[index]);
    return mismatchIndex === -1 ? first.length : mismatchIndex;
}

/** Splits `nextBody` into the graphemes that an edit inserted and the text around them. */
function findInsertion(previousBody, nextBody) {
    const previous = splitGraphemes(previousBody);
    const next = splitGraphemes(nextBody);
    const startIndex = countLeadingMatches(previous, next);
    const trailingCount = countLeadingMatches(
        previous.slice(startIndex).reverse(),
        next.slice(startIndex).reverse(),
    );
    const endIndex = next.length - trailingCount;
    return {
        before: next.slice(0, startIndex).join(''),
        insertedGraphemes: next.slice(startIndex, endIndex),
        after: next.slice(endIndex).join(''),
    };
}

/** Applies as much of an edit as fits. Text that was already in the field is never cut. */
export function limitBodyEdit(previousBody, nextBody) {
    if (getNoteLength(nextBody) <= MAX_NOTE_LENGTH) {
        return nextBody;
    }
    const { before, insertedGraphemes, after } = findInsertion(previousBody, nextBody);
    let accepted = '';
    for (const grapheme of insertedGraphemes) {
        if (getNoteLength(before + accepted + grapheme + after) > MAX_NOTE_LENGTH) {
            break;
        }
        accepted += grapheme;
    }
    return before + accepted + after;
}
