import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, unstable_createElement as createElement } from 'react-native-web';
import { useTheme } from '../../context/theme';
import Field from '../ui/Field';
import { useInputStyle } from '../ui/useInputStyle';

/** A date passes through wrong values while it is typed; the pause keeps the last right one. */
export default function PauseDateField({ value, earliest, onChange, style }) {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const [wrongText, setWrongText] = useState(null);
  const error = wrongText === null ? undefined : t('reminders.pause.tooEarly');
  const box = useInputStyle(error);
  const label = t('reminders.pause.date');

  function change({ target }) {
    setWrongText(target.validity.valid ? null : target.value);
    if (target.validity.valid) onChange(target.value);
  }

  return (
    <Field label={label} error={error} style={style}>
      {createElement('input', {
        type: 'date',
        required: true,
        min: earliest,
        max: '9999-12-31',
        'aria-label': label,
        'aria-invalid': Boolean(error),
        value: wrongText ?? value,
        onChange: change,
        style: [box, styles.input, { colorScheme: isDark ? 'dark' : 'light' }],
      })}
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { boxSizing: 'border-box', borderStyle: 'solid', fontFamily: 'System' },
});
