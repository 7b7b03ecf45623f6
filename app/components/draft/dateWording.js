import { groupBy, weekLetter } from '@weekly-timetable/core';
import { i18n } from '../../util/i18n';
import { joinParts } from '../../util/joinParts';
import { formatDate } from '../../util/time/format';

const t = (key, values) => i18n.t(`draft.dates.${key}`, values);
const sizeOf = (map) => Object.keys(map ?? {}).length;

function describeRange({ from, until }, pattern) {
  if (!from && !until) return null;
  const ends = {
    from: from && formatDate(from, pattern),
    until: until && formatDate(until, pattern),
  };
  return t(from && until ? 'range' : from ? 'from' : 'until', ends);
}

export const describeWeeks = ({ weeks }) =>
  weeks && i18n.t('editor.repeats.week', { letters: weeks.map(weekLetter).join('/') });

/** "Week A · Until 26 Mar · 2 cancelled". It is empty for a lesson of every week. */
export function describeRepeat(lesson) {
  const exceptions = groupBy(
    Object.values(lesson.exceptions ?? {}),
    ({ status }) => status ?? 'changed',
  );
  return joinParts(
    describeWeeks(lesson),
    describeRange(lesson),
    lesson.allYear && i18n.t('fields.allYear'),
    ...[...exceptions].map(([kind, { length }]) => t(kind, { count: length })),
  );
}

/** A timetable's term, holidays, rotation and periods in one line. It is empty for a plain week. */
export const describeCalendar = ({ holidays, rotation, periods, ...term }) =>
  joinParts(
    describeRange(term, 'calendarField'),
    holidays && t('holidays', { count: sizeOf(holidays) }),
    rotation && t('rotation', rotation),
    periods && t('periods', { count: sizeOf(periods) }),
  );
