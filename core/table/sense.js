// How much sense a reading makes as a week, from 0 to 1. Each fault of a lesson costs it a share.
import { mean, shareOf } from '../numbers.js';
import { FAINT } from '../spelling/confidence.js';
import { isSubject } from '../spelling/subjects.js';
import { LONGEST_LESSON } from './text/clock.js';
import { dayOfHeading } from './text/days.js';
import { isDetail } from './text/details.js';

const [SLIGHT, SERIOUS, FATAL] = [0.8, 0.55, 0.2];

/** A page that makes less sense than this is no timetable. */
export const LEAST_SENSE = 0.5;
/** One that makes less than this is weak. */
export const GOOD_SENSE = 0.7;

export function senseOfLesson({ title, when, days, fields, lines, listed, confidence }) {
  const timed = when.start !== null;
  const length = when.end ? when.end - when.start : NaN;
  const faults = [
    [!days.length, FATAL],
    [!timed && !when.period, FATAL],
    [when.unreadable && when.period, SERIOUS],
    [length < 15, FATAL],
    [length > LONGEST_LESSON, SERIOUS],
    // Messages and receipts have single times, and seldom round ones.
    [timed && !length && listed, SERIOUS],
    [when.start % 5 && !length, SERIOUS],
    // More likely a day of the month.
    [!timed && when.period?.[0] > 16, FATAL],
    [when.unheaded, SERIOUS],
    [days.some(({ doubts }) => doubts.includes('day')), when.counted ? SERIOUS : SLIGHT],
    [!listed && lines.some((line) => line.text.length < 3 && dayOfHeading(line)), SERIOUS],
    [fields.length > 7 || title.length > 80 || (listed?.length > 14 && confidence < 1), SERIOUS],
    [when.counted, isSubject(title) ? SLIGHT : SERIOUS],
    [when.doubts.length || confidence < FAINT, SLIGHT],
    [isDetail(title), SLIGHT],
  ];
  return faults.reduce((sense, [found, share]) => (found ? sense * share : sense), 1);
}

/** That of its lessons, less for clashes, for text with no place, and for saying next to nothing. */
export function senseOfReading({ lessons, rows, unplaced }) {
  const distinct = (key) => new Set(rows.map((row) => row[key])).size;
  const isThin = lessons[0]?.listed
    ? distinct('day') < 2
    : rows.every(({ title }) => title.length < 2) && distinct('title') < 4;
  const clashing = shareOf(rows, ({ choice }) => choice);
  const lost = unplaced.filter(({ loose }) => !loose).length;
  const placed = lessons.length / (lessons.length + lost / 2 || 1);
  return mean(lessons.map(senseOfLesson)) * (1 - clashing / 3) * placed * (isThin ? FATAL : 1);
}
