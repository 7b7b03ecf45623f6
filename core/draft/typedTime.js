import { parseTime } from '../parse/index.js';
import { EARLIEST_LESSON, HALF_DAY } from './moves.js';

const NEAR = 3 * 60;

/**
 * A time typed over `present`. With no am or pm, "2:05" is the one within three hours of it, or
 * else the one in the daytime. "02:05" is a 24-hour time, and is taken as written.
 */
export function parseTimeNear(text, present) {
  const written = parseTime(text);
  const isOpen = !/^\s*[0０]/.test(text) && parseTime(`${text} pm`) === written + HALF_DAY;
  if (written === null || present === null || !isOpen) return written;
  const afternoon = written + HALF_DAY;
  const near = [written, afternoon].find((minute) => Math.abs(minute - present) <= NEAR);
  return near ?? (written < EARLIEST_LESSON ? afternoon : written);
}
