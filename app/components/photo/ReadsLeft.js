import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';
import { selectPhotoUsage } from '../../store/photo';
import Text from '../ui/Text';

export default function ReadsLeft() {
  const { t } = useTranslation();
  const { used, limit, left } = useSelector(selectPhotoUsage, shallowEqual);
  return (
    <Text size="small" color="muted" center>
      {t('photo.usage', { used, limit, count: left })}
    </Text>
  );
}
