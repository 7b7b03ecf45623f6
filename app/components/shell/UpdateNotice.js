import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUpdate } from '../../util/offline/useUpdate';
import Notice from '../ui/Notice';

/** Stays under every screen of a tab that is older than its server. */
export default function UpdateNotice() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const update = useUpdate();
  if (!update) return null;
  return (
    <Notice
      message={t('update.ready')}
      action={{ label: t('update.reload'), onPress: update }}
      style={{ margin: 8, marginBottom: bottom + 8 }}
    />
  );
}
