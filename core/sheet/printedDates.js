import { addDays, daysBetween, weekdayOn } from '../dates/days.js';
import { best } from '../numbers.js';
import { dateSchema } from '../timetable/schema.js';

/** The orders in which a date of numbers alone may be written. */
export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'];

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MONTH = `(${MONTHS.join('|')})(?:r?uary|ch|il|e|y|ust|t|t?ember|ober)?\\b\\.?`;
const DAY = '(\\d\\d?)(?:st|nd|rd|th)?';

// Each form with the order of its parts, where the form tells that.
const FORMS = [
  ['(\\d{4})(?:[-/]|\\. ?)(\\d\\d?)(?:[-/]|\\. ?)(\\d\\d?)\\.?', 'ymd'],
  ['(?:(\\d{4}) ?[年년] ?)?(\\d\\d?) ?[月월] ?(\\d\\d?) ?[日일]', 'ymd'],
  ['(20\\d\\d)([01]\\d)([0-3]\\d)', 'ymd'],
  [`${DAY}[ -]?${MONTH}(?:(?:,? |-)(\\d{4}|\\d\\d(?![.\\d]| ?[ap]m)))?`, 'dmy'],
  [`\\b${MONTH}[ -]${DAY}(?:,? (\\d{4}))?`, 'mdy'],
  ['(\\d\\d?)[/.](\\d\\d?)(?:[/.](\\d{4}|\\d\\d))?'],
  ['(\\d\\d?)-(\\d\\d?)(?:-(\\d{4}|\\d\\d))?'],
];
const ANY_DATE = new RegExp(
  `(?<![\\d:])(?:${FORMS.map(([form]) => form).join('|')})(?:T(?=\\d)|(?![\\d:]))`,
  'gi',
);

// What a spreadsheet shows of a date that has lost its format: the days since 30 December 1899.
const SERIAL = /^[45]\d{4}$/;

/**
 * The dates in a cell, each `{ text, parts, order }`, and the `rest` of its text. A date `isBare` if
 * it could as well be a room, a time or some periods.
 */
export function printedDates(text) {
  if (SERIAL.test(text)) {
    const parts = addDays('1899-12-30', Number(text)).split('-');
    return { dates: [{ text, parts, order: 'ymd', isBare: true }], rest: '' };
  }
  const dates = [];
  const rest = text.normalize('NFKC').replace(ANY_DATE, (printed, ...groups) => {
    const form = Math.floor(groups.findIndex(Boolean) / 3);
    const parts = groups.slice(3 * form, 3 * form + 3);
    const isBare = !/[a-z]{3}|[月월]|\d{4}\D|\D\d{4}/i.test(printed);
    dates.push({ text: printed, parts, order: FORMS[form][1], isBare });
    return ' ';
  });
  return { dates, rest: /[\p{L}\d]/u.test(rest) ? rest.trim() : '' };
}

/**
 * A printed date as `YYYY-MM-DD`, if it is one in that `order`. With no year, it is the one nearest
 * to the date `near` that falls on its `weekday`.
 */
export function toDate({ parts, order: ownOrder }, { order, near, weekday }) {
  const names = ownOrder ?? (order === 'ymd' && !parts[2] ? 'mdy' : order);
  const [year, month, day] = [...'ymd'].map((name) => parts[names.indexOf(name)]);
  const monthAndDay = [MONTHS.indexOf(month.toLowerCase()) + 1 || month, day]
    .map((number) => `${number}`.padStart(2, '0'))
    .join('-');
  const years = year ? [year.padStart(4, '20')] : [0, 1, -1].map((step) => parseInt(near) + step);
  const dates = years
    .map((each) => `${each}-${monthAndDay}`)
    .filter((date) => dateSchema.safeParse(date).success);
  const fitting = dates.filter((date) => weekdayOn(date) === weekday);
  return best(fitting.length ? fitting : dates, (date) => -Math.abs(daysBetween(near, date)));
}
