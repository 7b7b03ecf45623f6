// When the lessons of a list happen, from its columns of dates and of week numbers.
import { groupBy, pick } from '../collections.js';
import { addDays, daysBetween, mondayOf, weekdayOn } from '../dates/days.js';
import { best, shareOf } from '../numbers.js';
import { parseDay } from '../parse/day.js';
import { subjectKey } from '../text.js';
import { LIMITS } from '../timetable/limits.js';
import { withRepeat } from '../timetable/repeats.js';
import { DATE_ORDERS, printedDates, toDate } from './printedDates.js';

const DATE_HEADING = /date|날짜|일자|일시|기간|日付|月日|日程|日時|期間|.[일日]$(?<![요曜].)/i;
const OTHER_DATE =
  /exam|final|updated|created|modified|\bdue|deadline|birth|remind|시험|수정|등록|마감|試験|更新|登録|締切/i;
const FIRST_DATE = /^(start|begin|first|from).*date|시작일|개강|開始日|開講日/i;
const WEEKS_HEADING = /^(teaching )?weeks?\b|주차|^주$|^週$/i;
const WEEK_LIST = /^(?:w(?:ee)?ks?|[第주차週目,;\s]|\d\d?(?!\d)(?: ?[-–~] ?\d\d?(?!\d))?)+$/i;
const DATE_FIELDS = ['date', 'from', 'until', 'exceptions'];
const OF_ONE_LESSON = 'location teacher day week start end period from until'.split(' ');

const mostly = (cells, test) => shareOf(cells.slice(0, 60), ({ text }) => test(text)) > 0.6;

/** "2-4, 7" gives 2, 3, 4 and 7. */
function weekNumbers(text) {
  const plain = text.normalize('NFKC');
  if (!WEEK_LIST.test(plain)) return [];
  return [...plain.matchAll(/(\d+)(?: ?[-–~] ?(\d+))?/g)].flatMap(([, first, last = first]) =>
    Array.from({ length: last - first + 1 }, (_, index) => Number(first) + index),
  );
}

function roleOfColumn(heading, cells) {
  // With only 1 and 2, they are the weeks of a fortnight.
  const hasLaterWeeks = () => cells.some(({ text }) => weekNumbers(text).some((week) => week > 2));
  if (WEEKS_HEADING.test(heading) && hasLaterWeeks()) return 'week';
  const isDate = ({ isBare }) => !isBare || DATE_HEADING.test(heading);
  const holdsDates = mostly(cells, (text) => printedDates(text).dates.some(isDate));
  return holdsDates && !OTHER_DATE.test(heading) ? 'date' : null;
}

/**
 * Takes the dates out of the cells below `headerRow`. Gives the `cells` without them, and by row the
 * `printed` dates and week numbers, and the `roles` of their columns. Those `chosen` come first.
 */
export function takeDates(cells, headerRow, chosen) {
  const printed = new Map();
  const rests = new Map();
  const roles = {};
  for (const [place, column] of groupBy(cells, (cell) => cell.column)) {
    const heading = column.find(({ row }) => row === headerRow)?.text.trim() ?? '';
    const body = column.filter(({ row }) => row > headerRow);
    if (chosen && !chosen[place]) continue;
    const isNamed = ['date', 'week'].includes(chosen?.[place]);
    roles[place] = roleOfColumn(isNamed ? chosen[place] : heading, body);
    for (const cell of roles[place] ? body : []) {
      const own = printed.get(cell.row) ?? { dates: [], weeks: [] };
      printed.set(cell.row, own);
      if (roles[place] === 'week') {
        own.weeks = weekNumbers(cell.text);
        if (own.weeks.length) rests.set(cell, { ...cell, text: '' });
      } else {
        const { dates, rest } = printedDates(cell.text);
        own.dates.push(...dates);
        own.onlyStarts = (own.onlyStarts ?? true) && FIRST_DATE.test(heading);
        if (dates.length) rests.set(cell, { ...cell, text: rest });
        else own.isUnread = true;
      }
    }
  }
  return { cells: cells.map((cell) => rests.get(cell) ?? cell), printed, roles };
}

/** Whether rows of a grid's headings name more dates than a fortnight has. It is then no weekly plan. */
export function hasManyDates(cells) {
  const dated = cells.filter(({ text }) => {
    const { dates, rest } = printedDates(text);
    return dates.length === 1 && (parseDay(rest) || !(rest || dates[0].isBare));
  });
  const headings = [...groupBy(dated, ({ row }) => row).values()].filter(
    ({ length }) => length > 2,
  );
  return headings.length > 2 || headings.flat().length > 14;
}

/** Each row's dates, earliest first, or null where one cannot be read in this `order`. */
function datesInOrder(rows, order, today) {
  let near = today;
  return rows.map(({ day, printed }) => {
    const dates = printed.dates.map((each, _, { length }) =>
      toDate(each, { order, near, weekday: length === 1 ? day : null }),
    );
    near = dates[0] ?? near;
    return dates.every(Boolean) ? dates.sort() : null;
  });
}

