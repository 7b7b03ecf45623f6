import { asEndMinute } from '@weekly-timetable/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { describeProblem } from '../../util/i18n/describeError';
import TimeField from '../ui/TimeField';

/** Each time changes only itself: a wrong end is flagged and never moves the start. */
export default function TimeRange({ form, problems, onChange }) {
  const { t } = useTranslation();
  // The two fields stack once larger text leaves no room for both.
  const field = { flexGrow: 1, flexShrink: 1, flexBasis: 140 * useWindowDimensions().fontScale };
  return (
    <View style={styles.times}>
      <TimeField
        label={t('fields.startMin')}
        value={form.startMin}
        error={describeProblem('startMin', problems.startMin)}
        onChange={(startMin) => onChange({ startMin })}
        style={field}
      />
      <TimeField
        label={t('fields.endMin')}
        value={form.endMin}
        error={describeProblem('endMin', problems.endMin)}
        onChange={(minute) => onChange({ endMin: asEndMinute(minute) })}
        style={field}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
});
