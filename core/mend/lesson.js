// One lesson in a table. A `side` is 0 for its start and 1 for its end.
import { best, neighbours } from '../numbers.js';
import { around, inReadingOrder, midX, midY, spaceAt } from '../table/boxes.js';
import { boxInPhoto, photoToPage } from '../table/photo.js';
import { lineOf } from '../draft/reading.js';
import { cleanText } from '../text.js';
import { MINUTES_PER_DAY, toClockText } from '../timetable/week.js';

const TIMES = ['startMin', 'endMin'];
const RULER_STEP = 15;
const USUAL_MINUTES = 60;

const timeEdgesOf = ({ layout }) => (layout === 'daysDown' ? ['x0', 'x1'] : ['y0', 'y1']);
const holds = ({ x0, y0, x1, y1 }, [x, y]) => x0 <= x && x <= x1 && y0 <= y && y <= y1;

/** By the middles of its sides, which a slanted photo moves less than its corners. */
export const boxOnPage = (table, [left, top, width, height]) =>
  around(
    [0, 1]
      .flatMap((far) => [
        [left + far * width, top + height / 2],
        [left + width / 2, top + far * height],
      ])
      .map((point) => photoToPage(table, point))
      .map(([x, y]) => ({ x0: x, y0: y, x1: x, y1: y })),
  );

function quarterHours({ start, end, edges: [from, to] }) {
  const stops = [];
  for (
    let minute = Math.ceil(start / RULER_STEP) * RULER_STEP;
    minute <= end;
    minute += RULER_STEP
  ) {
    stops.push({
      at: from + ((minute - start) * (to - from)) / (end - start),
      minute,
      period: null,
    });
  }
  return stops;
}

/** Where lessons can start or end: each a place `at`, with its `minute` and `period` or null. */
function stopsOf({ table, times }, side) {
  if (table.layout === 'list') return [];
  const isTimed = times.some(({ start }) => start !== null);
  const steps = neighbours(table.layout === 'daysDown' ? table.columns : table.rows)
    .map((edges, index) => ({ ...times[index], edges }))
    .filter(({ start, period }) => Number.isFinite(isTimed ? start : period));
  return steps.flatMap((step, index) => {
    const { start, period, edges } = step;
    if (table.ruler && step.end > start) return quarterHours(step);
    const end = step.end ?? steps[index + 1]?.start ?? start + USUAL_MINUTES;
    return [{ at: edges[side], period, minute: isTimed ? [start, end][side] : null }];
  });
}

const nearestStop = (stops, at) => best(stops, (stop) => -Math.abs(stop.at - at));

/** Two weeks one above the other repeat their times, so it is the stop nearest to the row's text. */
function edgeOf(page, row, side) {
  const read = boxOnPage(page.table, row.reading.box)[timeEdgesOf(page.table)[side]];
  const own = stopsOf(page, side).filter(({ minute, period }) =>
    minute === null ? period === row.period?.[side] : minute === row[TIMES[side]],
  );
  return nearestStop(own, read)?.at ?? read;
}

/** The part of the page that a row takes: where it was read, or as far as its typed times reach. */
export function lessonBox(page, row) {
  const box = boxOnPage(page.table, row.reading.box);
  if (!TIMES.some((field) => row.typed.includes(field))) return box;
  const [start, end] = timeEdgesOf(page.table);
  return { ...box, [start]: edgeOf(page, row, 0), [end]: edgeOf(page, row, 1) };
}

/** The row at a point of the page. Of several in one cell, the one whose text is nearest. */
export function lessonAt(page, rows, point) {
  return best(
    rows.filter((row) => holds(lessonBox(page, row), point)),
    ({ reading }) => {
      const text = boxOnPage(page.table, reading.textBox ?? reading.box);
      return -Math.hypot(midX(text) - point[0], midY(text) - point[1]);
    },
  );
}

