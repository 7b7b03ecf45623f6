import { toClockText } from '#core';

const THEMES = [
  { paper: '#fff', ink: '#111', line: '#222', header: '#ddd', tints: ['#fff'] },
  {
    paper: '#fff',
    ink: '#333',
    line: '#ccc',
    header: '#e3ecfa',
    tints: ['#fde2e2', '#e2f4de', '#fff3c9', '#e0e7ff'],
  },
  {
    paper: '#fbf5e6',
    ink: '#4a3520',
    line: '#b79b6c',
    header: '#f0d9a8',
    tints: ['#fff', '#ffe9d6'],
  },
  {
    paper: '#16181d',
    ink: '#eee',
    line: '#3a3d45',
    header: '#262a33',
    tints: ['#2f4a6b', '#5a3552', '#2e5340'],
  },
];

const lengthOf = (text, size) =>
  [...text].reduce((total, letter) => total + (/[ -~]/.test(letter) ? 0.62 : 1), 0) * size;

/** Breaks between words where there are spaces, and anywhere in Korean and Japanese. */
export function wrap(text, size, width) {
  const lines = [''];
  for (const piece of text.match(/ ?[!-~]+|./gu)) {
    if (lines.at(-1) && lengthOf(lines.at(-1) + piece, size) > width) lines.push(piece.trim());
    else lines[lines.length - 1] += piece;
  }
  return lines;
}

/** A random way of printing times: 24 hours, 12 hours, or 12 with AM and PM. */
export function clockStyle(random, lang) {
  const twelve = (minute) =>
    `${((Math.floor(minute / 60) + 11) % 12) + 1}${toClockText(minute).slice(2)}`;
  const marked = (minute) => `${twelve(minute)} ${minute < 720 ? 'AM' : 'PM'}`;
  return random.pick(
    lang === 'en' ? [toClockText, twelve, marked] : [toClockText, toClockText, twelve],
  );
}

/** An SVG picture in a random theme, drawn piece by piece. */
export function createCanvas(random, font) {
  const theme = random.pick(THEMES);
  const parts = [];
  const text = (words, x, y, { size, bold, fill = theme.ink, anchor = 'middle' }) =>
    parts.push(
      `<text x="${x}" y="${y + size * 0.36}" font-size="${size}" font-weight="${bold ? 700 : 400}" fill="${fill}" text-anchor="${anchor}">${String(words).replaceAll('&', '&amp;')}</text>`,
    );
  return {
    theme,
    text,
    rect: ({ x, y, w, h }, { fill = 'none', stroke = 'none', radius = 0, inset = 0 }) =>
      parts.push(
        `<rect x="${x + inset}" y="${y + inset}" width="${w - 2 * inset}" height="${h - 2 * inset}" rx="${radius}" fill="${fill}" stroke="${stroke}" stroke-width="1.5"/>`,
      ),
    /** Sets lines in the middle of a box, or from its top left corner. */
    lines({ x, y, w, h }, lines, corner = false) {
      const total = lines.reduce((sum, { size }) => sum + size * 1.3, 0);
      let top = corner ? y + 6 : y + (h - total) / 2;
      for (const line of lines) {
        const anchor = corner ? 'start' : 'middle';
        text(line.text, corner ? x + 7 : x + w / 2, top + line.size * 0.65, { ...line, anchor });
        top += line.size * 1.3;
      }
    },
    svg: (width, height) =>
      `<svg xmlns="http://www.w3.org/2000/svg" width="${Math.ceil(width)}" height="${Math.ceil(height)}" font-family="${font}"><rect width="100%" height="100%" fill="${theme.paper}"/>${parts.join('')}</svg>`,
  };
}
