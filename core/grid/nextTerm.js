/**
 * Once the term of `active` has ended, the timetable to offer in its place: of those with a term
 * that is not over, the one that starts first. One that began before `active` ended ran beside it,
 * as another child's does, so it comes last.
 */
export function nextTerm(timetables, active, today) {
  if (!(active.until < today)) return undefined;
  const order = ({ from = '' }) => `${from > active.until ? 0 : 1} ${from}`;
  return timetables
    .filter(({ from, until }) => (from || until) && !(until < today))
    .sort((a, b) => (order(a) < order(b) ? -1 : 1))[0];
}
