import { useIsFocused } from '@react-navigation/native';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ButtonRow from '../components/share/ButtonRow';
import CameraAccess from '../components/share/CameraAccess';
import PasteSheet from '../components/share/PasteSheet';
import Viewfinder from '../components/share/Viewfinder';
import { useCodeReader } from '../components/share/useCodeReader';
import Notice from '../components/ui/Notice';
import Screen from '../components/ui/Screen';
import { useCameraAccess } from '../util/camera';

export default function ScanScreen() {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const camera = useCameraAccess();
  const reader = useCodeReader();
  const [isBroken, setBroken] = useState(false);
  const access = isBroken ? 'broken' : camera.access;

  const otherWays = [
    {
      icon: ImageIcon,
      label: t('share.scan.fromPicture'),
      busy: reader.isReadingPicture,
      onPress: reader.readPicture,
    },
    { icon: ClipboardPaste, label: t('share.scan.paste'), onPress: reader.readClipboard },
  ];
  const footer = (
    <>
      {reader.problem && !reader.isTyping ? <Notice tone="error" message={reader.problem} /> : null}
      <ButtonRow buttons={otherWays} />
    </>
  );

  return (
    <Screen title={t('share.scan.title')} fill={access === 'ready'} footer={footer}>
      {access === 'ready' && isFocused ? (
        <Viewfinder onCode={reader.readCode} onBroken={() => setBroken(true)} />
      ) : null}
      {access === 'ready' || access === 'checking' ? null : (
        <CameraAccess access={access} onAsk={camera.ask} />
      )}
      {reader.isTyping && isFocused ? (
        <PasteSheet error={reader.problem} onSubmit={reader.readText} onClose={reader.stopTyping} />
      ) : null}
    </Screen>
  );
}
