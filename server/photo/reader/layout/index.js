import { cutText, LIMITS, MINUTES_PER_DAY, toClockText } from '#core';
import { grow } from '../geometry.js';
import { agreeOnTitles } from '#core/spelling/vote.js';
import { gridEntries } from './grid.js';
import { isFiller, lessonsOf } from './lessons.js';
import { listEntries } from './list.js';
import { withImplausibleDoubted } from './plausibility.js';

const MOST_ROWS = 200;

const clockText = (minute) =>
  minute === null || minute < 0 || minute > MINUTES_PER_DAY
    ? null
    : toClockText(minute % MINUTES_PER_DAY);

function rowsOf(lesson, page) {
  const { when, days, location } = lesson;
  const start = clockText(when.start);
  const timeless = start === null && (when.unreadable || !when.period);
  const doubts = [
    (lesson.doubted || lesson.unclear) && 'title',
    location && lesson.locationConfidence < 0.6 && 'location',
    (lesson.dayDoubted || (days.length > 1 && !lesson.listed)) && 'day',
    ...when.doubts,
  ];
  return (days.length ? days : [null]).map((day) => ({
    title: cutText(lesson.title, LIMITS.title),
    location: cutText(location, LIMITS.location),
    day,
    start,
    end: start && clockText(when.end),
    error: day === null ? 'unreadableDay' : timeless ? 'unreadableTime' : null,
    period: when.period,
    raw: lesson.raw,
    box: lesson.box,
    textBox: grow(lesson.textBox, lesson.lineHeight / 3, page),
    doubts: doubts.filter(Boolean),
  }));
}

const usable = (lessons) =>
  lessons.filter(({ when, days }) => days.length && (when.start !== null || when.period)).length;

const inWeekOrder = (a, b) =>
  a.day - b.day ||
  (a.start ?? '').localeCompare(b.start ?? '') ||
  a.period?.[0] - b.period?.[0] ||
  0;

/** Turns a page's text and rules into rows, with boxes in its pixels; none without a timetable. */
export function rowsOfPage(page) {
  const [grid, list] = [gridEntries, listEntries].map((find) => lessonsOf(find(page)));
  // A grid with times in its cells also reads as a list, and a list's column of days as a poor grid.
  const fits = usable(grid) >= Math.max(Math.min(4, usable(list)), usable(list) / 2);
  const isList = !fits || (grid[0]?.listLike && usable(list) >= 3);
  const lessons = isList ? list : grid;
  const rows = agreeOnTitles(lessons)
    .filter((lesson) => !isFiller(lesson, lessons))
    .flatMap((lesson) => rowsOf(lesson, page))
    .sort(inWeekOrder)
    .slice(0, MOST_ROWS);
  return withImplausibleDoubted(rows);
}
