import { useNavigation } from '@react-navigation/native';
import { bellPeriods, findDoubles, isRead } from '@weekly-timetable/core';
import Bell from 'lucide-react-native/icons/bell';
import Camera from 'lucide-react-native/icons/camera';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Merge from 'lucide-react-native/icons/merge';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { draftCorrected } from '../../store/draft';
import { useDiscard } from './useDiscard';
import { useFixGrid } from './useFixGrid';

/** The tools that apply to this draft, by name, each `{ label, icon, onPress }`. */
export function useTools(draft, view) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const discard = useDiscard();
  const fixGrid = useFixGrid(draft);
  const isPhoto = draft.source === 'photo';
  const runs = isRead(draft)
    ? findDoubles(view.entries.filter(({ checked }) => checked).map(({ row }) => row))
    : [];
  const tool = (name, icon, onPress) => ({
    label: t(`draft.tools.${name}`, { count: runs.length }),
    icon,
    onPress,
  });

  const tools = {
    fixGrid,
    addRow: view.shown !== undefined && tool('addRow', Plus, () => view.open({ type: 'add' })),
    addPhoto:
      isPhoto && tool('addPhoto', Camera, () => navigation.navigate('PhotoImport', { join: true })),
    select: view.entries.length > 1 && tool('select', ListChecks, () => view.setSelection([])),
    joinDoubles:
      runs.length > 0 &&
      tool('joinDoubles', Merge, () => dispatch(draftCorrected({ type: 'joinDoubles', runs }))),
    bells: bellPeriods(draft.rows) && tool('bells', Bell, () => view.open({ type: 'bells' })),
    discard: tool('discard', Trash, () => discard(draft)),
  };
  return Object.fromEntries(Object.entries(tools).filter(([, applies]) => applies));
}
