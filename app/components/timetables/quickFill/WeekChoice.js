import { newRotation, rotationWithWeek, toDateText } from '@weekly-timetable/core';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import CurrentWeekChoice, { weekOptions } from '../../common/CurrentWeekChoice';
import Button from '../../ui/Button';
import ChipChoice from '../../ui/ChipChoice';

/** Which week of the rotation is being filled, or the way to start a rotation. */
export default function WeekChoice({ timetable, week, onChoose, onChange }) {
  const { t } = useTranslation();
  const [isNew, setNew] = useState(false);
  const setRotation = (rotation) => onChange({ fields: { rotation } });

  function start() {
    setRotation(newRotation(timetable, toDateText(new Date())));
    setNew(true);
  }

  if (!timetable.rotation) {
    return (
      <Button
        kind="plain"
        compact
        icon={Repeat}
        label={t('timetables.fill.useWeeks')}
        onPress={start}
      />
    );
  }
  return (
    <>
      <ChipChoice
        label={t('timetables.fill.week')}
        options={[
          { value: null, label: t('editor.repeats.every') },
          ...weekOptions(timetable.rotation.weeks, t),
        ]}
        value={week}
        onChange={onChoose}
      />
      {isNew ? (
        <CurrentWeekChoice
          timetable={timetable}
          onChange={(answer) => setRotation(rotationWithWeek(timetable, answer.date, answer.week))}
        />
      ) : null}
    </>
  );
}
