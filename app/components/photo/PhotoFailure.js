import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Linking } from 'react-native';
import { describeError } from '../../util/i18n/describeError';
import Notice from '../ui/Notice';

export default function PhotoFailure({ error }) {
  const { t } = useTranslation();
  const message = describeError(error, 'photo');
  // VoiceOver has no live regions.
  useEffect(() => void AccessibilityInfo.announceForAccessibility(message), [message]);

  const openSettings = { label: t('photo.openSettings'), onPress: () => Linking.openSettings() };
  return (
    <Notice
      tone="error"
      icon={error.code === 'offline' ? WifiOff : undefined}
      message={message}
      action={['cameraBlocked', 'storageRefused'].includes(error.code) ? openSettings : undefined}
    />
  );
}
