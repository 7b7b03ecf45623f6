import CameraOff from 'lucide-react-native/icons/camera-off';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { useTranslation } from 'react-i18next';
import { openCameraSettings } from '../../util/camera';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';

/** Why there is no picture from the camera, and the way to get one. */
export default function CameraAccess({ access, onAsk }) {
  const { t } = useTranslation();
  const isRefused = access === 'denied' || access === 'blocked';
  const words = `share.camera.${isRefused && !openCameraSettings ? 'siteBlocked' : access}`;
  return (
    <EmptyState
      icon={access === 'unasked' ? ScanQrCode : CameraOff}
      title={t(`${words}.title`)}
      message={t(`${words}.message`)}
    >
      {access === 'unasked' || access === 'denied' ? (
        <Button label={t(`${words}.action`)} onPress={() => onAsk()} />
      ) : null}
      {isRefused && openCameraSettings ? (
        <Button
          kind={access === 'blocked' ? 'primary' : 'plain'}
          label={t('share.camera.openSettings')}
          onPress={openCameraSettings}
        />
      ) : null}
    </EmptyState>
  );
}
