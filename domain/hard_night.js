import starters from '../assets/content/hard_night_starters.json';

export const HARD_NIGHT_STARTERS = starters;

/** Returns `body` continued by `starter`. It replaces an unfinished starter and keeps other text. */
export function applyStarter(body, starter) {
    const text = body.trim();
    const isReplaceable = text === '' || HARD_NIGHT_STARTERS.includes(text);
    return isReplaceable ? `${starter} ` : `${text.replace(/[.,]$/, '')}, and ${starter} `;
}
