import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';
import { useChoose } from '../../context/choices';
import { remindersChanged, selectOccurrences, selectReminders } from '../../store/reminders';
import { toastShown } from '../../store/toast';
import { joinParts } from '../../util/joinParts';
import { formatDayAndTimes } from '../../util/time/format';
import RingingReminder from './RingingReminder';

/** Opens the event of a tapped notification, which may have been tapped before the app started. */
export default function ReminderOpener() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const choose = useChoose();
  const { dispatch, getState } = useStore();
  const tapped = useSelector((state) => selectReminders(state).tapped);
  const ringing = useSelector((state) => selectReminders(state).ringing);

  const open = useEffectEvent(async (addresses) => {
    dispatch(remindersChanged({ tapped: null }));
    const found = selectOccurrences(getState(), addresses);
    const options = found.map((value) => ({
      value,
      label: value.event.title,
      detail: joinParts(formatDayAndTimes(value.event), value.timetable.name),
    }));
    const chosen =
      found.length > 1 ? await choose({ title: t('reminders.open.which'), options }) : found[0];
    if (!chosen) return;
    const { timetable, event, date } = chosen;
    navigation.navigate('EventEditor', { timetableId: timetable.id, eventId: event.id, date });
    if (timetable.id !== getState().settings.activeTimetableId) {
      dispatch(toastShown({ message: t('reminders.open.whose', { name: timetable.name }) }));
    }
  });

  useEffect(() => {
    if (tapped) open(tapped);
  }, [tapped]);

  return ringing ? <RingingReminder {...ringing} /> : null;
}
