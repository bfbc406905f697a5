import { readFileSync } from 'node:fs';

export const DATA_DIRECTORY = new URL('../../data/moderation/', import.meta.url);

export function readJsonFile(relativePath) {
    return JSON.parse(readFileSync(new URL(relativePath, DATA_DIRECTORY), 'utf8'));
}

/** Returns the entries of `<listName>.txt`, which are separated by line breaks or by ", ". */
export function readList(listName) {
    return readFileSync(new URL(`${listName}.txt`, DATA_DIRECTORY), 'utf8')
        .split('\n')
        .map((line) => line.trim())
        .filter((line) => line !== '' && !line.startsWith('#'))
        .flatMap((line) => line.split(', '));
}
