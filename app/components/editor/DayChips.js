import { shownDays } from '@weekly-timetable/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import { formatDay } from '../../util/time/format';
import Chip from '../ui/Chip';
import Field from '../ui/Field';

// Seven fit on a 320-point phone, and wrap with larger text.
const LEAST_WIDTH = 38;

export default function DayChips({ days, error, onToggle }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const firstDay = useSelector((state) => state.settings.firstDay);
  return (
    <Field error={error}>
      <View role="group" aria-label={t('fields.days')} style={styles.chips}>
        {shownDays(firstDay).map((day) => (
          <Chip
            key={day}
            label={formatDay(day)}
            aria-label={formatDay(day, 'long')}
            selected={days.includes(day)}
            onPress={() => onToggle(day)}
            style={[styles.chip, { minWidth: LEAST_WIDTH * fontScale }]}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 3 },
  chip: { flexGrow: 1, flexBasis: 0, paddingHorizontal: 2 },
});
