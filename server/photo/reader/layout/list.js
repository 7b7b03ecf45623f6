import { around, height, midX, midY, sharedX } from '../geometry.js';
import { best, median, neighbours, sum } from '#core/numbers.js';
import { daysIn, withoutDays } from '../words/days.js';
import { isRoom } from '../words/details.js';
import { timesIn } from '../words/times.js';
import { dayFinder, withEndsJoined } from './agenda.js';
import { inReadingOrder } from './reading.js';
import { isDays, isSchedule, meetingsIn, withPeriodsJoined } from './schedule.js';
import { hasWallBetween, wallsAlong } from '../walls.js';

const TITLE_HEADING =
  /^(course|class|subject|module|unit)?\s?(title|name)$|^(subject|activity)$|과목\s?명|강[의좌]명|^교?과목$|(科目|授業|講義)名|^(授業)?科目$/i;
const ROOM_HEADING = /^(class)?(room|location|venue|where)|강의실$|^장소|教室|^場所/i;

const wordiness = ({ text }) =>
  (text.match(/\p{L}/gu) ?? []).length * (/\d{3}/.test(text) ? 0.2 : 1);

/** The column of titles: under a heading that says so, or else the wordiest, most likely first. */
function titleColumn(page, records) {
  const top = records[0].box.y0;
  const heading = page.lines.findLast(
    (line) => line.y1 < top && TITLE_HEADING.test(line.text.trim()),
  );
  const words = records.flatMap((record) => record.others);
  const column = (seed) => words.filter((line) => sharedX(line, seed) > 0);
  const offset = (line) =>
    Math.min(Math.abs(midX(line) - midX(heading)), Math.abs(line.x0 - heading.x0));
  const seed = heading
    ? best(words, (line) => -offset(line))
    : best(
        records[0].others,
        (line) => sum(column(line).map(wordiness)) * (1.3 - line.x0 / page.width),
      );
  return seed && around(column(seed));
}

/** Gives each line that is not a schedule to the record that it is printed with. */
function gather(page, records, lines) {
  const { x0, x1 } = around(records.map(({ box }) => box));
  const walls = wallsAlong(page.rules.horizontal, x0, x1);
  const pitch = median(neighbours(records).map(([a, b]) => b.box.y0 - a.box.y0));
  const distance = (record, line) => Math.abs(midY(record.box) - midY(line));
  for (const line of lines) {
    const joined = records.filter(({ box }) => {
      const [from, to] = [midY(box), midY(line)].sort((a, b) => a - b);
      return !hasWallBetween(walls, from, to) && to - from < Math.min(pitch * 0.6, height(box) * 4);
    });
    best(joined, (record) => -distance(record, line))?.others.push(line);
  }
}

/** Reads a page as a list of courses, each with its days and times, or under a day's heading. */
export function listEntries(page) {
  const rows = inReadingOrder(withEndsJoined(page.lines)).map((row) =>
    withPeriodsJoined(row, page),
  );
  const lines = rows.flat().filter(({ stray }) => !stray);
  const daysAt = dayFinder(rows, page.rules);
  const records = rows.flatMap((row) => {
    const box = around(row.filter(isSchedule));
    const meetings = meetingsIn(row).map(({ days, when }) => ({
      days: days.length ? days : daysAt(box),
      when,
    }));
    return meetings.length ? [{ meetings, row, box, others: [] }] : [];
  });
  const dated = records.filter(({ meetings }) => meetings.some(({ days }) => days.length));
  if (dated.length < Math.max(2, records.length / 2)) return [];

  const table = records.slice(records.indexOf(dated[0]));
  const isHeading = ({ text }) =>
    TITLE_HEADING.test(text) || ROOM_HEADING.test(text.replace(/.*\d.*/, ''));
  gather(
    page,
    table,
    lines.filter((line) => !isSchedule(line) && !isDays(line) && !isHeading(line)),
  );
  const titles = titleColumn(page, table);
  const rooms = lines.find((line) => line.y1 < table[0].box.y0 && ROOM_HEADING.test(line.text));
  return table.flatMap((record, index) => {
    const inColumn = (from, column) =>
      from.others.filter((line) => column && sharedX(line, column) > 0);
    const inline = record.row
      .filter(isSchedule)
      .map((line) => ({
        ...line,
        text: withoutDays(line.text),
        dated: daysIn(line.text).length > 0,
      }))
      .filter(({ text }) => wordiness({ text: timesIn(text).rest }) > 2);
    // A second meeting is often printed on a line of its own under the first.
    const titled = table
      .slice(Math.max(0, index - 2), index + 3)
      .filter((other) => inColumn(other, titles).length);
    const owner = titled.includes(record)
      ? record
      : best(
          titled,
          (other) =>
            -Math.abs(midY(around(inColumn(other, titles))) - midY(record.box)) -
            (other.box.y0 > record.box.y0) * height(record.box),
        );
    // Words beside a day and a time are the room, unless the course has no other title.
    const own = owner && inline.every(({ dated }) => dated) ? inColumn(owner, titles) : inline;
    const room =
      inColumn(record, rooms)[0] ??
      record.others.find(
        (line) => !own.includes(line) && line.x0 > titles?.x0 && isRoom(line.text),
      );
    const box = around([...own, ...record.row]);
    return record.meetings.map(({ days, when }) => ({
      lines: own,
      box,
      days,
      when,
      location: room?.text,
      listed: record.row,
    }));
  });
}
