import { dayNumberOf, wallMinuteOf } from '../reminders/wallClock.js';
import { MINUTES_PER_DAY } from '../timetable/week.js';
import { fitWidget, isOutdated, widgetsAt } from './moment.js';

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
export function widgetTimeline(snapshot, now, { size, rowCount }) {
  const entries = [];
  let date = now;
  let shown;
  const onDay = {};
  while (!isOutdated(snapshot, date) && entries.length < MAX_ENTRIES - 1) {
    const day = dayNumberOf(wallMinuteOf(date));
    onDay[day] ??= { ...snapshot, events: snapshot.events && eventsAround(snapshot.events, day) };
    const moment = widgetsAt(onDay[day], date);
    const props = fitWidget(moment[size], snapshot, rowCount);
    const text = JSON.stringify(props);
    if (text !== shown) entries.push({ date, props });
    shown = text;
    date = moment.changesAt;
  }
  const neverChanges = entries.length === 1 && !snapshot.events?.length;
  return neverChanges
    ? entries
    : [...entries, { date, props: { message: snapshot.words.outdated } }];
}
