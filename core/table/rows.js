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

function rowOf({ lesson, day, week }, table, doubts, choice = null) {
  const { when, titleField, locationField } = lesson;
  const start = clockText(when.start);
  const parts = [titleField, ...lesson.fields].flatMap((field) => field.parts);
  const shown = [...titleField.parts, ...(locationField?.parts ?? [])];
  const timeError = !start && (when.unreadable || !when.period) ? 'unreadableTime' : null;
  return {
    title: cutText(lesson.title, LIMITS.title),
    location: cutText(lesson.location, LIMITS.location),
    teacher: cutText(lesson.teacher, LIMITS.teacher),
    day,
    week,
    start,
    end: start && when.end > when.start ? clockText(when.end) : null,
    period: when.period,
    choice,
    ...(table.keepsRecords && { record: lesson.record }),
    error: day === null ? 'unreadableDay' : timeError,
    doubts,
    raw: inRows(lesson.listed ?? lesson.lines)
      .map((row) => row.map(({ text }) => text).join(' '))
      .join('\n'),
    lines: [...new Set(parts.map(({ line }) => indexesOf(table.lines).get(line)))],
    box: boxInPhoto(table, lesson.box),
    textBox: boxInPhoto(table, grow(around(shown), letterSize(shown[0]) / 3, table)),
  };
}

/** Each lesson on each of its days, once and in order, `from` one minute or period `to` another. */
function meetingsOf(lessons, { keepsRecords }) {
  const meetings = lessons.flatMap((lesson) => {
    const { start, end, period } = lesson.when;
    const [from, to] = start === null ? [period?.[0], period?.[1] + 1] : [start, end ?? start + 1];
    const days = lesson.days.length ? lesson.days : [{ day: null, doubts: [] }];
    return days.map((day) => ({ ...day, week: day.week ?? lesson.week ?? null, from, to, lesson }));
  });
  const keyOf = ({ week, day, from, lesson }) =>
    [week, day, from, lesson.title, lesson.location, keepsRecords && lesson.record].join();
  const distinct = [...groupBy(meetings, keyOf).values()].map(([first]) => first);
  return distinct.sort((a, b) => a.week - b.week || a.day - b.day || a.from - b.from || 0);
}

/** Lessons at the same time are options, of which a person takes one. Numbers each such choice. */
function choicesAmong(meetings) {
  const overlaps = (a, b, group) =>
    a.day && a.day === b.day && a.week === b.week && group.some(({ to }) => b.from < to);
  const choices = runsOf(meetings, overlaps).filter(({ length }) => length > 1);
  return new Map(choices.flatMap((options, index) => options.map((own) => [own, index + 1])));
}

/** Bell times, where the rows of the table are numbered and print both their times. */
function bellsOf(periods) {
  const isSound = ({ period, start, end, oddStart, oddEnd }) =>
    period !== null && isInDay(start) && isInDay(end) && !oddStart && !oddEnd;
  const byName = groupBy(periods.filter(isSound), ({ period }) => String(period));
  return [...byName].map(([name, [{ start, end }]]) => ({ name, startMin: start, endMin: end }));
}

const isPlaced = ({ listed, loose, days, when }) =>
  listed || (days.length && !loose && !(when.unheaded && when.start === null));

/** What `tableToRows` gives, and the `lessons`, `unplaced` lessons and list `columns` behind it. */
export function readTable(table) {
  const hasGrid = table.layout && table.columns.length > 1 && table.rows.length > 1;
  const read = table.layout === 'list' ? readList : readGrid;
  const { entries = [], days = [], periods = [], columns } = hasGrid ? read(table) : {};
  const all = lessonsOf(entries, table);
  const [lessons, unplaced] = [all.filter(isPlaced), all.filter((lesson) => !isPlaced(lesson))];
  const doubtsOf = doubtsAmong(lessons);
  function toRows(list) {
    const meetings = meetingsOf(list, table);
    const choices = choicesAmong(meetings);
    return meetings.map((own) => rowOf(own, table, doubtsOf(own), choices.get(own)));
  }
  const found = toRows(lessons);
  const rows = table.exact ? found : found.slice(0, MOST_ROWS);
  const unused = toRows(unusedLessons(lessons, unplaced)).map((row) => ({ ...row, choice: null }));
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
