import { addDays, toDayNumber } from '../dates/days.js';
import { occurrencesBetween } from '../dates/occurrences.js';
import { repeatsAfter } from '../dates/search.js';
import { MINUTES_PER_DAY } from './week.js';

/** The one rule for overlap: spans that only touch do not overlap. */
export const spansOverlap = (a, b) => a.startMin < b.endMin && b.startMin < a.endMin;

/** Counts an item's minutes from day number 0, so that a night meets the next morning. */
const spanOn = (dayNumber, item) => ({
  item,
  startMin: dayNumber * MINUTES_PER_DAY + item.startMin,
  endMin: dayNumber * MINUTES_PER_DAY + item.endMin,
});

/** Sunday night also lies before Monday. */
const weeklySpans = (event) =>
  event.day === 7 && event.endMin > MINUTES_PER_DAY
    ? [spanOn(7, event), spanOn(0, event)]
    : [spanOn(event.day, event)];

/** Whether two events share a time of the week, whatever their dates. */
export const eventsOverlap = (a, b) =>
  weeklySpans(a).some((span) => weeklySpans(b).some((other) => spansOverlap(span, other)));

/** Finds another `item` that overlaps a span, without comparing every pair. */
function spanFinder(spans, isSame = Object.is) {
  // Each start in order, with the two spans begun by then that end last.
  let latest = [];
  const starts = spans
    .sort((a, b) => a.startMin - b.startMin)
    .map((span) => {
      const [first, second] = latest;
      if (!first) latest = [span];
      else if (span.endMin > first.endMin) latest = [span, first];
      else if (!second || span.endMin > second.endMin) latest = [first, span];
      return { startMin: span.startMin, latest };
    });

  return (wanted) => {
    let [low, high] = [0, starts.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (starts[middle].startMin < wanted.endMin) low = middle + 1;
      else high = middle;
    }
    return starts[low - 1]?.latest.find(
      (span) => !isSame(span.item, wanted.item) && spansOverlap(span, wanted),
    )?.item;
  };
}

/** Finds, for any event, another of `events` that shares a time of the week, whatever their dates. */
export function overlapFinder(events) {
  const find = spanFinder(events.flatMap(weeklySpans));
  return (event) => weeklySpans(event).map(find).find(Boolean);
}

const MOST_DAYS_SEARCHED = 2 * 366;
const FIRST_STRETCH_DAYS = 16;
const datedSpan = (occurrence) => spanOn(toDayNumber(occurrence.date), occurrence);
const isSameOccurrence = (a, b) => a.eventId === b.eventId && a.originalDate === b.originalDate;

/**
 * Finds the first time, from the date `from` on, that an event really meets another of the
 * timetable's: `{ occurrence, other }`. The event needs an id, and need not be in the timetable.
 */
export function clashFinder(timetable, from) {
  const latest = addDays(from, MOST_DAYS_SEARCHED);
  const searchedUntil = (events) =>
    [repeatsAfter({ ...timetable, events }, from), latest].sort()[0];
  const happening = (events, first, last) =>
    occurrencesBetween({ ...timetable, events }, first, last).filter(({ cancelled }) => !cancelled);
  const stretches = [];
  // Each is twice as long as the last and is worked out when first needed: most clashes come soon.
  function stretchAt(index) {
    const first = addDays(from, FIRST_STRETCH_DAYS * (2 ** index - 1) - 1);
    const last = addDays(first, FIRST_STRETCH_DAYS * 2 ** index - 1);
    // A night reaches into the stretches on either side.
    const around = happening(timetable.events, addDays(first, -1), addDays(last, 1));
    return { first, last, find: spanFinder(around.map(datedSpan), isSameOccurrence) };
  }
  const sharedUntil = searchedUntil(timetable.events);

  return (event) => {
    const until = [sharedUntil, searchedUntil([event])].sort()[1];
    for (let index = 0; ; index++) {
      const { first, last, find } = (stretches[index] ??= stretchAt(index));
      for (const occurrence of happening([event], first, last < until ? last : until)) {
        const other = find(datedSpan(occurrence));
        if (other && (occurrence.date >= from || other.date >= from)) return { occurrence, other };
      }
      if (last >= until) return undefined;
    }
  };
}

/**
 * Places one day's events side by side, in the order given. Events that a chain of overlaps
 * joins form a cluster, and share the width equally.
 */
export function layoutDay(events) {
  const places = events.map(({ id }) => ({ id, column: 0, columns: 1, overlaps: false }));
  const byStart = events
    .map((_, index) => index)
    .sort((a, b) => events[a].startMin - events[b].startMin || events[b].endMin - events[a].endMin);

  let cluster = [];
  let columnEnds = [];
  let clusterEnd = 0;
  const closeCluster = () => {
    for (const place of cluster) {
      place.columns = columnEnds.length;
      place.overlaps = cluster.length > 1;
    }
    cluster = [];
    columnEnds = [];
  };

  for (const index of byStart) {
    const { startMin, endMin } = events[index];
    if (startMin >= clusterEnd) closeCluster();
    let column = 0;
    while (columnEnds[column] > startMin) column++;
    columnEnds[column] = endMin;
    clusterEnd = Math.max(clusterEnd, endMin);
    places[index].column = column;
    cluster.push(places[index]);
  }
  closeCluster();
  return places;
}
