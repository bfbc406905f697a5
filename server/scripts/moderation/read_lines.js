import { readFileSync } from 'node:fs';

/** Returns the file's trimmed lines, empty ones included. */
export function readLines(path) {
    try {
        return readFileSync(path, 'utf8')
            .split('\n')
            .map((line) => line.trim());
    } catch (error) {
        throw new Error(`${path}: the file cannot be read (${error.code})`, { cause: error });
    }
}
