import dayjs from 'dayjs';
import { i18n } from '../../util/i18n';
import { formatDate } from '../../util/time/format';

/** "Thursday 14 January", with the year when it is another. */
export const formatLongDate = (date) =>
  formatDate(date, dayjs().isSame(date, 'year') ? 'longDate' : 'calendarDay');

export function formatDayHeading(date, now) {
  if (dayjs(now).isSame(date, 'day')) return i18n.t('reminders.dates.today');
  if (dayjs(now).add(1, 'day').isSame(date, 'day')) return i18n.t('reminders.dates.tomorrow');
  return formatLongDate(date);
}
