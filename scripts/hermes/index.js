// Runs modules on Hermes, the engine of both phones: Meta's command-line build, from npm.
import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { SourceMap } from 'node:module';
import { availableParallelism, tmpdir } from 'node:os';
import { dirname, join, relative, resolve } from 'node:path';
import pLimit from 'p-limit';
import { ROOT } from '../freshness.js';
import { bundle } from './bundle.js';

const BINARY = {
  'linux-x64': 'linux64-bin/hermes',
  'darwin-x64': 'osx-bin/hermes',
  'win32-x64': 'win64-bin/hermes.exe',
}[`${process.platform}-${process.arch}`];
const FLAGS = ['-w', '-lazy', '-Xmicrotask-queue'];
const TIME_LIMIT_MS = 300_000;

export const hasHermes = Boolean(BINARY);
export const HERMES = hasHermes && join(ROOT, 'node_modules/hermes-engine-cli', BINARY);

/** Hermes keeps the zone that it starts in, so a module's own setting of it is read ahead. */
const zoneOf = (file) =>
  /^process\.env\.TZ = '(.+)'/m.exec(readFileSync(file, 'utf8'))?.[1] ?? 'UTC';

/** Points stack frames at our own files, and drops the others. */
function tidyStacks(output, script) {
  let map;
  return output.replace(/^ +at .*\n/gm, (frame) => {
    const [, line, column] = /\.js:(\d+):(\d+)\)/.exec(frame.split(dirname(script))[1]) ?? [];
    if (!line) return '';
    map ??= new SourceMap(JSON.parse(readFileSync(`${script}.map`, 'utf8')));
    const { originalSource = '', originalLine } = map.findEntry(line - 1, column - 1);
    const file = relative(ROOT, resolve(dirname(script), originalSource));
    return /^(app|bench|core)\b/.test(file) ? `    at ${file}:${originalLine + 1}\n` : '';
  });
}

function execute(script, zone) {
  const options = { env: { TZ: zone }, timeout: TIME_LIMIT_MS, maxBuffer: Infinity };
  return new Promise((done) => {
    execFile(HERMES, [...FLAGS, script], options, (error, stdout, stderr) =>
      done({
        ok: !error,
        output: tidyStacks(stdout + stderr, script) + (error?.killed ? 'Timed out\n' : ''),
      }),
    );
  });
}

/** Runs each file in an engine of its own, and gives `{ file, ok, output }` for each. */
export async function runEachOnHermes(files, { platform = 'ios' } = {}) {
  const outdir = await mkdtemp(join(tmpdir(), 'hermes-'));
  try {
    const entries = files.map((file) => resolve(ROOT, file));
    const zones = entries.map(zoneOf);
    const scripts = await bundle(entries, { outdir, platform });
    const limit = pLimit(availableParallelism());
    return await Promise.all(
      scripts.map(async (script, index) => ({
        file: files[index],
        ...(await limit(execute, script, zones[index])),
      })),
    );
  } finally {
    await rm(outdir, { recursive: true });
  }
}

/** Runs one module and returns what it printed, or throws that. */
export async function runOnHermes(file, options) {
  const [{ ok, output }] = await runEachOnHermes([file], options);
  if (!ok) throw new Error(output);
  return output;
}
