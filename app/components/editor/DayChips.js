import { shownDays } from '@weekly-timetable/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import { formatDay } from '../../util/time/format';
import Chip from '../ui/Chip';
import Field from '../ui/Field';

export default function DayChips({ days, error, onToggle }) {
  const { t } = useTranslation();
  const isNarrow = useWindowDimensions().width < 360;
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
            style={[styles.chip, isNarrow && styles.narrow]}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 3 },
  chip: { flexGrow: 1, paddingHorizontal: 2 },
  // So that all seven fit on a 320-point phone.
  narrow: { minWidth: 38 },
});
