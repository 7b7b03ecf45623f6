import { fitsInDay } from '@weekly-timetable/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TOUCH_SIZE } from '../../../context/theme';
import Text from '../../ui/Text';
import FieldRow from '../fields/FieldRow';
import TextField from '../../ui/TextField';

export default function BellPeriod({ period, times, typed }) {
  const { t } = useTranslation();
  const name = t('draft.row.period', { period });
  const problem = times.endMin > times.startMin ? 'outOfRange' : 'endBeforeStart';
  const field = (key, error) => ({
    'aria-label': `${name}: ${t(`fields.${key}`)}`,
    error:
      typed.changes[`${period} ${key}`] === null
        ? t('draft.field.example', { example: '9:30' })
        : error,
    inputStyle: styles.input,
    ...typed.inputFor(`${period} ${key}`, times[key]),
  });

  return (
    <FieldRow>
      <Text style={styles.name}>{name}</Text>
      <TextField {...field('startMin')} />
      <TextField {...field('endMin', !fitsInDay(times) && t(`draft.error.time.${problem}`))} />
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  name: { paddingTop: 12 },
  input: { minHeight: TOUCH_SIZE, paddingVertical: 6, paddingHorizontal: 10 },
});
