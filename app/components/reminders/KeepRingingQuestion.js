import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { RADIUS, useTheme } from '../../context/theme';
import { selectTimetableToAskAbout, switchTimetable } from '../../store/reminders';
import Button from '../ui/Button';
import Notice from '../ui/Notice';

/** Asks whether a timetable that is no longer active should go on reminding. */
export default function KeepRingingQuestion({ style }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const timetable = useSelector(selectTimetableToAskAbout);
  if (!timetable) return null;

  return (
    <View style={[styles.card, { backgroundColor: colors.surface }, style]}>
      <Notice icon={Bell} message={t('reminders.keep.question', { name: timetable.name })} />
      <View style={styles.answers}>
        {[false, true].map((isOn) => (
          <Button
            key={isOn}
            kind="plain"
            compact
            label={t(isOn ? 'reminders.keep.yes' : 'reminders.keep.whileActive')}
            onPress={() => dispatch(switchTimetable(timetable, isOn))}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS },
  answers: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', marginTop: -6 },
});
