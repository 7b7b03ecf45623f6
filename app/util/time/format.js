import { MINUTES_PER_DAY } from '@weekly-timetable/core';
import dayjs from 'dayjs';
import 'dayjs/locale/ja';
import 'dayjs/locale/ko';
import { i18n } from '../i18n';
import { uses24HourClock } from './clockHabit';

/** A wall-clock time as a date, in a week that starts on a Monday and has no clock change. */
const onPlainWeek = (day, minute = 0) => new Date(2024, 0, day, 0, minute);

const known = new Map();
const patterns = new Map();
let is24Hour = uses24HourClock();

/** The 12- or 24-hour habit can change while the app is in the background. */
export function refreshClockHabit() {
  is24Hour = uses24HourClock();
}

// A full week asks for the same few times and days hundreds of times.
function formatOnPlainWeek(day, minute, patternKey) {
  const key = `${i18n.language} ${day} ${minute} ${patternKey}`;
  if (!known.has(key)) known.set(key, formatDate(onPlainWeek(day, minute), patternKey));
  return known.get(key);
}

/** `patternKey` names a Day.js pattern under `patterns` in the locale files. */
export function formatDate(date, patternKey = 'date') {
  const key = `${i18n.language} ${patternKey}`;
  if (!patterns.has(key)) patterns.set(key, i18n.t(`patterns.${patternKey}`));
  const moment = dayjs(date).locale(i18n.language);
  // `K` is the hour from 0 to 11, as in Japanese 午後0:00 for noon. Day.js has no token for it.
  return moment.format(patterns.get(key).replace('K', moment.hour() % 12));
}

export const formatDay = (day, length = 'short') => formatOnPlainWeek(day, 0, `${length}Day`);

export function formatTime(minute) {
  if (is24Hour && minute === MINUTES_PER_DAY) return '24:00';
  return formatOnPlainWeek(1, minute, is24Hour ? 'time24' : 'time12');
}

/** For the grid's axis, where the neighbours say which half of the day it is. */
export const formatShortTime = (minute) =>
  is24Hour ? formatTime(minute) : formatOnPlainWeek(1, minute, 'shortTime12');

/** "4–10 Jan" or "28 Dec – 3 Jan", for two dates as `YYYY-MM-DD`. */
export function formatDateRange(from, until) {
  return from.slice(0, 7) === until.slice(0, 7)
    ? `${formatDate(from, 'rangeStart')}–${formatDate(until, 'rangeEnd')}`
    : `${formatDate(from, 'monthDay')} – ${formatDate(until, 'monthDay')}`;
}

/** One of a run of hours. Korean and Japanese name the half of the day only where it is news. */
export function formatHour(hour, firstHour) {
  const twelveHour = hour === firstHour || hour % 12 === 0 ? 'hour12' : 'hour12Plain';
  return formatOnPlainWeek(1, hour * 60, is24Hour ? 'hour24' : twelveHour);
}

export const formatTimes = ({ startMin, endMin }) =>
  `${formatTime(startMin)}–${formatTime(endMin)}`;

export const formatDayAndTimes = (event, length) =>
  `${formatDay(event.day, length)} ${formatTimes(event)}`;
