import { toClockText } from '#core';
import { clockStyle } from './drawing.js';

const COLUMN_WIDTHS = [7, 15, 20, 9, 8];

/** A list of courses with a column of days and times. */
export function drawList(random, canvas, words, { lang }) {
  const size = random.whole(15, 20);
  const clock = clockStyle(random, lang);
  const [ruled, headed, corner] = [random.chance(0.6), random.chance(0.8), random.chance(0.5)];
  const h = size * random.between(2.2, 3);
  const drawRow = (texts, row, bold) => {
    let x = 30;
    texts.forEach((text, column) => {
      const box = { x, y: 90 + row * h, w: COLUMN_WIDTHS[column] * size, h };
      if (ruled) canvas.rect(box, { stroke: canvas.theme.line });
      canvas.lines(box, [{ text, size, bold }], corner);
      x += box.w;
    });
  };

  canvas.text(words.heading, 30, 45, { size: size * 1.5, bold: true, anchor: 'start' });
  if (headed) drawRow(words.columns, 0, true);
  const courses = words.courses.filter((title) => !/\d{3}/.test(title)).slice(random.whole(0, 5));
  const rows = courses.flatMap((title, index) => {
    const days = random.pick([[1, 3], [2, 4], [1, 3, 5], [2], [4], [5]]);
    const start = random.whole(18, 34) * 30;
    const end = start + random.pick([50, 75, 110]);
    const names = days.map((day) => words.days[0][day - 1]).join(lang === 'ko' ? ',' : '/');
    const schedule = `${names}${lang === 'ko' ? '' : ' '}${clock(start)}-${clock(end)}`;
    const code = `GE${random.whole(1000, 4999)}`;
    drawRow(
      [code, title, schedule, random.pick(words.rooms), random.pick(words.teachers)],
      index + 1,
    );
    return days.map((day) => ({ title, day, start: toClockText(start), end: toClockText(end) }));
  });
  return { rows, svg: canvas.svg(60 + 59 * size, 130 + (courses.length + 1) * h) };
}

/** A phone's agenda: lessons under the name of their day, each with its times beside or under it. */
export function drawAgenda(random, canvas, words, { lang }) {
  const size = random.whole(20, 26);
  const clock = clockStyle(random, lang);
  const [beside, carded] = [random.chance(0.5), random.chance(0.5)];
  const rows = [];
  let y = 60;
  words.days[1].slice(0, random.whole(3, 5)).forEach((name, day) => {
    canvas.text(name, 24, (y += size * 2), { size: size * 1.1, bold: true, anchor: 'start' });
    y += size;
    for (let count = random.whole(1, 3), start = random.whole(17, 20) * 30; count--; start += 150) {
      const title = random.pick(words.courses);
      const [from, to] = [clock(start), clock(start + 90)];
      const small = (text) => ({ text, size: size * 0.8 });
      const box = { x: 20, y, w: size * 28, h: size * (beside ? 3.4 : 4.4) };
      if (carded) canvas.rect(box, { fill: canvas.theme.header, radius: 8 });
      if (beside) canvas.lines(box, [small(from), small(to)], true);
      const lines = [{ text: title, size, bold: true }, small(random.pick(words.rooms))];
      canvas.lines(
        { ...box, x: beside ? size * 7 : 20 },
        beside ? lines : lines.toSpliced(1, 0, small(`${from} - ${to}`)),
        true,
      );
      rows.push({ title, day: day + 1, start: toClockText(start), end: toClockText(start + 90) });
      y += box.h + size * 0.7;
    }
  });
  return { rows, svg: canvas.svg(size * 28 + 40, y + 60) };
}
