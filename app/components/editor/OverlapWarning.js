import { REPEAT_FIELDS, clashesWith } from '@weekly-timetable/core';
import { useTranslation } from 'react-i18next';
import { formatDate, formatDayAndTimes, formatTimes } from '../../util/time/format';
import Notice from '../ui/Notice';

/** Names what the events `ids` really meet from the date `from` on: by its date, unless it is every week. */
export default function OverlapWarning({ timetable, ids, from }) {
  const { t } = useTranslation();
  const [first, ...others] = clashesWith(timetable, ids, from);
  if (!first) return null;
  const { occurrence, other } = first;
  const isDated = timetable.events
    .filter(({ id }) => id === occurrence.eventId || id === other.eventId)
    .some((event) => [...REPEAT_FIELDS, 'exceptions'].some((field) => event[field]));
  const when = isDated
    ? `${formatDate(occurrence.date)} ${formatTimes(occurrence)}`
    : formatDayAndTimes(occurrence);
  const key = others.length ? 'editor.overlapsMore' : 'editor.overlaps';
  return (
    <Notice
      tone="warning"
      message={t(key, { title: occurrence.title, when, more: others.length })}
    />
  );
}
