import { useNavigation } from '@react-navigation/native';
import {
  nextTerm,
  rotationWeekOn,
  rotationWithWeek,
  toDateText,
  weekLetter,
} from '@weekly-timetable/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useChoose } from '../../context/choices';
import { settingsChanged } from '../../store/settings';
import { selectTimetables } from '../../store/timetables';
import { useNow } from '../../util/time/useNow';
import { useCommitEdit } from '../common/useCommitEdit';
import { useMoveEvent } from '../common/useMoveEvent';
import PagedWeek from './PagedWeek';
import { useReturnFocus } from './useReturnFocus';

/** The active timetable on Week, where a tap opens the editor. `onCreate` starts another. */
export default function TimetablePage({ timetable, onCreate, ...rest }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const move = useMoveEvent();
  const choose = useChoose();
  const commit = useCommitEdit();
  const today = toDateText(useNow());
  const next = useSelector((state) => nextTerm(selectTimetables(state), timetable, today));
  const ownReminders = useSelector((state) => state.reminders.overrides);
  const { remember, ...opened } = useReturnFocus();
  const shown = useMemo(() => {
    const events = timetable.events.map((event) =>
      ownReminders[event.id] ? { ...event, ...ownReminders[event.id] } : event,
    );
    return { ...timetable, events };
  }, [timetable, ownReminders]);

  async function correctWeek(date) {
    const current = rotationWeekOn(timetable, date);
    const labelOf = (week) => t('week.letter', { letter: weekLetter(week) });
    const weeks = Array.from({ length: timetable.rotation.weeks }, (_, index) => index + 1);
    const week = await choose({
      title: t('week.whichWeek'),
      options: weeks.map((value) => ({
        value,
        label: labelOf(value),
        selected: value === current,
      })),
    });
    if (!week || week === current) return;
    const fields = { rotation: rotationWithWeek(timetable, date, week) };
    commit(
      { changes: { [timetable.id]: { fields } } },
      t('week.corrected', { week: labelOf(week) }),
    );
  }

  const edit = (params) =>
    navigation.navigate('EventEditor', { timetableId: timetable.id, ...params });
  return (
    <PagedWeek
      timetable={shown}
      {...opened}
      afterTerm={
        next
          ? {
              label: t('week.openNext', { name: next.name }),
              onPress: () => dispatch(settingsChanged({ activeTimetableId: next.id })),
            }
          : timetable.until < today && { label: t('timetables.create'), onPress: onCreate }
      }
      onPressEvent={({ eventId, originalDate }) => {
        remember(eventId);
        edit({ eventId, date: originalDate });
      }}
      onPressSlot={edit}
      onPressLetter={correctWeek}
      onMove={(occurrence, place) => move(timetable.id, occurrence, place)}
      {...rest}
    />
  );
}
