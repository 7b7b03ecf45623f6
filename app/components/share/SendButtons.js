import { CodedError } from '@weekly-timetable/core';
import FileUp from 'lucide-react-native/icons/file-up';
import ImageIcon from 'lucide-react-native/icons/image';
import Link from 'lucide-react-native/icons/link';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { handOverPicture } from '../../util/files/deviceFiles';
import { useShowError } from '../common/useShowError';
import { useTimetableFiles } from '../timetables/useTimetableFiles';
import Button from '../ui/Button';
import ButtonRow from './ButtonRow';
import WeekPicture from './WeekPicture';
import { useCopy } from './useCopy';

/** The ways to send `copy`. With no `code` that holds it, only the file is left. */
export default function SendButtons({ copy, code }) {
  const { t } = useTranslation();
  const showError = useShowError('share');
  const copyText = useCopy();
  const { exportFile } = useTimetableFiles();
  const [isDrawing, setDrawing] = useState(false);

  const asFile = { icon: FileUp, label: t('share.asFile'), onPress: () => exportFile([copy]) };
  if (!code) return <Button {...asFile} />;

  const asLink = {
    icon: Link,
    label: t('share.copyLink'),
    onPress: () => copyText(code.link, t('share.copied')),
  };
  const sendPicture = (view) =>
    handOverPicture(view)
      .catch(() => showError(new CodedError('noPicture')))
      .finally(() => setDrawing(false));

  return (
    <>
      <ButtonRow buttons={[asLink, asFile]} />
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
