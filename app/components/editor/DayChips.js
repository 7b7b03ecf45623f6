import { shownDays } from '@weekly-timetable/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatDay } from '../../util/time/format';
import Chip from '../ui/Chip';
import Field from '../ui/Field';

export default function DayChips({ days, error, onToggle }) {
  const { t } = useTranslation();
  const firstDay = useSelector((state) => state.settings.firstDay);
  return (
    <Field label={t('fields.days')} error={error}>
      <View style={styles.chips}>
        {shownDays(firstDay).map((day) => (
          <Chip
            key={day}
            label={formatDay(day)}
            aria-label={formatDay(day, 'long')}
            selected={days.includes(day)}
            onPress={() => onToggle(day)}
            style={styles.chip}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 3 },
  chip: { flexGrow: 1, paddingHorizontal: 4 },
});
