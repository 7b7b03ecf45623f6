import { createHash } from 'node:crypto';
import { existsSync, readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

export const ROOT = join(import.meta.dirname, '..');

/** The files that decide what is in node_modules. */
export const DEPENDENCY_FILES = [
  'package-lock.json',
  ...readdirSync(join(ROOT, 'patches')).map((name) => `patches/${name}`),
];

/** Runs `work` unless it already ran on files with this very content. */
export async function whenStale(stampFile, inputs, work) {
  const hash = createHash('sha256');
  for (const file of inputs) hash.update(file).update(readFileSync(join(ROOT, file)));
  const digest = hash.digest('hex');
  const stamp = join(ROOT, stampFile);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;
  await work();
  writeFileSync(stamp, digest);
}
