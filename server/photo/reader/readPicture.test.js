import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { createOcrReader } from './index.js';
import { generateTimetable } from './testing/generate.js';
import { scoreRows } from './testing/score.js';

const reader = createOcrReader();
after(reader.close);
const rowsIn = async (...job) => (await reader.read(...job)).rows;

const needs = (font) => ({
  skip: !spawnSync('fc-list', [font]).stdout?.length && `the font ${font} is not installed`,
});
const FONTS = { en: 'DejaVu Sans', ko: 'Noto Sans CJK KR', ja: 'Noto Sans CJK JP' };

for (const [lang, layout, camera] of [
  ['en', 'ruled', true],
  ['en', 'list', false],
  ['ko', 'blocks', false],
  ['ko', 'unruled', true],
  ['ja', 'cards', false],
]) {
  const font = FONTS[lang];
  test(`reads a ${layout} ${camera ? 'photo' : 'screenshot'} in ${lang}`, needs(font), async () => {
    const picture = await generateTimetable(3, { lang, layout, camera, font });
    // The hint is wrong for two of the languages, as it is for anyone studying abroad.
    const { placed, right } = scoreRows(picture, await rowsIn(picture.image, { lang: 'en' }));
    assert.ok(placed >= 0.9 && right >= 0.8, `placed ${placed}, right ${right}`);
  });
}

test(
  'a picture on its side gives the same rows, with boxes where they lie',
  needs(FONTS.en),
  async () => {
    const { image } = await generateTimetable(2, {
      lang: 'en',
      layout: 'ruled',
      camera: false,
      font: FONTS.en,
    });
    const upright = await rowsIn(image);
    const turned = await rowsIn(await sharp(image).rotate(90).toBuffer());
    assert.equal(scoreRows({ rows: upright }, turned).right, 1);
    const [x, y, width, height] = upright[0].box;
    [1 - y - height, x, height, width].forEach((part, index) =>
      assert.ok(Math.abs(turned[0].box[index] - part) < 0.01),
    );
  },
);

test('blank, tiny, thin and noisy pictures give no rows', async () => {
  const noise = { type: 'gaussian', mean: 128, sigma: 60 };
  for (const [width, height, rest] of [
    [1, 1],
    [3000, 2],
    [300, 200, { noise }],
  ]) {
    const create = { width, height, channels: 3, background: 'white', ...rest };
    assert.deepEqual(await rowsIn(await sharp({ create }).greyscale().png().toBuffer()), []);
  }
});
