import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import GridEditor from '../components/draft/grid/GridEditor';
import Screen from '../components/ui/Screen';
import { selectDraft } from '../store/draft';

export default function FixGridScreen({ route }) {
  const { t } = useTranslation();
  const photoId = route.params?.photoId;
  const draft = useSelector(selectDraft);
  // Undo can take back the photo itself, and a link can open another draft.
  if (!draft?.pages?.[photoId]?.table) return <Screen title={t('draft.grid.title')} />;
  return <GridEditor draft={draft} photoId={photoId} />;
}
