import { toClockText } from '#core';
import { clockStyle, wrap } from './drawing.js';
import { lessonStyle } from './lessonStyle.js';

const LESSON_AND_PAUSE = [
  [50, 10],
  [45, 5],
  [60, 0],
  [90, 10],
];

function bellTimes(random, halfHours) {
  const [length, pause] = halfHours ? [30, 0] : random.pick(LESSON_AND_PAUSE);
  const lunch = random.chance(0.5);
  const count = halfHours ? random.whole(12, 16) : length > 60 ? 5 : random.whole(5, 7);
  let start = random.pick([480, 510, 540]);
  return Array.from({ length: count }).flatMap((_, index) => {
    const bell = { period: index + 1, start, end: start + length };
    start = bell.end + pause;
    if (halfHours || index !== (length > 60 ? 1 : 3)) return [bell];
    start = bell.end + 50;
    return lunch ? [bell, { start: bell.end, end: start }] : [bell];
  });
}

/** A menu down the side and a bar across the top, as round the timetable of a student portal. */
function drawPortal(canvas, words, size, height) {
  canvas.rect({ x: 0, y: 0, w: size * 12, h: height }, { fill: canvas.theme.header });
  words.menu.forEach((text, index) =>
    canvas.text(text, 20, 120 + index * size * 3, { size, anchor: 'start' }),
  );
  canvas.text('2027.03.02 14:25', size * 20, 24, { size });
}

/** A table of periods, with days across or down. `layout` says how it is ruled or what it holds. */
export function drawTable(random, canvas, words, { lang, layout }) {
  const { theme } = canvas;
  const [halfHours, twoWeeks] = [layout === 'halfHours', layout === 'twoWeeks'];
  const ruling = ['unruled', 'cards', 'striped'].includes(layout)
    ? layout
    : random.pick(layout === 'portal' ? ['cards', 'ruled', 'unruled'] : ['ruled']);
  const canMerge = ruling === 'ruled' || ruling === 'cards';
  const down = !halfHours && random.chance(0.3);
  const days = random.pick(words.days).slice(0, twoWeeks ? 5 : random.pick([5, 5, 6]));
  const axis = random.pick(
    halfHours ? ['ranges', 'both'] : ['periods', 'ranges', 'both', 'both', 'starts'],
  );
  const [clock, periodName] = [clockStyle(random, lang), random.pick(words.periods)];
  const bells = bellTimes(random, halfHours);
  const titles = random.pick([words.school, words.courses]);
  const size = random.whole(14, 20);
  const style = lessonStyle(random, words, size);
  const [stacked, corner] = [random.chance(0.5) && !halfHours, random.chance(0.25)];
  const w = size * random.between(lang === 'en' ? 9.5 : 6.5, 11) * (layout === 'options' ? 1.9 : 1);
  const textWidth = (layout === 'options' ? w / 2 : w) - size;
  const needed = Math.max(
    size * 4.2,
    style.tallest(titles, textWidth) + size * random.between(1, 2),
  );
  const h = halfHours ? needed / 2 : needed;
  const margin = random.whole(20, 80) + (layout === 'portal' ? size * 12 : 0);
  const head = { w: size * (halfHours ? 14 : 8.5), h: size * (down ? 5 : 2.4) };
  const [columns, rowCount] = down ? [bells.length, days.length] : [days.length, bells.length];
  const whole = { w: head.w + columns * w, h: head.h + rowCount * h };
  const beside = !down && random.chance(0.4);
  const weekNames = random.pick(words.weeks);

  const draw = (box, fill, lines, fromCorner) => {
    if (ruling === 'ruled') canvas.rect(box, { fill, stroke: theme.line });
    if (ruling === 'cards') canvas.rect(box, { fill, stroke: theme.line, radius: 8, inset: 4 });
    if (ruling === 'striped') canvas.rect({ ...box, h: 1.5 }, { fill: theme.line });
    canvas.lines(box, lines, fromCorner);
  };

  function drawWeek(left, top, week) {
    const cell = (day, bell, dayCount = 1, bellCount = 1) => {
      const [column, row, across, tall] = down
        ? [bell, day, bellCount, dayCount]
        : [day, bell, dayCount, bellCount];
      return {
        ...(column < 0 ? { x: left, w: head.w } : { x: left + head.w + column * w, w: w * across }),
        ...(row < 0 ? { y: top, h: head.h } : { y: top + head.h + row * h, h: h * tall }),
      };
    };
    if (week)
      canvas.text(weekNames[week - 1], left + whole.w / 2, top - size, { size, bold: true });
    days.forEach((text, day) => draw(cell(day, -1), theme.header, [{ text, size, bold: true }]));
    bells.forEach(({ period, start, end }, bell) => {
      const both = `${clock(start)} - ${clock(end)}`;
      const range = stacked ? [clock(start), clock(end)] : wrap(both, size * 0.8, cell(-1, bell).w);
      const name = period ? [periodName.replace('#', period)] : [];
      const texts = { periods: name, ranges: range, both: [...name, ...range] }[axis];
      const lines = (texts ?? [clock(start)]).map((text) => ({ text, size: size * 0.8 }));
      if (!beside || week !== 2) draw(cell(-1, bell), theme.header, lines);
      if (!period) draw(cell(0, bell, days.length), theme.header, [{ text: words.lunch, size }]);
    });

    const rows = [];
    days.forEach((_, day) => {
      for (let bell = 0; bell < bells.length; bell++) {
        const first = bells[bell];
        if (!first.period) continue;
        const double = canMerge && bells[bell + 1]?.period && random.chance(0.12);
        const count = halfHours ? random.whole(2, 4) : double ? 2 : 1;
        if (
          random.chance(layout === 'portal' || halfHours ? 0.5 : 0.18) ||
          !bells[bell + count - 1]
        ) {
          draw(cell(day, bell), theme.paper, []);
          continue;
        }
        const box = cell(day, bell, 1, count);
        const options = layout === 'options' && !down && random.chance(0.25) ? 2 : 1;
        const last = bells[(bell += count - 1)];
        const from = random.whole(0, titles.length - options);
        titles.slice(from, from + options).forEach((title, option) => {
          const part = { ...box, x: box.x + (option * box.w) / options, w: box.w / options };
          const tint = theme.tints[titles.indexOf(title) % theme.tints.length];
          draw(part, tint, style.linesOf(title, Math.min(w, part.w) - size), corner);
          rows.push({
            title,
            day: day + 1,
            ...(week && { week: 'AB'[week - 1] }),
            start: axis === 'periods' ? null : toClockText(first.start),
            end: axis === 'periods' || axis === 'starts' ? null : toClockText(last.end),
            period: [first.period, last.period],
          });
        });
      }
    });
    return rows;
  }

  const top = random.whole(100, 150);
  const [dx, dy] = !twoWeeks ? [0, 0] : beside ? [whole.w - head.w, 0] : [0, whole.h + size * 4];
  const [width, bottom] = [margin + whole.w + dx + 40, top + whole.h + dy];
  if (layout === 'portal') drawPortal(canvas, words, size, bottom + size * 5);
  const rows = twoWeeks
    ? [...drawWeek(margin, top, 1), ...drawWeek(margin + dx, top + dy, 2)]
    : drawWeek(margin, top, null);
  canvas.text(words.heading, width / 2, top / 2, { size: size * 1.6, bold: true });
  const footer = words.teachers.slice(0, 4).join(' / ');
  canvas.text(footer, margin, bottom + size * 2.5, { size, anchor: 'start' });
  return { rows, svg: canvas.svg(width, bottom + size * 5) };
}
