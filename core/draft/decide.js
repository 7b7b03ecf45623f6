import { subjectKey } from '../text.js';
import { pairWithEvents } from './compare.js';
import { isFromFile } from './create.js';
import { isPlaced, rowErrors } from './problems.js';
import { findRepeats } from './repeats.js';
import { calendarOf, fieldsToAdopt, hasOtherDates, keepingDates } from './targetDates.js';

export const PROBABLY_THERE = ['same', 'similar', 'repeat'];

/**
 * What dates do when the timetable `offered` goes into `target`, if any: the fields that the target
 * `adopts`, its `calendar` and `periods` after that, whether the offered dates `differ` from it, and if so
 * whether the lessons keep theirs. `weekCount` is how many weeks a row can choose from.
 */
export function previewDates(draft, offered, target, today) {
  const adopts = target ? fieldsToAdopt(offered, target, today) : {};
  const after = target ? { ...target, ...adopts } : offered;
  const calendar = calendarOf(after);
  const differ = hasOtherDates(offered, calendar);
  const keepsOwn = differ && (draft.keepsDates ?? true);
  const isReadInTwoWeeks = draft.rows.some((row) => row.weeks && !isFromFile(row));
  const rotation = keepsOwn ? offered.rotation : calendar.rotation;
  const weekCount = rotation?.weeks ?? (isReadInTwoWeeks ? 2 : 1);
  return { adopts, calendar, periods: after.periods, differ, keepsOwn, weekCount };
}

/** Gives a row as the `lesson` that the target would hold, or the error that prevents that. */
function lessonMaker(offered, { calendar, keepsOwn }, today) {
  const keep = keepsOwn && keepingDates(offered, calendar, today);
  return (row) => {
    if (keep && isPlaced(row)) {
      const lesson = keep(row);
      return lesson ? { lesson } : { error: 'otherRotation' };
    }
    if (!row.weeks || offered.rotation) return {};
    // A file's weeks mean nothing without its rotation, but a photo's are those of the school.
    if (!isFromFile(row)) return calendar.rotation ? {} : { error: 'needsWeek' };
    return calendar.rotation ? { lesson: { ...row, weeks: undefined } } : {};
  };
}

/** The parts of each row's `Entry` that do not depend on which other rows are checked. */
export function decideRows(rows, { offered, dates, existing, today }) {
  const lessonOf = dates && lessonMaker(offered, dates, today);
  const subjects = new Map(existing.map((event) => [subjectKey(event.title), event]));
  const made = rows.map((row) => {
    const { lesson: dated = row, error } = dates ? lessonOf(row) : {};
    const known = subjects.get(subjectKey(row.title));
    const color = row.typed.includes('color') ? row.color : known?.color;
    const lesson = known ? { ...dated, color, joins: known.seriesId } : dated;
    return { row, lesson, errors: error ? [...rowErrors(row), error] : rowErrors(row) };
  });
  // A repeat would pass for some other lesson of its subject.
  const repeats = findRepeats(rows);
  const comparable = made.filter(({ row }) => isPlaced(row) && !repeats.has(row));
  const pairs = pairWithEvents(
    comparable.map(({ lesson }) => lesson),
    existing,
  );
  return made.map((entry) => {
    const { row } = entry;
    const { kind = repeats.has(row) ? 'repeat' : null, event } = pairs.get(row.id) ?? {};
    const checked = row.checked ?? !PROBABLY_THERE.includes(kind);
    const replaces = checked && Boolean(event) && row.replace === event.id;
    return { ...entry, kind, event, checked, replaces };
  });
}
