import { around, height, width } from '../geometry.js';
import { inReadingOrder } from '../layout/reading.js';
import { best, mean } from '../numbers.js';
import { isKind, isRoom, isTeacher, isVacant } from './details.js';
import { isSubject } from './subjects.js';
import { timesIn } from './times.js';

const EAST_ASIAN = /[가-힣ぁ-ヿ\p{sc=Han}]/u;
const LEADS_ON = /([&/,:+・-]|\b(and|of|to|in|for|the|with|on)|및|[와과의とのる])$/i;
const FOLLOWS_ON = /^([&ーァィゥェォッャュョン]|[a-z]|(and|of|lab|[IVX]+|[Ⅰ-Ⅳ])$)|^LAB$|^Lab$/;

const glue = (a, b) => (EAST_ASIAN.test(a.at(-1)) || EAST_ASIAN.test(b[0]) ? '' : ' ');
const join = (texts) => texts.reduce((a, b) => a + glue(a, b) + b);

function asOneLine(parts) {
  return {
    ...best(parts, width),
    ...around(parts),
    text: join(parts.map(({ text }) => text)),
    sure: Math.min(...parts.map(({ sure }) => sure)),
    weak: parts.map(({ weak }) => weak).join(''),
    others: parts.length > 1 ? [] : parts[0].others,
  };
}

const ratio = (a, b) => Math.min(a, b) / Math.max(a, b);

