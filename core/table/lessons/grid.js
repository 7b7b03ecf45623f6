import { groupBy } from '../../collections.js';
import { interpolate, median, nearest, neighbours, runsOf, sortedBy } from '../../numbers.js';
import { height, midX, midY, spaceAt, width } from '../boxes.js';
import { headsDays, readDays } from '../headings/days.js';
import { timeLabels } from '../headings/labels.js';
import { readPeriods } from '../headings/periods.js';
import { readScale } from '../headings/scale.js';
import { weekIn } from '../text/days.js';
import { isContinuation } from '../text/details.js';
import { saysSomething } from '../text/fields.js';
import { linesOf, viewOf } from '../view.js';
import { calendarBlocks } from './blocks.js';
import { spanOver, tableCells } from './cells.js';

/**
 * @typedef {object} Entry Some text and its place in the week, before its fields are told apart.
 * @property {Line[]} lines
 * @property {Box} box
 * @property {{ day: number, week: number | null }[]} days
 * @property {{ start, end, period, doubts: string[], unreadable?: boolean }} when In minutes.
 */

/** Blocks are drawn a little inside their times, so an edge is rounded outwards, to a quarter hour if one is near. */
function roundMinute(minute, outwards) {
  const quarter = Math.round(minute / 15) * 15;
  const beyond = (quarter - minute) * outwards;
  return beyond >= -2 && beyond <= 5 ? quarter : Math.round((minute + outwards) / 5) * 5;
}

function rulerAxis(table, rows, sides) {
  const scale = table.firstStart === undefined ? readScale(sides) : null;
  // A label sits on its line or under it.
  const points = scale
    ? scale.marks.map(({ y, minute }) => [nearest(rows, y - scale.pitch / 5), minute])
    : rows.map((y, index) => [y, table.firstStart + index * (table.step ?? 60)]);
  const distinct = runsOf(points, ([a], [b]) => a === b).map((run) => run.at(-1));
  if (distinct.length < 2 || Number.isNaN(distinct[0][1])) return null;
  const minuteAt = interpolate(distinct);
  const whenOf = ({ y0, y1, touching }) => {
    const overrun = y1 > rows.at(-1) + (rows.at(-1) - rows.at(-2));
    const [start, end] = [y0, overrun ? rows.at(-1) : y1].map((y, side) =>
      roundMinute(minuteAt(y), side && !touching ? 1 : -1),
    );
    return {
      start,
      end,
      period: null,
      doubts: [start % 15 > 0 && 'start', (overrun || end - start < 25) && 'end'].filter(Boolean),
    };
  };
  return {
    whenOf,
    periods: neighbours(rows).map(([y0, y1]) => whenOf({ y0, y1 })),
  };
}

// One row that holds a whole day says nothing of when its lessons are.
const UNTIMED = { start: null, end: null, period: null, doubts: [], unreadable: true };

function tableAxis(periods) {
  const edges = [periods[0].y0, ...periods.map(({ y1 }) => y1)];
  const step = median(neighbours(periods).map(([a, b]) => b.start - a.start));
  const whenOf = (patch) => {
    if (periods.length === 1 && periods[0].times.length !== 2 && !periods[0].chosen) return UNTIMED;
    const [from, to] =
      spanOver(edges, patch.y0, patch.y1) ??
      Array(2).fill(Math.max(0, spaceAt(edges, midY(patch))));
    const all = periods.slice(from, to + 1);
    const headed = all.filter(
      ({ period, times, garbled, unreadable }) =>
        period !== null || times.length || (garbled && unreadable),
    );
    const own = headed.length ? headed : all;
    const [first, last] = [own[0], own.at(-1)];
    const numbered = own.filter(({ period }) => period !== null);
    const long = height(patch) > height(first) * 1.2;
    const ragged = Math.max(first.y0 - patch.y0, patch.y1 - last.y1) > height(last) / 4;
    const stretched = own.length > 1 && last.start !== null ? last.start + step : null;
    return {
      start: first.start,
      end: first.start === null ? null : (last.end ?? stretched),
      period: numbered.length ? [numbered[0].period, numbered.at(-1).lastPeriod] : null,
      doubts: [
        ...first.doubts.filter((name) => name === 'start'),
        ...last.doubts.filter((name) => name === 'end'),
        ...(long && (patch.guessed || ragged) ? ['end'] : []),
      ],
      unreadable: first.unreadable,
      counted: first.counted,
      unheaded: !headed.length,
    };
  };
  return { whenOf, periods };
}

