import { MINUTES_PER_DAY, parseTime, toClockText } from '@weekly-timetable/core';
import { StyleSheet, unstable_createElement as createElement } from 'react-native-web';
import { useTheme } from '../../context/theme';
import { useInputStyle } from './useInputStyle';

/** A half-typed time is reported as null, so that it cannot be saved as the time it replaced. */
export default function TimeInput({ label, error, value, style, onChange }) {
  const { isDark } = useTheme();
  const box = useInputStyle(error);
  return createElement('input', {
    type: 'time',
    'aria-label': label,
    'aria-invalid': Boolean(error),
    value: value === null ? '' : toClockText(value % MINUTES_PER_DAY),
    onChange: (event) => onChange(parseTime(event.target.value)),
    style: [box, styles.input, style, { colorScheme: isDark ? 'dark' : 'light' }],
  });
}

const styles = StyleSheet.create({
  input: { boxSizing: 'border-box', width: '100%', borderStyle: 'solid', fontFamily: 'System' },
});
