import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpoExport } from './run_expo_export.js';

const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTE_COUNT = 5_000_000;
const LISTED_PACKAGE_COUNT = 10;

// React Native ships no Hermes compiler for Linux on Arm.
const hasHermesCompiler = !(process.platform === 'linux' && process.arch === 'arm64');

function formatMegabytes(byteCount) {
    return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

/** Sums the source text of each package and top-level directory, and lists the largest. */
function describeLargestSources({ sources, sourcesContent }) {
    const byteCounts = new Map();
    sources.forEach((source, index) => {
        const name = source
            .split('node_modules/')
            .at(-1)
            .match(/(@[^/]+\/)?[^/]+/)[0];
        byteCounts.set(name, (byteCounts.get(name) ?? 0) + (sourcesContent[index]?.length ?? 0));
    });
    return [...byteCounts]
        .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
        .slice(0, LISTED_PACKAGE_COUNT)
        .map(([name, byteCount]) => `  ${formatMegabytes(byteCount)}  ${name}`)
        .join('\n');
}

async function findBundleProblems(platform, bundlePath) {
    const { size } = await stat(bundlePath);
    const sourceMap = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8'));
    const format = hasHermesCompiler ? 'Hermes bytecode' : 'JavaScript (size not checked)';
    console.log(`${platform}: ${formatMegabytes(size)} of ${format}`);

    const problems = sourceMap.sources
        .filter((source) => source.startsWith('/dev/'))
        .map((source) => `The ${platform} bundle contains ${source}`);
    // Without this, a change in the form of source paths would disable the check above.
    if (!sourceMap.sources.includes('/App.js')) {
        problems.push(`The ${platform} source map does not list /App.js`);
    }
    if (hasHermesCompiler && size > MAX_BUNDLE_BYTE_COUNT) {
        problems.push(
            `The ${platform} bundle exceeds ${formatMegabytes(MAX_BUNDLE_BYTE_COUNT)}. ` +
                `Its largest sources:\n${describeLargestSources(sourceMap)}`,
        );
    }
    return problems;
}

const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'dawnpost-bundles-'));
const outputDirectory = path.join(temporaryDirectory, 'export');
try {
    runExpoExport(
        [
            ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
            ...(hasHermesCompiler ? [] : ['--no-bytecode']),
            '--source-maps',
            '--output-dir',
            outputDirectory,
        ],
        // Metro caches inlined variables under TMPDIR, and a real release must not reuse this URL.
        { EXPO_PUBLIC_API_URL: 'https://api.dawnpost.example', TMPDIR: temporaryDirectory },
    );
    const metadata = JSON.parse(
        await readFile(path.join(outputDirectory, 'metadata.json'), 'utf8'),
    );
    for (const platform of PLATFORMS) {
        const bundlePath = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
        for (const problem of await findBundleProblems(platform, bundlePath)) {
            console.error(problem);
            process.exitCode = 1;
        }
    }
} finally {
    await rm(temporaryDirectory, { recursive: true, force: true });
}
