import { toClockText } from '#core';
import { wrap } from './drawing.js';

const COLOURS = ['#d9675c', '#5b8fd6', '#58a56b', '#c58a3a', '#8c6cc9', '#3fa3a0', '#cf6a9c'];
const PASTELS = ['#fbd0cb', '#cfe0fa', '#cdeed4', '#fbe5b9', '#e0d4fa', '#c5eeec', '#f9d3e6'];

/** A calendar app's screenshot: coloured blocks on an axis of hours. */
export function drawBlocks(random, canvas, words, { lang }) {
  const { theme } = canvas;
  const days = random.pick(words.days).slice(0, 5);
  const size = random.whole(17, 22);
  const [w, hour] = [size * random.between(lang === 'en' ? 9.5 : 5.8, 10), random.whole(90, 120)];
  const [left, top, first, hours] = [90, 210, random.pick([8, 9]), random.whole(8, 11)];
  const twelve = (at) => ((at + 11) % 12) + 1;
  const label = random.pick([
    twelve,
    (at) => at,
    (at) => `${at}:00`,
    (at) => `${twelve(at)} ${at < 12 ? 'AM' : 'PM'}`,
  ]);
  const [onLine, pastel, inset] = [random.chance(0.5), random.chance(0.4), random.pick([0, 2])];
  const yOf = (minute) => top + (minute / 60 - first) * hour;

  canvas.text('9:41', 60, 28, { size: 22, bold: true });
  canvas.text(words.heading, 30, 100, { size: 32, bold: true, anchor: 'start' });
  days.forEach((text, day) => canvas.text(text, left + (day + 0.5) * w, top - 28, { size }));
  for (let at = first; at < first + hours; at++) {
    const y = yOf(at * 60);
    canvas.text(label(at), left - 10, y + (onLine ? 0 : 16), { size: 17, anchor: 'end' });
    days.forEach((_, day) =>
      canvas.rect({ x: left + day * w, y, w, h: hour }, { stroke: theme.line }),
    );
  }

  const rows = [];
  days.forEach((_, day) => {
    for (let start = first * 60 + random.pick([0, 60, 90]); ;) {
      const end = start + random.pick([75, 90, 110, 120, 180]);
      if (end > (first + hours) * 60) break;
      const title = random.pick(words.courses.filter((course) => course !== rows.at(-1)?.title));
      const box = { x: left + day * w, y: yOf(start), w, h: yOf(end) - yOf(start) };
      const colour = (pastel ? PASTELS : COLOURS)[rows.length % COLOURS.length];
      const fill = pastel ? '#222' : '#fff';
      canvas.rect(box, { fill: colour, inset, radius: inset * 3 });
      const lines = wrap(title, size, w - 14).map((text) => ({ text, size, bold: true, fill }));
      canvas.lines(
        box,
        [...lines, { text: random.pick(words.rooms), size: size * 0.75, fill }],
        true,
      );
      rows.push({ title, day: day + 1, start: toClockText(start), end: toClockText(end) });
      start = Math.ceil(end / 30) * 30 + random.pick([0, 30, 60, 120]);
    }
  });
  canvas.text(words.columns[1], left + 2.5 * w, top + hours * hour + 90, { size });
  return { rows, svg: canvas.svg(left + 5 * w + 20, top + hours * hour + 130) };
}
