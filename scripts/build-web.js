import { readFile, readdir, writeFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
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

async function precompress(file) {
  const path = join(ROOT, file);
  const content = await readFile(path);
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  await writeFile(`${path}.br`, await promisify(brotliCompress)(content, { params }));
  await writeFile(`${path}.gz`, await promisify(gzip)(content, { level: 9 }));
}

async function build() {
  console.log('Building the web app. This takes about a minute.');
  runExpo('export', '--platform', 'web', '--output-dir', join(ROOT, OUTPUT));
  const built = await filesUnder(OUTPUT);
  await Promise.all(built.filter((file) => /\.(js|wasm)$/.test(file)).map(precompress));
}

if (!process.env.SKIP_WEB_BUILD) {
  const files = [...(await filesUnder('app')), ...(await filesUnder('core'))];
  const sources = files.filter((file) => !NOT_SOURCE.test(file)).sort();
  await whenStale('dist/.web-built', [...DEPENDENCY_FILES, ...sources], build);
}
