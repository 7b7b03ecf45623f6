import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';
import { selectGroup } from '../../store/family/selectors';
import { settingsChanged } from '../../store/settings';
import { showWeek } from '../common/showWeek';

/** `open(id)` shows one of the group's timetables on Week, and `open()` the first. */
export function useOpenSharedTimetable() {
  const navigation = useNavigation();
  const store = useStore();
  return (id = selectGroup(store.getState())?.timetableId) => {
    store.dispatch(settingsChanged({ activeTimetableId: id }));
    showWeek(navigation);
  };
}
