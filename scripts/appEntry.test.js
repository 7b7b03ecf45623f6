// Jest runs every import at once, and a build does not. This runs the entry as a build has it.
import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join, relative } from 'node:path';
import { test } from 'node:test';
import { ROOT } from './freshness.js';

const APP = join(ROOT, 'app');
const require = createRequire(join(APP, 'index.js'));
const { transformFileSync } = require('@babel/core');

/** Gives the app's modules that ran, and the names of the libraries' functions that they called. */
function runEntry(platform) {
  const modules = new Map();
  const calls = [];
  function standIn(name) {
    const call = () => calls.push(name) && [{}];
    return new Proxy(call, { get: (_, member) => standIn(member) });
  }

  function run(path) {
    const file = [`.${platform}.js`, '.js', '/index.js'].map((end) => path + end).find(existsSync);
    if (modules.has(file)) return modules.get(file);
    modules.set(file, {});
    const options = { cwd: APP, envName: 'production', caller: { name: 'metro', platform } };
    function load(name) {
      if (name.endsWith('.json')) return require(join(dirname(file), name));
      if (name.startsWith('.')) return run(join(dirname(file), name));
      return name.startsWith('@babel/') ? require(name) : standIn(name);
    }
    new Function('require', 'exports', transformFileSync(file, options).code)(
      load,
      modules.get(file),
    );
    return modules.get(file);
  }

  run(join(APP, 'index'));
  return { calls, ran: [...modules.keys()].map((file) => relative(APP, file)) };
}

for (const platform of ['ios', 'android']) {
  test(`on ${platform}, the entry registers its tasks at once, and runs no store or screen`, () => {
    const { calls, ran } = runEntry(platform);
    assert.ok(calls.includes('defineTask'));
    assert.ok(calls.includes('registerRootComponent'));
    assert.equal(calls.includes('registerWidgetTaskHandler'), platform === 'android');
    assert.deepEqual(
      ran.filter((file) => /^(screens|components|store.index)/.test(file)),
      [],
    );
  });
}
