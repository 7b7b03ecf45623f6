import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Camera from 'lucide-react-native/icons/camera';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import FileDown from 'lucide-react-native/icons/file-down';
import Paintbrush from 'lucide-react-native/icons/paintbrush';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import { useImportFile } from '../files/useImportFile';

/** The ways to fill a timetable, each `{ label, icon, onPress }`. `week` is its PagedWeek's ref. */
export function useWaysToAdd(timetableId, week) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { importFile, pasteCells } = useImportFile();
  const way = (key, icon, route, params) => ({
    label: t(`week.${key}`),
    icon,
    onPress: () => navigation.navigate(route, params?.()),
  });
  const here = () => ({ timetableId, shownDate: week.current?.date });
  return {
    event: way('newEvent', CalendarPlus, 'EventEditor', here),
    fill: way('quickFill', Paintbrush, 'QuickFill', here),
    bulk: way('bulkAdd', CopyPlus, 'BulkEditor', here),
    photo: way('fromPhoto', Camera, 'PhotoImport'),
    scan: way('scan', ScanLine, 'Scan'),
    file: { label: t('timetables.importFile'), icon: FileDown, onPress: importFile },
    cells: { label: t('files.paste'), icon: ClipboardPaste, onPress: pasteCells },
  };
}
