import { height, width } from '../geometry.js';
import { colourGap } from '#core/numbers.js';
import { isKind, isRoom, isTeacher, splitDetail, unbracketed } from './details.js';
import { isSubject, knownShare } from '#core/spelling/subjects.js';

export const EAST_ASIAN = /[가-힣ぁ-ヿ\p{sc=Han}]/u;
const LEADS_ON = /([&/,:+・-]|\b(and|of|to|in|for|the|with|on)|및|[와과의とのる])$/i;
const FOLLOWS_ON = /^([&ーァィゥェォッャュョン]|[a-z]|(and|of|lab|[IVX]+|[Ⅰ-Ⅳ])$)|^LAB$|^Lab$/;

const glue = (a, b) => (EAST_ASIAN.test(a.at(-1)) || EAST_ASIAN.test(b[0]) ? '' : ' ');
export const join = (texts) => texts.reduce((a, b) => a + glue(a, b) + b);

const ratio = (a, b) => Math.min(a, b) / Math.max(a, b);

/** The size of a line's type, from its height and which of its letters reach up or down. */
function typeSize(line) {
  if (EAST_ASIAN.test(line.text)) return height(line) / 0.92;
  const above = /[A-Z\dbdfhiklt&(/]/.test(line.text) ? 0.74 : 0.56;
  return height(line) / (above + (/[gjpqy()[\]]/.test(line.text) ? 0.2 : 0));
}

function looksAlike(a, b) {
  const eastAsian = EAST_ASIAN.test(a.text + b.text);
  // Kanji and kana differ in the weight of their strokes, and one character alone may be short.
  const [weight, size] = [eastAsian ? 0.74 : 0.8, b.text.length > 1 ? 0.83 : 0.66];
  return (
    colourGap(a.colour, b.colour) < 60 &&
    b.stroke > a.stroke * weight &&
    b.stroke < a.stroke * (eastAsian ? 1.55 : 1.25) &&
    ratio(typeSize(a), typeSize(b)) > size
  );
}

/** How full the cell would be had the next word stayed on the line; over 1 it had to wrap. */
function fullness(line, next, box) {
  const [word] = /^[ぁ-ヿ\p{sc=Han}]/u.test(next.text) ? next.text : next.text.split(' ');
  const padding = Math.min(line.x0 - box.x0, box.x1 - line.x1, height(line) * 0.8);
  const needed = width(line) + (width(next) * word.length) / next.text.length + height(line) * 0.3;
  return needed / (width(box) - 2 * Math.max(0, padding));
}

/** How likely it is, from 0 to 1, that the title in `lines` carries on in `next`. */
export function carriesOn(lines, next, rest, { box, floating }) {
  const line = lines.at(-1);
  const title = join(lines.map(({ text }) => text));
  if (next.y0 - line.y1 > Math.max(typeSize(line), typeSize(next)) * 1.15) return 0;
  if (isSubject(title + next.text) || (/\([^)]*$/.test(title) && /^[^(]*\)/.test(next.text)))
    return 1;
  const lone = next.text.length === 1 && EAST_ASIAN.test(next.text);
  const full = fullness(line, next, box);
  if (lone && /\p{sc=Han}/u.test(next.text) && height(next) < height(line) * 0.84) return 0;
  if (lone && isSubject(title)) return full > 0.95 ? 0.7 : 0;
  if (lone) return full > 0.7 || title.length === 1 ? 1 : looksAlike(line, next) * 0.6;
  if (next.text === 'I' && EAST_ASIAN.test(title)) return 1;
  if (/^[1-4]$/.test(next.text) && EAST_ASIAN.test(title) && full > 0.95)
    return looksAlike(line, next) ? 0.7 : 0.4;
  if (title.endsWith('&') || next.text.startsWith('&')) return 1;
  const shouted =
    /^[A-Z\W]{4,}$/.test(title) && /[a-z]{3}/.test(next.text) && !isSubject(next.text);
  if (!looksAlike(line, next) || shouted) return 0;
  if (/[&/・-]$|\b(and|of|to|for|the)$/i.test(title) || FOLLOWS_ON.test(next.text)) return 1;
  if (/^\d\d$/.test(next.text) && /^[A-Z\W\d]+$/.test(title) && full > 0.85) return 0.8;
  if (isRoom(next.text) || isKind(next.text)) return 0;
  const native = EAST_ASIAN.test(title);
  if (native && /^[A-Z]{2,}\d{3}/.test(next.text)) return 0;
  if (native && isSubject(title) && !isSubject(next.text))
    return full > 1 && next.text.length > 3 ? 0.4 : 0;
  const setApart = rest.some((other) => !looksAlike(line, other));
  const [person] = splitDetail(unbracketed(next.text));
  if (isTeacher(person) && !isSubject(person))
    return next.text.length === 2 && title.length > 3 && full > 1 ? 0.6 : 0;
  if (/^\(.*\)$/.test(next.text)) return setApart ? 0.8 : 0.3;
  if (!native && isSubject(title) && /^[A-Z]{2,4}\d?$/.test(next.text)) return 0;
  const name =
    /^\p{sc=Han}{3,5}$/u.test(next.text) &&
    isSubject(title.slice(-2)) &&
    !/[論学法史]$/.test(next.text);
  if ((name || floating.has(next.text)) && knownShare(next.text) < 0.5)
    return full > 1.1 ? 0.4 : 0.2;
  if (full > 0.92) return setApart || LEADS_ON.test(title) ? 1 : 0.75;
  if (setApart || isSubject(next.text)) return 0.7;
  return full > 0.75 ? 0.45 : 0.1;
}
