import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { toClockText } from '#core';
import { createOcrReader } from './index.js';
import { createCanvas } from './testing/drawing.js';
import { generateTimetable } from './testing/generate.js';
import { seeded } from './testing/random.js';
import { scoreRows } from './testing/score.js';
import { VOCABULARY } from './testing/vocabulary.js';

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

test(
  'a picture reads the same when it is resized, saved again or tilted',
  needs(FONTS.en),
  async () => {
    const choices = { lang: 'en', layout: 'ruled', camera: false, font: FONTS.en };
    const { image } = await generateTimetable(2, choices);
    const rows = await rowsIn(image);
    assert.ok(rows.length > 10);
    const { width } = await sharp(image).metadata();
    for (const changed of [
      sharp(image).resize(Math.round(width * 0.8)),
      sharp(image).jpeg({ quality: 50 }),
      sharp(image).rotate(3, { background: 'white' }),
    ]) {
      assert.equal(scoreRows({ rows }, await rowsIn(await changed.toBuffer())).right, 1);
    }
  },
);

test('a screenshot of 1,170 by 16,000 pixels is read whole', needs(FONTS.en), async () => {
  const { days, school } = VOCABULARY.en;
  const canvas = createCanvas(seeded(1), FONTS.en);
  const style = { size: 44, anchor: 'start' };
  const rows = days[1].slice(0, 5).flatMap((name, day) => {
    canvas.text(name, 60, 150 + day * 3180, { ...style, size: 60, bold: true });
    return school.slice(0, 7).map((title, index) => {
      const [start, end] = [0, 50].map((minute) => toClockText(540 + index * 60 + minute));
      canvas.text(title, 60, 400 + day * 3180 + index * 420, { ...style, bold: true });
      canvas.text(`${start} - ${end}`, 60, 470 + day * 3180 + index * 420, style);
      return { title, day: day + 1, start, end };
    });
  });
  const image = await sharp(Buffer.from(canvas.svg(1170, 16_000)))
    .png()
    .toBuffer();
  assert.equal(scoreRows({ rows }, await rowsIn(image)).right, 1);
});

test('a page of prose is cut short, though it has few lines', needs(FONTS.en), async () => {
  const canvas = createCanvas(seeded(1), FONTS.en);
  const words = 'History and Geography, '.repeat(7);
  for (let line = 1; line <= 50; line++)
    canvas.text(words, 20, line * 30, { size: 16, anchor: 'start' });
  const image = await sharp(Buffer.from(canvas.svg(1500, 1540)))
    .png()
    .toBuffer();
  const { table } = await reader.read(image);
  assert.ok(table.cut && table.lines.length < 450);
});
