import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Camera from 'lucide-react-native/icons/camera';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { selectActiveTimetable } from '../../store/timetables';

/** The ways to fill the active timetable, each `{ label, icon, onPress }`. */
export function useWaysToAdd() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Read at the tap, so that switching timetables does not redraw the whole screen.
  const store = useStore();
  const inActive = () => ({ timetableId: selectActiveTimetable(store.getState()).id });
  const way = (key, icon, route, params) => ({
    label: t(`week.${key}`),
    icon,
    onPress: () => navigation.navigate(route, params?.()),
  });
  return {
    event: way('newEvent', CalendarPlus, 'EventEditor', inActive),
    bulk: way('bulkAdd', CopyPlus, 'BulkEditor', inActive),
    photo: way('fromPhoto', Camera, 'PhotoImport'),
    scan: way('scan', ScanLine, 'Scan'),
  };
}
