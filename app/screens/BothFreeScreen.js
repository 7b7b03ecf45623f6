import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import FreeWeek from '../components/share/FreeWeek';
import ChipChoice from '../components/ui/ChipChoice';
import Screen from '../components/ui/Screen';
import { selectSettings } from '../store/settings';
import { selectTimetables } from '../store/timetables';

const COLORS = ['#2F66D0', '#D9730D'];

/** Compares a received timetable with one of the user's own. It changes nothing. */
export default function BothFreeScreen({ route }) {
  const { t } = useTranslation();
  const timetables = useSelector(selectTimetables);
  const { activeTimetableId } = useSelector(selectSettings);
  const [chosenId, setChosenId] = useState(activeTimetableId);
  const people = [...timetables.filter(({ id }) => id === chosenId), route.params.timetable].map(
    (timetable, id) => ({ id, name: timetable.name, color: COLORS[id], timetable }),
  );

  return (
    <Screen title={t('share.together.title')}>
      {timetables.length > 1 ? (
        <ChipChoice
          label={t('share.together.compareWith')}
          options={timetables.map(({ id, name }) => ({ value: id, label: name }))}
          value={chosenId}
          onChange={setChosenId}
        />
      ) : null}
      <FreeWeek people={people} />
    </Screen>
  );
}
