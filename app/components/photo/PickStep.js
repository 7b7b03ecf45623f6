import ScanText from 'lucide-react-native/icons/scan-text';
import { useTranslation } from 'react-i18next';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';
import Screen from '../ui/Screen';
import PhotoFailure from './PhotoFailure';
import PrivacyLine from './PrivacyLine';
import ReadsLeft from './ReadsLeft';
import { SOURCES } from './sources';

export default function PickStep({ flow: { busy, failure, pick }, join }) {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('photo.title')}
      footer={
        <>
          <ReadsLeft />
          {SOURCES.map(({ value, icon, labelKey }, index) => (
            <Button
              key={value}
              kind={index === 0 ? 'primary' : 'secondary'}
              icon={icon}
              label={t(labelKey)}
              busy={busy === value}
              disabled={busy !== null}
              onPress={() => pick(value)}
            />
          ))}
        </>
      }
    >
      {failure ? <PhotoFailure error={failure} /> : null}
      <EmptyState
        icon={ScanText}
        title={t(join ? 'photo.joinHeadline' : 'photo.headline')}
        message={t(join ? 'photo.joinHint' : 'photo.hint')}
      />
      <PrivacyLine />
    </Screen>
  );
}
