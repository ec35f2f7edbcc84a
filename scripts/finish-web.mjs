// Adds the service worker and compressed copies to what `expo export` wrote.
// node scripts/finish-web.mjs <folder> [--uncompressed]
import { readFile, readdir, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { parseArgs, promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';

const ENCODERS = { br: promisify(brotliCompress), gz: promisify(gzip) };
const WORTH_COMPRESSING = /[\da-f]{32}\.(js|ttf|wasm)$/;

/** The worker keeps one whole version of the app's files, and never its data. */
async function addWorker(folder) {
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['index.html', 'launch.js', '{_expo/static/js/web,assets}/**/*.{js,ttf,png}'],
    // The fonts' addresses hold "node_modules", which is ignored by default.
    globIgnores: [],
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    maximumFileSizeToCacheInBytes: 5e6,
    navigateFallback: 'index.html',
    navigateFallbackAllowlist: [/^\/($|\?|app\/|join\/)/],
    // The PDF and QR engines are large, so they are kept only once they have been used.
    runtimeCaching: [
      {
        urlPattern: /\.wasm$/,
        handler: 'CacheFirst',
        options: { cacheName: 'engines', expiration: { maxEntries: 4 } },
      },
    ],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
    swDest: join(folder, 'offline.js'),
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

async function compress(path) {
  for (const [extension, encode] of Object.entries(ENCODERS))
    await writeFile(`${path}.${extension}`, await encode(await readFile(path)));
}

const { values, positionals } = parseArgs({
  options: { uncompressed: { type: 'boolean' } },
  allowPositionals: true,
});
const folder = resolve(positionals[0]);

await addWorker(folder);
if (!values.uncompressed) {
  const paths = await readdir(folder, { recursive: true });
  await Promise.all(
    paths
      .filter((path) => WORTH_COMPRESSING.test(path))
      .map((path) => compress(join(folder, path))),
  );
}
