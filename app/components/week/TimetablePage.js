import { useNavigation } from '@react-navigation/native';
import { nextTerm, toDateText } from '@weekly-timetable/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { settingsChanged } from '../../store/settings';
import { selectTimetables } from '../../store/timetables';
import { useNow } from '../../util/time/useNow';
import PagedWeek from './PagedWeek';
import { useReturnFocus } from './useReturnFocus';

/** The active timetable on Week, where a tap opens the editor. */
export default function TimetablePage({ timetable, ...rest }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const today = toDateText(useNow());
  const next = useSelector((state) => nextTerm(selectTimetables(state), timetable, today));
  const ownReminders = useSelector((state) => state.reminders.overrides);
  const [focusedId, rememberOpened] = useReturnFocus();
  const shown = useMemo(() => {
    const events = timetable.events.map((event) => ({ ...event, ...ownReminders[event.id] }));
    return { ...timetable, events };
  }, [timetable, ownReminders]);

  const edit = (params) =>
    navigation.navigate('EventEditor', { timetableId: timetable.id, ...params });
  return (
    <PagedWeek
      timetable={shown}
      focusedId={focusedId}
      afterTerm={
        next && {
          label: t('week.openNext', { name: next.name }),
          onPress: () => dispatch(settingsChanged({ activeTimetableId: next.id })),
        }
      }
      onPressEvent={({ eventId, originalDate }) => {
        rememberOpened(eventId);
        edit({ eventId, date: originalDate });
      }}
      onPressSlot={edit}
      {...rest}
    />
  );
}
