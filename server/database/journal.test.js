import assert from 'node:assert/strict';
import { fstatSync, statSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { test } from 'node:test';
import { addFamily, nextMessage, sendOp } from '../testing/people.js';
import { startTestServer } from '../testing/startTestServer.js';
import { temporaryFolder } from '../testing/temporaryFolder.js';
import { until } from '../testing/until.js';

/** A family on a disk whose `flushes` end only when the test says so. */
async function familyOnSlowDisk(t) {
  const running = await startTestServer(t, { env: { DATA_DIR: temporaryFolder(t) } });
  const family = await addFamily(running);
  const [sender, relative] = [await family.owner.connect(), await family.members[0].connect()];
  const journal = `${running.server.settings.databaseFile}-wal`;
  const anyFile = await open(import.meta.filename);
  await anyFile.close();
  const flushes = [];
  t.mock.method(Object.getPrototypeOf(anyFile), 'sync', function sync() {
    assert.equal(fstatSync(this.fd).ino, statSync(journal).ino);
    return new Promise((end, fail) => flushes.push({ end, fail }));
  });
  return { ...family, sender, relative, flushes };
}

test('a relative hears an edit at once, but no write is answered before the disk has it', async (t) => {
  const { group, owner, read, sender, relative, flushes } = await familyOnSlowDisk(t);
  const answered = [];
  const note = (name, reply) => reply.then(() => answered.push(name));
  const rename = (title) => sendOp(sender, 'event:upsert', { opId: title, id: 'maths', title });

  const first = note('first', rename('Algebra'));
  assert.equal((await nextMessage(relative, 'event:upsert')).event.title, 'Algebra');
  const duringItsFlush = [
    note('repeat', rename('Algebra')),
    note('second', rename('Geometry')),
    note('route', owner.call(`POST /groups/${group.id}/regenerate`)),
  ];
  await until(async () => (await read()).revision === 2);
  await until(async () => (await owner.call('POST /groups/check-invite', group)).error);
  assert.deepEqual(answered, []);

  flushes[0].end();
  await first;
  await read();
  assert.deepEqual(answered, ['first']);
  flushes[1].end();
  await Promise.all(duringItsFlush);
  assert.equal(flushes.length, 2);
});

test('an op that the disk fails to take is not acknowledged', async (t) => {
  const { sender, flushes } = await familyOnSlowDisk(t);
  const reply = sendOp(sender, 'event:delete', { id: 'maths' });
  await until(() => flushes.length);
  flushes[0].fail(new Error('EIO'));
  assert.equal((await reply).error, 'serverError');
});
