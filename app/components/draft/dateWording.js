import { groupBy } from '@weekly-timetable/core';
import { i18n } from '../../util/i18n';
import { joinParts } from '../../util/joinParts';
import { describeRange, describeWeeks } from '../common/dateWording';

const sizeOf = (map) => Object.keys(map ?? {}).length;

/** "Week A · Until 26 Mar · 2 cancelled". It is empty for a lesson of every week. */
export function describeRepeat(lesson) {
  // Many calendars give each date its own description, which is no change to the lesson.
  const exceptions = groupBy(
    Object.values(lesson.exceptions ?? {}).filter((each) => Object.keys(each).join() !== 'note'),
    ({ status }) => status ?? 'changed',
  );
  return joinParts(
    describeWeeks(lesson),
    describeRange(lesson),
    lesson.allYear && i18n.t('fields.allYear'),
    ...[...exceptions].map(([kind, { length }]) =>
      i18n.t(`draft.dates.${kind}`, { count: length }),
    ),
  );
}

/** A timetable's term, holidays, rotation and periods in one line. It is empty for a plain week. */
export const describeCalendar = ({ holidays, rotation, periods, ...term }) =>
  joinParts(
    describeRange(term, 'calendarField'),
    holidays && i18n.t('draft.dates.holidays', { count: sizeOf(holidays) }),
    rotation && i18n.t('draft.dates.rotation', rotation),
    periods && i18n.t('draft.dates.periods', { count: sizeOf(periods) }),
  );