/** The different readings in which most rows have real dates, on the weekdays that they name. */
function likeliestReadings(rows, { order, today }) {
  const isOpen = !order && rows.some(({ printed }) => printed.dates.some((date) => !date.order));
  const readings = (isOpen ? DATE_ORDERS : [order]).map((each) => {
    const dates = datesInOrder(rows, each, today);
    const fitting = dates.filter((own, at) => own?.[0] && weekdayOn(own[0]) === rows[at].day);
    const isOnWeekdays = fitting.length > rows.length / 2;
    return {
      order: each,
      dates,
      score: dates.filter(Boolean).length + (isOnWeekdays && fitting.length),
    };
  });
  const top = best(readings, ({ score }) => score).score;
  const likeliest = readings.filter(({ score }) => score === top);
  return [...groupBy(likeliest, ({ dates }) => `${dates}`).values()].map(([first]) => first);
}

const withoutDay = (row) => ({ ...row, day: null, error: 'unreadableDay' });

/** A row with the `mondays` of its weeks, or with its first and last dates. */
function datedRow(row, dates, weekOne) {
  if (!dates) return withoutDay(row);
  const { weeks, onlyStarts } = row.printed;
  const [from, until] = [dates[0], dates.at(-1)];
  if (row.day && (from ? weeks.length > 1 : weeks.length > 0)) {
    const start = from ? addDays(from, 7 - 7 * Math.min(...weeks)) : weekOne;
    const mondays = start && weeks.map((week) => addDays(mondayOf(start), 7 * week - 7));
    return { ...row, mondays };
  }
  if (!from) return row.printed.isUnread ? withoutDay(row) : row;
  if (row.day && onlyStarts) return { ...row, from };
  // A night shift ends on the next date.
  if (daysBetween(from, until) > 1) return { ...row, from, until };
  const day = weekdayOn(from);
  const isTimed = row.start || row.period;
  return {
    ...row,
    day,
    week: null,
    mondays: [mondayOf(from)],
    error: isTimed && row.error !== 'unreadableTime' ? null : 'unreadableTime',
    doubts: row.day && row.day !== day ? [...row.doubts, 'day'] : row.doubts,
  };
}

/** The rows of one lesson as one that repeats in their weeks. */
function foldLesson([{ mondays: own, printed, ...row }, ...others]) {
  if (!own) return [row];
  const chosenWeeks = [...new Set([...own, ...others.flatMap(({ mondays }) => mondays)])].sort();
  const span = daysBetween(chosenWeeks[0], chosenWeeks.at(-1)) / 7;
  if (span > 0 && span <= LIMITS.exceptions)
    return [{ ...row, ...pick(withRepeat({}, { chosenWeeks }), DATE_FIELDS) }];
  return chosenWeeks.map((monday) => ({ ...row, date: addDays(monday, row.day - 1) }));
}

function foldRows(rows) {
  const keyOf = (row) =>
    JSON.stringify([subjectKey(row.title), !row.mondays, pick(row, OF_ONE_LESSON)]);
  const folded = [...groupBy(rows, keyOf).values()].flatMap(foldLesson);
  // Lessons at one time are options only if they are also on the same dates.
  const datesOf = (row) => JSON.stringify(pick(row, DATE_FIELDS));
  const options = [...groupBy(folded, ({ choice }) => choice).values()].filter(
    (same) => same.length > 1 && groupBy(same, datesOf).size === 1,
  );
  const isOption = new Set(options.flat());
  return folded.map((row) => (isOption.has(row) ? row : { ...row, choice: null }));
}

/** A date is often written only on the first of its rows. */
function withPrinted(rows, printed) {
  let above;
  return rows.map(({ record, ...row }) => {
    const isDitto = above?.printed.dates.length === 1 && (!row.day || row.day === above.day);
    const own = printed.get(record) ?? (isDitto ? above.printed : { dates: [], weeks: [] });
    return (above = { ...row, printed: own });
  });
}

/**
 * A list's `rows`, each with its sheet row as `record`, on the dates that `takeDates` found. What
 * the sheet does not tell is a `question`, to be answered by giving `order` or `weekOne`.
 */
export function withDates(listed, printed, { today, order, weekOne }) {
  const rows = withPrinted(
    [...listed].sort((a, b) => a.record - b.record),
    printed,
  );
  const readings = likeliestReadings(rows, { order, today });
  const dated = rows.map((row, at) => datedRow(row, readings[0].dates[at], weekOne));
  if (readings.length > 1) {
    const at = rows.findIndex(
      (_, index) => `${readings[0].dates[index]}` !== `${readings[1].dates[index]}`,
    );
    const text = rows[at].printed.dates.map((each) => each.text).join(' – ');
    const options = readings.map((each) => ({ order: each.order, dates: each.dates[at] ?? [] }));
    const unsure = rows.map((row) => (row.printed.dates.length ? withoutDay(row) : row));
    return { rows: foldRows(unsure), question: { about: 'order', text, options } };
  }
  const weeks = dated.flatMap((row) =>
    row.mondays || !row.day ? [] : row.printed.weeks.slice(0, 1),
  );
  const week = best(weeks, (number) => -number);
  return { rows: foldRows(dated), ...(weeks.length && { question: { about: 'weekOne', week } }) };
}
