const FREE_TIMETABLES = 2;

/** How many more timetables fit. One joined through a family group is free. */
export function timetablesLeft(timetables, purchased) {
  if (purchased) return Infinity;
  const counted = timetables.filter(({ deleted, familyGroupId }) => !deleted && !familyGroupId);
  return Math.max(0, FREE_TIMETABLES - counted.length);
}
