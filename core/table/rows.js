import { groupBy, pick } from '../collections.js';
import { oncePer, runsOf } from '../numbers.js';
import { cutText } from '../text.js';
import { LIMITS } from '../timetable/limits.js';
import { MINUTES_PER_DAY, toClockText } from '../timetable/week.js';
import { around, grow, inRows, letterSize } from './boxes.js';
import { doubtsAmong } from './doubts.js';
import { readGrid } from './lessons/grid.js';
import { lessonsOf } from './lessons/lessons.js';
import { readList } from './lessons/list.js';
import { boxInPhoto } from './photo.js';
import { unusedLessons, warningsOf } from './warnings.js';

const MOST_ROWS = 200;

const indexesOf = oncePer((lines) => new Map(lines.map((line, index) => [line, index])));
const isInDay = (minute) => minute !== null && minute >= 0 && minute <= MINUTES_PER_DAY;
const clockText = (minute) => (isInDay(minute) ? toClockText(minute % MINUTES_PER_DAY) : null);

function rowsOf(lesson, table, doubts) {
  const { when, titleField, locationField } = lesson;
  const start = clockText(when.start);
  const parts = [titleField, ...lesson.fields].flatMap((field) => field.parts);
  const shown = [...titleField.parts, ...(locationField?.parts ?? [])];
  const timeError = !start && (when.unreadable || !when.period) ? 'unreadableTime' : null;
  const days = lesson.days.length ? lesson.days : [{ day: null, doubts: [] }];
  return days.map(({ day, week, doubts: dayDoubts }) => ({
    title: cutText(lesson.title, LIMITS.title),
    location: cutText(lesson.location, LIMITS.location),
    teacher: cutText(lesson.teacher, LIMITS.teacher),
    day,
    week: week ?? lesson.week ?? null,
    start,
    end: start && when.end > when.start ? clockText(when.end) : null,
    period: when.period,
    choice: null,
    ...(table.keepsRecords && { record: lesson.record }),
    error: day === null ? 'unreadableDay' : timeError,
    doubts: [...doubts, ...dayDoubts],
    raw: inRows(lesson.listed ?? lesson.lines)
      .map((row) => row.map(({ text }) => text).join(' '))
      .join('\n'),
    lines: [...new Set(parts.map(({ line }) => indexesOf(table.lines).get(line)))],
    box: boxInPhoto(table, lesson.box),
    textBox: boxInPhoto(table, grow(around(shown), letterSize(shown[0]) / 3, table)),
  }));
}

/** Where a row starts and stops, as texts that sort by week, day and time or period. */
const extentOf = oncePer(({ week, day, start, end, period }) => {
  const [first, last] = (period ?? []).map((number) => `p${String(number).padStart(2)}`);
  const [from, to] = start
    ? [start, end?.replace('00:00', '24:00') ?? `${start}+`]
    : [first, `${last}+`];
  return { from: `${week ?? 0} ${day ?? 0} ${from}`, to: `${week ?? 0} ${day ?? 0} ${to}` };
});

function inWeekOrder(rows) {
  const byStart = groupBy(rows, (row) => extentOf(row).from);
  const distinct = (same) => groupBy(same, (row) => [row.title, row.location, row.record].join());
  return [...byStart.keys()]
    .sort()
    .flatMap((from) => [...distinct(byStart.get(from))].map(([, [row]]) => row));
}

/** Lessons at the same time are options, of which a person takes one. */
function withChoices(rows) {
  const overlaps = (_, row, group) =>
    group.some((other) => !row.error && !other.error && extentOf(row).from < extentOf(other).to);
  const groups = runsOf(rows, overlaps);
  const choices = groups.filter(({ length }) => length > 1);
  return groups.flatMap((group) =>
    group.length > 1 ? group.map((row) => ({ ...row, choice: choices.indexOf(group) + 1 })) : group,
  );
}

/** Bell times, where the rows of the table are numbered and print both their times. */
function bellsOf(periods) {
  const isSound = ({ period, start, end, oddStart, oddEnd }) =>
    period !== null && isInDay(start) && isInDay(end) && !oddStart && !oddEnd;
  const byName = groupBy(periods.filter(isSound), ({ period }) => String(period));
  return [...byName].map(([name, [{ start, end }]]) => ({ name, startMin: start, endMin: end }));
}

const isPlaced = ({ listed, days, when }) =>
  listed || (days.length && !(when.unheaded && when.start === null));

/** What `tableToRows` gives, and the `lessons`, `unplaced` lessons and list `columns` behind it. */
export function readTable(table) {
  const hasGrid = table.layout && table.columns.length > 1 && table.rows.length > 1;
  const read = table.layout === 'list' ? readList : readGrid;
  const { entries = [], days = [], periods = [], columns } = hasGrid ? read(table) : {};
  const all = lessonsOf(entries, table);
  const [lessons, unplaced] = [all.filter(isPlaced), all.filter((lesson) => !isPlaced(lesson))];
  const doubtsOf = doubtsAmong(lessons);
  const toRows = (list) => inWeekOrder(list.flatMap((own) => rowsOf(own, table, doubtsOf(own))));
  const found = withChoices(toRows(lessons));
  const rows = table.exact ? found : found.slice(0, MOST_ROWS);
  const unused = toRows(unusedLessons(lessons, unplaced));
  return {
    rows,
    unused,
    warnings: warningsOf({ table, rows, unused, lessons, cut: rows.length < found.length }),
    periods: bellsOf(periods),
    days: days.map((own) => pick(own, ['day', 'week'])),
    times: periods.map((own) => pick(own, ['period', 'start', 'end'])),
    lessons,
    unplaced,
    columns,
  };
}

/**
 * The lessons in a table. It is pure, and is run again whenever the grid is changed.
 * @param {Table} table
 * @returns {TableReading}
 */
export function tableToRows(table) {
  const { lessons, unplaced, columns, ...reading } = readTable(table);
  return reading;
}
