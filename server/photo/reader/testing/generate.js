import sharp from 'sharp';
import { photograph } from './camera.js';
import { drawBlocks } from './drawBlocks.js';
import { createCanvas } from './drawing.js';
import { drawAgenda, drawList } from './drawList.js';
import { drawTable } from './drawTable.js';
import { seeded } from './random.js';
import { VOCABULARY } from './vocabulary.js';

const DRAW = {
  ruled: drawTable,
  unruled: drawTable,
  cards: drawTable,
  blocks: drawBlocks,
  list: drawList,
  portal: drawTable,
  twoWeeks: drawTable,
  options: drawTable,
  halfHours: drawTable,
  calendar: drawBlocks,
  striped: drawTable,
  timeline: drawBlocks,
  agenda: drawAgenda,
};
export const LAYOUTS = Object.keys(DRAW);

/**
 * A timetable picture and the rows that it shows, the same for the same seed. Any 39 seeds in a
 * row cover every language and layout; `choices` fixes `lang`, `layout`, `font` or `camera`.
 */
export async function generateTimetable(seed, choices = {}) {
  const random = seeded(seed);
  const { lang = Object.keys(VOCABULARY)[seed % 3], layout = LAYOUTS[seed % LAYOUTS.length] } =
    choices;
  const words = VOCABULARY[lang];
  const [anyFont, anyCamera] = [random.pick(words.fonts), random.chance(0.3)];
  const { font = anyFont, camera = anyCamera && DRAW[layout] !== drawBlocks } = choices;
  const { svg, ...drawn } = DRAW[layout](random, createCanvas(random, font), words, {
    lang,
    layout,
  });
  const clean = await sharp(Buffer.from(svg), { density: camera ? 96 : 72 })
    .png()
    .toBuffer();
  return {
    lang,
    layout,
    kind: layout,
    camera,
    ...drawn,
    image: camera ? await photograph(clean, random) : clean,
  };
}
