import { useStore } from 'react-redux';
import { selectReminderSettings } from '../../store/reminders';
import { selectBackupExtras } from '../../store/share';
import { shareExportFile } from '../../util/files';
import { useShowError } from '../common/useShowError';

/** Export as JSON files. Failures are shown to the user. */
export function useTimetableFiles() {
  const { getState } = useStore();
  const showError = useShowError();

  return {
    exportFile: (timetables) => shareExportFile(timetables).catch(showError),
    exportAll: () =>
      shareExportFile(
        getState().timetables,
        selectReminderSettings(getState()),
        selectBackupExtras(getState()),
      ).catch(showError),
  };
}
