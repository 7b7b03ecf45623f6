import { holidayOn, isInRange, weekdayOn } from '@weekly-timetable/core';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../util/time/format';
import Notice from '../ui/Notice';

/** A new weekly event would not show on a slot that was tapped in a holiday or outside the term. */
export default function NotOnDate({ editor: { form, editing, set, setRepeat } }) {
  const { t } = useTranslation();
  const { timetable, edited, repeat, date } = editing;
  if (!date || edited.length || repeat || form.allYear || !form.days.includes(weekdayOn(date)))
    return null;
  const reason = holidayOn(timetable, date) ? 'holiday' : !isInRange(date, timetable) && 'outside';
  if (!reason) return null;
  function makeOnce() {
    set({ date });
    setRepeat({ kind: 'once' });
  }
  const words = { date: formatDate(date) };
  return (
    <Notice
      message={t(`editor.notOnDate.${reason}`, words)}
      action={{ label: t('editor.scope.date', words), onPress: makeOnce }}
    />
  );
}
