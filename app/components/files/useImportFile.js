import { useNavigation } from '@react-navigation/native';
import { kindOfFile, readExport } from '@weekly-timetable/core';
import { useDispatch } from 'react-redux';
import { useChoose } from '../../context/choices';
import { openDraft } from '../../store/draft';
import { decodeUtf8, pickFile } from '../../util/files';
import { useShowError } from '../common/useShowError';
import { calendarDraft } from './calendarDraft';

/** Each gives the action that opens a file's draft, or nothing if the user backs out. */
const DRAFT_OF = {
  export: ({ bytes }) => openDraft({ source: 'file', ...readExport(decodeUtf8(bytes)) }),
  calendar: calendarDraft,
};

/** Brings any file that we read to Import preview. Failures are shown to the user. */
export function useImportFile() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const choose = useChoose();
  const showError = useShowError('files');

  async function open(file) {
    const action =
      file && (await (DRAFT_OF[kindOfFile(file.bytes)] ?? DRAFT_OF.export)(file, choose));
    if (!action) return;
    dispatch(action);
    navigation.navigate('ImportPreview');
  }

  return { importFile: () => pickFile().then(open).catch(showError) };
}
