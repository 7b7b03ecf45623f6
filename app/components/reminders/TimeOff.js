import { useNavigation } from '@react-navigation/native';
import { addDays, mondayOf } from '@weekly-timetable/core';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useChoose } from '../../context/choices';
import { useTheme } from '../../context/theme';
import {
  NO_PAUSE,
  remindersChanged,
  selectReminderSettings,
  selectRemindingTimetables,
} from '../../store/reminders';
import { useTimetableOption } from '../common/useTimetableOption';
import DateField from '../ui/DateField';
import ListRow from '../ui/ListRow';
import SwitchRow from '../ui/SwitchRow';

const stopsInHolidays = ({ events }) => events.some(({ date, allYear }) => !date && !allYear);
const nextMonday = (date) => addDays(mondayOf(date), 7);

/** A holiday, which takes lessons out of the timetable, and a pause, which only silences this device. */
export default function TimeOff({ today }) {
  const { t } = useTranslation();
  const optionFor = useTimetableOption();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const choose = useChoose();
  const timetables = useSelector(selectRemindingTimetables).filter(stopsInHolidays);
  const { pausedFrom, pausedUntil } = useSelector(selectReminderSettings);
  const change = (pause) => dispatch(remindersChanged(pause));
  const from = pausedFrom > today ? pausedFrom : today;

  async function addHoliday() {
    const options = timetables.map((timetable) => ({
      ...optionFor(timetable),
      value: timetable.id,
    }));
    const timetableId =
      options.length > 1
        ? await choose({ title: t('reminders.holiday.which'), options })
        : options[0].value;
    if (timetableId) navigation.navigate('TimetableEditor', { timetableId, addHoliday: true });
  }

  return (
    <>
      {timetables.length ? (
        <ListRow
          label={t('reminders.holiday.add')}
          detail={t('reminders.holiday.hint')}
          onPress={addHoliday}
        >
          <CalendarPlus size={22} color={colors.primary} style={styles.icon} />
        </ListRow>
      ) : null}
      <SwitchRow
        label={t('reminders.pause.label')}
        detail={t('reminders.pause.hint')}
        value={pausedUntil !== null}
        onChange={(isOn) => change(isOn ? { pausedUntil: nextMonday(today) } : NO_PAUSE)}
      />
      {pausedUntil ? (
        <>
          <DateField
            label={t('reminders.pause.from')}
            value={from}
            earliest={today}
            onChange={(date) =>
              change({
                pausedFrom: date,
                pausedUntil: pausedUntil > date ? pausedUntil : nextMonday(date),
              })
            }
            style={styles.field}
          />
          <DateField
            label={t('reminders.pause.date')}
            value={pausedUntil}
            earliest={addDays(from, 1)}
            onChange={(date) => change({ pausedUntil: date })}
            style={styles.field}
          />
        </>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  icon: { marginHorizontal: 13 },
  field: { marginBottom: 8 },
});
