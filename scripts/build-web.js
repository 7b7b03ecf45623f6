import { readFile, readdir, writeFile } from 'node:fs/promises';
import { basename, join, relative } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { HASHED_NAME, PAGE_REVISION } from '../server/web/build.js';
import { runExpo } from './expo.js';
import { DEPENDENCY_FILES, ROOT, whenStale } from './freshness.js';

const OUTPUT = 'dist/web';
const NOT_SOURCE = /^app.(android|ios|\.expo)|node_modules|testing|\.(test|hermes)\.js$/;

async function filesUnder(folder) {
  const entries = await readdir(join(ROOT, folder), { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => relative(ROOT, join(entry.parentPath, entry.name)));
}

async function precompress(file, quality) {
  const path = join(ROOT, file);
  const content = await readFile(path);
  const params = { [constants.BROTLI_PARAM_QUALITY]: quality };
  await writeFile(`${path}.br`, await promisify(brotliCompress)(content, { params }));
  await writeFile(`${path}.gz`, await promisify(gzip)(content, { level: 9 }));
}

/** The worker keeps the app's own files and answers for its pages. All else goes to the network. */
async function writeServiceWorker() {
  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    globDirectory: join(ROOT, OUTPUT),
    globPatterns: ['**/*.{js,wasm,webmanifest}', 'icon-192.png'],
    // By default it skips node_modules, where the QR decoder's path leads.
    globIgnores: [],
    dontCacheBustURLsMatching: HASHED_NAME,
    maximumFileSizeToCacheInBytes: 10_000_000,
    additionalManifestEntries: [{ url: 'index.html', revision: PAGE_REVISION }],
    navigateFallback: 'index.html',
    navigateFallbackAllowlist: [/^\/((s|join)\/?)?($|\?|%23)/],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    swDest: join(ROOT, OUTPUT, 'service-worker.js'),
  });
  if (warnings.length) throw new Error(warnings.join('\n'));
}

async function build() {
  console.log('Building the web app. This takes about a minute.');
  runExpo('export', '--platform', 'web', '--output-dir', join(ROOT, OUTPUT));
  const code = (await filesUnder(OUTPUT)).filter((file) => /\.(js|wasm)$/.test(file));
  const page = await readFile(join(ROOT, OUTPUT, 'index.html'), 'utf8');
  // The best compression is slow, so only what Week waits for gets it.
  const qualityOf = (file) => (page.includes(basename(file)) ? 11 : 9);
  await Promise.all([
    writeServiceWorker(),
    ...code.map((file) => precompress(file, qualityOf(file))),
  ]);
}

if (!process.env.SKIP_WEB_BUILD) {
  const files = [...(await filesUnder('app')), ...(await filesUnder('core'))];
  const sources = files.filter((file) => !NOT_SOURCE.test(file)).sort();
  await whenStale(
    'dist/.web-built',
    [...DEPENDENCY_FILES, 'scripts/build-web.js', ...sources],
    build,
  );
}
