// The days and times in a course list.
import { around } from '../geometry.js';
import { runsOf } from '#core/numbers.js';
import { dayOfHeading, daysIn } from '../words/days.js';
import { timesIn } from '../words/times.js';
import { spanOf } from './clock.js';

const DAY_LETTERS = '월화수목금토月火水木金土';
// One entry may hold several meetings: "Mon 10:00-11:15, Wed 13:00-14:15", "월3,4 수5".
const NEXT_MEETING = new RegExp(
  `(?<=(?:\\d|[ap]m|[)\\]]|교시|限)[\\s,;/]*)(?=[${DAY_LETTERS}]|\\b(?:mon|tue|wed|thu|fri|sat|sun))`,
  'i',
);
const PERIODS = new RegExp(
  `[${DAY_LETTERS}](?:요일|曜日?)?[\\s(/]*(\\d\\d?(?:\\s?[,~・-]\\s?\\d\\d?)*)(?![\\d:])`,
);

function whenOf(text) {
  const { times } = timesIn(text);
  if (times.length) return { ...spanOf(times), period: null, doubts: [] };
  const numbers = text.match(PERIODS)?.[1].match(/\d+/g).map(Number);
  const sound = numbers && numbers[0] <= numbers.at(-1) && numbers.at(-1) <= 16;
  return sound
    ? { start: null, end: null, period: [numbers[0], numbers.at(-1)], doubts: [] }
    : null;
}

export const isSchedule = ({ text }) => Boolean(whenOf(text));
export const isDays = (line) =>
  daysIn(line.text).length > 0 &&
  !isSchedule(line) &&
  (dayOfHeading(line) || (/^\D{1,32}$/.test(line.text) && daysIn(line.text).length > 1));

/** Where the list has a column of periods, a day and the number beside it are one schedule. */
export function withPeriodsJoined(row, page) {
  const listed = page.lines.some(({ text }) => /^(時限|講時|교시)$/.test(text));
  const isPeriod = ({ text }) =>
    /^\d([,~・-]\d)*(限|교시)$/.test(text) || (listed && /^\d([,~・-]\d)*$/.test(text));
  return runsOf(row, (a, b) => isDays(a) && isPeriod(b)).map((parts) => ({
    ...parts[0],
    ...around(parts),
    text: parts.map(({ text }) => text).join(''),
  }));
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

/** The meetings that one row of a list names, each `{ days, when }`. */
export function meetingsIn(row) {
  const lines = row.filter((line) => isSchedule(line) || isDays(line));
  const days = lines.filter((line) => !isSchedule(line)).flatMap(({ text }) => daysIn(text));
  const meetings = lines
    .filter(isSchedule)
    .map(({ text }) => text.normalize('NFKC'))
    .join(' ')
    .split(NEXT_MEETING)
    .map((text) => ({ days: daysIn(text).length ? daysIn(text) : days, when: whenOf(text) }))
    .filter(({ when }) => when);
  return withRunsJoined(meetings);
}
