import { groupBy, pick } from '../collections.js';
import { parseTime } from '../parse/index.js';
import { cleanText } from '../text.js';
import { MINUTES_PER_DAY, asEndMinute } from '../timetable/week.js';
import { withAnswers } from './bells.js';
import { isBreakTitle } from './breaks.js';
import { appendRows, subjectColors } from './create.js';

/**
 * @typedef {object} Page What the reader said of one photo or sheet, besides its rows.
 * @property {string[]} warnings
 * @property {object[]} unused Text that no row used, each as the draft row that it would be.
 * @property {object[]} periods The bell times that it prints.
 * @property {object[]} days What each step of its day axis is taken for, and `times` the other's.
 * @property {object} [table] Its lines and grid, to read it again by another grid.
 * @property {DraftRow[]} [dropped] Rows with a user's answer that the present grid does not give.
 */

const READER_FIELDS = { start: 'startMin', end: 'endMin', week: 'weeks' };
const ABOUT_UNUSED = ['unusedText', 'emptyDay'];

// A larger number is a room or a year that was taken for a period.
const isPeriod = (number) => number >= 0 && number <= 24;

/** Whether a draft's rows were read from a page, and so may be misread. */
export const isRead = ({ source }) => source === 'photo' || source === 'sheet';

function readTimes({ start, end, endsNextDay, error }) {
  const [startMin, endMin] = [start, end].map((text) => (text ? parseTime(text) : null));
  // The reader's error must block Save, even where it also made a guess.
  if (error === 'unreadableTime' && startMin !== null && endMin !== null) {
    return { startMin: null, endMin: null };
  }
  return { startMin, endMin: endsNextDay ? endMin + MINUTES_PER_DAY : asEndMinute(endMin) };
}

/** A reader's rows as a draft's. `reading.key` names the text, whichever grid it is read by. */
export function toDraftRows(rows, photoId) {
  const byLine = groupBy(rows, ({ lines }) => lines?.[0]);
  return rows.map((row) => {
    const title = cleanText(row.title ?? '');
    const line = row.lines?.[0];
    return {
      title,
      location: cleanText(row.location ?? ''),
      teacher: cleanText(row.teacher ?? '') || undefined,
      day: row.error === 'unreadableDay' ? null : (row.day ?? null),
      weeks: row.week ? [row.week] : undefined,
      ...pick(row, ['date', 'from', 'until', 'exceptions']),
      ...readTimes(row),
      period: row.period?.every(isPeriod) ? row.period : null,
      checked: isBreakTitle(title) ? false : null,
      reading: {
        photoId,
        // A cell that spans days gives a row for each.
        key: line === undefined ? null : `${photoId} ${line} ${byLine.get(line).indexOf(row)}`,
        choice: row.choice ?? null,
        raw: row.raw ?? '',
        box: row.box ?? null,
        textBox: row.textBox ?? null,
        error: row.error ?? null,
        doubts: (row.doubts ?? []).map((field) => READER_FIELDS[field] ?? field),
      },
    };
  });
}

/** The index of the line on which a row's title starts. */
export const lineOf = ({ reading }) => Number(reading.key?.split(' ').at(-2));

/** What a row that was split from `host` shares with it, and its own `reading` in that cell. */
export const inCellOf = (host, reading) => ({
  ...pick(host, ['day', 'weeks', 'period', 'startMin', 'endMin', 'timedByBells']),
  reading: {
    ...reading,
    ...pick(host.reading, ['box', 'choice']),
    splitFrom: host.reading.splitFrom ?? host.reading.key,
  },
});

export function withPage(draft, photoId, reply) {
  const { warnings = [], unused = [], periods = [], days = [], times = [], table, dropped } = reply;
  const page = {
    warnings,
    unused: toDraftRows(unused, photoId),
    periods,
    days,
    times,
    table,
    dropped,
  };
  return { ...draft, pages: { ...draft.pages, [photoId]: page } };
}

/** Adds rows that were read. They take the colours, bell times and length that are known. */
export function appendReadRows(draft, rows, knownEvents = []) {
  const colorOf = subjectColors([...knownEvents, ...draft.rows], rows);
  const colored = rows.map((row) => ({ ...row, color: colorOf(row.title) }));
  return withAnswers(appendRows(draft, colored));
}

/** Adds a reader's reply. Subjects among `knownEvents` keep the colour that the person knows. */
export const appendReading = (draft, { rows, photoId, knownEvents, ...page }) =>
  appendReadRows(withPage(draft, photoId, page), toDraftRows(rows, photoId), knownEvents);

/** The `warnings` that still hold for the pages, and their `unused` text that is not yet a row. */
export function previewPages({ pages = {}, rows }) {
  const taken = new Set(rows.map(({ reading }) => reading?.key));
  const left = Object.values(pages).map(({ warnings, unused }) => {
    const rest = unused.filter(({ reading }) => !taken.has(reading.key));
    const isAllTaken = unused.length > 0 && rest.length === 0;
    const holding = (rows.length ? warnings : ['noLessons']).filter(
      (code) => !(isAllTaken && ABOUT_UNUSED.includes(code)),
    );
    return { rest, holding };
  });
  return {
    warnings: [...new Set(left.flatMap(({ holding }) => holding))],
    unused: left.flatMap(({ rest }) => rest),
  };
}

/** A lesson in a cell where none was read. It counts as typed, so that no other grid drops it. */
export const addCell = (draft, { photoId, cell }) =>
  appendReadRows(draft, [{ ...toDraftRows([cell], photoId)[0], checked: true, typed: ['title'] }]);

export const addUnused = (draft, { keys }) =>
  appendReadRows(
    draft,
    previewPages(draft)
      .unused.filter(({ reading }) => keys.includes(reading.key))
      .map((row) => ({ ...row, checked: true })),
  );

/** One of `items` for each cell. A cell that spans days is a row for each, but is drawn once. */
export const onePerCell = (items, rowOf = (row) => row) =>
  [...groupBy(items, (item) => `${rowOf(item).reading.box}`).values()].map(([first]) => first);
