import { most, oncePer } from '../../numbers.js';
import { CLEAR, FAINT, LEGIBLE } from '../../spelling/confidence.js';
import { isSubject } from '../../spelling/subjects.js';
import { height, inReadingOrder, sharedX, width } from '../boxes.js';
import { CERTAIN, detailOf, isVacant, withoutLabel } from './details.js';
import { timesIn } from './times.js';
import { sameColour } from './type.js';
import { join, joinWrapped } from './wrapping.js';

/**
 * @typedef {object} Field A title, room, teacher or the like, whole: wrapped lines are rejoined.
 * @property {string} text
 * @property {object[]} parts Its lines, without their times, each with the `line` that it came from.
 * @property {string | null} kind What `detailOf` takes it for, with how `sure` that is.
 * @property {boolean} [unclear] It might have more lines, or fewer.
 */

// What OCR makes of circles, dashes, crosses and rows of stars.
const MARK = /^(.?[〇○]|[ニ二三xXOoㄱ-ㅣ]|[ー一]+|.?(\p{sc=Han})\2+|[^\p{L}\d]*)$/u;

function isWriting({ text, confidence, stray }) {
  const least = (stray ? [CLEAR, LEGIBLE] : [FAINT])[text.length - 1] ?? 0;
  return confidence > least && !MARK.test(text);
}

/** A line's `times`, and the rest of it as a `part`, if that is writing. */
export const readLine = oncePer((line) => {
  const { times, rest } = timesIn(line.text);
  // A numeral that wraps to a line of its own reads as "1", but is too thin to have a flag.
  const thin = line.text === '1' && width(line) < height(line) / 4;
  const bulleted =
    /^(?!お)[ぁ-ゖ][^ぁ-ゖ]{2}/.test(rest) &&
    line.weak.startsWith(rest[0]) &&
    line.confidence < CLEAR;
  const text = (thin ? 'I' : rest.slice(bulleted ? 1 : 0)).replace(
    times.length ? /^[^\p{L}\d]+/u : /^[|•●◆■*]\s?|(?<=[ -~])\|$/g,
    '',
  );
  const part = { line, ...line, text, others: times.length ? [] : line.others };
  const isPart = isWriting(part) && (!times.length || /\p{L}{2}/u.test(text));
  return { times, part: isPart ? part : null };
});

export const hasTimes = (line) => readLine(line).times.length > 0;

const isMark = ({ text, stray, confidence }) => stray && (text.length < 2 || confidence < CLEAR);

/** A cell's writing. A lone mark is a bullet or an icon, unless it ends the line above it. */
function partsOf(lines) {
  const parts = inReadingOrder(lines.map((line) => readLine(line).part).filter(Boolean));
  if (parts.every(({ text, stray }) => stray || text.length < 2)) return parts;
  const ends = (above, part) =>
    above &&
    sharedX(above, part) > 0 &&
    part.y0 - above.y1 < height(above) &&
    sameColour(above, part);
  return parts.filter((part, at) => !isMark(part) || ends(parts[at - 1], part));
}

const BRACKET = /\s?[(（[]|(?<=[)）\]])\s?(?=\S)/g;
const SEPARATORS = [BRACKET, /\s?[/／]\s?/g, /\s?[|·•@]\s?/g, /\s?:\s?/g, /\s?,\s?/g, /\s[-–]\s/g];
const HONORIFIC = '(?:Mrs?|Ms|Miss|Dr|Prof)\\.? ?(?:[A-Z]\\.? )?[A-Z][a-z]+';
const GLUED = [
  new RegExp(`^(${HONORIFIC}) ([A-Z].*)`),
  new RegExp(`^(.+?) ?(${HONORIFIC}.*|(?:Room|Rm)\\.? ?\\w?\\d.*)$`),
  /^(.*(?:[a-z]{2}|\P{ASCII}))(?<![관동館棟]|[Hh]all|Lab|Room) ([A-Z]{1,2}-?\d{2,4}[A-Z]?|\S*\d{3}(?:호|号室|教室)|\S+(?:先生|선생님|교수))$/u,
];

