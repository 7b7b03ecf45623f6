import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import * as core from '#core';
import * as readers from '#core/files.js';
import { resolveCoreImport } from '../app/config/coreImports.js';
import { ROOT } from './freshness.js';

const FROM_CORE = /^(?:import|export) \{([^}]*)\} from '@weekly-timetable\/core'/gm;

const namesIn = (file) =>
  [...readFileSync(join(ROOT, 'app', file), 'utf8').matchAll(FROM_CORE)]
    .flatMap(([, list]) => list.split(','))
    .map((item) => item.trim().split(' ')[0])
    .filter(Boolean);

test('the app imports from core’s index no name that it lacks, and none of its large readers', () => {
  const imports = readdirSync(join(ROOT, 'app'), { recursive: true })
    .filter((file) => file.endsWith('.js') && !file.includes('node_modules'))
    .flatMap((file) => namesIn(file).map((name) => ({ file, name })));
  assert.ok(imports.length > 100);
  assert.deepEqual(
    imports.filter(({ name }) => !(name in core) || name in readers),
    [],
  );
});

test('a build finds each of core’s names in a module of its own', async () => {
  for (const [name, value] of Object.entries(core)) {
    const file = resolveCoreImport(`@weekly-timetable/core#${name}`);
    assert.equal((await import(pathToFileURL(file)))[name], value, name);
  }
  assert.throws(() => resolveCoreImport('@weekly-timetable/core#nothing'), /no "nothing"/);
});
