// The part of node:test that our tests use. It prints what did not pass, and then the counts.
import { obstacle } from './absent.js';
import { drive, setNow } from './clock.js';

const tests = [];
const hooks = { beforeEach: [], afterEach: [] };

export function test(name, ...rest) {
  const body = rest.pop();
  tests.push({ name, body, ...rest[0] });
}

export const describe = (name, declare) => declare();
export const it = test;
export const beforeEach = (hook) => hooks.beforeEach.push(hook);
export const afterEach = (hook) => hooks.afterEach.push(hook);
export const mock = { timers: { enable: ({ now }) => setNow(now) } };

async function run(body) {
  for (const hook of hooks.beforeEach) await hook();
  try {
    await body({ mock, diagnostic() {} });
  } finally {
    for (const hook of hooks.afterEach) await hook();
  }
}

const explain = (error) =>
  [error?.stack ?? error, error?.cause && explain(error.cause)].filter(Boolean).join('\n');

async function runAll() {
  const counts = { passed: 0, skipped: 0, failed: 0 };
  for (const { name, body, skip } of tests) {
    obstacle.reason = skip;
    const failure = !skip && (await drive(run(body)).then(() => null, explain));
    if (obstacle.reason) console.log(`  skipped: ${name} (${obstacle.reason})`);
    else if (failure) console.log(`  failed: ${name}\n${failure}`);
    counts[obstacle.reason ? 'skipped' : failure ? 'failed' : 'passed'] += 1;
  }
  console.log(counts);
}

// A microtask runs once the whole file has declared its tests.
queueMicrotask(runAll);
