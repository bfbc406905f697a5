import hardNightStarters from '../assets/content/hard_night_starters.json';
import { composeNoteText, getBodyError, getNoteLength, limitBodyEdit } from './note_text';

const MAX_BODY_LENGTH = 223;
const FULL_BODY = 'a'.repeat(MAX_BODY_LENGTH);

describe('composeNoteText', () => {
    test.each([
        ['surrounding spaces', '  warm soup \n'],
        ['a repeated prefix', "I'm grateful for warm soup"],
        ['a repeated prefix with a curly apostrophe', 'I’m grateful for warm soup'],
        ['a repeated prefix without an apostrophe', 'im grateful for warm soup'],
        ['a spelled-out prefix with an ellipsis', 'I am grateful for… warm soup'],
        ['a repeated prefix with an acute accent', 'I´m grateful for warm soup'],
        ['a pasted prefix after a direction mark', "\u200eI'm grateful for warm soup"],
        ['the placeholder that dictation leaves', 'warm soup\ufffc'],
        ['line breaks', 'warm\r\n\r\nsoup'],
        ['a NUL and a lone surrogate', 'warm\u0000 soup\ud83d'],
    ])('gives the clean text for %s', (description, body) => {
        expect(composeNoteText(body)).toBe("I'm grateful for warm soup");
    });

    test('keeps markup and emoji as text', () => {
        expect(composeNoteText('<b>soup</b> & 👩‍👧')).toBe("I'm grateful for <b>soup</b> & 👩‍👧");
    });
});

test.each([
    ['an emoji', '🌅'],
    ['a decomposed accent', 'e\u0301'],
])('getNoteLength counts %s as one character', (description, body) => {
    expect(getNoteLength(body)).toBe(getNoteLength('a'));
});

describe('getBodyError', () => {
    test('accepts five characters', () => {
        expect(getBodyError('a cat')).toBeNull();
    });

    test.each([
        ['four characters', 'soup'],
        ['padding with spaces', 'a      b'],
        ['padding with invisible characters', 'tea\u200b\u3164\u2800'],
        ['only the prefix again', "I'm grateful for"],
    ])('refuses %s', (description, body) => {
        expect(getBodyError(body)).toMatch('at least 5 characters');
    });

    test.each(hardNightStarters)('refuses the unfinished starter "%s"', (starter) => {
        expect(getBodyError(`${starter} `)).toMatch('Finish the sentence');
    });
});

describe('limitBodyEdit', () => {
    test('accepts the 240th character', () => {
        expect(getNoteLength(limitBodyEdit(FULL_BODY.slice(1), FULL_BODY))).toBe(240);
    });

    test('refuses the 241st character', () => {
        expect(limitBodyEdit(FULL_BODY, `${FULL_BODY}b`)).toBe(FULL_BODY);
    });

    test('refuses an insertion in the middle instead of cutting the end', () => {
        const body = `${'a'.repeat(MAX_BODY_LENGTH - 3)}end`;

        expect(limitBodyEdit(body, `aXX${body.slice(1)}`)).toBe(body);
    });

    test('keeps as much of a long paste as fits', () => {
        expect(limitBodyEdit('', 'a'.repeat(5000))).toBe(FULL_BODY);
    });

    test.each(['👩‍👩‍👧', '👍🏽', '🇵🇹', '❤️'])('does not cut inside %s', (emoji) => {
        const body = FULL_BODY.slice(1);

        expect(limitBodyEdit(body, body + emoji)).toBe(body);
    });
});
