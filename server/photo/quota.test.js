import assert from 'node:assert/strict';
import { createHash, randomUUID } from 'node:crypto';
import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { PICTURE, photoSender, plainPicture, readerThat, repeat } from '../testing/photos.js';
import { startTestServer } from '../testing/startTestServer.js';
import { temporaryFolder } from '../testing/temporaryFolder.js';

const receipt = 'local-test-receipt';
const outcome = ({ status, used, limit }) => [status, used, limit];

test('five reads are free, the sixth is refused with the quota, and others are unaffected', async (t) => {
  const { url } = await startTestServer(t);
  const installId = randomUUID();
  const send = photoSender(url, installId);
  for (const used of [1, 2, 3, 4, 5]) assert.deepEqual(outcome(await send()), [200, used, 5]);

  const refused = await photoSender(url, installId.toUpperCase())();
  assert.deepEqual([...outcome(refused), refused.error], [402, 5, 5, 'photoLimit']);
  assert.deepEqual(outcome(await photoSender(url)()), [200, 1, 5]);
});

test('a receipt raises the limit to 50, the first five included', async (t) => {
  const send = photoSender((await startTestServer(t)).url);
  await repeat(5, send);
  assert.equal((await send({ receipt: 'made-up' })).status, 402);
  for (let used = 6; used <= 50; used++) {
    assert.deepEqual(outcome(await send({ receipt })), [200, used, 50]);
  }
  assert.deepEqual(outcome(await send({ receipt })), [402, 50, 50]);
});

test('a public server does not honour the test receipt', async (t) => {
  const { url } = await startTestServer(t, {
    env: { PUBLIC_URL: 'https://timetable.example', TEST_PURCHASES: '' },
  });
  assert.deepEqual(outcome(await photoSender(url)({ receipt })), [200, 1, 5]);
});

test('parallel requests cannot pass the limit, even when all are read at once', async (t) => {
  const waiting = [];
  const together = () =>
    new Promise((resolve) => {
      if (waiting.push(resolve) === 12) waiting.forEach((finish) => finish([{ title: 'Art' }]));
    });
  const { url } = await startTestServer(t, { photoReader: readerThat(together, 12) });
  const replies = await repeat(12, photoSender(url));

  const counted = replies.filter(({ rows }) => rows).map(({ used }) => used);
  assert.deepEqual(counted.sort(), [1, 2, 3, 4, 5]);
  assert.equal(replies.filter(({ status }) => status === 402).length, 7);
});

test('a retry counts once, also when it races the first try or that took the last read', async (t) => {
  const send = photoSender((await startTestServer(t)).url);
  const raced = randomUUID();
  for (const reply of await repeat(4, () => send({ key: raced }))) assert.equal(reply.used, 1);

  await repeat(3, send);
  const key = randomUUID();
  const lost = await send({ key });
  assert.deepEqual(outcome(lost), [200, 5, 5]);
  assert.deepEqual(await send({ key }), lost);
});

test('an old key buys nothing for another picture, or after a day', async (t) => {
  const { url, server } = await startTestServer(t);
  const send = photoSender(url);
  const key = randomUUID();
  const sendColour = async (colour) =>
    send({ key, image: await plainPicture(colour).png().toBuffer() });
  for (const colour of ['red', 'green', 'blue', 'black', 'pink']) await sendColour(colour);
  assert.equal((await sendColour('grey')).status, 402);
  assert.equal((await sendColour('red')).status, 200);

  await server.db.updateTable('photoRetries').set({ expiresAt: '2020-01-01' }).execute();
  assert.equal((await sendColour('red')).status, 402);
  await photoSender(url)();
  assert.equal((await server.db.selectFrom('photoRetries').selectAll().execute()).length, 1);
});

test('the count outlives a restart, and nothing of the picture is stored or logged', async (t) => {
  const env = { DATA_DIR: temporaryFolder(t) };
  const [installId, key] = [randomUUID(), randomUUID()];
  const first = await startTestServer(t, { env });
  const { rows } = await photoSender(first.url, installId)({ key, receipt });
  await first.server.close();

  assert.deepEqual(readdirSync(env.DATA_DIR), ['timetable.sqlite']);
  const logged = first.logs.join('');
  const kept = readFileSync(join(env.DATA_DIR, 'timetable.sqlite'), 'latin1') + logged;
  const hash = createHash('sha256').update(PICTURE).digest('hex');
  for (const trace of [PICTURE.toString('latin1', 0, 32), hash, rows[0].title, key, receipt]) {
    assert.ok(!kept.includes(trace), trace);
  }
  assert.match(logged, /import\/photo/);
  assert.ok(!logged.includes(installId) && !logged.includes('remoteAddress'));

  const send = photoSender((await startTestServer(t, { env })).url, installId);
  assert.equal((await send({ key })).used, 1);
  assert.equal((await send()).used, 2);
});

test('five pictures a day that hold no timetable come back with their text, uncounted', async (t) => {
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
  const table = { lines: [{ text: 'Art' }] };
  const found = [];
  const { url } = await startTestServer(t, { photoReader: readerThat(() => found, 8, { table }) });
  const send = photoSender(url);
  const key = randomUUID();
  assert.deepEqual((await send({ key })).table, table);

  const replies = await repeat(7, send);
  assert.ok(replies.every(({ status, error }) => status === 422 && error === 'noTimetable'));
  assert.equal(replies.filter((reply) => reply.table).length, 4);
  assert.deepEqual((await send({ key })).table, table, 'a retry is the same read');
  assert.deepEqual((await photoSender(url)()).table, table, 'another install has its own');

  t.mock.timers.tick(24 * 60 * 60 * 1000);
  assert.deepEqual((await send()).table, table);
  found.push({ title: 'Art' });
  assert.equal((await send()).used, 1);
});
