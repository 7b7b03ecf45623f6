import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { remindersChanged, selectReminders } from '../../store/reminders';
import RingingReminder from './RingingReminder';

/** Opens the event of a tapped notification, which may have been tapped before the app started. */
export default function ReminderOpener() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const tapped = useSelector((state) => selectReminders(state).tapped);
  const ringing = useSelector((state) => selectReminders(state).ringing);

  useEffect(() => {
    if (!tapped) return;
    dispatch(remindersChanged({ tapped: null }));
    navigation.navigate('EventEditor', tapped);
  }, [tapped, dispatch, navigation]);

  return ringing ? <RingingReminder {...ringing} /> : null;
}
