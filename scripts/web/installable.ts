import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { expo } from '../../app.json';
import { projectRoot } from '../expo';

const ICON_SIZES = [192, 512];

/** `/sync` alone is a screen. */
const API_PATHS = /^\/(health\b|openapi\.json|(auth|sync|media|ai|members|invites|orgs)\/)/;

export async function writeManifest(folder: string): Promise<void> {
  const icons = ICON_SIZES.map(async (size) => {
    const src = `/icon-${size}.png`;
    await sharp(join(projectRoot, expo.web.favicon)).resize(size).toFile(join(folder, src));
    return { src, sizes: `${size}x${size}`, type: 'image/png' };
  });
  const manifest = {
    id: '/',
    name: expo.name,
    short_name: 'Inventory',
    start_url: '/items',
    display: 'standalone',
    background_color: '#f6f7f9',
    theme_color: '#ffffff',
    icons: await Promise.all(icons),
  };
  await writeFile(join(folder, 'manifest.json'), JSON.stringify(manifest));
}

/** It answers for the app's own files and pages, and leaves every other request to the network. */
export async function writeServiceWorker(folder: string): Promise<void> {
  // Loaded late, since it takes seconds and most starts need no build.
  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    swDest: join(folder, 'sw.js'),
    globDirectory: folder,
    globPatterns: ['**/*'],
    // The default leaves out `node_modules`, where the fonts are.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 32 * 1024 * 1024,
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [API_PATHS],
    inlineWorkboxRuntime: true,
    cleanupOutdatedCaches: true,
    clientsClaim: true,
    importScripts: ['claim.js'],
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length > 0)
    throw new Error(`The app would not start offline: ${warnings.join(' ')}`);
}
