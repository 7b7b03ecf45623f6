import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { saveNow, selectStorageStatus, setAsideDamaged } from '../../store/storage/status';
import { useAskBeforeUnload } from '../../util/leaving/useAskBeforeUnload';
import Notice from '../ui/Notice';
import { useShowError } from '../common/useShowError';

/** Stays under every screen for as long as something is unsaved or could not be read. */
export default function StorageNotices() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const dispatch = useDispatch();
  const showError = useShowError();
  const { writeFailed, unreadable } = useSelector(selectStorageStatus);
  useAskBeforeUnload(writeFailed);
  const reasons = Object.values(unreadable);
  if (!writeFailed && !reasons.length) return null;

  const retry = { label: t('actions.retry'), onPress: () => dispatch(saveNow()) };
  const setAside = {
    label: t('storage.setAside'),
    onPress: () => dispatch(setAsideDamaged()).catch(showError),
  };
  return (
    <View style={[styles.notices, { marginBottom: bottom }]}>
      {writeFailed ? (
        <Notice tone="error" message={t('storage.writeFailed')} action={retry} />
      ) : null}
      {reasons.includes('damaged') ? (
        <Notice tone="error" message={t('storage.damaged')} action={setAside} />
      ) : null}
      {reasons.includes('newer') ? <Notice tone="error" message={t('storage.newer')} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: 8, padding: 8 },
});
