import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { openDraft } from '../../store/draft';
import { pickExportFile, shareExportFile } from '../../util/files';
import { useShowError } from '../common/useShowError';

/** Export and import of JSON files. Failures are shown to the user. */
export function useTimetableFiles() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showError = useShowError();

  async function importFile() {
    const timetables = await pickExportFile();
    if (!timetables) return;
    dispatch(openDraft({ source: 'file', timetables }));
    navigation.navigate('ImportPreview');
  }

  return {
    exportFile: (timetables) => shareExportFile(timetables).catch(showError),
    importFile: () => importFile().catch(showError),
  };
}
