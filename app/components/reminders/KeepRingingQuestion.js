import { toDateText } from '@weekly-timetable/core';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { RADIUS, useTheme } from '../../context/theme';
import { selectTimetableToAskAbout, switchTimetable } from '../../store/reminders';
import { formatDate } from '../../util/time/format';
import { useNow } from '../../util/time/useNow';
import Button from '../ui/Button';
import Notice from '../ui/Notice';

/** Asks whether a timetable that is no longer active should go on reminding, or a coming term start to. */
export default function KeepRingingQuestion({ style, otherwise = null }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const today = toDateText(useNow());
  const timetable = useSelector((state) => selectTimetableToAskAbout(state, today));
  if (!timetable) return otherwise;
  const { name, from } = timetable;
  const words = from > today ? 'term' : 'keep';

  return (
    <View style={[styles.card, { backgroundColor: colors.surface }, style]}>
      <Notice
        icon={Bell}
        message={t(`reminders.${words}.question`, { name, date: from && formatDate(from) })}
      />
      <View style={styles.answers}>
        {[false, true].map((isOn) => (
          <Button
            key={isOn}
            kind="plain"
            compact
            label={t(isOn ? `reminders.${words}.yes` : 'reminders.keep.whileActive')}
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
