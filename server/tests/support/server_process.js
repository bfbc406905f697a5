import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { waitUntil } from './assertions.js';

export const MAIN_SCRIPT_URL = new URL('../../src/main.js', import.meta.url);

const MAX_OUTPUT_LENGTH = 100_000;
const PORT_PATTERN = /"port":(?<port>\d+)\D/;

/** Runs a server script on a free loopback port. The script must log `"port":<number>`. */
export function spawnServer(scriptUrl, environment) {
    const child = spawn(process.execPath, [fileURLToPath(scriptUrl)], {
        env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...environment },
    });
    const closeEvent = once(child, 'close');

    let output = '';
    function appendOutput(chunk) {
        if (output.length < MAX_OUTPUT_LENGTH) {
            output += chunk;
        }
    }
    child.stdout.on('data', appendOutput);
    child.stderr.on('data', appendOutput);

    async function waitForExitCode() {
        const [exitCode] = await closeEvent;
        return exitCode;
    }

    return {
        pid: child.pid,
        getOutput: () => output,
        waitForExitCode,
        async waitForBaseUrl() {
            await waitUntil(() => PORT_PATTERN.test(output) || child.exitCode !== null);
            if (child.exitCode !== null) {
                throw new Error(`${scriptUrl} exited with code ${child.exitCode}: ${output}`);
            }
            return `http://127.0.0.1:${PORT_PATTERN.exec(output).groups.port}`;
        },
        stopServer(signal = 'SIGTERM') {
            child.kill(signal);
            return waitForExitCode();
        },
    };
}
