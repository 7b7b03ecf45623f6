import { parseTime } from '../../parse/index.js';
import { withDigits } from '../../parse/numerals.js';

const BEFORE = '(?:오전|오후|午前|午後|(?<![a-z])[ap]m(?=\\s?\\d\\d?:))';
const AFTER = '(?:[ap]\\.?\\s?m\\.?(?![a-z]{2})|noon)';
// Not a part of a date such as 2020.03.16, nor of a longer number.
const CLOCK = '(?<!\\d\\.)\\d\\d?\\s?[:.;]\\s?[0-5]\\d(?::00(?!\\d))?(?!\\d|\\.\\d)';
const HOUR = '\\d\\d?\\s?[시時](?![간間限])(?:\\s?\\d\\d?\\s?[분分]|\\s?[반半])?';
const TIME = new RegExp(
  `(?:${BEFORE}\\s?)?(?<!\\d)(?:(?:${CLOCK}|${HOUR})(?:\\s?${AFTER})?|(?<!:)\\d{1,4}\\s?${AFTER})`,
  'g',
);
const TO = '\\s?(?:[-–—~〜]|to)\\s?';
const PRINTED_TIMES = new RegExp(
  `\\(?(?:\\b\\d\\d?${TO})?(?:${TIME.source})(?:${TO}(?:${TIME.source}|[\\d:]*\\w?$))?\\)?`,
  'gi',
);
// The 9 of "9 - 10:30am".
const BARE_START = new RegExp(`(?<![\\d:.])(\\d\\d?)(?=${TO}[\\d:]+\\s?[ap]m)`);
// "1400-1515", but not the years "2020-2025".
const WITHOUT_COLONS = /\b(0[6-9]|1\d)([0-5][05])\s?[-–~]\s?([01]\d|2[0-3])([0-5][05])\b/g;
const PERIOD =
  /^(?:제|第)?\s?(\d\d?)[\s.,]?(?:교시|[교고]\S?|時限目?|時間[目日]?|じかんめ?|校時|講時|限目?|コマ|st|nd|rd|th)|^(?:period|lesson|slot|hour|lecture|session|class|block|per|pd|p|l)[\s.-]*(\d\d?)(?!\d)/;
// The space in "1 08:00" is easily lost.
const NUMBERED =
  /^[#(]?(\d\d?)\)?\.?$|^#?(\d\d?)(?:(?:\s?\(|\s)(?=\d\d?[:.]\d\d)|(?=[012]\d:\d\d))/;
const DOUBLE_PERIOD =
  /^(\d\d?)\s?[-~・·,.]\s?(\d\d?)\s?(?:교시|時限|講時|校時|限)|^(\d)\s?[・·,.]\s?(\d|(?<=[・·,])10)$/;
const ROMAN = ['i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix', 'x'];

const tidy = (text) =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/(?<=[\d:])o|o(?=\d:)/g, '0')
    .replace(/t0/g, 'to')
    .replace(/(?<=:\d\d)(?=\d\d?:\d\d)/g, '-');

/** In a heading nothing but a time is expected, so colons may be lost and hours may stand bare. */
const withColons = (text) =>
  text
    .replace(/(?<=\d)h(?=\d\d)/g, ':')
    .replace(/(?<=\d)s|s(?=\d)/g, '5')
    .replace(/(?<![\d:.])([2-9])1([0-5][05])(?=\s?[ap]m)/g, '$1:$2')
    .replace(/(?<![\d:.])([01]?\d|2[0-3])([0-5][05])(?![\d:.])/g, '$1:$2')
    .replace(/(?<![\d:.])(1[0-2])1([0-5][05])(?![\d:.])/g, '$1:$2')
    .replace(new RegExp(`(?<![\\d:.])(\\d\\d?)(?=${TO}\\d)`), '$1:00')
    .replace(new RegExp(`(?<=\\d(?:\\s?[ap]m)?${TO})(\\d\\d?)$`), '$1:00');

function findTimes(text) {
  return [...text.matchAll(TIME)].flatMap(([written]) => {
    const minute = parseTime(written.replace(/^([ap]m)(.*)[ap]m$/, '$1$2'));
    const fixed = /[ap]|오[전후]|午/.test(written) || minute >= 13 * 60;
    return minute === null ? [] : [{ minute, fixed, padded: /^0[5-9]/.test(written) }];
  });
}

/**
 * The clock times in a lesson's text, and the `rest` of it. A time is `fixed` when it says which
 * half of the day it means.
 */
export function timesIn(text) {
  if (!/[\d０-９]/.test(text)) return { times: [], rest: text };
  const plain = text.normalize('NFKC').replace(WITHOUT_COLONS, '$1:$2-$3:$4');
  const times = findTimes(tidy(plain).replace(BARE_START, '$1:00'));
  return { times, rest: times.length ? plain.replace(PRINTED_TIMES, ' ').trim() : text };
}

export function isOnlyTimes(text) {
  const { times, rest } = timesIn(text);
  return times.length > 0 && !/[\p{L}\d]/u.test(rest);
}

/**
 * What a heading on the time axis says: its `times`, its `period` and `lastPeriod`, and whether that
 * is a `bare` number.
 */
export function readHeading(text) {
  // Calendars shorten their hours to "9a", "Noon" and "1p"; "1A" is half of a period.
  const plain = tidy(text.replace(/(?<=\d[ap])$/, 'm').replace(/^(noon|정오|正午)$/i, '12pm'))
    .replace(/^第?.(?=限|時[限間]|校時)/, withDigits)
    .trim();
  const double = plain.match(DOUBLE_PERIOD);
  const named = double ?? plain.match(PERIOD);
  const numbered = plain.match(NUMBERED);
  const period = named ?? numbered;
  const times = findTimes(withColons(period ? plain.slice(period[0].length) : plain));
  const roman = ROMAN.indexOf(plain.replace(/[l|]/g, 'i')) + 1;
  const number = period ? Number(period[1] ?? period[2] ?? period[3]) : roman || null;
  const bare = !named && !times.length && number !== null;
  return {
    times,
    period: number,
    lastPeriod: double ? Number(double[2] ?? double[4]) : number,
    bare,
  };
}
