import { useTranslation } from 'react-i18next';
import Text from '../ui/Text';

export default function PrivacyLine() {
  const { t } = useTranslation();
  return (
    <Text size="caption" color="muted" center>
      {t('photo.privacy')}
    </Text>
  );
}
