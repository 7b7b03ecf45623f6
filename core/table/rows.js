import { groupBy } from '../collections.js';
import { median, oncePer, runsOf, shareOf, sortedBy } from '../numbers.js';
import { isSubject } from '../spelling/subjects.js';
import { cutText } from '../text.js';
import { LIMITS } from '../timetable/schema.js';
import { spansOverlap } from '../timetable/overlap.js';
import { MINUTES_PER_DAY, toClockText } from '../timetable/week.js';
import { around, grow, inRows, letterSize } from './boxes.js';
import { readGrid } from './lessons/grid.js';
import { lessonsOf } from './lessons/lessons.js';
import { readList } from './lessons/list.js';
import { boxInPhoto } from './photo.js';
import { detailOf } from './text/details.js';
import { unusedLessons, warningsOf } from './warnings.js';

const MOST_ROWS = 200;
const USUAL_MINUTES = { least: 15, most: 240 };
const LABEL_MARKS = /[[\]【】^*_=|]/;

const indexesOf = oncePer((lines) => new Map(lines.map((line, index) => [line, index])));
const isInDay = (minute) => minute !== null && minute >= 0 && minute <= MINUTES_PER_DAY;
const clockText = (minute) => (isInDay(minute) ? toClockText(minute % MINUTES_PER_DAY) : null);

function rowsOf(lesson, table, { usualLength, mostEnd }) {
  const { when, title, titleField, locationField } = lesson;
  const start = clockText(when.start);
  const length = when.end && when.end - when.start;
  const oddTitle =
    !isSubject(title) &&
    (LABEL_MARKS.test(title) || (detailOf(title)?.weight > 1 && !lesson.given));
  const doubts = [
    (lesson.doubted || lesson.unclear || (oddTitle && !table.exact)) && 'title',
    locationField?.parts.some(({ confidence }) => confidence < 0.5) && 'location',
    ...when.doubts,
    mostEnd && start && !length && 'end',
    length &&
      (length < USUAL_MINUTES.least || length > Math.max(USUAL_MINUTES.most, usualLength * 2)) &&
      'end',
  ];
  const lines = [
    ...new Set(
      [titleField, ...lesson.fields].flatMap(({ parts }) =>
        parts.map(({ line }) => line.line ?? line),
      ),
    ),
  ];
  const shown = [...titleField.parts, ...(locationField?.parts ?? [])];
  const timeless = start === null && (when.unreadable || !when.period);
  return (lesson.days.length ? lesson.days : [{ day: null, doubts: [] }]).map(
    ({ day, week, doubts: dayDoubts }) => ({
      title: cutText(title, LIMITS.title),
      location: cutText(lesson.location, LIMITS.location),
      teacher: cutText(lesson.teacher, LIMITS.teacher),
      day,
      week: week ?? lesson.week ?? null,
      start,
      end: start && when.end > when.start ? clockText(when.end) : null,
      period: when.period,
      choice: null,
      ...(table.keepsRecords && { record: lesson.record }),
      error: day === null ? 'unreadableDay' : timeless ? 'unreadableTime' : null,
      doubts: [...new Set([...doubts, ...dayDoubts].filter(Boolean))],
      raw: inRows(lesson.listed ?? lesson.lines)
        .map((row) => row.map(({ text }) => text).join(' '))
        .join('\n'),
      lines: lines.map((line) => indexesOf(table.lines).get(line)),
      box: boxInPhoto(table, lesson.box),
      textBox: boxInPhoto(table, grow(around(shown), letterSize(shown[0]) / 3, table)),
      span: start
        ? { startMin: when.start, endMin: when.end ?? when.start + 1 }
        : when.period && { startMin: when.period[0], endMin: when.period[1] + 1 },
    }),
  );
}

/** Lessons at the same time are options, of which a person takes one. */
function withChoices(rows, exact) {
  const days = groupBy(
    rows.filter(({ error }) => !error),
    ({ day, week, start }) => `${day} ${week} ${!start}`,
  );
  const clusters = [...days.values()]
    .flatMap((day) =>
      runsOf(
        sortedBy(day, ({ span }) => span.startMin),
        (_, row, group) => group.some(({ span }) => spansOverlap(span, row.span)),
      ),
    )
    .filter((cluster) => cluster.length > 1);
  const choices = new Map(
    clusters.flatMap((cluster, index) => cluster.map((row) => [row, index + 1])),
  );
  // Two that only partly overlap more likely have a wrong time.
  const ragged = new Set(
    clusters
      .filter(
        (cluster) => new Set(cluster.map(({ span }) => `${span.startMin} ${span.endMin}`)).size > 1,
      )
      .flat(),
  );
  return rows.map((row) => ({
    ...row,
    choice: choices.get(row) ?? null,
    doubts: ragged.has(row) && !exact ? [...new Set([...row.doubts, 'end'])] : row.doubts,
  }));
}

const inWeekOrder = (a, b) =>
  a.week - b.week || a.day - b.day || a.span?.startMin - b.span?.startMin || 0;
const withoutSpan = ({ span, ...row }) => row;

/** Bell times, where the rows of the table are numbered and print both their times. */
const bellsOf = (periods) =>
  [
    ...groupBy(
      periods.filter(
        ({ period, start, end, doubts }) =>
          period !== null && isInDay(start) && isInDay(end) && !doubts.length,
      ),
      ({ period }) => period,
    ),
  ].map(([period, [{ start, end }]]) => ({ name: String(period), startMin: start, endMin: end }));

/** What `tableToRows` gives, and the `lessons` and list `columns` behind it. */
export function readTable(table) {
  const hasGrid = table.layout && table.columns.length > 1 && table.rows.length > 1;
  const read = table.layout === 'list' ? readList : readGrid;
  const { entries, days, periods, columns } = hasGrid
    ? read(table)
    : { entries: [], days: [], periods: [] };
  const all = lessonsOf(entries, table);
  const isPlaced = ({ listed, days: own, when }) =>
    listed || (own.length && !(when.unheaded && when.start === null));
  const lessons = all.filter((lesson) => !lesson.filler && isPlaced(lesson));
  const usualLength = median(
    lessons.map(({ when }) => when.end - when.start).filter((length) => length > 0),
  );
  const mostEnd = shareOf(lessons, ({ when }) => when.end) > 0.7;
  const toRows = (list) =>
    list.flatMap((lesson) => rowsOf(lesson, table, { usualLength, mostEnd })).sort(inWeekOrder);
  const distinct = groupBy(
    toRows(lessons),
    ({ title, day, week, start, period, location, record }) =>
      [title, day, week, start, period, location, record].join(),
  );
  const rows = withChoices(
    [...distinct.values()].map(([row]) => row),
    table.exact,
  ).map(withoutSpan);
  const unused = toRows(unusedLessons(all, lessons)).map(withoutSpan);
  return {
    rows: table.exact ? rows : rows.slice(0, MOST_ROWS),
    unused,
    warnings: warningsOf({
      table,
      rows,
      unused,
      lessons,
      cut: !table.exact && rows.length > MOST_ROWS,
    }),
    periods: bellsOf(periods),
    days: days.map(({ day, week }) => ({ day, week })),
    times: periods.map(({ period, start, end }) => ({ period, start, end })),
    lessons,
    unplaced: all.filter((lesson) => !lesson.filler && !isPlaced(lesson)).length,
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
