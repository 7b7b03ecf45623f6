import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { request } from 'node:http';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { caller } from '../testing/people.js';
import { PICTURE, photoSender, readerThat, repeat } from '../testing/photos.js';
import { startTestServer } from '../testing/startTestServer.js';
import { until } from '../testing/until.js';
import { MOST_WAITING } from './readQueue.js';

const ROWS = [{ title: 'Art' }];

const untilAborted = (signal) => once(signal, 'abort').then(() => Promise.reject(signal.reason));

/** A reader that behaves as `first` does once, and reads well after that. */
function readerThatFirst(first) {
  let reads = 0;
  return readerThat(async (image, options) => (reads++ === 0 ? first(options) : ROWS));
}

test('the sample reader gives marked rows, one with an unreadable time', async (t) => {
  const { rows } = await photoSender((await startTestServer(t)).url)();
  assert.ok(rows.every(({ title }) => title.startsWith('Sample ')));
  const failed = rows.filter(({ error }) => error);
  assert.deepEqual(
    failed.map(({ error, start, raw }) => [error, start, raw]),
    [['unreadableTime', null, 'Sample Art Studio 1?:00-11:50']],
  );
});

test('the reader gets the picture as sent, and the language as a hint', async (t) => {
  const echo = async (image, { lang = 'none' }) => [{ lang, same: image.equals(PICTURE) }];
  const send = photoSender((await startTestServer(t, { photoReader: readerThat(echo) })).url);
  for (const [lang, hint] of Object.entries({ ja: 'ja', 'ko-KR': 'ko', fr: 'none' })) {
    assert.deepEqual((await send({ lang })).rows, [{ lang: hint, same: true }]);
  }
  assert.equal((await send()).rows[0].lang, 'none');
});

const FAILURES = [
  [422, 'noTimetable', () => []],
  [415, 'notAnImage', () => Promise.reject(Object.assign(new Error(), { code: 'notAnImage' }))],
  [500, 'readFailed', () => Promise.reject(new Error('choked on "Private lesson"'))],
  [504, 'timeout', ({ signal }) => untilAborted(signal)],
];
for (const [status, error, fail] of FAILURES) {
  test(`${error} is a ${status}, is not counted, and leaves the next read working`, async (t) => {
    const parts = { photoReader: readerThatFirst(fail), photoTimeoutMs: 50 };
    const { url, logs } = await startTestServer(t, parts);
    const send = photoSender(url);
    const reply = await send();
    assert.deepEqual([reply.status, reply.error], [status, error]);
    assert.doesNotMatch(logs.join('') + reply.message, /Private lesson/);
    assert.equal((await send()).used, 1);
  });
}

test('hanging up stops the read, which is not counted even if it finishes', async (t) => {
  const cancel = new AbortController();
  const photoReader = readerThatFirst(async ({ signal }) => {
    cancel.abort();
    await once(signal, 'abort');
    return ROWS;
  });
  const send = photoSender((await startTestServer(t, { photoReader })).url);
  await assert.rejects(send({ signal: cancel.signal }), { name: 'AbortError' });
  assert.equal((await send()).used, 1);
});

/** A server whose one reader finishes nothing until `open` is called. */
async function heldServer(t, parts) {
  const gate = new EventEmitter();
  const opened = once(gate, 'open');
  let reading = 0;
  const photoReader = readerThat(async () => {
    assert.equal(++reading, 1);
    await opened;
    reading--;
    return ROWS;
  });
  const { url } = await startTestServer(t, { photoReader, ...parts });
  const aheadOf = async (key) =>
    (await caller(url, null, { 'idempotency-key': key })('GET /import/photo/queue')).ahead;
  return { url, aheadOf, isReading: () => reading > 0, open: () => gate.emit('open') };
}

