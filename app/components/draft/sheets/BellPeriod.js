import { fitsInDay } from '@weekly-timetable/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { TOUCH_SIZE } from '../../../context/theme';
import Text from '../../ui/Text';
import TextField from '../../ui/TextField';

export default function BellPeriod({ period, times, typed }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const name = t('draft.row.period', { period });
  const problem = times.endMin > times.startMin ? 'outOfRange' : 'endBeforeStart';
  const field = (key, error) => (
    <View style={{ flexGrow: 2, flexBasis: 96 * fontScale }}>
      <TextField
        aria-label={`${name}: ${t(`fields.${key}`)}`}
        error={
          typed.changes[`${period} ${key}`] === null
            ? t('draft.field.example', { example: '9:30' })
            : error
        }
        inputStyle={styles.input}
        {...typed.inputFor(`${period} ${key}`, times[key])}
      />
    </View>
  );

  return (
    <View style={styles.row}>
      <Text style={[styles.name, { flexBasis: 72 * fontScale }]}>{name}</Text>
      {field('startMin')}
      {field('endMin', !fitsInDay(times) && t(`draft.error.time.${problem}`))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  name: { flexGrow: 1, paddingTop: 12 },
  input: { minHeight: TOUCH_SIZE, paddingVertical: 6, paddingHorizontal: 10 },
});
