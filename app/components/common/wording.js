import { DAYS, weekLetter } from '@weekly-timetable/core';
import { i18n } from '../../util/i18n';
import { formatDay } from '../../util/time/format';

/** "Mon, Wed" */
export const formatDays = (days) =>
  DAYS.filter((day) => days.includes(day))
    .map((day) => formatDay(day))
    .join(i18n.t('editor.comma'));

/** "A, C" */
export const formatLetters = (weeks) => weeks.map(weekLetter).join(i18n.t('editor.comma'));

/** "P1", "1교시" or "1限" for a bare number, and any other name as it is. */
export const formatPeriod = (name) => (/^\d+$/.test(name) ? i18n.t('week.period', { name }) : name);
