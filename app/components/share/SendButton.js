import { CodedError } from '@weekly-timetable/core';
import FileUp from 'lucide-react-native/icons/file-up';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { handOverPicture } from '../../util/files/deviceFiles';
import { useShowError } from '../common/useShowError';
import { useTimetableFiles } from '../timetables/useTimetableFiles';
import Button from '../ui/Button';
import WeekPicture from './WeekPicture';

/** Sends `copy` as a picture with its code, or as a file when no code holds it. */
export default function SendButton({ copy, code }) {
  const { t } = useTranslation();
  const showError = useShowError('share');
  const { exportFile } = useTimetableFiles();
  const [isDrawing, setDrawing] = useState(false);

  if (!code) {
    return <Button icon={FileUp} label={t('share.asFile')} onPress={() => exportFile([copy])} />;
  }

  const sendPicture = (view) =>
    handOverPicture(view)
      .catch(() => showError(new CodedError('noPicture')))
      .finally(() => setDrawing(false));

  return (
    <>
      <Button
        icon={ImageIcon}
        label={t('share.asPicture')}
        busy={isDrawing}
        onPress={() => setDrawing(true)}
      />
      {isDrawing ? <WeekPicture timetable={copy} code={code} onDrawn={sendPicture} /> : null}
    </>
  );
}
