import { asEndMinute } from '@weekly-timetable/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { describeProblem } from '../../util/i18n/describeError';
import Field from '../ui/Field';
import TextField from '../ui/TextField';
import TimeInput from '../ui/TimeInput';

/** One period's name and times. A new start takes the end along. `place` counts the rows from 1. */
export default function PeriodRow({
  place,
  period: { name, startMin, endMin },
  problems = {},
  onChange,
}) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [wrong] = Object.keys(problems);
  const label = (field) => `${t('draft.row.period', { period: place })}: ${t(`fields.${field}`)}`;
  const time = { flexGrow: 1, flexShrink: 1, flexBasis: 100 * fontScale };

  function setStart(minute) {
    const hasLength = minute !== null && startMin !== null && endMin > startMin;
    onChange({ startMin: minute, ...(hasLength && { endMin: endMin + minute - startMin }) });
  }

  return (
    <Field error={describeProblem(wrong, problems[wrong])}>
      <View style={styles.row}>
        <TextField
          aria-label={label('name')}
          value={name}
          selectTextOnFocus
          onChangeText={(text) => onChange({ name: text })}
          style={{ width: 52 * fontScale }}
          inputStyle={styles.name}
        />
        <View style={time}>
          <TimeInput
            style={styles.time}
            label={label('startMin')}
            error={problems.startMin}
            value={startMin}
            onChange={setStart}
          />
        </View>
        <View style={time}>
          <TimeInput
            style={styles.time}
            label={label('endMin')}
            error={problems.endMin}
            value={endMin}
            onChange={(minute) => onChange({ endMin: asEndMinute(minute) })}
          />
        </View>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  time: { paddingHorizontal: 5, fontSize: 14 },
  name: { paddingHorizontal: 4, textAlign: 'center', fontWeight: '700' },
});
