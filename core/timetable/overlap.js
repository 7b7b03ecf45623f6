export const eventsOverlap = (a, b) =>
  a.day === b.day && a.startMin < b.endMin && b.startMin < a.endMin;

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
