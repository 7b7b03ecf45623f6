import { distance } from 'fastest-levenshtein';
import { groupBy } from '#core';
import { around, height, width } from '../geometry.js';
import { inReadingOrder } from '../layout/reading.js';
import { best, mean, neighbours } from '#core/numbers.js';
import { isRoom, isVacant, splitDetail, unbracketed, withoutLabel } from './details.js';
import { timesIn } from './times.js';
import { hasRival, titleStart } from './titleLine.js';
import { carriesOn, join } from './wrapping.js';

/** A numeral that wraps to a line of its own reads as "1", but is too thin to have a flag. */
const textOf = (line) => (line.text === '1' && width(line) < height(line) * 0.25 ? 'I' : line.text);

function asOneLine(parts) {
  return {
    ...best(parts, width),
    ...around(parts),
    text: withoutLabel(join(parts.map(textOf))),
    confidence: Math.min(...parts.map(({ confidence }) => confidence)),
    weak: parts.map(({ weak }) => weak).join(''),
    others: parts.length > 1 ? [] : parts[0].others,
  };
}

const isWriting = ({ text, confidence, stray }) =>
  /[\p{L}\d]/u.test(text) &&
  !/^[一ーニ二三xX]$/.test(text) &&
  confidence > (stray ? 0.9 : text.length > 1 ? 0 : 0.6);

/** The texts found under more than one other: a teacher's name goes with many subjects. */
export function floatingTexts(cells) {
  const pairs = cells.flatMap((lines) => neighbours(inReadingOrder(lines).flat()));
  const under = groupBy(pairs, ([, below]) => below.text);
  const varies = (list) =>
    list.some(([{ text }]) => distance(text, list[0][0].text) > text.length / 2);
  return new Set([...under.keys()].filter((text) => varies(under.get(text))));
}

/**
 * Sorts a cell's lines into the title, with wrapped lines rejoined, the room and any printed times.
 * `unclear` says that the title might have other lines. Gives `null` for an empty cell.
 */
export function readCell(parts, box, floating = new Set()) {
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
    odds.push(carriesOn(title, rest[0], rest.slice(1), { box, floating }));
    if (odds.at(-1) < 0.5) break;
    title.push(rest.shift());
  }
  const details = [...rest, ...lines.slice(0, titleStart(lines))]
    .flatMap(({ text }) => text.split(/\s?[·•|]\s?/))
    .map(unbracketed);

  const withLine = (index, text) => join(title.map((line, i) => (i === index ? text : line.text)));
  const [name, ...inline] = splitDetail(withLine());
  const location = [...inline, ...details].find(isRoom) ?? '';
  return {
    title: name,
    others: title.flatMap((line, index) =>
      line.others.map((text) => splitDetail(withLine(index, text))[0]),
    ),
    confidence: Math.min(...title.map(({ confidence }) => confidence)),
    weak: title.map(({ weak }) => weak).join(''),
    unclear:
      odds.some((likely) => likely > 0.35 && likely < 0.65) || hasRival(name, title[0], rest),
    location,
    locationConfidence: mean(
      lines
        .filter(({ text }) => location && text.includes(location))
        .map(({ confidence }) => confidence),
    ),
    textBox: around([...title, ...lines.filter(({ text }) => location && text.includes(location))]),
    lineHeight: height(title[0]),
    times: timed.flatMap(({ times }) => times),
    raw: all.map(({ text }) => text).join('\n'),
  };
}
