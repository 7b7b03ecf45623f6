import { groupBy } from '../../collections.js';
import { best, colourGap, neighbours, oncePer, runsOf, shareOf, sortedBy } from '../../numbers.js';
import { lettersApart } from '../../spelling/compare.js';
import { isSubject, knownShare } from '../../spelling/subjects.js';
import { height, inReadingOrder, sharedX, width } from '../boxes.js';
import { detailOf, isVacant } from './details.js';
import { timesIn } from './times.js';
import { join, looksAlike, wrapOdds } from './wrapping.js';

/**
 * @typedef {object} Field A title, room, teacher or the like, whole: wrapped lines are rejoined.
 * @property {string} text
 * @property {object[]} parts Its lines, without their times, each with the `line` that it came from.
 * @property {boolean} [unclear] It might have more lines, or fewer.
 */

const isWriting = ({ text, confidence, stray }) =>
  /[\p{L}\d]/u.test(text) &&
  !/^.?[〇○]$/.test(text) &&
  !/^([一ーニ二三xXOoㄱ-ㅣ]|[ー一]+)$/.test(text) &&
  confidence > (text.length > 2 ? 0 : stray ? 0.6 + 0.3 / text.length : text.length > 1 ? 0 : 0.6);

/** A line's `times`, and the rest of it as a `part`, if that is writing. */
export const readLine = oncePer((line) => {
  const { times, rest } = timesIn(line.text);
  // A numeral that wraps to a line of its own reads as "1", but is too thin to have a flag.
  const thin = line.text === '1' && width(line) < height(line) * 0.25;
  const text = (thin ? 'I' : times.length ? rest.replace(/^[^\p{L}\d]+/u, '') : rest)
    .replace(/^[|•●◆■]\s?|(?<=[ -~])\|$/g, '')
    .replace(/^[ぁ-ゖ](?=[^ぁ-ゖ]{2})/, (bullet) =>
      line.weak.startsWith(bullet) && bullet !== 'お' && line.confidence < 0.8 ? '' : bullet,
    );
  const part = { ...line, line, text, others: times.length ? [] : line.others };
  return {
    times,
    part: isWriting(part) && (!times.length || /\p{L}{2}/u.test(text)) ? part : null,
  };
});

export const saysSomething = (line) =>
  Boolean(readLine(line).part) || readLine(line).times.length > 0;

/** A lone mark is a bullet or an icon, unless it is all there is or ends the line above it. */
const withoutMarks = (parts) =>
  parts.filter((part, index) => {
    const above = parts[index - 1];
    const follows =
      above &&
      sharedX(above, part) > 0 &&
      part.y0 - above.y1 < height(above) &&
      colourGap(above.colour, part.colour) < 60;
    return (
      !part.stray || part.text.length > 1 || follows || parts.every(({ text }) => text.length < 2)
    );
  });

/** The texts found next to more than one other: a teacher's name goes with many subjects. */
function floatingTexts(cells, side) {
  const under = groupBy(
    cells.flatMap(({ parts }) => neighbours(parts)),
    (pair) => pair[side].text,
  );
  const varies = (pairs) =>
    pairs
      .map((pair) => pair[1 - side].text)
      .some((text, _, [first]) => lettersApart(text, first) > text.length / 2);
  return new Set(
    [...under]
      .filter(([text, pairs]) => knownShare(text) < 0.5 && varies(pairs))
      .map(([text]) => text),
  );
}

const isOpenQuestion = (odds) => odds > 0.15 && odds < 0.85;
const countFields = (odds) => 1 + odds.filter((value) => value < 0.5).length;

/**
 * Decides which lines are wrapped. Each pair is judged alone first. The page then settles the open
 * ones: by how many fields its cells usually have, and whether it sets details in another type.
 */
function joinWrapped(cells) {
  const [over, under] = [0, 1].map((side) => floatingTexts(cells, side));
  const whole = new Set(
    cells.filter(({ parts }) => parts.length === 1).map(({ parts }) => parts[0].text),
  );
  const judged = cells.map(({ parts, box }) => {
    let before = '';
    return neighbours(parts).map(([line, next]) => {
      const odds = wrapOdds(line, next, (before += line.text), box);
      if (isOpenQuestion(odds) && whole.has(line.text) && whole.has(next.text)) return 0;
      return isOpenQuestion(odds) &&
        (under.has(next.text) || (over.has(line.text) && detailOf(line.text)))
        ? odds - 0.25
        : odds;
    });
  });
  const restyled = ({ parts }) => parts.some((part) => !looksAlike(parts[0], part));
  const styled =
    shareOf(
      cells.filter(({ parts }) => parts.length > 1),
      restyled,
    ) > 0.6;
  const usual = best([...groupBy(judged, countFields)], ([, same]) => same.length);
  const isPattern = cells.length > 3 && usual?.[1].length >= cells.length * 0.55;

  return cells.map(({ parts }, index) => {
    const leading = (gap) => parts.slice(0, gap + 2).every((part) => looksAlike(parts[0], part));
    const odds = judged[index].map((value, gap) =>
      isOpenQuestion(value) && styled && leading(gap) ? Math.min(0.84, value + 0.25) : value,
    );
    const open = sortedBy(
      [...odds.keys()].filter((gap) => isOpenQuestion(odds[gap])),
      (gap) => Math.abs(odds[gap] - 0.5),
    );
    for (const gap of isPattern ? open : []) {
      const surplus = countFields(odds) - usual[0];
      if (surplus > 0 && odds[gap] < 0.5 && odds[gap] > 0.3) odds[gap] = 0.6;
      if (surplus < 0 && odds[gap] >= 0.5 && odds[gap] < 0.7) odds[gap] = 0.4;
    }
    return runsOf(parts, (part) => odds[parts.indexOf(part)] >= 0.5).map((own) => ({
      parts: own,
      text: join(own.map(({ text }) => text)),
      unclear: [parts.indexOf(own[0]) - 1, ...own.map((part) => parts.indexOf(part))].some(
        (gap) => Math.abs(odds[gap] - 0.5) < 0.17,
      ),
    }));
  });
}

