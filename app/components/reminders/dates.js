import dayjs from 'dayjs';
import { i18n } from '../../util/i18n';

/** "Thursday 14 January", with the year when it is another. */
export function formatLongDate(date) {
  const day = dayjs(date).locale(i18n.language);
  return day.format(i18n.t(`reminders.dates.${day.isSame(dayjs(), 'year') ? 'long' : 'withYear'}`));
}

export function formatDayHeading(date, now) {
  if (dayjs(now).isSame(date, 'day')) return i18n.t('reminders.dates.today');
  if (dayjs(now).add(1, 'day').isSame(date, 'day')) return i18n.t('reminders.dates.tomorrow');
  return formatLongDate(date);
}
