import { addDays, holidayOn, termWeekOn } from '@weekly-timetable/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../../util/time/format';
import Button from '../../ui/Button';
import ChipSet from '../../ui/ChipSet';

/** A chip for each of the weeks that begin on `mondays`, with its number and the date of its `day`. */
export default function ChosenWeeks({ timetable, day, mondays, values, error, onChange }) {
  const { t } = useTranslation();
  const options = mondays.map((monday) => {
    const date = addDays(monday, day - 1);
    const number = termWeekOn({ from: timetable.from }, addDays(monday, 6));
    const above = holidayOn(timetable, date)
      ? t('timetables.holidays.unnamed')
      : number && t('editor.repeats.weekNumber', { number });
    return {
      value: monday,
      label: [above, formatDate(date, 'calendarChip')].filter(Boolean).join('\n'),
    };
  });
  const setAll = (key, weeks) => (
    <Button kind="plain" compact label={t(key)} onPress={() => onChange(weeks)} />
  );
  return (
    <View>
      <View style={styles.buttons}>
        {setAll('editor.repeats.all', mondays)}
        {setAll('editor.repeats.none', [])}
      </View>
      <ChipSet {...{ options, values, error, onChange }} chipStyle={styles.chip} />
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 0, minWidth: '23%', paddingHorizontal: 4, paddingVertical: 4 },
  buttons: { flexDirection: 'row', justifyContent: 'flex-end', marginTop: -10 },
});
