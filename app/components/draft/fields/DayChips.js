import { DAYS } from '@weekly-timetable/core';
import { StyleSheet, View } from 'react-native';
import { formatDay } from '../../../util/time/format';
import Chip from '../../ui/Chip';

/** One day out of seven, in a row that fits a phone. `label` is for screen readers. */
export default function DayChips({ label, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.days}>
      {DAYS.map((day) => (
        <Chip
          key={day}
          role="radio"
          label={formatDay(day)}
          aria-label={formatDay(day, 'long')}
          selected={day === value}
          onPress={() => onChange(day)}
          style={styles.day}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', flexWrap: 'wrap', gap: 3 },
  day: { flexGrow: 1, paddingHorizontal: 4 },
});
