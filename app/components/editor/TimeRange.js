import { MINUTES_PER_DAY, asEndMinute } from '@weekly-timetable/core';
import Moon from 'lucide-react-native/icons/moon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TOUCH_SIZE } from '../../context/theme';
import { describeProblem } from '../../util/i18n/describeError';
import FieldPair from '../ui/FieldPair';
import SwitchRow from '../ui/SwitchRow';
import TimeField from '../ui/TimeField';

/** A wrong end is flagged, and never moves the start. */
export default function TimeRange({ form: { startMin, endMin }, problems, onChange, children }) {
  const { t } = useTranslation();
  // Midnight and a half-typed time do not say which day they are on.
  const [wasNight, setWasNight] = useState(false);
  const isNight =
    (endMin ?? MINUTES_PER_DAY) === MINUTES_PER_DAY ? wasNight : endMin > MINUTES_PER_DAY;
  const clockEnd = endMin > MINUTES_PER_DAY ? endMin - MINUTES_PER_DAY : endMin;

  function setEnd(minute, night) {
    setWasNight(night);
    const isNextDay = night && minute !== null;
    onChange({
      endMin: isNextDay ? MINUTES_PER_DAY + (minute % MINUTES_PER_DAY) : asEndMinute(minute),
    });
  }

  return (
    <View>
      <FieldPair>
        <TimeField
          label={t('fields.startMin')}
          value={startMin}
          error={describeProblem('startMin', problems.startMin)}
          onChange={(minute) => onChange({ startMin: minute })}
        />
        <TimeField
          label={t('fields.endMin')}
          value={clockEnd}
          error={describeProblem('endMin', problems.endMin)}
          onChange={(minute) => setEnd(minute, isNight)}
        />
      </FieldPair>
      <SwitchRow
        icon={Moon}
        label={t('editor.endsNextDay')}
        value={isNight}
        onChange={(night) => setEnd(clockEnd, night)}
        style={styles.row}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_SIZE, marginTop: 4 },
});
