import { groupBy } from '@weekly-timetable/core';
import { StyleSheet, View } from 'react-native';
import { formatDay } from '../../util/time/format';
import Section from '../ui/Section';
import Text from '../ui/Text';

/** `entries` under their days, one line each, in the words of `describe`. */
export default function DayList({ title, days, entries, describe, whenEmpty }) {
  const byDay = groupBy(entries, (entry) => entry.day);
  const filledDays = days.filter((day) => byDay.has(day));
  return (
    <Section title={title}>
      {filledDays.length ? null : (
        <Text color="muted" style={styles.day}>
          {whenEmpty}
        </Text>
      )}
      {filledDays.map((day) => (
        <View key={day} accessible style={styles.day}>
          <Text bold style={styles.name}>
            {formatDay(day, 'long')}
          </Text>
          <Text style={styles.lines}>{byDay.get(day).map(describe).join('\n')}</Text>
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  day: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, paddingVertical: 8 },
  name: { minWidth: 104 },
  lines: { flexGrow: 1, flexBasis: 180 },
});
