import { groupBy, pick } from '../collections.js';
import { weekdayOn } from '../dates/days.js';
import { occurrencesBetween } from '../dates/occurrences.js';
import { subjectKey } from '../text.js';
import { newSubjectColor } from './colors.js';
import { haveSameTimes } from './eventForm.js';
import { spansOverlap } from './overlap.js';
import { EVENT_DEFAULTS } from './schema.js';
import { exceptionUpdate } from './scopes.js';
import { findSubject } from './subjects.js';

/**
 * A cell is `{ day, startMin, endMin }`, and a subject is `{ title, location?, teacher?, color? }`.
 * `week` is a week of the rotation, or null for every week.
 */

export const SHIFTS = {
  early: { startMin: 360, endMin: 840 },
  late: { startMin: 840, endMin: 1320 },
  night: { startMin: 1320, endMin: 1800 },
};

const isSameSubject = (a, b) => subjectKey(a.title) === subjectKey(b.title);

/** More than half of the shorter one, so that a lesson which runs a little over is in one cell. */
function mostlyCoincide(a, b) {
  const shared = Math.min(a.endMin, b.endMin) - Math.max(a.startMin, b.startMin);
  return 2 * shared > Math.min(a.endMin - a.startMin, b.endMin - b.startMin);
}

/** The rows for a timetable with no periods: its lessons' commonest times, and the hours left free. */
export function usualTimes({ events, startHour, endHour }) {
  const weekly = events.filter(({ date }) => !date);
  const used = [...groupBy(weekly, ({ startMin, endMin }) => `${startMin} ${endMin}`).values()]
    .filter((same) => same.length > 1)
    .sort((a, b) => b.length - a.length)
    .map(([event]) => pick(event, ['startMin', 'endMin']));
  const hours = Array.from({ length: endHour - startHour }, (_, index) => ({
    startMin: (startHour + index) * 60,
    endMin: (startHour + index + 1) * 60,
  }));
  const rows = [];
  for (const times of [...used, ...hours]) {
    if (!rows.some((row) => spansOverlap(row, times))) rows.push(times);
  }
  return rows.sort((a, b) => a.startMin - b.startMin);
}

const weeklyAt = ({ events }, cell) =>
  events.filter((event) => !event.date && event.day === cell.day && mostlyCoincide(event, cell));

/** The weekly lessons that a cell shows. */
export const lessonsInCell = (timetable, cell, week) =>
  weeklyAt(timetable, cell).filter(({ weeks }) => !week || !weeks || weeks.includes(week));

function newEvent({ events }, subject, place, newId) {
  const known = findSubject(events, subject.title);
  return {
    ...EVENT_DEFAULTS,
    color: known?.color ?? newSubjectColor(events, [place]),
    ...(known && pick(known, ['reminderMode', 'reminderMin'])),
    ...pick(subject, ['title', 'location', 'teacher', 'color']),
    ...place,
    id: newId(),
    seriesId: known?.seriesId ?? newId(),
  };
}

/**
 * The change that a tap on a cell makes. It clears the subject if it is there. Otherwise the
 * subject takes the place of any lesson with just the cell's times, and lies beside any other.
 */
export function toggleLesson(timetable, subject, cell, week, newId) {
  const allWeeks = Array.from({ length: timetable.rotation?.weeks ?? 0 }, (_, index) => index + 1);
  const present = lessonsInCell(timetable, cell, week);
  const own = present.filter((event) => isSameSubject(event, subject));
  const change = { add: [], update: [], remove: [] };
  for (const event of own.length ? own : present.filter((other) => haveSameTimes(other, cell))) {
    const weeks = week ? (event.weeks ?? allWeeks).filter((other) => other !== week) : [];
    if (weeks.length) change.update.push({ id: event.id, weeks });
    else change.remove.push(event.id);
  }
  if (own.length) return change;

  // The same lesson in another week becomes one event for both.
  const twin = weeklyAt(timetable, cell).find(
    (event) =>
      isSameSubject(event, subject) &&
      haveSameTimes(event, cell) &&
      event.location === (subject.location ?? ''),
  );
  if (twin) {
    const weeks = [...twin.weeks, week].sort((a, b) => a - b);
    change.update.push({
      id: twin.id,
      weeks: allWeeks.every((each) => weeks.includes(each)) ? null : weeks,
    });
  } else {
    change.add.push(
      newEvent(timetable, subject, { ...cell, ...(week && { weeks: [week] }) }, newId),
    );
  }
  return change;
}

/** What starts on `date` under the title of one of `shifts`. */
export const shiftsOn = (timetable, date, shifts) =>
  occurrencesBetween(timetable, date, date).filter(
    (occurrence) =>
      !occurrence.cancelled && shifts.some((shift) => isSameSubject(shift, occurrence)),
  );

/** The change that a tap on a date makes: `shift` replaces any other of `shifts`, or is cleared. */
export function toggleShift(timetable, shift, date, shifts, newId) {
  const present = shiftsOn(timetable, date, shifts);
  const own = present.filter((occurrence) => isSameSubject(occurrence, shift));
  const change = { add: [], update: [], remove: [] };
  for (const { eventId, originalDate } of own.length ? own : present) {
    const event = timetable.events.find(({ id }) => id === eventId);
    if (event.date) change.remove.push(eventId);
    else change.update.push(exceptionUpdate(event, originalDate, { status: 'removed' }));
  }
  const place = { date, day: weekdayOn(date), ...pick(shift, ['startMin', 'endMin']) };
  if (!own.length) change.add.push(newEvent(timetable, shift, place, newId));
  return change;
}
