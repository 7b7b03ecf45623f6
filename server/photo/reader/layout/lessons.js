import { isBreakTitle, subjectKey } from '#core';
import { floatingTexts, readCell } from '../words/cellText.js';
import { isRoom, isTeacher } from '../words/details.js';
import { spanOf } from './clock.js';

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
      const { location, locationConfidence, raw } = readCell(
        [cell, ...details].flatMap(({ lines }) => lines),
        cell.box,
      );
      return { ...cell, location, locationConfidence, raw };
    });
}

/** Reads the entries of a grid or a list, and keeps those that hold a title and have a place. */
export function lessonsOf(entries) {
  const floating = floatingTexts(entries.map(({ lines }) => lines));
  const cells = entries.flatMap(({ location, ...entry }) => {
    const { listed } = entry;
    const cell = readCell(entry.lines, entry.box, floating);
    if (!cell) return [];
    const fromList = listed && { times: [], raw: listed.map(({ text }) => text).join(' ') };
    return [
      { ...entry, ...cell, ...fromList, ...(location && { location, locationConfidence: 1 }) },
    ];
  });
  return withDetailsJoined(cells)
    .map((cell) => ({
      ...cell,
      when: cell.when === null && cell.times.length < 2 ? null : withPrintedTimes(cell),
    }))
    .filter(({ when }) => when);
}

/**
 * A break is worth a row only where it has a day's own cell and a time. One that runs across the
 * week may also be spelt out with a letter under each day.
 */
export function isFiller({ title, days, when, confidence }, lessons) {
  if (days.length > 3 && (confidence < 0.8 || when.doubts.length > 0 || when.unreadable))
    return true;
  const alongside = lessons.filter(
    (other) => other.when.start === when.start && other.when.period?.[0] === when.period?.[0],
  );
  const isLetter = (other) => other.title.length === 1;
  if (alongside.every(isLetter) && lessons.filter(isLetter).length < lessons.length / 3)
    return true;
  const own = days.length === 1 && alongside.length > 1 && when.start !== null;
  return isBreakTitle(title) && (!own || when.doubts.length > 0);
}
