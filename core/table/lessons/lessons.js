import { groupBy } from '../../collections.js';
import { isBreakTitle } from '../../draft/breaks.js';
import { many, most, oncePer } from '../../numbers.js';
import { LEGIBLE } from '../../spelling/confidence.js';
import { agreeOnTitles } from '../../spelling/vote.js';
import { inReadingOrder, NEAR, width } from '../boxes.js';
import { withTitlesDoubted } from '../doubts.js';
import { spanOf } from '../text/clock.js';
import { unbracketed } from '../text/details.js';
import { fieldsOfCells, readLine } from '../text/fields.js';
import { confidenceOf, labelFields } from '../text/roles.js';
import { join } from '../text/wrapping.js';

/** Times printed in a lesson's own cell are better evidence than where the cell lies. */
function withPrintedTimes({ when, lines, listed }) {
  const times = listed ? [] : inReadingOrder(lines).flatMap((line) => readLine(line).times);
  if (!times.length) return when;
  const { start, end } = spanOf(times, when.start ?? undefined);
  const isFar = when.start !== null && Math.abs(start - when.start) > (end ? 90 : 20);
  if (isFar) return end ? { ...when, doubts: ['start', 'end'] } : when;
  const period = when.counted ? null : when.period;
  return { period, start, end: end ?? (when.end > start ? when.end : null), doubts: [] };
}

/** A title as the spelling vote takes it, with what else each of its lines might say. */
function titleOf({ text, parts }) {
  const readingsBy = (part) =>
    part.others.map((other) => join(parts.map((own) => (own === part ? { text: other } : own))));
  return {
    title: text,
    others: join(parts) === text ? parts.flatMap(readingsBy) : [],
    confidence: confidenceOf({ parts }),
    weak: parts.map(({ weak }) => weak).join(''),
  };
}

/** Where a list has a column of titles, all that it holds is the title. */
function givenLessons({ lines, given }) {
  const parts = lines.map((line) => ({ ...line, line }));
  const titleField = { text: join(parts), parts };
  return parts.length ? [{ titleField, fields: [titleField], ...given }] : [];
}

function readTexts(entries, exact) {
  const open = entries.map((entry) => (entry.given ? { lines: [] } : entry));
  const labelled = labelFields(fieldsOfCells(open, exact));
  const texts = entries.flatMap((entry, place) =>
    (entry.given ? givenLessons(entry) : labelled[place]).map((lesson) => ({
      place,
      location: unbracketed(lesson.locationField?.text ?? ''),
      teacher: unbracketed(lesson.teacherField?.text ?? ''),
      ...titleOf(lesson.titleField),
      ...lesson,
    })),
  );
  return exact
    ? texts.map((text) => ({ ...text, doubted: text.rivalled }))
    : withTitlesDoubted(agreeOnTitles(texts));
}

/** A break across the week only fills the table. It may be spelt out a letter to each day. */
function withoutFillers(lessons) {
  const isLetter = ({ title }) => title.length === 1;
  const isBreak = ({ title }) => isBreakTitle(title);
  const lettered = many(lessons, isLetter);
  const isSpeltOut = (row) =>
    !lettered &&
    !row[0].listed &&
    most(row, isLetter) &&
    (!row[0].when.period || row[0].when.counted) &&
    row.length > 2;
  const isBanner = (own) =>
    own.days.length > 1 &&
    (own.when.unheaded || isBreak(own) || (own.days.length > 2 && own.confidence < LEGIBLE));
  return [...groupBy(lessons, ({ when }) => `${when.start} ${when.period}`).values()]
    .flatMap((row) => (row.every(isBreak) || isSpeltOut(row) ? [] : row))
    .filter((lesson) => lesson.listed || !isBanner(lesson));
}

const lastRead = oncePer(() => ({}));

/**
 * Reads the text of a table's entries: one lesson for each, or several where it holds options. Most
 * steps of a drag leave the same lines together, so the last result for a page is kept.
 */
export function lessonsOf(entries, { lines, exact }) {
  const last = lastRead(lines);
  const keyOf = (entry) => [
    entry.lines.map(({ x0, y0 }) => [x0, y0]),
    Math.round(width(entry.box) / NEAR),
    entry.given,
  ];
  const key = JSON.stringify(entries.map(keyOf));
  if (last.key !== key) Object.assign(last, { key, texts: readTexts(entries, exact) });
  const placed = entries.map((entry) => ({ ...entry, when: withPrintedTimes(entry) }));
  return withoutFillers(last.texts.map((text) => ({ ...placed[text.place], ...text })));
}