function looksAlike(a, b) {
  const hue = Math.max(...a.colour.map((value, channel) => Math.abs(value - b.colour[channel])));
  // Latin lines differ in height by their letters alone, and so does a line of one character.
  const even = EAST_ASIAN.test(a.text) && EAST_ASIAN.test(b.text) && b.text.length > 1;
  const caps = !/[a-z(&/,Q]/.test(a.text + b.text) && !EAST_ASIAN.test(a.text + b.text);
  const least = even ? 0.84 : caps ? 0.8 : 0.66;
  return hue < 60 && ratio(a.stroke, b.stroke) > 0.78 && ratio(height(a), height(b)) > least;
}

/** How full the cell would be had the next word stayed on the line; over 1 it had to wrap. */
function fullness(line, next, box) {
  const [word] = /^[ぁ-ヿ\p{sc=Han}]/u.test(next.text) ? next.text : next.text.split(' ');
  const padding = Math.min(line.x0 - box.x0, box.x1 - line.x1, height(line) * 0.8);
  const needed = width(line) + (width(next) * word.length) / next.text.length + height(line) * 0.3;
  return needed / (width(box) - 2 * Math.max(0, padding));
}

/** How likely it is, from 0 to 1, that the title in `lines` carries on in `next`. */
function carriesOn(lines, next, rest, box) {
  const line = lines.at(-1);
  const title = join(lines.map(({ text }) => text));
  if (next.y0 - line.y1 > Math.max(height(line), height(next)) * 1.3) return 0;
  if (isSubject(title + next.text) || (/\([^)]*$/.test(title) && /^[^(]*\)/.test(next.text)))
    return 1;
  const lone = next.text.length === 1 && EAST_ASIAN.test(next.text);
  const full = fullness(line, next, box);
  if (lone && /\p{sc=Han}/u.test(next.text) && height(next) < height(line) * 0.84) return 0;
  if (lone && isSubject(title)) return full > 0.95 ? 0.7 : 0;
  if (lone) return full > 0.7 || title.length === 1 ? 1 : looksAlike(line, next) * 0.6;
  if (title.endsWith('&') || next.text.startsWith('&')) return 1;
  if (!looksAlike(line, next)) return 0;
  if (/[&/・-]$|\b(and|of|to|for|the)$/i.test(title) || FOLLOWS_ON.test(next.text)) return 1;
  if (/^\d\d$/.test(next.text) && /^[A-Z\W\d]+$/.test(title) && full > 0.85) return 0.8;
  if (isRoom(next.text) || isKind(next.text)) return 0;
  const native = EAST_ASIAN.test(title);
  if (native && isSubject(title) && !isSubject(next.text))
    return full > 1 && next.text.length > 3 ? 0.4 : 0;
  const setApart = rest.some((other) => !looksAlike(line, other));
  if (isTeacher(next.text) && !isSubject(next.text))
    return next.text.length === 2 && title.length > 3 && full > 1 ? 0.6 : 0;
  if (/^\(.*\)$/.test(next.text)) return setApart ? 0.8 : 0.3;
  if (!native && isSubject(title) && /^[A-Z]{2,4}\d?$/.test(next.text)) return 0;
  if (full > 0.92) return setApart || LEADS_ON.test(title) ? 1 : 0.75;
  if (setApart || isSubject(next.text)) return 0.7;
  return full > 0.75 ? 0.45 : 0.1;
}

const isWriting = ({ text, sure, stray }) =>
  /[\p{L}\d]/u.test(text) &&
  !/^[一ーニ二三xX]$/.test(text) &&
  sure > (stray ? 0.9 : text.length > 1 ? 0 : 0.6);

/** A number, a room or a small line above a large one is not the title. */
function titleStart(lines) {
  const isMinor = (line, next) => {
    const scale = height(line) / height(next);
    const code =
      !/\p{L}/u.test(line.text) ||
      (/^\d/.test(line.text) && /[AP]M/.test(line.text)) ||
      (/^[A-Z\d-]{5,}$/.test(line.text) &&
        /\d{3}/.test(line.text) &&
        EAST_ASIAN.test(next.text) &&
        !isRoom(next.text) &&
        !isTeacher(next.text));
    const small =
      scale < 0.6 || (scale < 0.75 && (line.stroke < next.stroke * 0.9 || isRoom(line.text)));
    const speck = line.sure < 0.7 && isSubject(next.text) && next.sure > line.sure;
    return (
      code ||
      ((!isSubject(line.text) || isRoom(line.text)) && /\p{L}/u.test(next.text) && (small || speck))
    );
  };
  return lines.findIndex((line, index) => !lines[index + 1] || !isMinor(line, lines[index + 1]));
}

/**
 * Sorts a cell's lines into the title, with wrapped lines rejoined, the room and any printed times.
 * `unclear` says that the title might have more or fewer lines. Gives `null` for an empty cell.
 */
export function readCell(parts, box) {
  const all = inReadingOrder(parts.filter(isWriting)).map(asOneLine);
  const timed = all.map((line) => ({ line, ...timesIn(line.text) }));
  const lines = timed
    .map(({ line, rest, times }) =>
      times.length ? { ...line, text: rest.replace(/^\W+/, ''), others: [] } : line,
    )
    .filter(({ text }, index) =>
      (timed[index].times.length ? /\p{L}{2}/u : /[\p{L}\d]/u).test(text),
    );
  if (lines.every(({ text }) => !/\p{L}/u.test(text) || isVacant(text))) return null;

  const rest = lines.slice(titleStart(lines));
  const title = [rest.shift()];
  const odds = [];
  while (rest.length) {
    odds.push(carriesOn(title, rest[0], rest.slice(1), box));
    if (odds.at(-1) < 0.5) break;
    title.push(rest.shift());
  }
  const details = [...rest, ...lines.slice(0, titleStart(lines))]
    .flatMap(({ text }) => text.split(/\s?[·•|]\s?/))
    .map((text) => text.replace(/^\((.*)\)$/, '$1'));
  const rooms = details.filter(isRoom);
  const location = rooms[0] ?? '';
  const withLine = (index, text) => join(title.map((line, i) => (i === index ? text : line.text)));
  return {
    title: withLine(),
    others: title.flatMap((line, index) => line.others.map((text) => withLine(index, text))),
    sure: Math.min(...title.map(({ sure }) => sure)),
    weak: title.map(({ weak }) => weak).join(''),
    unclear: odds.some((likely) => likely > 0.35 && likely < 0.72),
    location,
    locationSure: mean(
      lines.filter(({ text }) => location && text.includes(location)).map(({ sure }) => sure),
    ),
    times: timed.flatMap(({ times }) => times),
    raw: all.map(({ text }) => text).join('\n'),
  };
}
