import starters from '../assets/content/hard_night_starters.json';

export const HARD_NIGHT_STARTERS = starters;

const CLAUSE_SEPARATOR = ', and ';

/** Returns `body` continued by `starter`. It replaces an unfinished starter and keeps other text. */
export function applyStarter(body, starter) {
    const typedClauses = body
        .trim()
        .replace(/[.,]$/, '')
        .split(CLAUSE_SEPARATOR)
        .filter((clause) => clause !== '' && !HARD_NIGHT_STARTERS.includes(clause));
    return `${[...typedClauses, starter].join(CLAUSE_SEPARATOR)} `;
}
