import { wrap } from './drawing.js';

// The lines of a cell, top to bottom. Fields in one string share a line.
const PATTERNS = [
  ['title'],
  ['title'],
  ['title', 'room'],
  ['title', 'room'],
  ['title', 'teacher'],
  ['title', 'teacher', 'room'],
  ['title', 'room', 'teacher'],
  ['title', '(teacher)'],
  ['title', 'teacher / room'],
  ['teacher', 'title'],
  ['room', 'title', 'teacher'],
  ['code', 'title', 'room'],
  ['title', 'code', 'teacher', 'room'],
  ['title (room)'],
  ['title (teacher)'],
  ['title (code)', 'teacher', 'room'],
  ['title', 'kind', 'room'],
];

/**
 * One page's way of setting a lesson. `linesOf(title, width)` gives the lines for `canvas.lines`,
 * and a subject keeps its teacher, room and code wherever it recurs.
 */
export function lessonStyle(random, words, size) {
  const pattern = random.pick(PATTERNS);
  const [bold, scale] = [random.chance(0.45), random.pick([0.75, 0.85, 1, 1])];
  const subjects = new Map();
  const invent = (title) => ({
    title,
    teacher: random.pick(words.teachers),
    room: random.pick(words.rooms),
    kind: random.pick(words.kinds),
    code: `${random.pick(['GE', 'CSE', 'MA', ''])}${random.whole(1000, 49999)}`,
  });
  function linesOf(title, width) {
    if (!subjects.has(title)) subjects.set(title, invent(title));
    return pattern.flatMap((fields) => {
      const style = fields.includes('title') ? { size, bold } : { size: size * scale };
      const text = fields.replace(/\w+/g, (field) => subjects.get(title)[field]);
      return wrap(text, style.size, width).map((line) => ({ text: line, ...style }));
    });
  }
  const tallest = (titles, width) =>
    Math.max(...titles.map((title) => linesOf(title, width).length)) * size * 1.3;
  return { linesOf, tallest };
}