test('the reader gets one picture at a time, two classes wait, and the next is turned away', async (t) => {
  const { url, open } = await heldServer(t);
  const replies = Array.from({ length: MOST_WAITING + 2 }, () => photoSender(url)());

  const { error, retryAfter } = await Promise.race(replies);
  assert.deepEqual([error, retryAfter], ['busy', 10]);
  open();
  const statuses = (await Promise.all(replies)).map(({ status }) => status);
  assert.deepEqual(statuses.sort(), [...Array(MOST_WAITING + 1).fill(200), 503]);
});

test('a waiting picture learns its place, and moves up when one ahead is cancelled', async (t) => {
  const { url, aheadOf, isReading, open } = await heldServer(t);
  const [quitter, key] = [randomUUID(), randomUUID()];
  const cancel = new AbortController();
  const first = photoSender(url)();
  await until(isReading);
  photoSender(url)({ key: quitter, signal: cancel.signal }).catch(() => {});
  await until(async () => (await aheadOf(quitter)) === 1);
  const last = photoSender(url)({ key });
  await until(async () => (await aheadOf(key)) === 2);
  cancel.abort();
  await until(async () => (await aheadOf(key)) === 1);
  open();
  assert.deepEqual([(await first).status, (await last).status], [200, 200]);
});

/** An upload that sends 800 kB and then nothing. */
function stall(url) {
  const headers = {
    'x-install-id': randomUUID(),
    'content-type': 'multipart/form-data; boundary=x',
  };
  const upload = request(`${url}/import/photo`, { method: 'POST', headers });
  upload.write('--x\r\nContent-Disposition: form-data; name="image"; filename="a"\r\n\r\n');
  upload.write(Buffer.alloc(800_000));
  return upload.on('error', () => {});
}

const LARGE_PICTURE = Buffer.concat([PICTURE, Buffer.alloc(400_000)]);

test('pictures that arrive or wait share a cap on memory, which a stalled one gives back', async (t) => {
  const { url, open } = await heldServer(t, { photoBytes: 2 ** 20 });
  open();
  let stalled;
  const send = () => photoSender(url)({ image: LARGE_PICTURE });
  await until(async () => {
    // It is itself refused if the other picture gets in first.
    if (!stalled || stalled.res) stalled = stall(url);
    await sleep(50);
    return (await send()).error === 'busy';
  });
  stalled.destroy();
  await until(async () => (await send()).status === 200);
});

test('a stalled upload is cut and frees its memory, but a picture may wait longer for the reader', async (t) => {
  const { url, isReading, open } = await heldServer(t, { photoBytes: 2 ** 20, photoStallMs: 1000 });
  const waiting = photoSender(url)();
  await until(isReading);
  const [{ code }] = await once(stall(url), 'error');
  assert.equal(code, 'ECONNRESET');
  open();
  assert.equal((await waiting).status, 200);
  assert.equal((await photoSender(url)({ image: LARGE_PICTURE })).status, 200);
});

test('thirty pupils behind one address sign up and send a picture at once', async (t) => {
  const { url } = await startTestServer(t, { env: { RATE_LIMITS: 'on' } });
  const replies = await repeat(30, async () => {
    const form = { username: randomUUID(), password: 'correct horse' };
    const { token } = await caller(url)('POST /auth/signup', form);
    return photoSender(url)({ headers: { authorization: `Bearer ${token}` } });
  });
  assert.deepEqual(
    replies.filter(({ status }) => status !== 200),
    [],
  );
});

for (const [TRUST_PROXY, otherAddress] of [
  ['', 200],
  ['192.0.2.9', 429],
]) {
  test(`an address gets 60 requests a minute, with TRUST_PROXY="${TRUST_PROXY}"`, async (t) => {
    const { url } = await startTestServer(t, { env: { RATE_LIMITS: 'on', TRUST_PROXY } });
    const sendFrom = (address, image) =>
      photoSender(url)({ image, headers: { 'X-Forwarded-For': address } });
    for (const reply of await repeat(60, () => sendFrom('192.0.2.1', ''))) {
      assert.equal(reply.status, 415);
    }
    assert.equal((await sendFrom('192.0.2.1')).error, 'rateLimited');
    assert.equal((await sendFrom('192.0.2.2')).status, otherAddress);
  });
}
