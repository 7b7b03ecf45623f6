import { best, median, neighbours, runsOf, shareOf, sortedBy } from '../../numbers.js';
import {
  around,
  height,
  inRows,
  letterSize,
  midX,
  midY,
  sharedX,
  sharedY,
  width,
} from '../boxes.js';
import { countDays, dayAfter, dayHeadings, daysAhead, daysInOrder } from '../headings/days.js';
import { saysWhen } from '../headings/labels.js';
import { readHeading } from '../text/times.js';
import { alongX, edgesAround } from './edges.js';

const FRIDAY = 5;
// A fortnight, with two columns a day. More is a list or a calendar.
const MOST_HEADINGS = 28;

const isLabel = ({ line }) => saysWhen(readHeading(line.text));

/** Adds the days whose headings were not read: between the others, and at either end. */
function withUnreadDays(read, view) {
  const steps = neighbours(read).filter(([a, b]) => a.day !== b.day);
  const gaps = steps.map(([a, b]) => midX(b) - midX(a));
  const pitch = median(steps.map(([a, b], index) => gaps[index] / daysAhead(a.day, b.day)));
  if (view.exact) return read;
  const strip = around(read);
  const near = (x) => view.items.filter((item) => Math.abs(midX(item) - x) < pitch * 0.4);
  const headingAt = (x) => near(x).find((item) => sharedY(item, strip) > 0);
  const unread = (x, day) => ({ ...(headingAt(x) ?? { ...strip, x0: x, x1: x }), day });

  const headings = read.flatMap((a, index) => {
    const b = read[index + 1];
    const count = b ? daysAhead(a.day, b.day) : 1;
    if (count < 2 || a.day >= FRIDAY) return [a];
    const x = (step) => midX(a) + ((midX(b) - midX(a)) * step) / count;
    // A table for Monday, Wednesday and Friday leaves no room for the days between.
    const room = midX(b) - midX(a) > Math.max(pitch * (count - 0.5), Math.min(...gaps) * 1.4);
    if (!room && !headingAt(x(1))) return [a];
    return [
      a,
      ...Array.from({ length: count - 1 }, (_, i) => unread(x(i + 1), dayAfter(a.day, i + 1))),
    ];
  });

  const isDayAt = (x, day) => {
    const heading = headingAt(x)?.line;
    const below = near(x).filter((item) => item.y0 > strip.y1 && item.line.confidence > 0.7);
    const [labels, lessons] = [true, false].map((kind) =>
      below.filter((item) => isLabel(item) === kind),
    );
    if (labels.length > Math.max(1, lessons.length / 2) || x < 0 || x > view.width) return false;
    if (!heading) return day <= FRIDAY && lessons.length > 0 && read.length > 2;
    const alike = Math.abs(heading.text.length - read[0].line.text.length) <= 1;
    return day <= FRIDAY
      ? alike || heading.confidence < 0.9
      : alike && lessons.length > 0 && (heading.confidence < 0.95 || heading.text.length < 2);
  };
  for (const way of [-1, 1]) {
    for (;;) {
      const end = headings.at(way < 0 ? 0 : -1);
      const [x, day] = [midX(end) + way * pitch, dayAfter(end.day, way)];
      if (end.day === (way < 0 ? 1 : 7) || !isDayAt(x, day)) break;
      headings[way < 0 ? 'unshift' : 'push'](unread(x, day));
    }
  }
  return headings;
}

/** Decorative lettering can defeat OCR, but five to seven short, evenly spaced words are likely days. */
function evenRows(view) {
  return inRows(view.items).flatMap((row) => {
    const gaps = neighbours(row).map(([a, b]) => midX(b) - midX(a));
    const even = row.slice(
      gaps.findLastIndex((gap) => Math.abs(gap / median(gaps) - 1) > 0.15) + 1,
    );
    const unsure = even.filter(({ line }) => line.confidence < 0.9 || line.text.length < 2);
    const short = even.every(({ line }) => line.text.length <= 3 || line.confidence < 0.9);
    return even.length >= 5 &&
      even.length <= 7 &&
      unsure.length >= 3 &&
      short &&
      !even.some(isLabel)
      ? [even]
      : [];
  });
}

/** One or two weeks of days, about evenly spaced. */
function isWeek(row) {
  const steps = neighbours(row).filter(([a, b]) => a.day < b.day);
  const pitches = steps.map(([a, b]) => (midX(b) - midX(a)) / (b.day - a.day));
  const days = runsOf(row, (a, b) => a.day === b.day).length;
  return days >= 2 && days <= 14 && !(Math.max(...pitches) > Math.min(...pitches) * 5);
}

function namedRows(view) {
  const rows = runsOf(sortedBy(dayHeadings(view.items), midY), (a, b) => sharedY(a, b) > 0)
    .filter((row) => row.length <= MOST_HEADINGS)
    .map((row) => {
      // "月" and "Mon" in one heading are one day.
      const same = (a, b) => a.day === b.day && -sharedX(a, b) < letterSize(a.line) * 1.2;
      const merged = runsOf(sortedBy(row, midX), same).map((parts) => ({
        ...parts[0],
        ...around(parts),
      }));
      const isInitial = ({ line }) => /^[a-z]\P{ASCII}?$/iu.test(line.text);
      const initials = shareOf(merged, isInitial) > 0.4;
      const chain = daysInOrder(merged.filter((heading) => initials || !isInitial(heading)));
      // Either most days have two columns, or a repeated one is a misreading.
      const runs = runsOf(chain, (a, b) => a.day === b.day);
      return chain.length > runs.length * 1.3
        ? chain
        : runs.map((run) => best(run, ({ line }) => line.confidence));
    })
    .filter(isWeek);
  return sortedBy(
    rows,
    (row) =>
      -countDays(row) -
      row.length / 10 -
      width(around(row)) / view.width / 2 +
      row[0].y0 / view.height / 10,
  );
}

/**
 * The likeliest rows of day headings in a view. Each gives the grid lines between the days as
 * `columns`, the `strip` that the headings lie in, and the `top` of what they head.
 */
export function findDayLines(view) {
  const named = namedRows(view).slice(0, 2);
  const rows = [
    ...named.map((row) => [row, withUnreadDays(row, view)]),
    ...(named[0]?.length > 2 || view.exact
      ? []
      : evenRows(view)
          .slice(0, 1)
          .map((row) => [row, row])),
  ];
  return rows.map(([read, headings]) => {
    const strip = around(read);
    const size = median(read.map(({ line }) => letterSize(line)));
    const bottom = median(read.map(({ cell }) => cell.y1));
    const columns = edgesAround(headings.map(alongX), {
      ruling: view.ruling.x,
      texts: view.items
        .filter((item) => item.y0 > strip.y1 && width(item) < width(strip) / 2)
        .map(alongX),
      others: view.items.filter((item) => sharedY(item, strip) > 0).map(alongX),
      size,
    });
    const isBoxed = bottom < strip.y1 + Math.max(height(strip), size * 4);
    return { columns, strip, top: isBoxed ? Math.max(bottom, strip.y1) : strip.y1 + 1 };
  });
}
