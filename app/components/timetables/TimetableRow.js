import { useNavigation } from '@react-navigation/native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { GAP, RADIUS, useTheme } from '../../context/theme';
import { settingsChanged } from '../../store/settings';
import { joinParts } from '../../util/joinParts';
import { useTimetableOption } from '../common/useTimetableOption';
import IconButton from '../ui/IconButton';
import ListRow from '../ui/ListRow';
import { useTimetableMenu } from './useTimetableMenu';

export default function TimetableRow({ timetable, isActive }) {
  const { t } = useTranslation();
  const optionFor = useTimetableOption();
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const openMenu = useTimetableMenu(timetable);
  const { id, events } = timetable;
  const { label: name, detail: shared } = optionFor(timetable);
  const facts = [
    t('timetables.events', { count: events.length }),
    shared,
    isActive && t('timetables.active'),
  ];

  return (
    <View style={[styles.row, { backgroundColor: colors.surface }]}>
      <ListRow
        role="radio"
        aria-checked={isActive}
        bold
        icon={isActive ? CircleCheck : Circle}
        color={isActive ? 'primary' : 'onBackground'}
        label={name}
        detail={joinParts(...facts)}
        onPress={() => dispatch(settingsChanged({ activeTimetableId: id }))}
        style={styles.main}
      />
      {events.length > 0 ? (
        <IconButton
          icon={QrCode}
          label={t('timetables.shareNamed', { name })}
          onPress={() => navigation.navigate('Share', { timetableId: id })}
        />
      ) : null}
      <IconButton
        icon={EllipsisVertical}
        label={t('timetables.more', { name })}
        onPress={openMenu}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 4, borderRadius: RADIUS },
  main: { flex: 1, paddingLeft: GAP, paddingVertical: 6 },
});
