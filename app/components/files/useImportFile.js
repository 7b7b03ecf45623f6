import { useNavigation } from '@react-navigation/native';
import { CodedError, kindOfFile } from '@weekly-timetable/core';
import { getStringAsync } from 'expo-clipboard';
import { useStore } from 'react-redux';
import { useChoose } from '../../context/choices';
import { openDraft } from '../../store/draft';
import { selectTimetables } from '../../store/timetables';
import { pickFile, readExportFile } from '../../util/files';
import { useShowError } from '../common/useShowError';
import { loadDeferred } from '../ui/lazy';

const calendarDraft = async (...source) => (await loadDeferred()).calendarDraft(...source);
const sheetDraft = async (...source) => (await loadDeferred()).sheetDraft(...source);

/** Each gives the action that opens a file's draft, or nothing if the user backs out. */
const DRAFT_OF = {
  export: (file) => openDraft({ source: 'file', ...readExportFile(file) }),
  calendar: calendarDraft,
  workbook: sheetDraft,
  cells: sheetDraft,
};

/** Brings a file, or copied cells, to Import preview. Failures are shown to the user. */
export function useImportFile() {
  const { dispatch, getState } = useStore();
  const navigation = useNavigation();
  const choose = useChoose();
  const showError = useShowError('files');

  function show(action) {
    if (!action) return;
    dispatch(action);
    navigation.navigate('ImportPreview');
  }

  async function importFile() {
    const file = await pickFile();
    if (file)
      show(await DRAFT_OF[kindOfFile(file.bytes)](file, choose, selectTimetables(getState())));
  }

  async function pasteCells() {
    const text = await getStringAsync().catch(() => '');
    if (!text.trim()) throw new CodedError('nothingCopied');
    show(await sheetDraft({ text }, choose));
  }

  return {
    importFile: () => importFile().catch(showError),
    pasteCells: () => pasteCells().catch(showError),
  };
}
