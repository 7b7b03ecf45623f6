import assert from 'node:assert/strict';
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { startTestServer } from './testing/startTestServer.js';
import { temporaryFolder } from './testing/temporaryFolder.js';

const CLI = join(import.meta.dirname, 'cli.js');

const run = (args, env = {}) =>
  new Promise((resolve) => {
    execFile(process.execPath, [CLI, ...args], { env }, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, stdout, stderr }),
    );
  });

test('--help lists the settings and --version gives the version', async () => {
  assert.match((await run(['--help'])).stdout, /Usage: weekly-timetable[^]*DATABASE_URL/);
  assert.match((await run(['--version'])).stdout, /^\d+\.\d+\.\d+\n$/);
});

test('each way of failing to start gives a short reason and no stack', async (t) => {
  const taken = new URL((await startTestServer(t)).url).port;
  const damaged = temporaryFolder(t);
  writeFileSync(join(damaged, 'timetable.sqlite'), 'This is some other file.');
  const cases = [
    [['--prot'], {}, /Unknown option '--prot'/],
    [[], { PORT: 'eighty' }, /PORT must be/],
    [[], { PORT: taken, DATA_DIR: ':memory:' }, /port is in use/],
    [[], { PORT: '0', DATA_DIR: damaged }, /Cannot open the database.*DATA_DIR/],
  ];
  for (const [args, env, reason] of cases) {
    const { code, stderr } = await run(args, env);
    assert.equal(code, 1);
    assert.match(stderr, reason);
    assert.doesNotMatch(stderr, /^\s+at /m);
  }
});

test('prints its address, answers there, and closes its database on SIGTERM', async (t) => {
  const DATA_DIR = join(temporaryFolder(t), 'new');
  const child = spawn(process.execPath, [CLI], { env: { PORT: '0', DATA_DIR } });
  t.after(() => child.kill());
  const [address] = String(await once(child.stdout, 'data')).match(/http:\/\/127\.0\.0\.1:\d+/);
  assert.deepEqual(await (await fetch(`${address}/health`)).json(), { status: 'ok' });

  child.kill('SIGTERM');
  assert.deepEqual(await once(child, 'exit'), [0, null]);
  assert.deepEqual(readdirSync(DATA_DIR), ['timetable.sqlite']);
});
