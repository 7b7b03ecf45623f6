import { overlapsWith } from '@weekly-timetable/core';
import { useTranslation } from 'react-i18next';
import { formatDayAndTimes } from '../../util/time/format';
import Notice from '../ui/Notice';

export default function OverlapWarning({ events, ids }) {
  const { t } = useTranslation();
  const [first, ...others] = overlapsWith(events, ids);
  if (!first) return null;
  const event = `${first.title} (${formatDayAndTimes(first)})`;
  const key = others.length ? 'editor.overlapsMore' : 'editor.overlaps';
  return <Notice tone="warning" message={t(key, { event, more: others.length })} />;
}
