import { asEndMinute } from '@weekly-timetable/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeProblem } from '../../util/i18n/describeError';
import TimeField from '../ui/TimeField';

/** Each time changes only itself: a wrong end is flagged and never moves the start. */
export default function TimeRange({ form, problems, onChange }) {
  const { t } = useTranslation();
  return (
    <View style={styles.times}>
      <TimeField
        label={t('fields.startMin')}
        value={form.startMin}
        error={describeProblem('startMin', problems.startMin)}
        onChange={(startMin) => onChange({ startMin })}
        style={styles.time}
      />
      <TimeField
        label={t('fields.endMin')}
        value={form.endMin}
        error={describeProblem('endMin', problems.endMin)}
        onChange={(minute) => onChange({ endMin: asEndMinute(minute) })}
        style={styles.time}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  time: { flexGrow: 1, flexBasis: 140 },
});
