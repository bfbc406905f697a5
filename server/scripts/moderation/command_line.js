import { resolve } from 'node:path';

/** npm runs a script in the package's directory; INIT_CWD is where the user typed the command. */
export function resolveArgumentPath(path) {
    return resolve(process.env.INIT_CWD ?? '.', path);
}

/** Runs `command`, and reports a failure as one line with exit code 1. */
export function runCommand(command) {
    try {
        command();
    } catch (error) {
        console.error(error.message);
        process.exitCode = 1;
    }
}
