// Makes one script of a module and all that it imports, in the syntax that Hermes 0.12 reads.
import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readFileSync,
  readdirSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import { createRequire } from 'node:module';
import { join, relative, sep } from 'node:path';
import { build } from 'esbuild';
import { ROOT } from '../freshness.js';

const require = createRequire(import.meta.url);
const RUNTIME = join(import.meta.dirname, 'runtime');
const CACHE = join(ROOT, 'node_modules/.cache/hermes');
const DOUBLES = ['app/testing/hermes/doubles', 'app/__mocks__'];
const REPLACED = {
  'fast-check': 'fastCheck.js',
  'node:assert/strict': 'assert.js',
  'node:fs': 'fs.js',
  'node:test': 'runner.js',
  'node:timers/promises': 'timers.js',
};
const BABEL_OPTIONS = {
  configFile: false,
  babelrc: false,
  retainLines: true,
  compact: false,
  sourceType: 'unambiguous',
  caller: { name: 'hermes-tests', supportsStaticESM: true },
  presets: [
    [
      'babel-preset-expo',
      { unstable_transformProfile: 'hermes-v0', worklets: false, reanimated: false },
    ],
  ],
};

const digest = (text) => createHash('sha256').update(text).digest('hex');
const inProject = (path) => relative(ROOT, path).replaceAll(sep, '/');
const BABEL_KEY = JSON.stringify([
  BABEL_OPTIONS,
  require('babel-preset-expo/package.json').version,
]);

function lower(path) {
  const url = JSON.stringify(`file:///${inProject(path)}`);
  const text = readFileSync(path, 'utf8').replaceAll('import.meta.url', url);
  // No global Buffer: libraries that found one would take a path that no phone takes.
  const needsBuffer = path.endsWith('.test.js') && !text.includes('node:buffer');
  const source = (needsBuffer ? "import * as Buffer from 'node:buffer';" : '') + text;
  const cached = join(CACHE, digest(BABEL_KEY + source));
  if (existsSync(cached)) return readFileSync(cached, 'utf8');
  const options = { ...BABEL_OPTIONS, cwd: ROOT, filename: path };
  const { code } = require('@babel/core').transformSync(source, options);
  // Renamed into place, so that a run beside this one never reads half a file.
  writeFileSync(`${cached}.${process.pid}`, code);
  renameSync(`${cached}.${process.pid}`, cached);
  return code;
}

/** Hermes reads no files, so `fixtures/` travels in the script, one character a byte. */
function fixturesModule() {
  const files = readdirSync(join(ROOT, 'fixtures'), { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name))
    .map((path) => [`/${inProject(path)}`, readFileSync(path, 'latin1')]);
  return `module.exports = ${JSON.stringify(Object.fromEntries(files))}`;
}

const absentModule = (name) =>
  `module.exports = require(${JSON.stringify(join(RUNTIME, 'absent.js'))}).absent('${name}')`;

const forHermes = {
  name: 'hermes',
  setup({ onResolve, onLoad }) {
    onResolve({ filter: /^[^./#]/ }, ({ path, importer, kind }) => {
      if (kind === 'entry-point') return;
      const double = REPLACED[path]
        ? join(RUNTIME, REPLACED[path])
        : DOUBLES.map((folder) => join(ROOT, folder, `${path}.js`)).find(existsSync);
      if (double && double !== importer) return { path: double };
      if (
        /^(node:|hermes:|(@expo\/ui|expo$|expo-|react-native-(?!uuid)|lucide-)(?!.*\/build\/))/.test(
          path,
        )
      ) {
        return { path, namespace: 'made' };
      }
    });
    onLoad({ filter: /./, namespace: 'made' }, ({ path }) => ({
      contents: path === 'hermes:fixtures' ? fixturesModule() : absentModule(path),
      resolveDir: ROOT,
    }));
    onLoad({ filter: /\.([cm]?js|ts)$/ }, ({ path }) => {
      // Metro prefers a package's file for React Native, where esbuild has taken the browser's.
      const native = path.replace(/\.browser\.js$/, '.native.js');
      return { contents: lower(existsSync(native) ? native : path) };
    });
  },
};

/** Writes a script for each of `entries` under `outdir`, and returns their paths in order. */
export async function bundle(entries, { outdir, platform }) {
  mkdirSync(CACHE, { recursive: true });
  await build({
    entryPoints: entries.map((entry, index) => ({ in: entry, out: `${platform}-${index}` })),
    outdir,
    absWorkingDir: ROOT,
    bundle: true,
    format: 'iife',
    sourcemap: 'external',
    sourcesContent: false,
    inject: [join(RUNTIME, 'globals.js')],
    supported: { 'const-and-let': false, 'for-of': true },
    conditions: ['react-native'],
    mainFields: ['browser', 'module', 'main'],
    resolveExtensions: [`.${platform}.js`, '.native.js', '.js', '.json', '.ts'],
    define: {
      __DEV__: 'false',
      global: 'globalThis',
      'process.env.NODE_ENV': '"production"',
      'process.env.PHONE_OS': `"${platform}"`,
    },
    logLevel: 'error',
    plugins: [forHermes],
  });
  return entries.map((_, index) => join(outdir, `${platform}-${index}.js`));
}
