import { i18n } from '../../util/i18n';
import { formatDate, formatTime } from '../../util/time/format';

/** A closed app hears nothing, so screens say how fresh a shared timetable is. */
export function describeLastSync({ sync }, isLive) {
  if (isLive) return i18n.t('family.syncedNow');
  const at = new Date(sync.syncedAt);
  const time = formatTime(at.getHours() * 60 + at.getMinutes());
  return i18n.t('family.lastSynced', { date: formatDate(at), time });
}
