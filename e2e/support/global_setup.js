import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpoExport } from '../../scripts/run_expo_export';

const CONTENT_TYPES = {
    '.css': 'text/css',
    '.html': 'text/html',
    '.js': 'text/javascript',
    '.svg': 'image/svg+xml',
};

function createStaticServer(directory) {
    return createServer(async (request, response) => {
        const { pathname } = new URL(request.url, 'http://localhost');
        const filePath = path.join(directory, pathname === '/' ? 'index.html' : pathname);
        const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
        try {
            const content = await readFile(filePath);
            response.writeHead(200, { 'Content-Type': contentType }).end(content);
        } catch (error) {
            response.writeHead(404).end(error.code);
        }
    });
}

/** Exports dev/ for the web and serves it, unless E2E_APP_URL names a Metro that is running. */
export default async function serveApp() {
    if (process.env.E2E_APP_URL) {
        return undefined;
    }
    console.log('Exporting the browser build. The first export takes a few minutes.');
    const outputDirectory = await mkdtemp(path.join(tmpdir(), 'dawnpost-web-'));
    // --dev keeps the warnings of React and React Native Web, which fail a test.
    // --no-minify keeps the component names that React Navigation checks in development.
    runExpoExport([
        '--dev',
        '--no-minify',
        '--platform',
        'web',
        '--output-dir',
        outputDirectory,
        'dev',
    ]);

    const staticServer = createStaticServer(outputDirectory).listen(0, '127.0.0.1');
    await once(staticServer, 'listening');
    process.env.E2E_APP_URL = `http://127.0.0.1:${staticServer.address().port}`;

    return async () => {
        staticServer.close();
        await rm(outputDirectory, { recursive: true });
    };
}
