import { useNavigation } from '@react-navigation/native';
import QrCode from 'lucide-react-native/icons/qr-code';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector, useStore } from 'react-redux';
import { selectActiveTimetable } from '../../store/timetables';
import IconButton from '../ui/IconButton';

function ShareWeekButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useStore();
  const hasEvents = useSelector((state) => selectActiveTimetable(state)?.events.length > 0);
  if (!hasEvents) return null;

  const open = () =>
    navigation.navigate('Share', { timetableId: selectActiveTimetable(store.getState()).id });
  return (
    <IconButton
      icon={QrCode}
      label={t('timetables.shareQr')}
      onPress={open}
      style={styles.button}
    />
  );
}

export default memo(ShareWeekButton);

const styles = StyleSheet.create({
  button: { marginRight: 6 },
});
