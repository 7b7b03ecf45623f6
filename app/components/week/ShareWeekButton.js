import { useNavigation } from '@react-navigation/native';
import QrCode from 'lucide-react-native/icons/qr-code';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectActiveTimetable } from '../../store/timetables';
import IconButton from '../ui/IconButton';

function ShareWeekButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const timetableId = useSelector((state) => {
    const active = selectActiveTimetable(state);
    return active?.events.length ? active.id : null;
  });
  if (!timetableId) return null;
  return (
    <IconButton
      icon={QrCode}
      label={t('timetables.shareQr')}
      onPress={() => navigation.navigate('Share', { timetableId })}
      style={styles.button}
    />
  );
}

// The header is drawn again whenever a screen opens or closes above it.
export default memo(ShareWeekButton);

const styles = StyleSheet.create({
  button: { marginRight: 6 },
});
