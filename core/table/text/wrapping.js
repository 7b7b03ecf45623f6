import { colourGap, sum } from '../../numbers.js';
import { isSubject, knownShare } from '../../spelling/subjects.js';
import { height, letterSize, sideBySide, width } from '../boxes.js';
import { detailOf, EAST_ASIAN } from './details.js';

const LEADS_ON = /([&/,:+・-]|\b(and|of|to|in|for|the|with|on)|및|[とのる])$/i;
const FOLLOWS_ON = /^([&ーァィゥェォッャュョン]|[a-z]|(and|of|[IVX]+|[Ⅰ-Ⅳ])$)/;

const glue = (a, b) =>
  EAST_ASIAN.test(a.at(-1) + b[0]) || /^(-.|\d\d)$/.test(a.at(-1) + b[0]) ? '' : ' ';
export const join = (texts) => texts.reduce((a, b) => a + glue(a, b) + b);

/** About how wide a text is, in sizes of its type. */
export const emsOf = (text) =>
  sum(
    [...text].map((letter) =>
      letter > '~' ? 0.95 : /[A-Z&mw]/.test(letter) ? 0.66 : /[^iljtf\W]/.test(letter) ? 0.53 : 0.3,
    ),
  );

/** The size of a line's type, from its height and which of its letters reach up or down. */
export function typeSize(line) {
  const above = EAST_ASIAN.test(line.text)
    ? 0.92
    : /[A-Z\dbdfhiklt&(/]/.test(line.text)
      ? 0.74
      : 0.56;
  const below = /[gjpqyQ()[\]]/.test(line.text) ? 0.2 : 0;
  const byHeight = letterSize(line) / Math.min(1, above + below);
  // A stroke of the cell's wall can make a line too tall, but hardly too wide.
  const ems = emsOf(line.text);
  return ems > 2 && line.text === (line.line ?? line).text && width(line) > height(line)
    ? Math.min(byHeight, (width(line) / ems) * 1.15)
    : byHeight;
}

export function looksAlike(a, b) {
  const eastAsian = EAST_ASIAN.test(a.text + b.text);
  // Kanji and kana differ in the weight of their strokes, and one character alone may be short.
  const [weight, size] = [eastAsian ? 0.74 : 0.8, b.text.length > 1 ? 0.84 : 0.66];
  const sizes = [typeSize(a), typeSize(b)];
  return (
    colourGap(a.colour, b.colour) < 60 &&
    b.stroke > a.stroke * weight &&
    b.stroke < a.stroke * (eastAsian ? 1.55 : 1.25) &&
    Math.min(...sizes) > Math.max(...sizes) * size
  );
}

/** How full the cell would be had the next word stayed on the line; over 1 it had to wrap. */
function fullness(line, next, box, byLetter) {
  const [word] =
    byLetter || /^[ぁ-ヿ\p{sc=Han}]/u.test(next.text) ? next.text : next.text.split(' ');
  const padding = Math.min(line.x0 - box.x0, box.x1 - line.x1, height(line) * 0.8);
  const needed = width(line) + (width(next) * word.length) / next.text.length + height(line) * 0.3;
  return needed / (width(box) - 2 * Math.max(0, padding));
}

const isOpen = (text) => text.split(/[(（]/).length > text.split(/[)）]/).length;

/**
 * How likely it is, from 0 to 1, that `next` carries on the text of `line`, judged by the two alone.
 * `before` is the text of the cell so far.
 */
export function wrapOdds(line, next, before, box) {
  const size = Math.max(typeSize(line), typeSize(next));
  const alike = looksAlike(line, next);
  const lone = next.text.length === 1;
  const detail = detailOf(next.text.replace(/(?<=.)\s?[(/].*/, ''));
  if (next.y0 - line.y1 > size * 1.15) return lone && line.text.length === 1 ? 0.8 : 0;
  if (isSubject(line.text + next.text) && EAST_ASIAN.test(next.text)) return 1;
  if (sideBySide(line, next)) {
    const near = next.x0 - line.x1 < size * (lone && line.text.length === 1 ? 4 : 2);
    return near && (alike || lone) && !(detail?.weight > 1) ? 0.9 : 0;
  }
  if (isOpen(before) && (alike || /^[^(]*\)/.test(next.text))) return 1;
  if (line.text.endsWith('&') || next.text.startsWith('&')) return 1;

  const full = fullness(line, next, box);
  if (lone && EAST_ASIAN.test(next.text)) {
    if (/\p{sc=Han}/u.test(next.text) && height(next) < height(line) * 0.8) return 0;
    return full > 0.7 || line.text.length === 1 ? 0.9 : alike && !isSubject(line.text) ? 0.6 : 0.1;
  }
  if (/^([1-4A-D]|[IⅠ-Ⅳ]+)$/.test(next.text) && full > 0.9)
    return alike || /[IⅠ-Ⅳ]/.test(next.text) ? 0.8 : 0.4;
  if (!alike)
    return full > 0.95 && !detail && knownShare(next.text) > 0.9 && typeSize(next) > size * 0.85
      ? 0.5
      : 0;
  if (FOLLOWS_ON.test(next.text) || (LEADS_ON.test(line.text) && !(detail?.weight > 2))) return 1;
  if (/^lab(oratory)?(?![a-z]|[\s-]?\w?\d)/i.test(next.text)) return 0.7;
  if (
    detailOf(`${line.text} ${next.text}`) &&
    /^[A-Z]{2,5}$/.test(line.text) &&
    /^\d/.test(next.text) &&
    !isSubject(line.text) &&
    full > 0.9
  )
    return 0.9;
  if (/^\d\d$/.test(next.text) && /^[A-Z\W\d]+$/.test(line.text) && full > 0.85) return 0.8;
  if (/^[A-Z]?\d{3,4}\S?$/.test(next.text) && /[관동館棟]$/.test(line.text)) return 1;
  // Only a line that is full to its last letter can have broken inside a word.
  const brimming = fullness(line, next, box, true) > 0.97;
  const own = detailOf(line.text);
  if (detail?.weight > 1 || own?.weight > 1 || own?.kind === 'code') {
    return brimming && !(detail?.weight > 2 || own?.weight > 2) ? 0.3 : 0;
  }

  const odds = full > 1 ? 0.7 : full > 0.9 ? 0.6 : full > 0.75 ? 0.4 : 0.25;
  const isInitials = /^[A-Z]{2,4}\d?$/;
  const evidence = [
    [knownShare(next.text) > 0.5, 0.2],
    [Boolean(detail), -0.25],
    [/^[A-Z][a-z]+ [A-Z][a-z]+$/.test(next.text) && knownShare(next.text) < 0.3, -0.15],
    [isSubject(line.text) && EAST_ASIAN.test(line.text), -0.3],
    [isInitials.test(next.text) && !brimming, -0.3],
    [Boolean(own) && !brimming, -0.3],
    [/^[A-Z\W]{4,}$/.test(line.text) !== /^[A-Z\W]{4,}$/.test(next.text), -0.2],
    [EAST_ASIAN.test(line.text) !== EAST_ASIAN.test(next.text), -0.1],
    [/^\(.*\)$/.test(next.text), -0.2],
  ];
  return evidence.reduce((total, [holds, weight]) => total + (holds ? weight : 0), odds);
}
