import { foldInstances } from '../calendar/fold.js';
import { withHolidays } from '../calendar/holidays.js';
import { addDays, toDayNumber } from '../dates/days.js';
import { occurrencesBetween } from '../dates/occurrences.js';
import { firstOccurrenceFrom, namedDates } from '../dates/search.js';
import { subjectKey } from '../text.js';
import { LIMITS } from '../timetable/limits.js';
import { isCalendar, sourceOf } from './source.js';

/** A calendar's occurrences, as they were before it was folded. */
function unfold(calendar, from, until) {
  return occurrencesBetween(calendar, from, until).map((entry) => {
    const { title, location, note, date, startMin, endMin } = entry;
    // Texts that were cut to the same are told apart by their wholes, which start the note.
    const whole = (cut) =>
      (cut.length >= LIMITS.title - 1 &&
        note.split('\n', 2).find((line) => line.startsWith(cut))) ||
      cut;
    const texts = { title, location, note, key: `${whole(title)}\n${whole(location)}` };
    return { entry, texts, day: toDayNumber(date), startMin, endMin };
  });
}

/** A file offers only the holidays between its own lessons, so an earlier one stays while it is empty. */
function joinHolidays(source, arrived) {
  const [earlier, offered] = [source, arrived].map(({ holidays }) => Object.values(holidays ?? {}));
  const stays = ({ from, until }) =>
    !occurrencesBetween(arrived, from, until).length &&
    offered.every((holiday) => holiday.from > until || holiday.until < from);
  return [...earlier.filter(stays), ...offered].slice(-LIMITS.holidays);
}

/**
 * Many calendar feeds drop what is over, which is no change to the timetable. This is such a file
 * with the past that `timetable` last received, and anything else as it `arrived`.
 */
export function withDroppedPast(timetable, arrived, today) {
  const source = isCalendar(arrived) && arrived.until && sourceOf(timetable, arrived);
  if (!source || !isCalendar(source)) return arrived;
  const events = source.events.filter(({ title }) => !source.absent?.includes(subjectKey(title)));
  const held = { ...source, events };
  const isNextTerm = !firstOccurrenceFrom(held, arrived.from);
  if (isNextTerm || events.length + arrived.events.length > LIMITS.events) return arrived;

  const start = today < arrived.from ? today : arrived.from;
  const past = unfold(held, namedDates(held).first, addDays(start, -1));
  if (!past.length) return arrived;
  const instances = [...past, ...unfold(arrived, arrived.from, arrived.until)];
  const holidays = joinHolidays(source.keepsDates ? {} : source, arrived);
  const folded = foldInstances(instances, { weeks: 1, firstDay: 0 }, () => {});
  return withHolidays({ ...arrived, ...folded }, holidays);
}
