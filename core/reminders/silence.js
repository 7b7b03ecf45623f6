import { addDays, datesBetween, toDateText, toDayNumber } from '../dates/days.js';
import { findOccurrence, occurrencesBetween } from '../dates/occurrences.js';
import { firstOccurrenceFrom, repeatsAfter } from '../dates/search.js';
import { byWeekOrder } from '../timetable/week.js';
import { readItems } from './items.js';
import { isPausedOn, nextAnnouncedDay } from './mutes.js';
import { reminderLead, timetableReminds } from './rules.js';
import { snoozedItems } from './snoozes.js';
import { wallMinuteOf, wallMinuteOn } from './wallClock.js';

const isToCome = ({ date, endMin, cancelled }, now) =>
  !cancelled && wallMinuteOn(date, endMin) > wallMinuteOf(now);

/** The skipped occurrences that are not over. Moving one to another date voids its skip. */
const comingSkips = (timetable, { skips = [] }, now) =>
  skips
    .flatMap(({ eventId, date }) => {
      const events = timetable.events.filter(({ id }) => id === eventId);
      return occurrencesBetween({ ...timetable, events }, date, date).slice(0, 1);
    })
    .filter((occurrence) => isToCome(occurrence, now));

/**
 * The occurrence of `event` that "Skip once" stands for, if any: the one that was opened, a snoozed
 * or skipped one, or else the next whose reminder is still to ring.
 */
export function occurrenceToSkip(timetable, event, settings, now, openedDate) {
  const alone = { ...timetable, events: [event] };
  const opened = openedDate && findOccurrence(alone, event, openedDate);
  const snoozed = (settings.snoozes ?? [])
    .filter(({ at }) => at > now.getTime())
    .flatMap((snooze) => snoozedItems(alone, settings, snooze)[0]?.event ?? []);
  const [known] = [
    ...(opened ? [opened] : []),
    ...snoozed,
    ...comingSkips(alone, settings, now),
  ].filter((occurrence) => isToCome(occurrence, now) && !isPausedOn(occurrence.date, settings));
  if (known) return known;

  const lead = reminderLead(event, settings);
  const willRing = ({ date, startMin }) => wallMinuteOn(date, startMin - lead) > wallMinuteOf(now);
  for (let day = nextAnnouncedDay(alone, settings, toDateText(now)); day.length;) {
    if (day.some(willRing)) return day.find(willRing);
    day = nextAnnouncedDay(alone, settings, addDays(day[0].date, 1));
  }
}

/** The first occurrence of each event that stays silent in the next cycle that has lessons. */
function silentInCycle(timetable, settings, now) {
  const from = firstOccurrenceFrom(timetable, toDateText(now))?.date;
  if (!from) return [];
  const until = repeatsAfter({ rotation: timetable.rotation, events: [] }, from);
  const off = occurrencesBetween(timetable, from, until)
    .filter((event) => reminderLead(event, settings) === null)
    .map((event) => ({ event, reason: settings.overrides?.[event.id] ? 'offHere' : 'off' }));
  const unpaused = { ...settings, pausedUntil: null, summaryMin: null };
  const during = settings.quietDuringEvents
    ? datesBetween(from, until)
        .map(toDayNumber)
        .flatMap(readItems(timetable, unpaused, toDayNumber(from)).itemsOn)
        .filter(({ isDuringEvent }) => isDuringEvent)
        .map(({ event }) => ({ event, reason: 'duringEvent' }))
    : [];
  const coming = [...off, ...during].filter(({ event }) => isToCome(event, now));
  return [...new Map(coming.reverse().map((each) => [each.event.eventId, each])).values()];
}

/**
 * `{ timetable, event, reason }` for the occurrences of reminding timetables that will not ring.
 * The reason is `skipped`, `off`, `offHere` (only on this device) or `duringEvent`. Skips come first.
 */
export const silentEvents = (timetables, settings, now) =>
  timetables
    .filter((timetable) => timetableReminds(timetable, settings))
    .flatMap((timetable) =>
      [
        ...comingSkips(timetable, settings, now).map((event) => ({ event, reason: 'skipped' })),
        ...silentInCycle(timetable, settings, now),
      ].map((each) => ({ ...each, timetable })),
    )
    .sort(
      (a, b) =>
        (b.reason === 'skipped') - (a.reason === 'skipped') || byWeekOrder(a.event, b.event),
    );
