// A phrase is a regular expression over a note's canonical text: lower-case tokens separated by
// single spaces. It matches whole tokens only, and has two extensions: `*` stands for any letters,
// and `<people>` for any entry of data/moderation/classes/people.txt.
import { readList } from './data_files.js';

const TOKEN_START = '(?<![^ ])';
const TOKEN_END = '(?![^ ])';

function buildAlternation(phrases) {
    const source = phrases
        .join('|')
        .replaceAll('*', '[a-z]*')
        .replace(/\((?!\?)/g, '(?:')
        .replace(/<([a-z]+)>/g, (_, className) =>
            buildAlternation(readList(`classes/${className}`)),
        );
    return `(?:${source})`;
}

/** Matches one of the phrases at any position. */
export function compilePhrases(phrases, flags = '') {
    return new RegExp(`${TOKEN_START}${buildAlternation(phrases)}${TOKEN_END}`, flags);
}

/** Matches a text that starts with one of the phrases. */
export function compileLeadingPhrases(phrases) {
    return new RegExp(`^${buildAlternation(phrases)}${TOKEN_END}`);
}

/** Matches a text that ends with one of the phrases. */
export function compileTrailingPhrases(phrases) {
    return new RegExp(`${TOKEN_START}${buildAlternation(phrases)}$`);
}