/** The stops that one side of a row can go to, short of its other side. */
function stopsFor(page, row, side) {
  const other = edgeOf(page, row, 1 - side);
  return stopsOf(page, side).filter(({ at }) => (side ? at > other : at < other));
}

/** Without printed times, both times are cleared, so that the row follows the bells again. */
function fieldsAt(page, row, side, stop) {
  if (!stop) return undefined;
  const ends = [0, 1].map((each) => {
    if (each === side) return stop;
    const near = nearestStop(stopsOf(page, each), edgeOf(page, row, each));
    return { ...near, minute: near.minute === null ? null : (row[TIMES[each]] ?? near.minute) };
  });
  const period = ends.map((end) => end.period);
  return {
    startMin: ends[0].minute,
    endMin: ends[1].minute,
    period: period.includes(null) ? null : period,
  };
}

/** A row's times with one side a stop further in `direction`, if there is one. */
export function nudgeLesson(page, row, side, direction) {
  const edge = edgeOf(page, row, side);
  const ahead = stopsFor(page, row, side).filter(({ at }) => (at - edge) * direction > 1);
  return fieldsAt(page, row, side, nearestStop(ahead, edge));
}

/** A row's times after a drag between two points of the page, which takes its nearer side. */
export function dragLesson(page, row, from, to) {
  const along = page.table.layout === 'daysDown' ? 0 : 1;
  const edges = [0, 1].map((side) => edgeOf(page, row, side));
  const side = from[along] < (edges[0] + edges[1]) / 2 ? 0 : 1;
  const at = edges[side] + to[along] - from[along];
  const stop = nearestStop(stopsFor(page, row, side), at);
  return stop?.at === edges[side] ? undefined : fieldsAt(page, row, side, stop);
}

/** The lines in a row's cell that begin none of `rows`, each as a reader's row for `splitRow`. */
export function otherTextOf({ table }, row, rows) {
  const box = boxOnPage(table, row.reading.box);
  const titled = new Set(rows.map(lineOf));
  return table.lines.flatMap((line, index) => {
    if (titled.has(index) || !holds(box, [midX(line), midY(line)])) return [];
    // A bullet is often read as a mark before the words.
    const title = cleanText(line.text.replace(/^[^\p{L}\p{N}.(]+/u, ''));
    const text = { title, raw: line.text, lines: [index], textBox: boxInPhoto(table, line) };
    return /\p{L}/u.test(title) && !line.stray ? [text] : [];
  });
}

const clockOf = ({ minute }) => (minute === null ? null : toClockText(minute % MINUTES_PER_DAY));

/** The cell of the grid at a point, as the reader's row that `addCell` makes of it, if it has a place. */
export function cellAt(page, rows, [x, y]) {
  const { table, days } = page;
  const [across, down] = [spaceAt(table.columns, x), spaceAt(table.rows, y)];
  const heading = days[table.layout === 'daysDown' ? down : across];
  const [x0, x1, y0, y1] = [
    ...table.columns.slice(across, across + 2),
    ...table.rows.slice(down, down + 2),
  ];
  const cell = { x0, y0, x1, y1 };
  const [start, end] = timeEdgesOf(table).map((edge, side) =>
    nearestStop(stopsOf(page, side), cell[edge]),
  );
  if (across < 0 || down < 0 || !heading?.day || !(start?.at < end?.at)) return undefined;

  // The headings are those of the first table only, where two weeks lie one above the other.
  const nearest = best(rows, ({ reading }) => {
    const box = boxOnPage(table, reading.box);
    return -Math.hypot(midX(box) - x, midY(box) - y);
  });
  const lines = table.lines.filter((line) => holds(cell, [midX(line), midY(line)]));
  return {
    title: inReadingOrder(lines)[0]?.text,
    day: heading.day,
    week: days.some(({ week }) => week > 1) || !heading.week ? heading.week : nearest?.weeks?.[0],
    start: clockOf(start),
    end: clockOf(end),
    period: start.period === null || end.period === null ? null : [start.period, end.period],
    box: boxInPhoto(table, cell),
  };
}
