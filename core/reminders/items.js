import { addDays, fromDayNumber, mondayOf, weekdayOn } from '../dates/days.js';
import { findOccurrence, readOccurrences } from '../dates/occurrences.js';
import { readPatterns } from '../dates/patterns.js';
import { MINUTES_PER_DAY } from '../timetable/week.js';
import { isPausedOn, isSkipped } from './mutes.js';
import { reminderLead } from './rules.js';

/**
 * One thing that a notification says.
 * @typedef {object} ReminderItem
 * @property {'event' | 'summary' | 'test' | 'coverEnds'} kind
 * @property {number} wallMinute When it rings.
 * @property {Timetable} [timetable]
 * @property {Occurrence} [event]
 * @property {number} [lead] Minutes until the event starts; negative for a late snooze.
 * @property {boolean} [tomorrow] Whether it rings the day before the event.
 * @property {boolean} [isDuringEvent] Whether "Not during another event" silences it.
 * @property {string} [date] The day that a summary speaks of.
 * @property {{ eventId, title, startMin, endMin }[]} [events] That day's lessons, in order.
 * @property {Occurrence[]} [changes] Those that are cancelled, changed or moved away that day.
 */

const NAMED_FIELDS = ['title', 'location', 'teacher'];

/** How an occurrence differs from its event: any of `date`, `time` and the fields that name it. */
export function changesOf(occurrence, timetable) {
  if (!occurrence.changed) return [];
  const usual = timetable.events.find(({ id }) => id === occurrence.eventId);
  return [
    occurrence.date !== occurrence.originalDate && 'date',
    (occurrence.startMin !== usual.startMin || occurrence.endMin !== usual.endMin) && 'time',
    ...NAMED_FIELDS.filter((field) => (occurrence[field] ?? '') !== (usual[field] ?? '')),
  ].filter(Boolean);
}

export const eventItem = (timetable, occurrence, wallMinute, lead) => ({
  kind: 'event',
  wallMinute,
  timetable,
  event: occurrence,
  lead,
  tomorrow: lead > occurrence.startMin,
});

const happening = (occurrences) => occurrences.filter(({ cancelled }) => !cancelled);

/** Events that start together do not silence each other's "starts now". */
function duringEventTest(yesterday, today) {
  const isUnderWay = new Uint8Array(MINUTES_PER_DAY);
  const isStart = new Uint8Array(MINUTES_PER_DAY);
  let filled = 0;
  for (const { endMin } of yesterday) filled = Math.max(filled, endMin - MINUTES_PER_DAY);
  isUnderWay.fill(1, 0, filled);
  for (const { startMin, endMin } of today) {
    isStart[startMin] = 1;
    isUnderWay.fill(1, Math.max(filled, startMin + 1), endMin);
    filled = Math.max(filled, endMin);
  }
  return (minute, lead) => Boolean(isUnderWay[minute] || (lead > 0 && isStart[minute]));
}

function movedAwayFrom(timetable, date) {
  const [monday, day] = [mondayOf(date), weekdayOn(date)];
  return timetable.events
    .filter((event) => event.day === day && event.exceptions?.[monday]?.date)
    .map((event) => findOccurrence(timetable, event, date))
    .filter((occurrence) => occurrence && occurrence.date !== date);
}

const summaryItem = (timetable, date, occurrences, wallMinute) => ({
  kind: 'summary',
  wallMinute,
  timetable,
  date,
  events: happening(occurrences).map(({ eventId, title, startMin, endMin }) => ({
    eventId,
    title,
    startMin,
    endMin,
  })),
  changes: [
    ...occurrences.filter((each) => each.cancelled || changesOf(each, timetable).length > 0),
    ...movedAwayFrom(timetable, date),
  ],
});

/** A timetable's days from `firstDay` on, less this device's pause and skips. Each is read once. */
function readUnmutedDays(timetable, settings, firstDay) {
  const occurrencesOn = readOccurrences(timetable, { from: fromDayNumber(firstDay) });
  const patternOn = readPatterns(timetable);
  const days = [];

  function describe(day) {
    const date = fromDayNumber(day);
    if (isPausedOn(date, settings)) return { date, pattern: 'paused', occurrences: () => [] };
    const skips = settings.skips?.filter((skip) => skip.date === date) ?? [];
    const unskipped = (all) =>
      skips.length ? all.filter((each) => !isSkipped(each, { skips })) : all;
    let occurrences;
    return {
      date,
      pattern: skips.length ? date : patternOn(day, date),
      occurrences: () => (occurrences ??= unskipped(occurrencesOn(day, date))),
    };
  }
  return (day) => (days[day - firstDay] ??= describe(day));
}

/**
 * For day numbers from `firstDay` on, `itemsOn(day)` gives the timetable's items that are due that
 * day, in no order. Days with the same `patternOn(day)` differ in nothing but their dates.
 */
export function readItems(timetable, settings, firstDay) {
  const { quietDuringEvents, summaryMin } = settings;
  // Last night may silence a reminder, and tomorrow's may ring today.
  const dayAt = readUnmutedDays(timetable, settings, firstDay - 1);

  function itemsOn(day) {
    const today = dayAt(day).occurrences();
    const tomorrow = dayAt(day + 1).occurrences();
    const isDuringEvent =
      quietDuringEvents &&
      duringEventTest(happening(dayAt(day - 1).occurrences()), happening(today));
    const midnight = day * MINUTES_PER_DAY;
    const items = [];
    function addDue(occurrences, dayStart) {
      for (const occurrence of occurrences) {
        const lead = occurrence.cancelled ? null : reminderLead(occurrence, settings);
        const minute = dayStart + occurrence.startMin - lead;
        if (lead === null || minute < 0 || minute >= MINUTES_PER_DAY) continue;
        const item = eventItem(timetable, occurrence, midnight + minute, lead);
        if (isDuringEvent) item.isDuringEvent = isDuringEvent(minute, lead);
        items.push(item);
      }
    }
    addDue(today, 0);
    addDue(tomorrow, MINUTES_PER_DAY);
    if (summaryMin != null && tomorrow.length)
      items.push(summaryItem(timetable, dayAt(day + 1).date, tomorrow, midnight + summaryMin));
    return items;
  }

  const patternOn = (day) =>
    `${quietDuringEvents ? dayAt(day - 1).pattern : ''}/${dayAt(day).pattern}/${dayAt(day + 1).pattern}`;
  return { itemsOn, patternOn };
}

/** `items` as they are at `wallMinute`, on a later day of the same pattern. */
export function itemsAt(items, wallMinute) {
  const days = (wallMinute - items[0].wallMinute) / MINUTES_PER_DAY;
  if (days === 0) return items;
  return items.map((item) => {
    const date = addDays((item.event ?? item).date, days);
    const dated = item.event ? { event: { ...item.event, date, originalDate: date } } : { date };
    return { ...item, ...dated, wallMinute };
  });
}
