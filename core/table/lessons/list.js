import { groupBy } from '../../collections.js';
import { neighbours, sortedBy } from '../../numbers.js';
import { around, height, inReadingOrder, inRows, midX, midY, spaceAt } from '../boxes.js';
import { readColumns } from '../headings/roles.js';
import { daysIn, weekIn, withoutDays } from '../text/days.js';
import { daysOfLine, isDays, isSchedule, meetingsIn, periodsIn } from '../text/schedule.js';
import { isOnlyTimes } from '../text/times.js';
import { join } from '../text/wrapping.js';

/** Gives the days of a record that names none: those of the cell beside it, or the heading above. */
function dayFinder(table) {
  const headings = inRows(table.lines)
    .filter((row) => row.filter(isDays).length === 1)
    .map((row) => row.find(isDays));
  const isBeside = (heading, box) => {
    const cell = table.cells[heading.cell];
    return heading.x1 < box.x0 && cell.x1 < midX(box) && cell.y0 < midY(box) && midY(box) < cell.y1;
  };
  return (box) => {
    const beside = headings.filter((heading) => isBeside(heading, box));
    const heading = beside.length === 1 ? beside[0] : headings.findLast(({ y0 }) => y0 < box.y1);
    return heading ? daysOfLine(heading) : [];
  };
}

/** Reads a table with a record in each row. Gives its `entries` and what its `columns` hold. */
export function readList(table) {
  const records = groupBy(table.lines, (line) => spaceAt(table.rows, midY(line)));
  records.delete(-1);
  const columns = readColumns(table, [...records.values()].flat());
  const columnOf = (line) => columns[spaceAt(table.columns, midX(line))];
  const roleOf = (line) => columnOf(line)?.role;
  const has = (role) => columns.some((own) => own.role === role);
  const timeRoles = has('start') ? ['day', 'start', 'end'] : has('time') ? ['day', 'time'] : null;
  const daysAt = dayFinder(table);
  let titleBefore = [];

  const entries = neighbours(table.rows).flatMap(([y0, y1], row) => {
    const lines = inReadingOrder(records.get(row) ?? []);
    const byRole = groupBy(lines, roleOf);
    const under = (role) => byRole.get(role) ?? [];
    const timed = (timeRoles?.flatMap(under) ?? lines).filter(isSchedule);
    const period = periodsIn(join(byRole.get('period') ?? under('time')));
    if (!timed.length && !period && !byRole.has('title')) return [];
    const own = under('day').flatMap(daysOfLine);
    const anchor = around(timed.length ? timed : lines);
    const dated = timed.some(({ text }) => daysIn(text).length);
    const days = own.length || dated || (table.exact && byRole.has('day')) ? own : daysAt(anchor);
    const meetings = meetingsIn(timed.map(({ text }) => text).join(' '), days);
    if (!meetings.length) meetings.push({ days, when: { start: null, end: null, doubts: [] } });

    const inline = timed
      .filter(({ text }) => !isOnlyTimes(text))
      .map((line) => ({ ...line, line, text: withoutDays(line.text) }));
    const free = lines.filter((line) => !timed.includes(line) && !isDays(line) && !roleOf(line));
    const spare = sortedBy(
      lines.filter((line) => columnOf(line)?.named?.role === 'title'),
      (line) => columnOf(line).named.rank,
    ).slice(0, 1);
    const named = has('title')
      ? (byRole.get('title') ?? spare)
      : [...inline.filter(({ text }) => /\p{L}{3}/u.test(text)), ...free];
    // A second meeting is often printed on a line of its own under the first.
    titleBefore =
      named.length || !timed.length || (table.exact && free.length) ? named : titleBefore;
    const top = Math.max(y0, anchor.y0 - height(anchor) * 4);
    const week = weekIn(`week ${join(under('week'))}`);
    const given = { location: join(under('location')), teacher: join(under('teacher')) };
    return meetings.map(({ days: numbers, when }) => ({
      lines: titleBefore,
      listed: lines,
      record: row,
      box: { x0: table.columns[0], x1: table.columns.at(-1), y0: top, y1 },
      days: numbers.map((day) => ({ day, week, doubts: [] })),
      when: { ...when, period: when.period ?? period },
      given: has('title') && given,
    }));
  });
  return { entries, columns: columns.map(({ lines, named, ...column }) => column) };
}
