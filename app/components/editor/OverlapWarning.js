import { eventsOverlap } from '@weekly-timetable/core';
import { useTranslation } from 'react-i18next';
import { formatDayAndTimes } from '../../util/time/format';
import Notice from '../ui/Notice';

export default function OverlapWarning({ events, ids }) {
  const { t } = useTranslation();
  const own = events.filter(({ id }) => ids.includes(id));
  const [first, ...others] = events.filter((event) =>
    own.some((mine) => mine !== event && eventsOverlap(mine, event)),
  );
  if (!first) return null;
  const event = `${first.title} (${formatDayAndTimes(first)})`;
  const key = others.length ? 'editor.overlapsMore' : 'editor.overlaps';
  return <Notice tone="warning" message={t(key, { event, more: others.length })} />;
}
