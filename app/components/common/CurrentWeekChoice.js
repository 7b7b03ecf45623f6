import {
  dateToAskAbout,
  readRotation,
  toDateText,
  toDayNumber,
  weekLetter,
} from '@weekly-timetable/core';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../util/time/useNow';
import ChipChoice from '../ui/ChipChoice';

/** "Week A", "Week B"… as options for chips. */
export const weekOptions = (count, t) =>
  Array.from({ length: count }, (_, index) => ({
    value: index + 1,
    label: t('editor.repeats.week', { letters: weekLetter(index + 1) }),
  }));

/** Asks which week of the rotation it is, which people know, and not when the rotation began. */
export default function CurrentWeekChoice({ timetable, onChange }) {
  const { t } = useTranslation();
  const today = toDateText(useNow());
  const date = dateToAskAbout(timetable, today);
  const { week, isSkipped } = readRotation(timetable)(toDayNumber(date));
  const question = date > today ? 'first' : isSkipped ? 'next' : 'now';
  return (
    <ChipChoice
      label={t(`timetables.rotation.${question}`)}
      options={weekOptions(timetable.rotation.weeks, t)}
      value={week}
      onChange={(chosen) => onChange({ date, week: chosen })}
    />
  );
}
