// The days and times in a course list.
import { oncePer, runsOf } from '../../numbers.js';
import { spanOf } from './clock.js';
import { dayOfHeading, daysIn } from './days.js';
import { timesIn } from './times.js';

// One entry may hold several meetings: "Mon 10:00-11:15, Wed 13:00-14:15", "월3,4 수5".
const NEXT_MEETING =
  /(?<=(?:\d|[ap]m|[)\]]|교시|限)[\s,;/]*)(?=[월화수목금토月火水木金土]|\b(?:mon|tue|wed|thu|fri|sat|sun))/i;
const PERIODS =
  /(?:(?<![\p{L}\d])[월화수목금토月火水木金土](?:요일|曜日?)?|\b(?:mon|tue|wed|thu|fri|sat)[a-z]* p(?:eriod)?)[\s(/]*(\d\d?(?:\s?[,.~・-]\s?\d\d?)*)(?![\d:/日일])/iu;

const PRICE = /^\W?\d+\.\d\d$/;
const ONLY_PERIODS = /^p?(\d\d?)(?:[,~・-](\d\d?))*\s?(?:限目?|時限|교시)?$/i;

/** The first and last period of a text that says nothing else, or `null`. */
export function periodsIn(text) {
  const [, first, last = first] = text.normalize('NFKC').match(ONLY_PERIODS) ?? [];
  return first ? [Number(first), Number(last)] : null;
}

function whenOf(text) {
  const { times } = timesIn(text);
  if (times.length) return { ...spanOf(times), period: null, doubts: [] };
  const numbers = text.match(PERIODS)?.[1].match(/\d+/g).map(Number);
  const sound = numbers && numbers[0] <= numbers.at(-1) && numbers.at(-1) <= 16;
  return sound
    ? { start: null, end: null, period: [numbers[0], numbers.at(-1)], doubts: [] }
    : null;
}

/** Whether a line gives a time, or a day with its periods. */
export const isSchedule = oncePer(
  (line) => !PRICE.test(line.text) && Boolean(whenOf(line.text.normalize('NFKC'))),
);

/** Whether a line names one or more days, and no time. */
export const isDays = oncePer(
  (line) =>
    !isSchedule(line) &&
    ((Boolean(dayOfHeading(line)) && (line.text.length > 1 || daysIn(line.text).length > 0)) ||
      (/^\D{1,32}$/.test(line.text) && daysIn(line.text).length > 1)),
);

/** The days of a line that is known to name some. In a column of days, 1 is Monday. */
export function daysOfLine(line) {
  const days = daysIn(line.text);
  return days.length
    ? days
    : [dayOfHeading(line) ?? Number(line.text.match(/^[1-7]$/))].filter(Boolean);
}

/** "화5,화6" is one lesson of two periods. */
function withRunsJoined(meetings) {
  const followsOn = (a, b) =>
    `${a.days}` === `${b.days}` && a.when.period?.[1] + 1 === b.when.period?.[0];
  return runsOf(meetings, followsOn).map(([first, ...rest]) =>
    rest.length
      ? {
          ...first,
          when: { ...first.when, period: [first.when.period[0], rest.at(-1).when.period[1]] },
        }
      : first,
  );
}

/** The meetings in a text, each `{ days, when }`. `days` stands in where it names none. */
export const meetingsIn = (text, days) =>
  withRunsJoined(
    text
      .normalize('NFKC')
      .split(NEXT_MEETING)
      .map((part) => ({ days: daysIn(part).length ? daysIn(part) : days, when: whenOf(part) }))
      .filter(({ when }) => when),
  );
