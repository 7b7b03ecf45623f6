// Metro and Jest give `undefined` for a name that a module lacks, and say nothing.
import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import * as core from '#core';
import * as leftOut from '#core/files.js';
import { ROOT } from './freshness.js';

const FROM_CORE = /^(?:import|export) \{([^}]*)\} from '@weekly-timetable\/core'/gm;

const namesIn = (file) =>
  [...readFileSync(join(ROOT, 'app', file), 'utf8').matchAll(FROM_CORE)]
    .flatMap(([, list]) => list.split(','))
    .map((item) => item.trim().split(' ')[0])
    .filter(Boolean);

test('core, less the part that builds leave out, exports every name that the app imports from it', () => {
  const imports = readdirSync(join(ROOT, 'app'), { recursive: true })
    .filter((file) => file.endsWith('.js') && !file.includes('node_modules'))
    .flatMap((file) => namesIn(file).map((name) => ({ file, name })));
  assert.ok(imports.length > 100);
  assert.deepEqual(
    imports.filter(({ name }) => !(name in core) || name in leftOut),
    [],
  );
});
