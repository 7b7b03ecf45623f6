import { i18n } from '../../util/i18n';
import { formatDate, formatTime } from '../../util/time/format';

export function describeMoment(instant) {
  const at = new Date(instant);
  const time = formatTime(at.getHours() * 60 + at.getMinutes());
  return i18n.t('family.moment', { date: formatDate(at), time });
}

/** A closed app hears nothing, so screens say how fresh a shared timetable is. */
export function describeLastSync({ sync }, { user, isLive }) {
  if (isLive && sync.uid === user?.uid && sync.outbox.length === 0)
    return i18n.t('family.syncedNow');
  return i18n.t('family.lastSynced', { moment: describeMoment(sync.syncedAt) });
}
