import { useNavigation } from '@react-navigation/native';
import { isWeekend, shownDays } from '@weekly-timetable/core';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../ui/Button';
import LiveWeek from './LiveWeek';
import { useReturnFocus } from './useReturnFocus';

/** One timetable on Week: its grid, under a line for any events that a hidden weekend has. */
export default function TimetablePage({ timetable }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const firstDay = useSelector((state) => state.settings.firstDay);
  const [wantsWeekend, setWantsWeekend] = useState(false);
  const [focusedId, rememberOpened] = useReturnFocus();

  const { id: timetableId, events, hideWeekend } = timetable;
  const hiddenCount = hideWeekend ? events.filter(({ day }) => isWeekend(day)).length : 0;
  const isPeeking = hiddenCount > 0 && wantsWeekend;
  const hidesWeekend = hideWeekend && !isPeeking;
  const days = useMemo(() => shownDays(firstDay, hidesWeekend), [firstDay, hidesWeekend]);

  const editEvent = useCallback(
    (event) => {
      rememberOpened(event.id);
      navigation.navigate('EventEditor', { timetableId, eventId: event.id });
    },
    [navigation, timetableId, rememberOpened],
  );
  const addAtSlot = useCallback(
    (slot) => navigation.navigate('EventEditor', { timetableId, ...slot }),
    [navigation, timetableId],
  );

  return (
    <>
      {hiddenCount > 0 ? (
        <Button
          kind="plain"
          compact
          label={isPeeking ? t('week.hideWeekend') : t('week.hidden', { count: hiddenCount })}
          onPress={() => setWantsWeekend(!isPeeking)}
        />
      ) : null}
      <LiveWeek
        timetable={timetable}
        days={days}
        focusedId={focusedId}
        onPressEvent={editEvent}
        onPressSlot={addAtSlot}
      />
    </>
  );
}
