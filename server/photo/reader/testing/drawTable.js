import { toClockText } from '#core';
import { clockStyle, wrap } from './drawing.js';

function bellTimes(random) {
  const [length, pause] = random.pick([
    [50, 10],
    [45, 5],
    [60, 0],
    [90, 10],
  ]);
  const lunch = random.chance(0.5);
  let start = random.pick([480, 510, 530, 540]);
  return Array.from({ length: length > 60 ? 5 : random.whole(5, 7) }).flatMap((_, index) => {
    const slot = { period: index + 1, start, end: start + length };
    start = slot.end + pause;
    if (index !== (length > 60 ? 1 : 3)) return [slot];
    start = slot.end + 50;
    return lunch ? [slot, { start: slot.end, end: start }] : [slot];
  });
}

/** A ruled, unruled or card table, with days across or down. */
export function drawTable(random, canvas, words, { lang, layout }) {
  const { theme } = canvas;
  const down = random.chance(0.3);
  const days = random.pick(words.days).slice(0, random.pick([5, 5, 6]));
  const axis = random.pick(['periods', 'ranges', 'both', 'both', 'starts']);
  const [clock, periodName] = [clockStyle(random, lang), random.pick(words.periods)];
  const slots = bellTimes(random);
  const titles = random.pick([words.school, words.courses]);
  const details = random.pick([
    [],
    [],
    [words.rooms],
    [words.teachers],
    [words.teachers, words.rooms],
  ]);
  const size = random.whole(14, 22);
  const [bold, small, stacked] = [
    random.chance(0.4),
    random.pick([0.75, 0.85, 1]),
    random.chance(0.5),
  ];
  const w = size * random.between(lang === 'en' ? 9.5 : 6.5, 11);
  const h = size * (random.between(4.2, 5) + details.length * 1.2);
  const [left, top] = [random.whole(20, 80), random.whole(80, 140)];
  const head = { w: size * 8.5, h: size * (down ? 5 : 2.4) };
  const cell = (day, slot, dayCount = 1, slotCount = 1) => {
    const [column, row, columns, rows] = down
      ? [slot, day, slotCount, dayCount]
      : [day, slot, dayCount, slotCount];
    return {
      ...(column < 0 ? { x: left, w: head.w } : { x: left + head.w + column * w, w: w * columns }),
      ...(row < 0 ? { y: top, h: head.h } : { y: top + head.h + row * h, h: h * rows }),
    };
  };
  const draw = (box, fill, lines) => {
    if (layout === 'ruled') canvas.rect(box, { fill, stroke: theme.line });
    if (layout === 'cards') canvas.rect(box, { fill, stroke: theme.line, radius: 8, inset: 4 });
    canvas.lines(box, lines);
  };

  days.forEach((text, day) => draw(cell(day, -1), theme.header, [{ text, size, bold: true }]));
  slots.forEach(({ period, start, end }, slot) => {
    const range = stacked
      ? [clock(start), clock(end)]
      : wrap(`${clock(start)} - ${clock(end)}`, size * 0.8, w);
    const name = period ? [periodName.replace('#', period)] : [];
    const texts = {
      periods: name,
      ranges: range,
      both: [...name, ...range],
      starts: [clock(start)],
    }[axis];
    draw(
      cell(-1, slot),
      theme.header,
      texts.map((text) => ({ text, size: size * 0.8 })),
    );
    if (!period) draw(cell(0, slot, days.length), theme.header, [{ text: words.lunch, size }]);
  });

  const rows = [];
  days.forEach((_, day) => {
    for (let slot = 0; slot < slots.length; slot++) {
      const first = slots[slot];
      if (!first.period) continue;
      if (random.chance(0.18)) {
        draw(cell(day, slot), theme.paper, []);
        continue;
      }
      const double = layout !== 'unruled' && slots[slot + 1]?.period && random.chance(0.12);
      const title = random.pick(titles);
      draw(
        cell(day, slot, 1, double ? 2 : 1),
        theme.tints[titles.indexOf(title) % theme.tints.length],
        [
          ...wrap(title, size, w - size).map((text) => ({ text, size, bold })),
          ...details.map((choices) => ({ text: random.pick(choices), size: size * small })),
        ],
      );
      const last = slots[double ? ++slot : slot];
      rows.push({
        title,
        day: day + 1,
        start: axis === 'periods' ? null : toClockText(first.start),
        end: axis === 'periods' || axis === 'starts' ? null : toClockText(last.end),
        period: [first.period, last.period],
      });
    }
  });

  const corner = cell(days.length - 1, slots.length - 1);
  const [width, bottom] = [corner.x + corner.w + left, corner.y + corner.h];
  canvas.text(words.heading, width / 2, top / 2, { size: size * 1.6, bold: true });
  canvas.text(words.teachers.join(' / '), left, bottom + size * 2.5, { size, anchor: 'start' });
  return { rows, svg: canvas.svg(width, bottom + size * 5) };
}
