import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants as zlib, gzipSync } from 'node:zlib';
import { globSync } from 'tinyglobby';
import { generateSW } from 'workbox-build';
import { exportApp } from './expo';

export async function bundleWeb(folder: string): Promise<void> {
  await exportApp('web', folder);
  await addServiceWorker(folder);
  // Files are compressed here, once, so that serving them costs the searches nothing.
  for (const file of globSync('**/*.{js,css,html,ttf}', { cwd: folder, absolute: true })) {
    const bytes = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }));
    writeFileSync(`${file}.br`, brotliCompressSync(bytes, { params: { [zlib.BROTLI_PARAM_QUALITY]: 9 } }));
  }
}

/** It keeps the build's own files, so that the app opens offline. It has no route for the API's answers. */
async function addServiceWorker(folder: string): Promise<void> {
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*'],
    // Paper brings a megabyte of icons that the app never loads.
    globIgnores: ['**/MaterialCommunityIcons.*'],
    maximumFileSizeToCacheInBytes: 20_000_000,
    swDest: join(folder, 'service-worker.js'),
    navigateFallback: '/index.html',
    navigateFallbackAllowlist: [/^\/(app(\/|$)|\?)/],
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
