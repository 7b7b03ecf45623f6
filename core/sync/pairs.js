import { MINUTES_PER_DAY } from '../timetable/week.js';

// Two members can each make a valid change to one end of a range, and the two not fit together.

const isInOrder = (start, end) => !(end <= start);
const isWithinADay = (start, end) => !(end - start > MINUTES_PER_DAY);
const runsForwards = (from, until) => !(from && until && until < from);

/** The other end, moved so that the range is as long as it was, as far as `last` allows. */
function keepLength([start, end], merged, other, last) {
  const length = end - start;
  return other === 'end'
    ? Math.min(last, merged[0] + length)
    : Math.min(MINUTES_PER_DAY - 1, Math.max(0, merged[1] - length));
}

/** `mend(before, merged, other, replaced)` gives a value for the `other` end. */
const RANGES = [
  {
    fields: ['startMin', 'endMin'],
    isValid: (start, end) => isInOrder(start, end) && isWithinADay(start, end),
    mend(before, merged, other, replaced) {
      if (isInOrder(...merged) && replaced !== undefined) return replaced;
      // A merge never turns a lesson into a night.
      const last = before[1] > MINUTES_PER_DAY ? Infinity : MINUTES_PER_DAY;
      return keepLength(before, merged, other, last);
    },
  },
  {
    fields: ['startHour', 'endHour'],
    isValid: isInOrder,
    mend: (before, merged, other) => keepLength(before, merged, other, 24),
  },
  {
    fields: ['from', 'until'],
    isValid: runsForwards,
    mend: (before, merged, other, replaced) => replaced ?? null,
  },
];

export const PAIRED_FIELDS = RANGES.flatMap(({ fields }) => fields);

/**
 * The later op's end stands. The other goes back to what that op's author saw, which is the value
 * that it `replaced`; a start that passes its end takes the end along instead.
 */
function repairRange({ values, stamps, replaced = {} }, won, stamp, { fields, isValid, mend }) {
  const before = fields.map((field) => values[field]);
  const merged = fields.map((field) => (field in won ? won[field] : values[field]));
  if (isValid(...merged)) return {};
  const [changed, other] = fields[0] in won ? fields : [...fields].reverse();
  if (stamps[other] > stamp) return { [changed]: values[changed] ?? null };

  const side = other === fields[1] ? 'end' : 'start';
  const fits = (value) => (side === 'end' ? isValid(merged[0], value) : isValid(value, merged[1]));
  const value = mend(before, merged, side, replaced[other]);
  return { [other]: fits(value) ? value : mend(before, merged, side) };
}

/** A custom reminder keeps minutes that another member cleared. */
function repairReminder({ values }, won, changes) {
  const { reminderMode, reminderMin } = { ...values, ...won };
  if (reminderMode !== 'custom' || reminderMin !== null) return {};
  const minutes = changes.reminderMin ?? values.reminderMin;
  return minutes === null ? { reminderMode: 'default' } : { reminderMin: minutes };
}

/** The further changes that keep StampedFields valid when `won`, a part of `changes`, is made. */
export const repairPairs = (stamped, won, stamp, changes) =>
  Object.assign(
    repairReminder(stamped, won, changes),
    ...RANGES.map((range) => repairRange(stamped, won, stamp, range)),
  );
