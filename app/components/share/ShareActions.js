import { setStringAsync } from 'expo-clipboard';
import FileUp from 'lucide-react-native/icons/file-up';
import ImageIcon from 'lucide-react-native/icons/image';
import Link from 'lucide-react-native/icons/link';
import Maximize from 'lucide-react-native/icons/maximize';
import { CodedError } from '@weekly-timetable/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { toastShown } from '../../store/toast';
import { handOverPicture } from '../../util/files/deviceFiles';
import { useShowError } from '../shell/useShowError';
import { useTimetableFiles } from '../timetables/useTimetableFiles';
import Button from '../ui/Button';
import ProjectorView from './ProjectorView';
import WeekPicture from './WeekPicture';

export default function ShareActions({ copy, code }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showError = useShowError('share');
  const { exportFile } = useTimetableFiles();
  const [isProjecting, setProjecting] = useState(false);
  const [isDrawing, setDrawing] = useState(false);

  if (!code) {
    return <Button icon={FileUp} label={t('share.asFile')} onPress={() => exportFile([copy])} />;
  }

  async function copyLink() {
    if (await setStringAsync(code.link)) dispatch(toastShown({ message: t('share.copied') }));
    else showError(new CodedError('notCopied'));
  }

  const sendPicture = (view) =>
    handOverPicture(view)
      .catch(() => showError(new CodedError('noPicture')))
      .finally(() => setDrawing(false));

  return (
    <>
      <View style={styles.pair}>
        <Button
          kind="secondary"
          compact
          icon={Link}
          label={t('share.copyLink')}
          onPress={copyLink}
          style={styles.half}
        />
        <Button
          kind="secondary"
          compact
          icon={Maximize}
          label={t('share.fullScreen')}
          onPress={() => setProjecting(true)}
          style={styles.half}
        />
      </View>
      <Button
        icon={ImageIcon}
        label={t('share.asPicture')}
        busy={isDrawing}
        onPress={() => setDrawing(true)}
      />
      {isProjecting ? <ProjectorView code={code} onClose={() => setProjecting(false)} /> : null}
      {isDrawing ? <WeekPicture timetable={copy} code={code} onDrawn={sendPicture} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: 8 },
  half: { flex: 1 },
});
