import { groupBy } from '../collections.js';

/** The one rule for overlap: spans that only touch do not overlap. */
export const spansOverlap = (a, b) => a.startMin < b.endMin && b.startMin < a.endMin;

export const eventsOverlap = (a, b) => a.day === b.day && spansOverlap(a, b);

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

/** Finds, for any event, another of `events` that shares its time, without comparing every pair. */
export function overlapFinder(events) {
  const days = new Map(
    [...groupBy(events, ({ day }) => day)].map(([day, same]) => [day, indexDay(same)]),
  );
  return (wanted) =>
    lastStartBefore(days.get(wanted.day) ?? [], wanted.endMin)?.latest.find(
      (event) => event !== wanted && eventsOverlap(event, wanted),
    );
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
