export const CALENDAR_LIMITS = {
  occurrences: 50_000,
  /** The times that one repeat may try, whether or not they match it. */
  stepsOfRepeat: 5000,
  /** How long a repeat with no end runs, unless it is weekly. */
  openYears: 2,
};
