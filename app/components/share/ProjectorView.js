import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFullScreen } from '../../util/fullScreen/useFullScreen';
import IconButton from '../ui/IconButton';
import TapShield from '../ui/TapShield';
import Paper from './Paper';
import ShareCode from './ShareCode';

/** Nothing but the code, edge to edge, to be read from the back of a room. */
export default function ProjectorView({ code, onClose }) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const { top, right } = useSafeAreaInsets();
  useFullScreen();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={t('share.fullScreen')}
      onRequestClose={onClose}
    >
      <Paper style={styles.wall}>
        <ShareCode code={code} size={Math.min(width, height)} />
        <IconButton
          icon={X}
          label={t('actions.close')}
          onPress={onClose}
          style={[styles.close, { top, right }]}
        />
      </Paper>
      <TapShield />
    </Modal>
  );
}

const styles = StyleSheet.create({
  wall: { flex: 1, justifyContent: 'center' },
  close: { position: 'absolute', margin: 8 },
});
