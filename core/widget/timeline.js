import { dayNumberOf, wallMinuteOf } from '../reminders/wallClock.js';
import { MINUTES_PER_DAY } from '../timetable/week.js';
import { endOfSnapshot, faceAt, fitWidget, instantAfter, nextChange } from './moment.js';

// iOS draws every entry in advance, in an extension that has little memory.
const MAX_ENTRIES = 200;

/** All that a widget can show on `day`: its own events, and those of the next day that has any. */
function eventsAround(events, day) {
  const [from, until] = [day * MINUTES_PER_DAY, (day + 1) * MINUTES_PER_DAY];
  const next = events.find(({ start }) => start >= until);
  const last = next ? (dayNumberOf(next.start) + 1) * MINUTES_PER_DAY : until;
  return events.filter(({ start, end }) => end > from && start < last);
}

/**
 * `[{ date, props }]` for the `size` of widget: one entry for each change that the snapshot covers.
 * The last asks for the app to be opened, since it stays up for good.
 */
export function widgetTimeline(snapshot, now, { size, rowCount, offsetAt }) {
  const entries = [];
  const end = endOfSnapshot(snapshot);
  const onDay = new Map();
  let instant = +now;
  let minute = wallMinuteOf(instant, offsetAt);
  let shown;
  while (minute < end && entries.length < MAX_ENTRIES - 1) {
    const day = dayNumberOf(minute);
    if (!onDay.has(day))
      onDay.set(day, {
        ...snapshot,
        events: snapshot.events && eventsAround(snapshot.events, day),
      });
    const props = fitWidget(faceAt(onDay.get(day), size, minute), snapshot, rowCount);
    const text = JSON.stringify(props);
    if (text !== shown) entries.push({ date: new Date(instant), props });
    shown = text;
    instant = instantAfter(instant, nextChange(onDay.get(day), size, minute), offsetAt);
    minute = wallMinuteOf(instant, offsetAt);
  }
  const neverChanges = entries.length === 1 && !snapshot.events?.length;
  return neverChanges
    ? entries
    : [...entries, { date: new Date(instant), props: { message: snapshot.words.outdated } }];
}
