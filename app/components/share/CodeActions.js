import Link from 'lucide-react-native/icons/link';
import Maximize from 'lucide-react-native/icons/maximize';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ButtonRow from './ButtonRow';
import ProjectorView from './ProjectorView';
import { useCopy } from './useCopy';

export default function CodeActions({ code }) {
  const { t } = useTranslation();
  const copy = useCopy();
  const [isProjecting, setProjecting] = useState(false);

  const buttons = [
    { icon: Link, label: t('share.copyLink'), onPress: () => copy(code.link, t('share.copied')) },
    { icon: Maximize, label: t('share.fullScreen'), onPress: () => setProjecting(true) },
  ];
  return (
    <>
      <ButtonRow buttons={buttons} />
      {isProjecting ? <ProjectorView code={code} onClose={() => setProjecting(false)} /> : null}
    </>
  );
}
