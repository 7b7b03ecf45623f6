import { cutText, isBreakTitle, LIMITS, MINUTES_PER_DAY, subjectKey, toClockText } from '#core';
import { grow } from '../geometry.js';
import { floatingTexts, readCell } from '../words/cellText.js';
import { isRoom, isTeacher } from '../words/details.js';
import { agreeOnTitles } from '../words/spelling.js';
import { spanOf } from './clock.js';
import { gridEntries } from './grid.js';
import { listEntries } from './list.js';

const MOST_ROWS = 200;

/** Times printed in a lesson's own cell are better evidence than where the cell lies. */
function withPrintedTimes({ when, times }) {
  if (!times.length) return when;
  const placed = when?.start ?? null;
  const { start, end } = spanOf(times, placed ?? undefined);
  if (placed === null) return { period: null, ...when, start, end, doubts: [], unreadable: false };
  const near = Math.abs(start - placed) <= (end === null ? 20 : 90);
  if (!near) return { ...when, doubts: end === null ? when.doubts : ['start', 'end'] };
  return { ...when, start, end: end ?? (when.end > start ? when.end : null), doubts: [] };
}

/** A cell under another is a lesson of its own only if its title also heads a cell elsewhere. */
function withDetailsJoined(cells) {
  const stem = ({ title }) => subjectKey(title).replace(/\(.*/, '');
  const titles = new Set(cells.filter(({ under, when }) => !under && when).map(stem));
  const isDetail = (cell) =>
    cell.under &&
    (cell.beside ? isRoom(cell.title) || isTeacher(cell.title) : !titles.has(stem(cell))) &&
    !cell.times.length &&
    cells.some((other) => heads(other, cell));
  const heads = (cell, detail) => cell.lines[0] === detail.under?.[0];
  return cells
    .filter((cell) => !isDetail(cell))
    .map((cell) => {
      const details = cells.filter((other) => heads(cell, other) && isDetail(other));
      if (!details.length) return cell;
      const { location, locationSure, raw } = readCell(
        [cell, ...details].flatMap(({ lines }) => lines),
        cell.box,
      );
      return { ...cell, location, locationSure, raw };
    });
}

function lessonsOf(entries) {
  const floating = floatingTexts(entries.map(({ lines }) => lines));
  const cells = entries.flatMap(({ location, ...entry }) => {
    const { listed } = entry;
    const cell = readCell(entry.lines, entry.box, floating);
    if (!cell) return [];
    const fromList = listed && { times: [], raw: listed.map(({ text }) => text).join(' ') };
    return [{ ...entry, ...cell, ...fromList, ...(location && { location, locationSure: 1 }) }];
  });
  return withDetailsJoined(cells)
    .map((cell) => ({
      ...cell,
      when: cell.when === null && cell.times.length < 2 ? null : withPrintedTimes(cell),
    }))
    .filter(({ when }) => when);
}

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
    location && lesson.locationSure < 0.6 && 'location',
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
    doubts: [...new Set(doubts.filter(Boolean))],
  }));
}

/**
 * A break is worth a row only where it has a day's own cell and a time. One that runs across the
 * week may also be spelt out with a letter under each day.
 */
function isFiller({ title, days, when, sure }, lessons) {
  if (days.length > 3 && (sure < 0.8 || when.doubts.length > 0 || when.unreadable)) return true;
  const alongside = lessons.filter(
    (other) => other.when.start === when.start && other.when.period?.[0] === when.period?.[0],
  );
  if (alongside.every((other) => other.title.length === 1)) return true;
  const own = days.length === 1 && alongside.length > 1 && when.start !== null;
  return isBreakTitle(title) && (!own || when.doubts.length > 0);
}

/** Turns a page's text and rules into rows, with boxes in its pixels; none without a timetable. */
export function rowsOfPage(page) {
  const [grid, list] = [gridEntries, listEntries].map((find) => lessonsOf(find(page)));
  const usable = (lessons) =>
    lessons.filter(({ when, days }) => days.length && (when.start !== null || when.period)).length;
  const lessons =
    usable(grid) >= Math.min(4, usable(list)) && usable(grid) * 2 >= usable(list) ? grid : list;
  return agreeOnTitles(lessons)
    .filter((lesson) => !isFiller(lesson, lessons))
    .flatMap((lesson) => rowsOf(lesson, page))
    .sort(
      (a, b) =>
        a.day - b.day ||
        (a.start ?? '').localeCompare(b.start ?? '') ||
        a.period?.[0] - b.period?.[0] ||
        0,
    )
    .slice(0, MOST_ROWS);
}
