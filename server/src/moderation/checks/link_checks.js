import * as linkify from 'linkifyjs';

const SPELLED_DOT = String.raw`(?:[ \-_]| ?[[({] ?)dot(?:[ \-_]| ?[\])}] ?)`;
const BRACKETED_DOT = String.raw` ?[[({] ?\. ?[\])}] ?`;
// No top-level domain here is a likely first word of a sentence, as "it" is in "tea.It helped".
// The more a separator looks like ordinary punctuation, the fewer domains are certain after it.
const DOMAIN_ENDINGS = [
    `(?: ?[.·•]| [.] |${SPELLED_DOT}|${BRACKETED_DOT})(?:com|org|net|edu|gov|biz|xyz|io|co|gg|ly)`,
    '(?:[.] |,|dot)com',
    '(?:,|dot)org',
];
const DISGUISED_DOMAIN = `[a-z0-9](?:${DOMAIN_ENDINGS.join('|')})(?![a-z-])`;
const DISGUISED_AT = String.raw`(?:@|[ \-_[({]at[ \-_\])}])`;

const URL_PREFIX = /\b(?:h[tx]{2}ps?:\/\/|www ?[. ] ?[a-z0-9])/i;
const DOMAIN = new RegExp(DISGUISED_DOMAIN, 'i');
const EMAIL_ADDRESS = new RegExp(`${DISGUISED_AT} ?[a-z0-9.-]{0,40}${DISGUISED_DOMAIN}`, 'i');
const MISSING_SPACE = /\.(?:It|So|My|In|At|As|To|No|Now|How|One|Today|Love|Life|Im)$/;

// "@" also abbreviates "at": "@5pm", "dinner @ home".
const AT_AS_PREPOSITION =
    /@ ?(?:\d{1,2}(?:[:.]\d\d)?(?:am|pm)?|home|work|school|night|noon|dawn|sunrise|sunset|lunch|dinner|last|least|the|my|our|a)(?![\w@]|\.\w)/gi;
const HANDLE = /(?<![\p{L}\p{N}])@[\p{L}\p{N}_]{2}|(?<![\w/])\/?u\/\w{3}/u;

function findLinks(text, type) {
    // Few notes have a dot inside a word, and linkify is the slowest step of an ordinary note.
    return /\S\.\p{L}/u.test(text) ? linkify.find(text, type) : [];
}

export function hasEmailAddress({ text }) {
    return EMAIL_ADDRESS.test(text) || findLinks(text, 'email').length > 0;
}

export function hasLink({ text }) {
    return (
        URL_PREFIX.test(text) ||
        DOMAIN.test(text) ||
        findLinks(text, 'url').some((link) => link.value.includes('/'))
    );
}

export function hasPossibleLink({ text }) {
    return findLinks(text, 'url').some((link) => !MISSING_SPACE.test(link.value));
}

export function hasHandle({ text }) {
    return HANDLE.test(text.replace(AT_AS_PREPOSITION, ''));
}

/** Finds a detached "@", a hashtag, a "$" payment tag, a subreddit or words joined by dots. */
export function hasPossibleHandle({ text }) {
    return /@|[#$]\p{L}|\p{L}#\d|\br\/\w|\p{Ll}{2}\.\p{Ll}{2}/u.test(
        text.replace(AT_AS_PREPOSITION, ''),
    );
}
