import { groupBy } from '../collections.js';
import { eventsOverlap } from '../timetable/overlap.js';

/** A day's starts in order, each with the two events begun by then that end last. */
function indexDay(events) {
  let latest = [];
  return events
    .sort((a, b) => a.startMin - b.startMin)
    .map((event) => {
      latest = [...latest, event].sort((a, b) => b.endMin - a.endMin).slice(0, 2);
      return { startMin: event.startMin, latest };
    });
}

function lastStartBefore(starts, minute) {
  let [low, high] = [0, starts.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (starts[middle].startMin < minute) low = middle + 1;
    else high = middle;
  }
  return starts[low - 1];
}

/** Finds, for any row, another of `events` that shares its time, without comparing every pair. */
export function overlapFinder(events) {
  const days = new Map(
    [...groupBy(events, ({ day }) => day)].map(([day, same]) => [day, indexDay(same)]),
  );
  return (row) =>
    lastStartBefore(days.get(row.day) ?? [], row.endMin)?.latest.find(
      (event) => event !== row && eventsOverlap(event, row),
    );
}
