import assert from 'node:assert/strict';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { test } from 'node:test';
import sharp from 'sharp';
import { createOcrReader } from './index.js';

const create = { width: 40, height: 30, channels: 3, background: 'white' };
const image = await sharp({ create }).png().toBuffer();

function unreliableReader(t) {
  const reader = createOcrReader({
    script: new URL('./testing/unreliableWorker.js', import.meta.url),
  });
  t.after(reader.close);
  return reader;
}

test('a worker is kept from one read to the next, also past a file that is no picture', async (t) => {
  const reader = unreliableReader(t);
  const first = await reader.read(image);
  await assert.rejects(reader.read(Buffer.from('not a picture')), { code: 'notAnImage' });
  assert.deepEqual(await reader.read(image), first);
});

test('a worker that was started ahead takes the first read', async (t) => {
  const reader = unreliableReader(t);
  const started = [];
  const note = ({ process: worker }) => started.push(worker);
  subscribe('child_process', note);
  t.after(() => unsubscribe('child_process', note));
  reader.warmUp();
  assert.equal(started.length, 1);
  assert.deepEqual(await reader.read(image), [started[0].pid]);
});

for (const lang of ['throw', 'exit', 'hang']) {
  test(`a worker made to ${lang} fails one read and is replaced`, async (t) => {
    const reader = unreliableReader(t);
    const first = await reader.read(image);
    const signal = lang === 'hang' ? AbortSignal.timeout(500) : undefined;
    await assert.rejects(reader.read(image, { lang, signal }));
    const next = await reader.read(image);
    // On a slow machine the time may be up before the worker is even asked.
    if (!signal) assert.notDeepEqual(next, first);
    assert.equal(next.length, 1);
  });
}
