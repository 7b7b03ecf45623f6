import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { showSharedTimetable } from '../../store/family/membership';
import { showWeek } from '../common/showWeek';

export function useOpenSharedTimetable() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  return () => {
    dispatch(showSharedTimetable());
    showWeek(navigation);
  };
}
