import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sharingReadings, withoutTwins } from './twins.js';

/** Blank ink with one square of writing, about a stroke thick. */
function inkWith(width, height, x0, y0) {
  const data = new Uint8Array(width * height);
  for (let y = y0; y < y0 + 5; y++) data.fill(255, y * width + x0, y * width + x0 + 5);
  return { data, width, height };
}

async function countReads(inks, confidence) {
  let reads = 0;
  await Promise.all(inks.map(sharingReadings(async () => (reads++, { text: 'Art', confidence }))));
  return reads;
}

test('equal lines are read once, unless the reading is unsure', async () => {
  const inks = [inkWith(90, 30, 10, 10), inkWith(90, 30, 10, 10)];
  assert.deepEqual([await countReads(inks, 0.99), await countReads(inks, 0.7)], [1, 2]);
});

test('lines that differ by one stroke are each read, whether level or stacked', async () => {
  assert.equal(await countReads([inkWith(90, 30, 10, 10), inkWith(90, 30, 15, 10)], 0.99), 2);
  assert.equal(await countReads([inkWith(30, 90, 10, 10), inkWith(30, 90, 10, 15)], 0.99), 2);
});

test('of equal lines only the first is kept as a sample', () => {
  const lines = [10, 40, 10].map((x0) => inkWith(90, 30, x0, 10));
  assert.deepEqual(withoutTwins(lines), lines.slice(0, 2));
});
