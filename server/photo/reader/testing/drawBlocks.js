import { toClockText } from '#core';
import { clockStyle, wrap } from './drawing.js';

const COLOURS = ['#d9675c', '#5b8fd6', '#58a56b', '#c58a3a', '#8c6cc9', '#3fa3a0', '#cf6a9c'];
const PASTELS = ['#fbd0cb', '#cfe0fa', '#cdeed4', '#fbe5b9', '#e0d4fa', '#c5eeec', '#f9d3e6'];

/**
 * An app's screenshot: coloured blocks on an axis of hours. A `calendar` has dates under its days
 * and times in its blocks, and a `timeline` has its days down the side.
 */
export function drawBlocks(random, canvas, words, { lang, layout }) {
  const { theme } = canvas;
  const [calendar, down] = [layout === 'calendar', layout === 'timeline'];
  const days = (calendar ? words.days[0] : random.pick(words.days)).slice(0, 5);
  const size = random.whole(17, 22);
  const breadth = size * (down ? 7 : random.between(lang === 'en' ? 9.5 : 5.8, 10));
  const hour = down ? size * 8 : random.whole(90, 120);
  const [left, top] = [down ? 150 : 100, 210];
  const [first, hours] = [random.pick([8, 9]), random.whole(8, 11)];
  const clock = clockStyle(random, lang);
  const twelve = (at) => ((at + 11) % 12) + 1;
  const label = random.pick([
    ...(calendar ? [] : [twelve, (at) => at]),
    (at) => `${at}:00`,
    (at) => words.hour(twelve(at), at < 12),
  ]);
  const [onLine, pastel] = [calendar || random.chance(0.5), random.chance(0.4)];
  const [inset, printed] = [calendar ? 3 : random.pick([0, 2]), calendar && random.chance(0.7)];
  const halves = !down && random.chance(0.3);
  const along = (minute) => (minute / 60 - first) * hour;
  const boxOf = (day, start, end) => {
    const [from, length] = [along(start), along(end) - along(start)];
    return down
      ? { x: left + from, y: top + day * breadth, w: length, h: breadth }
      : { x: left + day * breadth, y: top + from, w: breadth, h: length };
  };

  canvas.text('9:41', 60, 28, { size: 22, bold: true });
  canvas.text(words.heading, 30, 90, { size: 32, bold: true, anchor: 'start' });
  days.forEach((text, day) => {
    const { x, y, w, h } = boxOf(day, first * 60, first * 60);
    if (down) canvas.text(text, left / 2, y + h / 2, { size });
    else canvas.text(text, x + w / 2, top - (calendar ? 66 : 28), { size });
    if (calendar) canvas.text(8 + day, x + w / 2, top - 32, { size: 28 });
  });
  for (let at = first; at < first + hours; at++) {
    const { x, y } = boxOf(0, at * 60, at * 60);
    if (down)
      canvas.text(label(at), x, top - 18, { size: 17, anchor: onLine ? 'middle' : 'start' });
    else canvas.text(label(at), left - 10, y + (onLine ? 0 : 16), { size: 17, anchor: 'end' });
    days.forEach((_, day) => {
      const box = boxOf(day, at * 60, at * 60 + 60);
      canvas.rect(box, { stroke: theme.line });
      if (halves) canvas.rect({ ...box, y: box.y + hour / 2, h: 1 }, { fill: theme.line });
    });
  }

  const rows = [];
  days.forEach((_, day) => {
    for (let start = first * 60 + random.pick([0, 60, 90]); ;) {
      const end = start + random.pick([75, 90, 110, 120, 180]);
      if (end > (first + hours) * 60) break;
      const title = random.pick(words.courses.filter((course) => course !== rows.at(-1)?.title));
      const box = boxOf(day, start, end);
      const colour = (pastel ? PASTELS : COLOURS)[rows.length % COLOURS.length];
      const fill = pastel ? '#222' : '#fff';
      canvas.rect(box, { fill: colour, inset, radius: inset * 3 });
      const details = [
        ...(printed ? [`${clock(start)} - ${clock(end)}`] : []),
        random.pick(words.rooms),
      ];
      const set = (text, style) =>
        wrap(text, style.size, box.w - 14).map((line) => ({ text: line, fill, ...style }));
      const lines = [
        ...set(title, { size, bold: true }),
        ...details.flatMap((text) => set(text, { size: size * 0.75 })),
      ];
      canvas.lines(box, lines.slice(0, Math.floor(box.h / size / 1.25)), true);
      rows.push({ title, day: day + 1, start: toClockText(start), end: toClockText(end) });
      start = Math.ceil(end / 30) * 30 + random.pick([0, 30, 60, 120]);
    }
  });
  const { x, y, w, h } = boxOf(4, first * 60, (first + hours) * 60);
  canvas.text(words.columns[1], (x + w) / 2, y + h + 90, { size });
  return { rows, layout: 'blocks', svg: canvas.svg(x + w + 20, y + h + 130) };
}
