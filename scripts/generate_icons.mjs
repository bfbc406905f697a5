/** Renders the app's icons from SVG in Chromium. */
import { writeFile } from 'node:fs/promises';

import { chromium } from '@playwright/test';

import { findChromium } from './find_chromium.js';
import {
    CANVAS_SIZE,
    clipToCircle,
    ENVELOPE,
    LANDSCAPE,
    scaleFromCentre,
    SILHOUETTE,
} from './generate_icons_artwork.mjs';

// A launcher shows the central 72 dp of an adaptive icon's 108 dp. Its mask can crop anything
// outside a 66 dp circle, so the other two scales keep the envelope's corners inside that circle.
const ADAPTIVE_BACKGROUND_SCALE = 72 / 108;
const ADAPTIVE_FOREGROUND_SCALE = 0.6;
const ADAPTIVE_MONOCHROME_SCALE = 0.48;
const FAVICON_SIZE = 48;

const FULL_ICON = LANDSCAPE + ENVELOPE;

const ICONS = {
    // App Store Connect refuses an icon that has an alpha channel.
    icon: { artwork: FULL_ICON, isOpaque: true },
    adaptive_background: {
        artwork: scaleFromCentre(LANDSCAPE, ADAPTIVE_BACKGROUND_SCALE),
        isOpaque: true,
    },
    adaptive_foreground: { artwork: scaleFromCentre(ENVELOPE, ADAPTIVE_FOREGROUND_SCALE) },
    adaptive_monochrome: { artwork: scaleFromCentre(SILHOUETTE, ADAPTIVE_MONOCHROME_SCALE) },
    // Android 12 and later crop the splash icon to a circle.
    splash: { artwork: clipToCircle(LANDSCAPE + scaleFromCentre(ENVELOPE, 0.88)) },
    notification: { artwork: SILHOUETTE, size: 96 },
};

async function renderPng(page, { artwork, size = CANVAS_SIZE, isOpaque = false }) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
        `<svg viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}" style="position: fixed; inset: 0">${artwork}</svg>`,
    );
    return page.screenshot({ omitBackground: !isOpaque });
}

/** An ICO file is a 6-byte header, a 16-byte entry for each image, and the images as PNG data. */
function encodeIco(png, size) {
    const header = Buffer.alloc(22);
    header.writeUInt16LE(1, 2); // Resource type: icon.
    header.writeUInt16LE(1, 4); // Image count.
    header.writeUInt8(size, 6); // Width.
    header.writeUInt8(size, 7); // Height.
    header.writeUInt32LE(png.length, 14);
    header.writeUInt32LE(header.length, 18); // Offset of the image data.
    return Buffer.concat([header, png]);
}

async function writeImage(relativePath, bytes) {
    await writeFile(new URL(`../${relativePath}`, import.meta.url), bytes);
    console.log(`Wrote ${relativePath}`);
}

const browser = await chromium.launch({ executablePath: findChromium() });
try {
    const page = await browser.newPage();
    for (const [name, icon] of Object.entries(ICONS)) {
        await writeImage(`assets/icons/${name}.png`, await renderPng(page, icon));
    }
    const faviconPng = await renderPng(page, { artwork: FULL_ICON, size: FAVICON_SIZE });
    await writeImage('dev/public/favicon.ico', encodeIco(faviconPng, FAVICON_SIZE));
} finally {
    await browser.close();
}
