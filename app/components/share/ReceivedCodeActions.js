import { useNavigation } from '@react-navigation/native';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { openInApp } from '../../util/installedApp/openInApp';
import ButtonRow from './ButtonRow';

/** What else can be done with a friend's timetable, besides saving it. */
export default function ReceivedCodeActions({ timetable, link }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const compare = {
    icon: Users,
    label: t('share.together.title'),
    onPress: () => navigation.navigate('BothFree', { timetable }),
  };
  const handOn = { icon: Smartphone, label: t('share.openInApp'), onPress: () => openInApp(link) };
  return <ButtonRow buttons={openInApp ? [compare, handOn] : [compare]} />;
}
