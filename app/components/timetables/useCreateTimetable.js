import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectTimetablesLeft } from '../../store/timetables';

/** Opens the form for a new timetable, or the Paywall before anything is typed in vain. */
export function useCreateTimetable() {
  const navigation = useNavigation();
  const left = useSelector(selectTimetablesLeft);
  return () => navigation.navigate(left > 0 ? 'TimetableEditor' : 'Paywall');
}
