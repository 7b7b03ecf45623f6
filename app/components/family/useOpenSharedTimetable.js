import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { showSharedTimetable } from '../../store/family/membership';
import { showWeek } from '../shell/showWeek';

export function useOpenSharedTimetable() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  return () => {
    dispatch(showSharedTimetable());
    // Family is inside the drawer, and `showWeek` needs the stack around that.
    showWeek(navigation.getParent() ?? navigation);
  };
}
