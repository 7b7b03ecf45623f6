import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { test } from 'node:test';
import { PICTURE, photoSender, readerThat, repeat } from '../testing/photos.js';
import { startTestServer } from '../testing/startTestServer.js';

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

test('the reader gets one picture at a time, eight wait, and the next is turned away', async (t) => {
  const gate = new EventEmitter();
  const opened = once(gate, 'open');
  let reading = 0;
  const photoReader = readerThat(async () => {
    assert.equal(++reading, 1);
    await opened;
    reading--;
    return ROWS;
  });
  const { url } = await startTestServer(t, { photoReader });
  const replies = Array.from({ length: 10 }, () => photoSender(url)());

  assert.equal((await Promise.race(replies)).error, 'busy');
  gate.emit('open');
  const statuses = (await Promise.all(replies)).map(({ status }) => status);
  assert.deepEqual(statuses.sort(), [...Array(9).fill(200), 503]);
});

for (const [TRUST_PROXY, otherAddress] of [
  ['', 429],
  ['loopback', 200],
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
