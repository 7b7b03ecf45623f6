import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';
import { openDraft } from '../../store/draft';
import { selectReminderSettings } from '../../store/reminders';
import { pickExportFile, shareExportFile } from '../../util/files';
import { useShowError } from '../common/useShowError';

/** Export and import of JSON files. Failures are shown to the user. */
export function useTimetableFiles() {
  const { dispatch, getState } = useStore();
  const navigation = useNavigation();
  const showError = useShowError();

  async function importFile() {
    const file = await pickExportFile();
    if (!file) return;
    dispatch(openDraft({ source: 'file', ...file }));
    navigation.navigate('ImportPreview');
  }

  return {
    exportFile: (timetables) => shareExportFile(timetables).catch(showError),
    exportAll: () =>
      shareExportFile(getState().timetables, selectReminderSettings(getState())).catch(showError),
    importFile: () => importFile().catch(showError),
  };
}
