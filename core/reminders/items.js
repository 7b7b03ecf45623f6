import { groupBy } from '../collections.js';
import { fromDayNumber, mondayOf, weekdayOn } from '../dates/days.js';
import { findOccurrence, occurrencesBetween } from '../dates/occurrences.js';
import { spanFinder } from '../timetable/overlap.js';
import { MINUTES_PER_DAY } from '../timetable/week.js';
import { isMuted } from './mutes.js';
import { reminderLead } from './rules.js';
import { dayNumberOf, inWallMinutes, wallMinuteOn } from './wallClock.js';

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
 * @property {Occurrence[]} [events] A summary's lessons, in order.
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

export const eventItem = (timetable, { occurrence, start }, lead) => ({
  kind: 'event',
  wallMinute: start - lead,
  timetable,
  event: occurrence,
  lead,
  tomorrow: lead > occurrence.startMin,
});

/** Events that start together do not silence each other's "starts now", so that ring has no length. */
function duringEventTest(spans) {
  const find = spanFinder(spans.map((item) => ({ item, startMin: item.start, endMin: item.end })));
  return ({ wallMinute, lead }) =>
    Boolean(find({ startMin: wallMinute, endMin: wallMinute + Math.sign(lead) }));
}

function eventItems(timetable, settings, occurrences) {
  const spans = inWallMinutes(occurrences.filter(({ cancelled }) => !cancelled));
  const isDuringEvent = settings.quietDuringEvents && duringEventTest(spans);
  const items = [];
  for (const span of spans) {
    const lead = reminderLead(span.occurrence, settings);
    if (lead === null) continue;
    const item = eventItem(timetable, span, lead);
    if (isDuringEvent) item.isDuringEvent = isDuringEvent(item);
    items.push(item);
  }
  return items;
}

function movedAwayFrom(timetable, date) {
  const [monday, day] = [mondayOf(date), weekdayOn(date)];
  return timetable.events
    .filter((event) => event.day === day && event.exceptions?.[monday]?.date)
    .map((event) => findOccurrence(timetable, event, date))
    .filter((occurrence) => occurrence && occurrence.date !== date);
}

const summaryItems = (timetable, { summaryMin }, occurrences) =>
  Array.from(
    groupBy(occurrences, ({ date }) => date),
    ([date, ofDay]) => ({
      kind: 'summary',
      wallMinute: wallMinuteOn(date, summaryMin) - MINUTES_PER_DAY,
      timetable,
      date,
      events: ofDay.filter(({ cancelled }) => !cancelled),
      changes: [
        ...ofDay.filter((each) => each.cancelled || changesOf(each, timetable).length > 0),
        ...movedAwayFrom(timetable, date),
      ],
    }),
  );

/**
 * The timetable's items that are due from day number `firstDay` to `lastDay`, in no order.
 * @returns {ReminderItem[]}
 */
export function itemsBetween(timetable, settings, firstDay, lastDay) {
  // Last night may silence a reminder, and tomorrow's may ring today.
  const from = fromDayNumber(settings.quietDuringEvents ? firstDay - 1 : firstDay);
  const occurrences = occurrencesBetween(timetable, from, fromDayNumber(lastDay + 1)).filter(
    (occurrence) => !isMuted(occurrence, settings),
  );
  const summaries =
    settings.summaryMin == null ? [] : summaryItems(timetable, settings, occurrences);
  return [...eventItems(timetable, settings, occurrences), ...summaries].filter(
    ({ wallMinute }) => {
      const day = dayNumberOf(wallMinute);
      return firstDay <= day && day <= lastDay;
    },
  );
}
