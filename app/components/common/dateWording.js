import { weekLetter } from '@weekly-timetable/core';
import { i18n } from '../../util/i18n';
import { formatDate } from '../../util/time/format';

/** "3 Sep – 21 Jul", "From 3 Sep" or "Until 21 Jul". Null with neither end. */
export function describeRange({ from, until }, pattern) {
  if (!from && !until) return null;
  if (from === until) return formatDate(from, pattern);
  return i18n.t(`draft.dates.${from && until ? 'range' : from ? 'from' : 'until'}`, {
    from: from && formatDate(from, pattern),
    until: until && formatDate(until, pattern),
  });
}

export const describeWeeks = ({ weeks }) =>
  weeks && i18n.t('editor.repeats.week', { letters: weeks.map(weekLetter).join('/') });
