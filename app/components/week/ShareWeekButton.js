import { useNavigation } from '@react-navigation/native';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectActiveTimetable } from '../../store/timetables';
import IconButton from '../ui/IconButton';

export default function ShareWeekButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const timetable = useSelector(selectActiveTimetable);
  if (!timetable?.events.length) return null;
  return (
    <IconButton
      icon={QrCode}
      label={t('timetables.shareQr')}
      onPress={() => navigation.navigate('Share', { timetableId: timetable.id })}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginRight: 6 },
});
