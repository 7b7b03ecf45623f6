import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useTranslation } from 'react-i18next';
import IconButton from '../ui/IconButton';

export default function BackButton({ onPress }) {
  const { t } = useTranslation();
  return <IconButton icon={ArrowLeft} label={t('actions.back')} onPress={onPress} />;
}
