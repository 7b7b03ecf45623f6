import { groupBy } from '../../collections.js';
import { best, mean, neighbours, shareOf, sortedBy } from '../../numbers.js';
import { knownShare } from '../../spelling/subjects.js';
import { around, height, inReadingOrder, inRows, midX, midY, spaceAt } from '../boxes.js';
import { roleOfHeading } from '../headings/roles.js';
import { daysIn, weekIn, withoutDays } from '../text/days.js';
import { detailOf } from '../text/details.js';
import { daysOfLine, isDays, isSchedule, meetingsIn, periodsIn } from '../text/schedule.js';
import { isOnlyTimes } from '../text/times.js';
import { join } from '../text/wrapping.js';

const textOf = (lines = []) => join(inReadingOrder(lines));

/** The row of headings above a list: of the last few rows, the one that names the most roles. */
function headingsOf(table) {
  const above = inRows(table.lines.filter((line) => midY(line) < table.rows[0]))
    .slice(-4)
    .reverse();
  const row = best(above, (lines) => lines.filter(({ text }) => roleOfHeading(text)).length) ?? [];
  const named = row.filter(({ text }) => roleOfHeading(text)).length > 1;
  return groupBy(named ? row : [], (line) => spaceAt(table.columns, midX(line)));
}

/** What each column holds: as the person chose, by its heading, or else `guessed` from its text. */
function readColumns(table, body) {
  const headings = headingsOf(table);
  const texts = groupBy(body, (line) => spaceAt(table.columns, midX(line)));
  const columns = table.columns.slice(1).map((_, column) => {
    const heading = textOf(headings.get(column));
    const lines = texts.get(column) ?? [];
    const named = lines.length ? roleOfHeading(heading) : null;
    return {
      column,
      heading,
      lines,
      named,
      role: null,
      guessed: false,
      sample: lines[0]?.text ?? '',
    };
  });
  if (table.roles) return columns.map((own) => ({ ...own, role: table.roles[own.column] ?? null }));

  const isFree = (role) => columns.every((own) => own.role !== role);
  for (const own of sortedBy(
    columns.filter(({ named }) => named),
    ({ named }) => named.rank,
  )) {
    if (isFree(own.named.role)) own.role = own.named.role;
  }
  const guess = (role, scoreOf) => {
    const open = columns.filter((own) => !own.role && !own.named && own.lines.length);
    const found = best(open, scoreOf);
    if (found && isFree(role) && scoreOf(found) > 0.6)
      Object.assign(found, { role, guessed: true });
  };
  const share =
    (test) =>
    ({ lines }) =>
      shareOf(lines.slice(0, 60), test);
  guess('day', share(isDays));
  if (!body.some(isSchedule))
    guess(
      'period',
      share(({ text }) => periodsIn(text)?.[0] <= 16),
    );
  if (columns.length < 3) return columns;
  const wordiness = ({ text }) =>
    detailOf(text).kind || !/\p{L}{2}/u.test(text)
      ? 0
      : 0.7 + knownShare(text) + Math.min(text.length, 20) / 100;
  guess('title', ({ lines, column }) => {
    const own = lines.slice(0, 60);
    const stacked = lines.length > (table.rows.length - 1) * 1.7;
    return stacked
      ? 0
      : mean(own.map((line) => (isSchedule(line) || isDays(line) ? 0 : wordiness(line)))) -
          column / 50;
  });
  for (const kind of ['teacher', 'location'])
    guess(
      kind,
      share(({ text }) => detailOf(text)?.kind === kind),
    );
  return columns;
}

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
    const timed = (timeRoles?.flatMap((role) => byRole.get(role) ?? []) ?? lines).filter(
      isSchedule,
    );
    const period = periodsIn(textOf(byRole.get('period') ?? byRole.get('time')));
    if (!timed.length && !period && !byRole.has('title')) return [];
    const own = (byRole.get('day') ?? []).flatMap(daysOfLine);
    const anchor = around(timed.length ? timed : lines);
    const dated = timed.some(({ text }) => daysIn(text).length);
    const days = own.length || dated || (table.exact && byRole.has('day')) ? own : daysAt(anchor);
    const meetings = meetingsIn(timed.map(({ text }) => text).join(' '), days);
    if (!meetings.length)
      meetings.push({
        days,
        when: { start: null, end: null, period, doubts: [], unreadable: !period },
      });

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
    const box = {
      x0: table.columns[0],
      x1: table.columns.at(-1),
      y0: Math.max(y0, anchor.y0 - height(anchor) * 4),
      y1,
    };
    return meetings.map(({ days: numbers, when }) => ({
      lines: titleBefore,
      listed: lines,
      record: row,
      box,
      days: numbers.map((day) => ({
        day,
        week: weekIn(`week ${textOf(byRole.get('week'))}`),
        doubts: [],
      })),
      when: { ...when, period: when.period ?? period },
      given: has('title') && {
        location: textOf(byRole.get('location')),
        teacher: textOf(byRole.get('teacher')),
      },
    }));
  });
  return {
    entries,
    days: [],
    periods: [],
    columns: columns.map(({ lines, named, ...column }) => column),
  };
}