/** An arrow in a cell lengthens the cell before it. */
function withContinuations(patches) {
  const isArrow = ({ items }) => items.every(({ line }) => isContinuation(line.text));
  const byDay = groupBy(sortedBy(patches, midY), (patch) => Math.round(midX(patch) / 9));
  return [...byDay.values()]
    .flatMap((day) => runsOf(day, (a, b) => isArrow(b) && b.y0 - a.y1 < height(b) / 2))
    .map((run) => ({ ...run[0], y1: run.at(-1).y1 }));
}

/** The rows of a grid, in parts: a new one starts under each further row of day headings. */
function partsOf(view, columns, rows, labels) {
  const inside = view.items.filter((item) => spaceAt(columns, midX(item)) >= 0);
  const [itemsIn, labelsIn] = [inside, labels].map((list) =>
    groupBy(list, (item) => spaceAt(rows, midY(item))),
  );
  const parts = [{ headings: inside.filter((item) => midY(item) < rows[0]), steps: [] }];
  neighbours(rows).forEach(([y0, y1], row) => {
    const items = itemsIn.get(row) ?? [];
    if (rows.length > 2 && headsDays(items, columns))
      parts.push({ headings: items, steps: [], skipped: true });
    else
      parts.at(-1).steps.push({
        y0,
        y1,
        items,
        isBanner:
          items.length === 1 &&
          width(items[0].cell) > (columns.at(-1) - columns[0]) * 0.9 &&
          height(items[0].cell) < (y1 - y0) * 1.5,
        labels: labelsIn.get(row) ?? [],
      });
  });
  return parts;
}

/**
 * Reads a table with days across or down. Gives its `entries`, and what its headings say: `days`
 * and `periods`. Days that come round a second time are week B.
 */
export function readGrid(table) {
  const view = viewOf(table, table.layout);
  const [columns, rows] = view.down ? [table.rows, table.columns] : [table.columns, table.rows];
  const margin = table.ruler ? (rows[1] - rows[0]) / 2 : 0;
  const sides = timeLabels(view, columns, rows[0] - margin, rows.at(-1) + margin);
  const ruler = table.ruler ? rulerAxis(table, rows, sides) : null;
  const parts = partsOf(view, columns, ruler ? [rows[0], rows.at(-1)] : rows, sides[0] ?? []).map(
    (part) => {
      const days = readDays(part.headings, columns, table.firstDay);
      if (!part.steps.length) return { ...part, days, periods: [], patches: [] };
      const items = part.steps
        .flatMap((step) => step.items)
        .filter(({ line }) => saysSomething(line) || isContinuation(line.text));
      const edges = [part.steps[0].y0, ...part.steps.map(({ y1 }) => y1)];
      const patches = ruler
        ? calendarBlocks(items, columns, view)
        : withContinuations(tableCells(items, columns, edges));
      return { ...part, days, patches, ...(ruler ?? tableAxis(readPeriods(part.steps, table))) };
    },
  );

  const beginning = ({ periods: [first] }) => first?.start ?? first?.period;
  const rounds = parts.map((part, index) =>
    part.days.map(
      ({ day, round }) =>
        round +
        parts
          .slice(0, index)
          .filter(
            (earlier) =>
              earlier.periods.length &&
              earlier.days.some((other) => other.day === day) &&
              !(beginning(part) > beginning(earlier)),
          ).length,
    ),
  );
  const fortnight = parts.some(
    (part, index) => part.patches.length && rounds[index].filter((round) => round === 1).length > 2,
  );
  const named = fortnight && table.lines.some(({ text }) => weekIn(text));
  const daysOf = (index) =>
    parts[index].days.map(({ day, guessed }, column) => {
      const round = fortnight ? rounds[index][column] : 0;
      const doubts = [guessed && 'day', round === 1 && !named && 'week'];
      return {
        day: round > 1 ? null : day,
        week: fortnight && day ? round + 1 : null,
        doubts: doubts.filter(Boolean),
      };
    });

  return {
    days: daysOf(0),
    periods: parts.flatMap(({ periods, skipped }) => [
      ...(skipped ? [{ period: null, start: null, end: null }] : []),
      ...periods,
    ]),
    entries: parts.flatMap(({ patches, whenOf }, index) => {
      const days = daysOf(index);
      return patches.map((patch) => {
        const [first, last] =
          spanOver(columns, patch.x0, patch.x1) ??
          Array(2).fill(spaceAt(columns, midX(patch.items[0])));
        return {
          lines: linesOf(patch.items),
          box: view.turn(patch),
          days: days.slice(first, last + 1).filter(({ day }) => day),
          when: whenOf(patch),
        };
      });
    }),
  };
}
