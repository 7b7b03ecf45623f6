import { useNavigation } from '@react-navigation/native';
import { LIMITS, cleanText, countCharacters, cutText } from '@weekly-timetable/core';
import Copy from 'lucide-react-native/icons/copy';
import FileUp from 'lucide-react-native/icons/file-up';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useChoose } from '../../context/choices';
import { freshTimetable } from '../../store/timetables';
import { withoutIsolation } from '../../util/joinParts';
import { useStopSharing } from '../family/useStopSharing';
import { useCommitEdit } from '../common/useCommitEdit';
import { useTimetableFiles } from './useTimetableFiles';

/** Returns the function that opens a timetable's menu and carries out the choice. */
export function useTimetableMenu(timetable) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const choose = useChoose();
  const commit = useCommitEdit();
  const { exportFile } = useTimetableFiles();
  const { id, name, events } = timetable;
  const stopping = useStopSharing(timetable);

  function duplicate() {
    const room = LIMITS.name - countCharacters(t('timetables.copyName', { name: '' }));
    const copyName = cleanText(
      withoutIsolation(t('timetables.copyName', { name: cutText(name, room) })),
    );
    commit({ create: [freshTimetable({ ...timetable, name: copyName })] }, t('editor.saved'));
  }

  async function remove() {
    const confirmed = await choose({
      title: t('timetables.deleteTitle', { name }),
      message: t('timetables.deleteMessage', { count: events.length }),
      options: [{ value: true, label: t('actions.delete'), icon: Trash, danger: true }],
      cancelLabel: t('actions.cancel'),
    });
    if (confirmed) commit({ discard: [id] }, t('actions.deleted', { name }));
  }

  const edit = () => navigation.navigate('TimetableEditor', { timetableId: id });
  const options = [
    {
      label: t('timetables.rename'),
      detail: t('timetables.renameHint'),
      icon: Pencil,
      value: edit,
    },
    { label: t('timetables.duplicate'), icon: Copy, value: duplicate },
    { label: t('timetables.export'), icon: FileUp, value: () => exportFile([timetable]) },
    stopping
      ? { label: stopping.label, icon: LogOut, danger: true, value: stopping.onPress }
      : { label: t('actions.delete'), icon: Trash, danger: true, value: remove },
  ];
  return async () => (await choose({ title: name, options }))?.();
}
