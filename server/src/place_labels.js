import { readFile } from 'node:fs/promises';

const PLACE_LABELS_URL = new URL('../data/place_labels.json', import.meta.url);

/** Returns the set of labels that a note may carry. Free text there would bypass moderation. */
export async function loadPlaceLabels() {
    return new Set(JSON.parse(await readFile(PLACE_LABELS_URL, 'utf8')));
}
