import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { RADIUS, useTheme } from '../../../context/theme';
import { draftCorrected } from '../../../store/draft';
import Checkbox from '../../ui/Checkbox';
import ListRow from '../../ui/ListRow';

/** One timetable of a backup: tick it to import it, tap it to see it. */
export default function TimetableChoice({
  choice: { index, name, size, included, shown },
  onShow,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const include = (next) =>
    dispatch(draftCorrected({ type: 'setTimetable', index, fields: { included: next } }));
  const show = () => {
    if (!included) include(true);
    onShow(index);
  };

  return (
    <View style={[styles.choice, shown && { backgroundColor: colors.surface }]}>
      <Checkbox label={name} checked={included} onChange={include} />
      <ListRow
        label={name}
        bold={shown}
        detail={t('timetables.events', { count: size })}
        value={t(shown ? 'draft.backup.shown' : 'draft.backup.show')}
        onPress={show}
        style={styles.name}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { flexDirection: 'row', alignItems: 'center', paddingRight: 14, borderRadius: RADIUS },
  name: { flex: 1 },
});
