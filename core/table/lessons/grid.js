import { groupBy } from '../../collections.js';
import { neighbours } from '../../numbers.js';
import { midX, midY, spaceAt, spanOver, width } from '../boxes.js';
import { headsDays, readDays } from '../headings/days.js';
import { timeLabels } from '../headings/labels.js';
import { weekIn } from '../text/days.js';
import { isContinuation } from '../text/details.js';
import { hasTimes, readLine } from '../text/fields.js';
import { linesOf, viewOf } from '../view.js';
import { periodAxis, rulerAxis } from './axes.js';
import { calendarBlocks } from './blocks.js';
import { tableCells } from './cells.js';

/**
 * @typedef {object} Entry Some text and its place in the week, before its fields are told apart.
 * @property {Line[]} lines
 * @property {Box} box
 * @property {boolean} [loose] On a calendar, it is in no block.
 * @property {{ day: number, week: number | null }[]} days
 * @property {{ start, end, period, doubts: string[], unreadable?: boolean }} when In minutes.
 */

const NO_PERIOD = { period: null, start: null, end: null };

const saysSomething = ({ line }) =>
  readLine(line).part || hasTimes(line) || isContinuation(line.text);

/** The rows of a grid, in sections: a new one starts under each further row of day headings. */
function sectionsOf(view, columns, rows, labels) {
  const inside = view.items.filter((item) => spaceAt(columns, midX(item)) >= 0);
  const rowOf = (item) => spaceAt(rows, midY(item));
  const [itemsIn, labelsIn] = [groupBy(inside, rowOf), groupBy(labels, rowOf)];
  const sections = [{ headings: inside.filter((item) => midY(item) < rows[0]), steps: [] }];
  neighbours(rows).forEach(([y0, y1], row) => {
    const items = itemsIn.get(row) ?? [];
    const isBanner = items.length === 1 && width(items[0].cell) > columns.at(-1) - columns[1];
    if (rows.length > 2 && headsDays(items, columns)) sections.push({ headings: items, steps: [] });
    else sections.at(-1).steps.push({ y0, y1, items, isBanner, labels: labelsIn.get(row) ?? [] });
  });
  return sections;
}

/**
 * Each section's days with their `week`. Days that come round a second time are week B, unless their
 * times only carry on from the section before.
 */
function withWeeks(sections, lines) {
  const beginning = ({ periods: [first] }) => first?.start ?? first?.period;
  const seen = [];
  const counted = sections.map((section) =>
    section.days.map(({ day, guessed }, column) => {
      // A day may have several columns side by side, as for two groups.
      if (day !== section.days[column - 1]?.day && section.periods.length)
        seen.push({ day, from: beginning(section) });
      const week = seen.filter((own) => own.day === day && !(beginning(section) > own.from)).length;
      return { day, guessed, week: day && section.periods.length ? week : null };
    }),
  );
  const fortnight = counted.some((days) => days.filter(({ week }) => week === 2).length > 2);
  const unnamed = fortnight && !lines.some(({ text }) => weekIn(text));
  return counted.map((days) =>
    days.map(({ day, guessed, week }) => ({
      day: fortnight && week > 2 ? null : day,
      week: fortnight ? week : null,
      doubts: [guessed && 'day', unnamed && week === 2 && 'week'].filter(Boolean),
    })),
  );
}

/** Reads a table with days across or down: its `entries`, and the `days` and `periods` of its headings. */
export function readGrid(table) {
  const view = viewOf(table, table.layout);
  const [columns, rows] = view.down ? [table.rows, table.columns] : [table.columns, table.rows];
  const margin = table.ruler ? (rows[1] - rows[0]) / 2 : 0;
  const sides = timeLabels(view, columns, rows[0] - margin, rows.at(-1) + margin);
  const ruler = table.ruler && rulerAxis(rows, sides, table);

  function readSection({ headings, steps }) {
    const days = readDays(headings, columns, table.firstDay);
    if (!steps.length) return { days, periods: [], patches: [] };
    const items = steps.flatMap((step) => step.items).filter(saysSomething);
    const edges = [steps[0].y0, ...steps.map(({ y1 }) => y1)];
    const patches = ruler
      ? calendarBlocks(items, columns, view)
      : tableCells(items, columns, edges);
    return { days, patches, edges, ...(ruler || periodAxis(steps, table)) };
  }

  const bounds = ruler ? [rows[0], rows.at(-1)] : rows;
  const sections = sectionsOf(view, columns, bounds, sides[0] ?? []).map(readSection);
  const days = withWeeks(sections, table.lines);
  return {
    days: days[0],
    // A row of day headings has its place among the periods.
    periods: sections.flatMap(({ periods }, index) => (index ? [NO_PERIOD, ...periods] : periods)),
    entries: sections.flatMap(({ patches, edges, whenOf }, index) =>
      patches.map((patch) => {
        const [first, last] = spanOver(columns, patch.x0, patch.x1);
        return {
          lines: linesOf(patch.items),
          box: view.turn(patch),
          loose: patch.loose,
          days: days[index].slice(first, last + 1).filter(({ day }) => day),
          when: whenOf(patch, spanOver(edges, patch.y0, patch.y1)),
        };
      }),
    ),
  };
}
