import { best, many, median, most, neighbours, runsOf, sortedBy } from '../../numbers.js';
import { CLEAR, LEGIBLE, SURE } from '../../spelling/confidence.js';
import { around, inRows, letterSize, midX, sharedX, sharedY, width } from '../boxes.js';
import { countDays, dayAfter, dayRows, daysAhead, daysInOrder } from '../headings/days.js';
import { isLabel } from '../headings/labels.js';
import { alongX, edgesAround } from './edges.js';

const FRIDAY = 5;
// A fortnight, with two columns a day. More is a list or a calendar.
const MOST_HEADINGS = 28;

const gapOf = ([a, b]) => midX(b) - midX(a);

/** How many times wider the widest day of a row is than the narrowest. */
function unevenness(row) {
  const steps = neighbours(row).filter(([a, b]) => !(a.day >= b.day));
  const widths = steps.map(([a, b]) => gapOf([a, b]) / (b.day - a.day || 1));
  return steps.length ? Math.max(...widths) / Math.min(...widths) : 1;
}

/** Adds the days whose headings were not read: between the others, and at either end. */
function withUnreadDays(read, { items }) {
  const steps = neighbours(read).filter(([a, b]) => a.day !== b.day);
  const pitch = median(steps.map(([a, b]) => gapOf([a, b]) / daysAhead(a.day, b.day)));
  const strip = around(read);
  const near = (x) => items.filter((item) => Math.abs(midX(item) - x) < pitch / 3);
  const headingAt = (x) => near(x).find((item) => sharedY(item, strip) > 0);
  const unread = (x, day) => ({ ...(headingAt(x) ?? { ...strip, x0: x, x1: x }), day });

  function between(a, b) {
    const count = daysAhead(a.day, b.day);
    const next = unread(midX(a) + gapOf([a, b]) / count, dayAfter(a.day, 1));
    // A table for Monday, Wednesday and Friday leaves no room for the days between.
    const fits = next.line || gapOf([a, b]) > Math.min(...steps.map(gapOf)) * 1.5;
    return count > 1 && a.day < FRIDAY && fits ? [next, ...between(next, b)] : [];
  }

  function beyond(end, way) {
    if (end.day + way < 1 || end.day + way > 7) return [];
    const next = unread(midX(end) + way * pitch, end.day + way);
    const below = near(midX(next)).filter(
      ({ y0, line }) => y0 > strip.y1 && line.confidence > LEGIBLE,
    );
    const hasLessons = many(below, ({ line }) => !isLabel(line));
    const { text, confidence } = next.line ?? {};
    const alike = Math.abs(text?.length - read[0].line.text.length) <= 1;
    const isWeekday = text
      ? (hasLessons || !below.length) && (alike || confidence < CLEAR)
      : hasLessons && read.length > 2;
    const isDay = next.day > FRIDAY ? alike && hasLessons && confidence < SURE : isWeekday;
    return isDay ? [next, ...beyond(next, way)] : [];
  }

  const inner = steps.flatMap(([a, b]) => between(a, b));
  return sortedBy([...read, ...inner, ...beyond(read[0], -1), ...beyond(read.at(-1), 1)], midX);
}

/** Decorative lettering can defeat OCR, but five to seven unclear, evenly spaced words are likely days. */
function mayBeDays(row) {
  const isUnclear = ({ line }) =>
    !isLabel(line) && (line.confidence < CLEAR || line.text.length < 2);
  return row.length >= 5 && row.length <= 7 && unevenness(row) < 1.25 && most(row, isUnclear);
}

/** One heading for each column. Either many days have two columns, or a repeat is a misreading. */
function columnHeadings(row) {
  // "月" and "Mon" in one heading are one day.
  const same = (a, b) => a.day === b.day && -sharedX(a, b) < letterSize(a.line);
  const chain = daysInOrder(runsOf(row, same).map((parts) => ({ ...parts[0], ...around(parts) })));
  const days = runsOf(chain, (a, b) => a.day === b.day);
  const doubled = many(days, (run) => run.length > 1);
  return doubled ? chain : days.map((run) => best(run, ({ line }) => line.confidence));
}

function linesUnder(headings, { items, ruling }) {
  const read = headings.filter(({ line }) => line);
  const strip = around(read);
  const size = median(read.map(({ line }) => letterSize(line)));
  const wall = median(read.map(({ cell }) => cell.y1));
  const columns = edgesAround(headings.map(alongX), {
    ruling: ruling.x,
    texts: items.filter((item) => item.y1 > strip.y0 && width(item) < width(strip) / 2).map(alongX),
    others: items.filter((item) => sharedY(item, strip) > 0).map(alongX),
    size,
  });
  return { columns, strip, top: Math.max(strip.y1 + 1, wall < strip.y1 + size * 4 ? wall : 0) };
}

/**
 * The likeliest rows of day headings in a view. Each gives the grid lines between the days as
 * `columns`, the `strip` that the headings lie in, and the `top` of what they head.
 */
export function findDayLines(view) {
  const rows = dayRows(view.items)
    .filter((row) => row.length <= MOST_HEADINGS)
    .map(columnHeadings)
    .filter((row) => countDays(row) > 1 && unevenness(row) < 5);
  const named = sortedBy(rows, (row) => -countDays(row)).slice(0, 2);
  if (view.exact) return named.map((row) => linesUnder(row, view));
  const guessed = named[0]?.length > 2 ? [] : inRows(view.items).filter(mayBeDays).slice(0, 1);
  return [...named.map((row) => withUnreadDays(row, view)), ...guessed].map((row) =>
    linesUnder(row, view),
  );
}
