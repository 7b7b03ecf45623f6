import { useNavigation } from '@react-navigation/native';
import FileClock from 'lucide-react-native/icons/file-clock';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectWaitingDraft } from '../../store/draft';
import WeekPrompt from '../common/WeekPrompt';
import { useDiscard } from './useDiscard';

/** On Week, the way back to an import that was left unsaved. */
export default function ResumeDraftNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const discard = useDiscard();
  const draft = useSelector(selectWaitingDraft);
  if (!draft) return null;

  return (
    <WeekPrompt
      icon={FileClock}
      message={t(`draft.resume.${draft.source}`)}
      action={{
        label: t('draft.resume.open'),
        onPress: () => navigation.navigate('ImportPreview'),
      }}
      decline={{ label: t('draft.tools.discard'), onPress: () => discard(draft) }}
    />
  );
}
