import { CodedError } from '@weekly-timetable/core';
import { setStringAsync } from 'expo-clipboard';
import Link from 'lucide-react-native/icons/link';
import Maximize from 'lucide-react-native/icons/maximize';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { toastShown } from '../../store/toast';
import { useShowError } from '../common/useShowError';
import ButtonRow from './ButtonRow';
import ProjectorView from './ProjectorView';

export default function CodeActions({ code }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showError = useShowError('share');
  const [isProjecting, setProjecting] = useState(false);

  async function copyLink() {
    if (await setStringAsync(code.link)) dispatch(toastShown({ message: t('share.copied') }));
    else showError(new CodedError('notCopied'));
  }

  const buttons = [
    { icon: Link, label: t('share.copyLink'), onPress: copyLink },
    { icon: Maximize, label: t('share.fullScreen'), onPress: () => setProjecting(true) },
  ];
  return (
    <>
      <ButtonRow buttons={buttons} />
      {isProjecting ? <ProjectorView code={code} onClose={() => setProjecting(false)} /> : null}
    </>
  );
}
