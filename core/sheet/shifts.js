import { timesIn } from '../table/text/times.js';
import { MINUTES_PER_DAY, toClockText } from '../timetable/week.js';

const HOUR_OF_24 = /(?<![\d:])(00|1[3-9]|2[0-4]):/;
const EARLY_AFTERNOON = /^\s*[1-4]:/;

/**
 * The table reader expects lessons, and takes 07:00–19:30 for half an hour. Where a row's
 * cells leave no doubt about the half of the day, a long shift or a night stands as typed.
 */
export function withTypedTimes(row, [startText, endText = '', bothText = '']) {
  const text = startText ? `${startText} ${endText}` : bothText;
  if (!row.start || (row.end && text.startsWith(row.start))) return row;
  const { times } = timesIn(text);
  const isSure =
    times.every(({ fixed }) => fixed) || (HOUR_OF_24.test(text) && !EARLY_AFTERNOON.test(text));
  if (times.length !== 2 || !isSure) return row;
  const [start, end] = times.map(({ minute }) => toClockText(minute % MINUTES_PER_DAY));
  if (start === end) return row;
  return {
    ...row,
    start,
    end,
    endsNextDay: end < start,
    doubts: row.doubts.filter((doubt) => doubt !== 'end'),
  };
}