const withoutLeftovers = (text) => text.replace(/^[·•|/,]\s?|(?<![([（].*)[)）\]]$/g, '');

/** Parts "Maths (Mr Evans)" or "수학/302호" at the separators that are `usual` on the page or lead to a detail. */
function splitText(text, usual) {
  for (const separator of SEPARATORS) {
    for (const { index, 0: mark } of text.search(separator) < 0 ? [] : text.matchAll(separator)) {
      const head = text.slice(0, index);
      const tail = text.slice(index + mark.length);
      const next = tail.split(/[()（）[\]/,|]/)[0].trim();
      const [before, { kind }] = [head, next].map(detailOf);
      const named = (kind && kind !== 'note' && !/^\d{5}/.test(next)) || before.sure === CERTAIN;
      // "CS101/CS102" names two courses, and "(A)" or "(PBL)" is part of a name.
      const isName = kind
        ? kind === 'code' && before.kind === 'code'
        : separator === BRACKET && /^[A-Z]{4}$|^.{1,3}$/.test(next);
      const parted = (named && next.length > 2) || (usual.includes(separator) && !isName);
      if (parted && /[\p{L}\d]/u.test(head) && !(kind && isName))
        return [
          ...splitText(head, usual),
          ...splitText(tail, usual).map(withoutLeftovers).filter(Boolean),
        ];
    }
  }
  const [, subject, rest] = text.match(/^(\S+) (.+)$/) ?? [];
  if (subject && isSubject(subject) && detailOf(rest).kind === 'teacher') return [subject, rest];
  const glued = GLUED.find((pattern) => pattern.test(text));
  return glued ? text.match(glued).slice(1) : [text].filter(Boolean);
}

/** The separators that part most of a page's titles from a detail. */
function usualSeparators(cells) {
  const firsts = cells.map(([first, next]) =>
    join(next?.text[0] === '(' ? [first, next] : [first]),
  );
  return SEPARATORS.filter((separator) => {
    const has = (text) => text.search(separator) >= 0;
    const parted = [...new Set(firsts)].filter(has);
    const tails = parted.flatMap((text) => splitText(text, [separator]).slice(1));
    const isDetailed = separator === BRACKET || tails.some((text) => detailOf(text).kind);
    return parted.length > 2 && most(firsts, has) && isDetailed;
  });
}

const fieldOf = (text, whole) => ({ ...whole, ...detailOf(text), text: withoutLabel(text) });

/** Lines of one shape, such as "G1-Physics-Lab 2" over "G2-Chemistry-Lab 1", are parallel lessons. */
const isParallel = (parts) =>
  parts.length > 1 && parts.every(({ text }) => /^[^-/]+[-/][^-/]*\p{L}{2}[^-/]*[-/]/u.test(text));
const parallelFields = (part) =>
  part.text.split(/\s?[-/]\s?/).map((text) => fieldOf(text, { parts: [part] }));

const isEmpty = (parts) =>
  isVacant(join(parts)) || parts.every(({ text }) => !/\p{L}/u.test(text) || isVacant(text));

/**
 * The fields of each of a page's cells, given its `lines` and `box`: a list of them for each lesson
 * that it plainly holds, and none for an empty cell.
 * @returns {Field[][][]}
 */
export function fieldsOfCells(entries, exact) {
  const cells = entries.map(({ lines, box }) => ({ box, parts: partsOf(lines) }));
  const plain = cells.filter(({ parts }) => !isEmpty(parts) && !isParallel(parts));
  const joined = exact
    ? plain.map(({ parts }) => parts.map((part) => ({ text: part.text, parts: [part] })))
    : joinWrapped(plain);
  const usual = usualSeparators(joined);
  const split = (whole) => splitText(whole.text, usual).map((text) => fieldOf(text, whole));
  const fields = new Map(plain.map((cell, index) => [cell, [joined[index].flatMap(split)]]));
  return cells.map(
    (cell) => fields.get(cell) ?? (isParallel(cell.parts) ? cell.parts.map(parallelFields) : []),
  );
}
