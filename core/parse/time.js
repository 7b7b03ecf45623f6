import { MINUTES_PER_DAY } from '../timetable/week.js';
import { withDigits } from './numerals.js';

const LONGEST_TIME = 40;
const NOON = /^(12 ?)?(noon|midday)$|^(정오|正午)$/;
const MIDNIGHT = /^(12 ?)?midnight$|^(자정|真夜中)$/;

const morning = (hour) => (hour <= 12 ? hour % 12 : null);
// "13pm" is a slip of the finger, but "오후 13시" and "午後13時" are printed on real notices.
const strictAfternoon = (hour) => (hour <= 12 ? (hour % 12) + 12 : null);
const afternoon = (hour) => (hour < 12 ? hour + 12 : hour);
const daytime = (hour) => (hour <= 6 ? hour + 12 : hour);
const night = (hour) => (hour < 6 || hour === 12 ? hour % 12 : afternoon(hour));

/** Words before or after the clock, each with how it turns the written hour into 0–24. */
const PARTS_OF_DAY = [
  [/a\.? ?m\.?|a$|in the morning|오전|아침|새벽|午前|朝/, morning],
  [/p\.? ?m\.?|p$/, strictAfternoon],
  [/in the (?:afternoon|evening)|오후|저녁|午後|夕方/, afternoon],
  [/낮|점심|お?昼/, daytime],
  [/at night|밤|深夜|夜/, night],
].map(([{ source }, toHour]) => [new RegExp(`^(?:${source}) ?(?=\\d)| ?(?:${source})$`), toHour]);

/** Ways to write a clock, each capturing the hour and then the minutes. */
const CLOCKS = [
  /^(\d\d?)(?: ?[:.,;h] ?| )(\d\d)(?::00)?(?: ?(?:h|hrs?|분|分))?$/,
  /^(\d\d?)(\d\d)?(?: ?(?:h|hrs?|o['’ ]?clock))?$/,
  /^(\d\d?) ?[시時じ](?: ?(\d\d?) ?[분分]?| ?정각)?$/,
];
const RELATIVE_CLOCK = /^(half|quarter|\d\d?) (past|after|to) (\d\d?)$/;
const FRACTIONS = { half: 30, quarter: 15 };

function readClock(text) {
  const relative = text.match(RELATIVE_CLOCK);
  if (relative) {
    const [, amount, direction, hour] = relative;
    const minutes = FRACTIONS[amount] ?? Number(amount);
    return { hour: Number(hour), minutes: direction === 'to' ? -minutes : minutes };
  }
  const match = CLOCKS.map((clock) => text.match(clock)).find(Boolean);
  return match && { hour: Number(match[1]), minutes: Number(match[2] ?? 0) };
}

/**
 * Minutes after midnight (0–1440), or `null` when unreadable. With no word for the part of the
 * day the hour is taken as written: only the times around it can tell that 1:00 is after lunch.
 */
export function parseTime(text) {
  if (typeof text !== 'string') return null;
  const tidy = text.trim().normalize('NFKC').toLowerCase().replace(/\s+/g, ' ');
  if (tidy.length > LONGEST_TIME) return null;
  const plain = withDigits(tidy).replace(/[시時] ?[반半]/, ':30');
  if (NOON.test(plain)) return MINUTES_PER_DAY / 2;
  if (MIDNIGHT.test(plain)) return 0;

  const [partOfDay, toHour] = PARTS_OF_DAY.find(([words]) => words.test(plain)) ?? ['', Number];
  const clock = readClock(plain.replace(partOfDay, ''));
  const hour = clock && Math.abs(clock.minutes) < 60 ? toHour(clock.hour) : null;
  if (hour === null) return null;
  const minute = hour * 60 + clock.minutes;
  if (minute > MINUTES_PER_DAY) return null;
  return minute < 0 ? minute + MINUTES_PER_DAY : minute;
}