const SEPARATORS = [
  /\s?[(（[]|[)）\]](?=\s?\S)/,
  /\s?[/／]\s?/,
  /\s?[|·•@]\s?/,
  /\s?:\s?/,
  /\s?,\s?/,
  /\s[-–]\s/,
];
const HONORIFIC = '(?:Mrs?|Ms|Miss|Dr|Prof)\\.? ?(?:[A-Z]\\.? )?[A-Z][a-z]+';
const GLUED = [
  new RegExp(`^(${HONORIFIC}) (?=[A-Z])`),
  new RegExp(` ?(${HONORIFIC}.*|(?:Room|Rm)\\.? ?\\w?\\d.*)$`),
  /(?<=[a-z]{2}|\P{ASCII})(?<![관동館棟]|[Hh]all|Lab) ([A-Z]{1,2}-?\d{2,4}[A-Z]?|\S*\d{3}(?:호|号室|教室)|\S+(?:先生|선생님|교수))$/u,
];

/** Parts "Maths (Mr Evans)" or "수학/302호" at the separators that are `usual` on the page or lead to a detail. */
function splitText(text, usual) {
  for (const separator of SEPARATORS) {
    const cuts = [...text.matchAll(new RegExp(separator, 'g'))];
    for (const { index, 0: mark } of cuts) {
      const head = text.slice(0, index + (/[)）\]]/.test(mark) ? 1 : 0));
      const tail = text.slice(index + mark.length).replace(/^([^([（]*)[)）\]]$/, '$1');
      const next = tail.split(/[()（）[\]/,|]/)[0].trim();
      const detail = detailOf(next);
      const named =
        next.length > 2 &&
        ((detail && detail.kind !== 'note' && !/^\d{5}/.test(next)) || detailOf(head)?.weight > 2);
      // "CS101/CS102" names two courses, and "(A)" or "(PBL)" is part of a name.
      const own = detail?.kind === 'code' && detailOf(head)?.kind === 'code';
      const patterned =
        usual.includes(separator) &&
        (detail || !/^[A-Z]{1,4}$|^.{1,3}$/.test(next) || separator !== SEPARATORS[0]);
      if (/[\p{L}\d]/u.test(head) && !own && (named || patterned))
        return [...splitText(head, usual), ...splitText(tail, usual)];
    }
  }
  const glued = GLUED.map((pattern) => text.match(pattern)).find(
    (match) => match && match[0] !== text,
  );
  if (glued)
    return glued.index
      ? [text.slice(0, glued.index), glued[1]]
      : [glued[1], text.slice(glued[0].length)];
  const [, subject, rest] = text.match(/^(\S+) (.+)$/) ?? [];
  return subject && isSubject(subject) && detailOf(rest)?.kind === 'teacher'
    ? [subject, rest]
    : [text];
}

/** Lines of one shape, such as "G1-Physics-Lab 2" over "G2-Chemistry-Lab 1", are parallel lessons. */
function parallelLines(parts) {
  const split = parts.map(({ text }) => text.split(/\s?[-/]\s?/));
  const same =
    parts.length > 1 && split.every((texts) => texts.length > 2 && /\p{L}{2}/u.test(texts[1]));
  return same
    ? parts.map((part, index) => split[index].map((text) => ({ text, parts: [part] })))
    : null;
}

/**
 * The fields of each of a page's cells, given its `lines` and `box`: a list of them for each lesson
 * that it plainly holds, and none for an empty cell.
 * @returns {Field[][][]}
 */
export function fieldsOfCells(entries, exact) {
  const cells = entries.map(({ lines, box }) => {
    const parts = withoutMarks(
      inReadingOrder(lines)
        .map((line) => readLine(line).part)
        .filter(Boolean),
    );
    const empty =
      !parts.some(({ text }) => /\p{L}/u.test(text) && !isVacant(text)) ||
      isVacant(join(['', ...parts.map(({ text }) => text)]).trim());
    return { box, parts: empty ? [] : parts, parallel: parallelLines(parts) };
  });
  const plain = cells.filter(({ parts, parallel }) => parts.length && !parallel);
  const joined = exact
    ? plain.map(({ parts }) => parts.map((part) => ({ text: part.text, parts: [part] })))
    : joinWrapped(plain);
  const firsts = joined.map(
    ([first, next]) => first.text + (next?.text.startsWith('(') ? next.text : ''),
  );
  const usual = SEPARATORS.filter((separator) => {
    const parted = firsts.filter((text) => separator.test(text));
    return (
      new Set(parted).size > 2 &&
      parted.length > firsts.length * 0.6 &&
      (separator === SEPARATORS[0] ||
        parted.some((text) => splitText(text, [separator]).slice(1).some(detailOf)))
    );
  });
  const split = new Map(
    plain.map((cell, index) => [
      cell,
      joined[index].flatMap((field) =>
        splitText(field.text, usual)
          .filter(Boolean)
          .map((text) => ({ ...field, text })),
      ),
    ]),
  );
  return cells.map((cell) => cell.parallel ?? (split.has(cell) ? [split.get(cell)] : []));
}
