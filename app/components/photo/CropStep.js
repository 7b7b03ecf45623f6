import { turnCrop } from '@weekly-timetable/core';
import Grid from 'lucide-react-native/icons/grid-3x3';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Maximize from 'lucide-react-native/icons/maximize';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useChoose } from '../../context/choices';
import { useTheme } from '../../context/theme';
import Button from '../ui/Button';
import Screen from '../ui/Screen';
import Text from '../ui/Text';
import Cropper from './Cropper';
import PhotoFailure from './PhotoFailure';
import PrivacyLine from './PrivacyLine';
import ReadsLeft from './ReadsLeft';
import { SOURCES } from './sources';
import { WHOLE_UPRIGHT } from './usePhotoImport';

/** Crop and rotate, then wait for the reading. After a failure the picture is still here. */
export default function CropStep({ flow, onType }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const choose = useChoose();
  const { picture, framing, busy, setFraming } = flow;
  // Coming back here from the limit means that the purchase has lifted it.
  const failure = flow.failure?.code === 'photoLimit' ? null : flow.failure;
  const isReading = busy === 'reading';

  async function pickAnother() {
    const options = SOURCES.map(({ labelKey, ...option }) => ({ ...option, label: t(labelKey) }));
    const from = await choose({ title: t('photo.change'), options });
    if (from) flow.pick(from);
  }
  const rotate = () => setFraming({ crop: turnCrop(framing.crop), turns: (framing.turns + 1) % 4 });
  const tool = { kind: 'secondary', compact: true, disabled: busy !== null };

  const whileReading = (
    <>
      <View role="status" aria-live="polite" style={styles.row}>
        <ActivityIndicator aria-hidden color={colors.primary} />
        <Text bold>{t('photo.reading')}</Text>
      </View>
      {flow.ahead > 0 ? (
        <Text size="small" color="muted" center>
          {t(flow.ahead === Infinity ? 'photo.queueFull' : 'photo.queue', { number: flow.ahead })}
        </Text>
      ) : null}
      <ReadsLeft />
      <Button kind="secondary" label={t('actions.cancel')} onPress={flow.cancel} />
    </>
  );
  const whileCropping = (
    <>
      <ReadsLeft />
      <View style={styles.row}>
        <Button
          kind={failure?.table ? 'secondary' : 'primary'}
          label={t(failure ? 'actions.retry' : 'photo.read')}
          busy={busy !== null}
          onPress={flow.read}
          style={styles.action}
        />
        {failure?.table ? (
          <Button
            icon={Grid}
            label={t('draft.grid.title')}
            onPress={flow.drawGrid}
            style={styles.action}
          />
        ) : null}
      </View>
      {failure ? (
        <Button kind="plain" compact icon={Keyboard} label={t('photo.type')} onPress={onType} />
      ) : null}
    </>
  );

  return (
    <Screen title={t('photo.title')} footer={isReading ? whileReading : whileCropping}>
      {failure ? (
        <PhotoFailure error={failure} />
      ) : (
        <Text size="small" color="muted" center>
          {t('photo.cropHint')}
        </Text>
      )}
      <Cropper
        picture={picture}
        framing={framing}
        locked={busy !== null}
        onCrop={(crop) => setFraming({ ...framing, crop })}
      />
      <View style={styles.row}>
        <Button {...tool} icon={RotateCw} label={t('photo.rotate')} onPress={rotate} />
        <Button
          {...tool}
          icon={Maximize}
          label={t('photo.reset')}
          onPress={() => setFraming(WHOLE_UPRIGHT)}
        />
        <Button {...tool} icon={ImagePlus} label={t('photo.change')} onPress={pickAnother} />
      </View>
      <PrivacyLine />
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, maxWidth: '100%' },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
});
