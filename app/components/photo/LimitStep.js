import CameraOff from 'lucide-react-native/icons/camera-off';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { PHOTO_READS } from '@weekly-timetable/core';
import { useTranslation } from 'react-i18next';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';
import Screen from '../ui/Screen';
import ReadsLeft from './ReadsLeft';

export default function LimitStep({ purchased, onUnlock, onType }) {
  const { t } = useTranslation();
  const who = purchased ? 'buyer' : 'free';
  return (
    <Screen
      title={t('photo.title')}
      footer={
        <>
          <ReadsLeft />
          {purchased ? null : <Button label={t('photo.unlock', PHOTO_READS)} onPress={onUnlock} />}
          <Button kind="secondary" icon={Keyboard} label={t('photo.type')} onPress={onType} />
        </>
      }
    >
      <EmptyState
        icon={CameraOff}
        title={t(`photo.limit.${who}`)}
        message={t(`photo.limit.${who}Hint`, PHOTO_READS)}
      />
    </Screen>
  );
}
