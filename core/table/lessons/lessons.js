import { isBreakTitle } from '../../draft/breaks.js';
import { groupBy } from '../../collections.js';
import { median, oncePer } from '../../numbers.js';
import { isSubject } from '../../spelling/subjects.js';
import { height, inReadingOrder, width } from '../boxes.js';
import { EAST_ASIAN } from '../text/details.js';
import { agreeOnTitles } from '../../spelling/vote.js';
import { spanOf } from '../text/clock.js';
import { fieldsOfCells, readLine } from '../text/fields.js';
import { labelFields } from '../text/roles.js';
import { emsOf, join, looksAlike } from '../text/wrapping.js';

/** Times printed in a lesson's own cell are better evidence than where the cell lies. */
function withPrintedTimes({ when, lines, listed }) {
  const times = listed ? [] : inReadingOrder(lines).flatMap((line) => readLine(line).times);
  if (!times.length) return when;
  const { start, end } = spanOf(times, when.start ?? undefined);
  if (when.start === null)
    return { period: when.counted ? null : when.period, start, end, doubts: [] };
  const near = Math.abs(start - when.start) <= (end === null ? 20 : 90);
  if (!near) return end === null ? when : { ...when, doubts: ['start', 'end'] };
  return {
    period: when.period,
    start,
    end: end ?? (when.end > start ? when.end : null),
    doubts: [],
  };
}

/** A title as the spelling vote takes it, with what else each of its lines might say. */
function titleOf({ text, parts }) {
  const whole = join(parts.map((part) => part.text));
  const withLine = (index, other) =>
    join(parts.map((part, at) => (at === index ? other : part.text)));
  return {
    title: text,
    others:
      whole === text
        ? parts.flatMap(({ others }, index) => others.map((other) => withLine(index, other)))
        : [],
    confidence: Math.min(...parts.map(({ confidence }) => confidence)),
    weak: parts.map(({ weak }) => weak).join(''),
  };
}

const bare = (field) => field?.text.replace(/^\((.*)\)$/, '$1') ?? '';

/** Where a list has a column of titles, all that it holds is the title. */
function givenLesson({ lines, given }) {
  const parts = inReadingOrder(lines).map((line) => ({ ...line, line }));
  const title = parts.length && { text: join(parts.map(({ text }) => text)), parts };
  return title
    ? [
        {
          title,
          fields: [title],
          location: { text: given.location, parts: [] },
          teacher: { text: given.teacher, parts: [] },
        },
      ]
    : [];
}

/** Marks what only fills the table: a break across the week, perhaps spelt out a letter to each day. */
function withFillersMarked(lessons) {
  const together = groupBy(lessons, ({ when }) => `${when.start} ${when.period}`);
  const isLetter = ({ title }) => title.length === 1;
  const fewLetters = lessons.filter(isLetter).length < lessons.length / 3;
  return lessons.map((lesson) => {
    const { title, days, when, confidence } = lesson;
    const alongside = together.get(`${when.start} ${when.period}`);
    const filler =
      (days.length > 2 && !lesson.listed && (confidence < 0.8 || when.unheaded)) ||
      (fewLetters && alongside.every(isLetter)) ||
      (isBreakTitle(title) &&
        (days.length !== 1 ||
          when.start === null ||
          when.unheaded ||
          alongside.every((other) => isBreakTitle(other.title))));
    return { ...lesson, filler };
  });
}

/** OCR can pass over a character with full confidence, but the line is then too wide for its text. */
function withGapsDoubted(lessons) {
  const linesOf = ({ titleField }) =>
    titleField.parts.filter(
      ({ text, line }) => text === line.text && text.length > 1 && EAST_ASIAN.test(text),
    );
  const pitchOf = (part) => width(part) / emsOf(part.text);
  const usual = median(lessons.flatMap(linesOf).map(pitchOf));
  const hasGap = (part) =>
    width(part) - emsOf(part.text) * usual > usual * 0.45 &&
    width(part) / height(part) > emsOf(part.text) + 0.45;
  return lessons.map((lesson) => ({
    ...lesson,
    unclear: lesson.unclear || (!isSubject(lesson.title) && linesOf(lesson).some(hasGap)),
  }));
}

/** Whether the text after a title is in the same type and is nothing that we can name. */
function mayGoOn({ title, fields, location, teacher }) {
  const next = fields[fields.indexOf(title) + 1];
  return (
    Boolean(next) &&
    !(next.detail?.weight > 1) &&
    next !== location &&
    next !== teacher &&
    looksAlike(title.parts.at(-1), next.parts[0])
  );
}

function readTexts(entries, exact) {
  const open = entries.filter(({ given }) => !given);
  const labelled = new Map(
    labelFields(fieldsOfCells(open, exact)).map((lessons, index) => [open[index], lessons]),
  );
  const usualCount = median([...labelled.values()].flat().map(({ fields }) => fields.length));
  const texts = entries.flatMap((entry, place) =>
    (labelled.get(entry) ?? givenLesson(entry)).map((lesson) => ({
      place,
      ...titleOf(lesson.title),
      titleField: lesson.title,
      fields: lesson.fields,
      unclear:
        lesson.rivalled ||
        (!isSubject(lesson.title.text) &&
          (lesson.title.unclear || (lesson.fields.length > usualCount && mayGoOn(lesson)))),
      location: bare(lesson.location),
      locationField: lesson.location,
      teacher: bare(lesson.teacher),
      week: lesson.week,
    })),
  );
  return exact ? texts : agreeOnTitles(withGapsDoubted(texts));
}

const lastRead = oncePer(() => ({}));

/**
 * Reads the text of a table's entries: one lesson for each, or several where it holds options. Most
 * steps of a drag leave the same lines together, so the last result for a page is kept.
 */
export function lessonsOf(entries, { lines, exact }) {
  const last = lastRead(lines);
  const key = JSON.stringify(
    entries.map((entry) => [
      entry.lines.map(({ x0, y0 }) => [x0, y0]),
      Math.round(width(entry.box) / 20),
      entry.given,
    ]),
  );
  if (last.key !== key) Object.assign(last, { key, texts: readTexts(entries, exact) });
  return withFillersMarked(
    last.texts.map(({ place, ...text }) => ({
      ...entries[place],
      ...text,
      when: withPrintedTimes(entries[place]),
    })),
  );
}
