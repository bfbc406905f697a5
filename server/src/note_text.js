import { ApiError } from './errors.js';

const NOTE_PREFIX = "I'm grateful for";
const MAX_NOTE_LENGTH = 240;
const MIN_BODY_LENGTH = 5;

const PREFIX_PATTERN = /^I['’‘]m grateful for(?![\p{L}\p{M}\p{N}])/u;
const LINE_BREAK_PATTERN = /\r\n|[\t\n\v\f\r\u0085\u2028\u2029]/g;
// U+2800, the blank braille pattern, is a symbol that renders as nothing.
const INVISIBLE_PATTERN = /[\p{Cc}\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]/gu;

function countCodePoints(text) {
    return [...text].length;
}

/** Counts a run of spaces between words as one character, so that spaces cannot pad a note. */
function countVisibleCharacters(text) {
    return countCodePoints(text.replace(INVISIBLE_PATTERN, '').replace(/\s+/g, ' ').trim());
}

/** Returns the text as it is stored (NFC, trimmed, one line), or throws `invalid_note_text`. */
export function parseNoteText(rawText) {
    const text = rawText.normalize('NFC').replace(LINE_BREAK_PATTERN, ' ').trim();
    if (!PREFIX_PATTERN.test(text)) {
        throw new ApiError('invalid_note_text', `text must start with "${NOTE_PREFIX}"`);
    }

    const noteLength = countCodePoints(text);
    if (noteLength > MAX_NOTE_LENGTH) {
        throw new ApiError(
            'invalid_note_text',
            `text must have at most ${MAX_NOTE_LENGTH} code points, received ${noteLength}`,
        );
    }

    const body = text.slice(NOTE_PREFIX.length);
    const bodyLength = countVisibleCharacters(body);
    if (bodyLength < MIN_BODY_LENGTH) {
        throw new ApiError(
            'invalid_note_text',
            `text must have at least ${MIN_BODY_LENGTH} visible characters after the prefix, ` +
                `received ${bodyLength}`,
        );
    }
    return NOTE_PREFIX + body;
}
