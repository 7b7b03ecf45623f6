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
