import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SEEDED } from '../testing/arbitraries.js';
import { WHOLE_PICTURE, dragCrop, planCut, turnCrop } from './crop.js';

const EDGES = Object.keys(WHOLE_PICTURE);
const ROUNDING = 1e-9;

const distance = fc.double({ min: -1.5, max: 1.5, noNaN: true });
const anyCrop = fc
  .array(fc.tuple(fc.subarray(EDGES), fc.record({ x: distance, y: distance })))
  .map((drags) => drags.reduce((crop, [edges, by]) => dragCrop(crop, edges, by), WHOLE_PICTURE));
const side = fc.integer({ min: 1, max: 9000 });

test('a corner moves two edges, and moving the whole crop stops at the border', () => {
  const corner = dragCrop(WHOLE_PICTURE, ['left', 'top'], { x: 0.5, y: 0.25 });
  assert.deepEqual(corner, { left: 0.5, top: 0.25, right: 1, bottom: 1 });
  const moved = dragCrop(corner, EDGES, { x: -2, y: 2 });
  assert.deepEqual(moved, { left: 0, top: 0.25, right: 0.5, bottom: 1 });
});

test('no run of drags leaves the picture or closes the crop', () => {
  fc.assert(
    fc.property(anyCrop, ({ left, top, right, bottom }) => {
      assert.ok(Math.min(left, top, 1 - right, 1 - bottom) > -ROUNDING);
      assert.ok(Math.min(right - left, bottom - top) > 0.1 - ROUNDING);
    }),
    SEEDED,
  );
});

test('turning keeps the crop on the same pixels', () => {
  const topLeft = { left: 0, top: 0, right: 0.5, bottom: 0.25 };
  assert.deepEqual(turnCrop(topLeft), { left: 0.75, top: 0, right: 1, bottom: 0.5 });
  for (const turns of [0, 1, 2, 3, 4, 5]) {
    const edits = { crop: turnCrop(topLeft, turns), turns, maxPixels: Infinity };
    const { source } = planCut({ width: 800, height: 400 }, edits);
    assert.deepEqual(source, { originX: 0, originY: 0, width: 400, height: 100 });
  }
});

test('the cut lies inside the picture, and is shrunk to the budget but never enlarged', () => {
  const picture = fc.record({ width: side, height: side });
  fc.assert(
    fc.property(picture, anyCrop, fc.nat(3), ({ width, height }, crop, turns) => {
      const { source, size } = planCut({ width, height }, { crop, turns, maxPixels: 5e6 });
      assert.ok(source.originX >= 0 && source.originX + source.width <= width);
      assert.ok(source.originY >= 0 && source.originY + source.height <= height);
      assert.ok(size.width >= 1 && size.width <= source.width && size.height <= source.height);
      assert.ok(size.width * size.height <= 5e6);
    }),
    SEEDED,
  );
});

test('a photo is shrunk by its short side, and a long screenshot keeps most of its width', () => {
  const sizeOf = (width, height) =>
    planCut({ width, height }, { maxPixels: 12_000_000, maxShortSide: 2000 }).size;
  assert.deepEqual(sizeOf(4000, 3000), { width: 2666, height: 2000 });
  assert.equal(sizeOf(1170, 16_000).width, 936);
});
